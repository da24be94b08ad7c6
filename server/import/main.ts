import { resolve } from 'node:path';
import { parseConfig } from '../config';
import { exitWithError } from '../exitWithError';
import { importMap } from './importMap';

function printProgress(message: string): void {
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(`[${process.uptime().toFixed(1)} s, peak ${peakMemoryMb} MB] ${message}`);
}

async function runImport(): Promise<void> {
  const [path, ...extraArguments] = process.argv.slice(2);
  if (path === undefined || extraArguments.length > 0) {
    throw new Error('Expected one file. Usage: npm run server:import -- FILE.osm.pbf');
  }
  const abortController = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      abortController.abort();
      exitWithError(new Error(`The import was interrupted by ${signal}.`));
    });
  }
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const pbfPath = resolve(process.env.INIT_CWD ?? '.', path);
  await importMap(parseConfig(process.env), pbfPath, printProgress, abortController.signal);
}

runImport().catch(exitWithError);
