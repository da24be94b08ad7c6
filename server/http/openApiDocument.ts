import { join } from 'node:path';
import { parseConfig } from '../config';
import { openEngines } from '../engines';
import { buildApp } from './app';

export const OPENAPI_PATH = join(__dirname, '../../docs/openapi.json');

/** Describes the endpoints from their schemas in contract/. */
export async function createOpenApiDocument(): Promise<object> {
  // Remote engines need no database, and no request is sent to them.
  const config = parseConfig({ PELIAS_URL: 'http://localhost', VALHALLA_URL: 'http://localhost' });
  const app = await buildApp(config, await openEngines(config), process.stderr);
  await app.ready();
  return app.swagger();
}
