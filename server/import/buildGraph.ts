import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { hasGraphTiles } from '../routing/localRouting';
import { createValhallaConfig } from '../routing/valhallaConfig';

const BUILD_PROGRAMS = ['valhalla_build_admins', 'valhalla_build_tiles'];
const LOG_TAIL_LENGTH = 300;

async function runProgram(
  path: string,
  args: string[],
  directory: string,
  signal?: AbortSignal,
): Promise<void> {
  const child = spawn(path, args, { cwd: directory, signal, stdio: ['ignore', 'ignore', 'pipe'] });
  let logTail = '';
  child.stderr.on('data', (chunk) => (logTail = `${logTail}${chunk}`.slice(-LOG_TAIL_LENGTH)));
  const [exitCode, exitSignal] = await once(child, 'close');
  if (exitCode !== 0) {
    const lastLogLine = logTail.trim().split('\n').at(-1);
    throw new Error(`${path} ended with ${exitSignal ?? `exit code ${exitCode}`}: ${lastLogLine}`);
  }
}

export async function buildGraph(
  pbfPath: string,
  graphDirectory: string,
  signal?: AbortSignal,
): Promise<void> {
  await mkdir(graphDirectory, { recursive: true });
  const configPath = join(graphDirectory, 'build-config.json');
  await writeFile(configPath, JSON.stringify(createValhallaConfig(graphDirectory, 'std_err')));

  // The programs are run directly, because the `valhalla` wrapper exits 0 when one aborts.
  const { stdout: binaryDirectory } = await promisify(execFile)('valhalla', ['print_bin_path']);
  for (const program of BUILD_PROGRAMS) {
    const path = join(binaryDirectory.trim(), program);
    await runProgram(path, ['--config', configPath, pbfPath], graphDirectory, signal);
  }
  if (!(await hasGraphTiles(graphDirectory))) {
    throw new Error(`${pbfPath} contains no drivable roads.`);
  }
}
