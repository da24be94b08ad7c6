import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface RunningCommand {
  child: ChildProcess;
  result: Promise<CommandResult>;
  /** Rejects if the command ends without printing a match. */
  waitForOutput(pattern: RegExp): Promise<RegExpExecArray>;
}

export interface RunningServer {
  url: string;
  stop(): Promise<CommandResult>;
}

/** Runs a script of server/ in a process of its own, configured by `environment` alone. */
export function startCommand(
  script: 'main.ts' | 'import/main.ts',
  environment: object,
  args: string[] = [],
): RunningCommand {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', join(__dirname, '..', script), ...args],
    {
      env: {
        PATH: process.env.PATH,
        PGPORT: process.env.PGPORT,
        PGPASSWORD: process.env.PGPASSWORD,
        ...environment,
      },
    },
  );
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  async function waitForOutput(pattern: RegExp): Promise<RegExpExecArray> {
    let match = pattern.exec(output.stdout);
    while (!match) {
      const event = await Promise.race([once(child.stdout, 'data'), result]);
      if ('exitCode' in event) {
        throw new Error(`${script} ended without printing ${pattern}: ${output.stderr}`);
      }
      match = pattern.exec(output.stdout);
    }
    return match;
  }
  return { child, result, waitForOutput };
}

export async function startServer(environment: object): Promise<RunningServer> {
  const { child, result, waitForOutput } = startCommand('main.ts', { PORT: '0', ...environment });
  const [url] = await waitForOutput(/http:\/\/[\d.:]+/);
  return {
    url,
    stop() {
      child.kill('SIGTERM');
      return result;
    },
  };
}
