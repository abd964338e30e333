import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { TEST_ENV } from './app';

const WORKSPACE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

interface NodeProcess {
  child: ChildProcess;
  /** Standard output and standard error so far. */
  getOutput: () => string;
  /** Null when a signal ended the process. */
  exitCode: Promise<number | null>;
}

/** Runs a TypeScript file of this workspace with only `env` set, until it exits or the test ends. */
export function spawnScript(args: string[], env: NodeJS.ProcessEnv): NodeProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: WORKSPACE_DIRECTORY,
    env: { ...TEST_ENV, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, getOutput: () => output, exitCode: once(child, 'close').then(([code]) => code) };
}

/** Starts the real entry point on a free port. */
export async function startServerProcess(databaseUrl: string): Promise<NodeProcess & { url: string }> {
  const server = spawnScript(['src/server.ts'], { DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'info' });
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout?.on('data', () => {
      const url = server.getOutput().match(/listening at ([^"]+)"/)?.[1];
      if (url) resolve(url);
    });
    server.child.on('close', () => reject(new Error(`The server exited: ${server.getOutput()}`)));
  });
  return { ...server, url };
}
