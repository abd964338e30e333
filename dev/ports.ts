import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { StartupError } from './StartupError';

export const HOST = '127.0.0.1';
export const PORTS = { api: 4000, metro: 8081, preview: 3000 };

const POLL_INTERVAL_MS = 250;

export async function assertPortIsFree(port: number, serverName: string): Promise<void> {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `The ${serverName} server cannot listen on port ${port} (${error.code}). Stop the program that uses the port.`,
    );
  });
  await once(server.close(), 'close');
}

/** Does not keep the process alive, so a server that fails to start cannot make it hang. */
export async function waitUntilListening(port: number): Promise<void> {
  const socket = connect(port, HOST);
  try {
    await once(socket, 'connect');
    socket.end();
  } catch {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
    await waitUntilListening(port);
  }
}
