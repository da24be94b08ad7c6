import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { createHttpPlaceService } from '../../src/adapters/httpPlaceService';
import { replayScenario } from './replayScenario';
import { createReplayServices } from './replayServices';
import { scenarioSchema, type Scenario } from './scenario';

async function readScenario(path: string): Promise<Scenario> {
  // `TextDecoder` drops the byte order mark that some editors write.
  const result = scenarioSchema.safeParse(
    JSON.parse(new TextDecoder().decode(await readFile(path))),
  );
  if (!result.success) throw new Error(`Invalid scenario:\n${z.prettifyError(result.error)}`);
  return result.data;
}

async function runReplay(path: string): Promise<void> {
  const scenario = await readScenario(path);
  const { BACKEND_URL: baseUrl, API_KEY: apiKey } = process.env;
  const services = await createReplayServices(
    { logWarning: (message, cause) => console.warn(cause ? `${message}: ${cause}` : message) },
    baseUrl ? createHttpPlaceService({ baseUrl, apiKey }).route : undefined,
  );
  for await (const frame of replayScenario(scenario, services)) console.log(JSON.stringify(frame));
}

const [scenarioPath] = process.argv.slice(2);
if (scenarioPath) {
  runReplay(scenarioPath).catch((error: Error) => {
    console.error(`${scenarioPath}: ${error.message}`);
    process.exitCode = 1;
  });
} else {
  console.error('Usage: npm run --silent replay -- SCENARIO.json');
  process.exitCode = 1;
}
