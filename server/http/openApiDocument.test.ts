import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createOpenApiDocument, OPENAPI_PATH } from './openApiDocument';

test('docs/openapi.json is current', async () => {
  assert.equal(
    JSON.stringify(JSON.parse(await readFile(OPENAPI_PATH, 'utf8'))),
    JSON.stringify(await createOpenApiDocument()),
    'docs/openapi.json differs from contract/. Run "npm run generate:openapi".',
  );
});
