import { join } from 'node:path';
import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { ROUTE_PATH } from '@child-travel-time/contract/route';
import {
  createFocusParameters,
  SEARCH_PATH,
  type SearchResponse,
} from '@child-travel-time/contract/search';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { parseConfig } from '../config';
import { openEngines } from '../engines';
import { buildApp } from '../http/app';
import { importMap } from '../import/importMap';
import { createScratchInstallation, type ScratchInstallation } from './scratchInstallation';

export const FIXTURE_PATH = join(__dirname, '../fixtures/exampletown.osm.pbf');
export const EXAMPLETOWN = { lat: 45, lon: -20 };
export const MUELLERDORF = { lat: 45, lon: -19.9 };

export interface TestApp {
  app: FastifyInstance;
  logLines: string[];
  search(text: string, focus?: Coordinates | null): Promise<LightMyRequestResponse>;
  searchLabels(text: string, focus?: Coordinates | null): Promise<string[]>;
  route(from: Coordinates, to: Coordinates, options?: object): Promise<LightMyRequestResponse>;
}

export function importFixture(
  { environment }: ScratchInstallation,
  path = FIXTURE_PATH,
): Promise<void> {
  return importMap(parseConfig(environment), path, () => {});
}

export async function createImportedInstallation(): Promise<ScratchInstallation> {
  const installation = await createScratchInstallation();
  await importFixture(installation).catch(async (error: unknown) => {
    await installation.remove();
    throw error;
  });
  return installation;
}

export async function createTestApp(environment: NodeJS.ProcessEnv): Promise<TestApp> {
  const config = parseConfig(environment);
  const logLines: string[] = [];
  const app = await buildApp(config, await openEngines(config), {
    write: (line) => logLines.push(line),
  });

  const search: TestApp['search'] = (text, focus = EXAMPLETOWN) => {
    const parameters = new URLSearchParams({ text, ...createFocusParameters(focus) });
    return app.inject(`${SEARCH_PATH}?${parameters}`);
  };
  return {
    app,
    logLines,
    search,
    async searchLabels(text, focus) {
      const { features } = (await search(text, focus)).json<SearchResponse>();
      return features.map(({ properties }) => properties.label);
    },
    route: (from, to, options) =>
      app.inject({
        method: 'POST',
        url: ROUTE_PATH,
        payload: { locations: [from, to], costing: 'auto', ...options },
      }),
  };
}
