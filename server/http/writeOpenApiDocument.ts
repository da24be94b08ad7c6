import { writeFile } from 'node:fs/promises';
import { exitWithError } from '../exitWithError';
import { createOpenApiDocument, OPENAPI_PATH } from './openApiDocument';

createOpenApiDocument()
  .then((document) => writeFile(OPENAPI_PATH, JSON.stringify(document)))
  .catch(exitWithError);
