import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartupError } from './StartupError';

export const HOST = '127.0.0.1';
export const PORTS = { api: 4000, metro: 8081, preview: 3000 };

export async function assertPortIsFree(port: number, serverName: string): Promise<void> {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `The ${serverName} server cannot listen on port ${port} (${error.code}). Stop the program that uses the port.`,
    );
  });
  await once(server.close(), 'close');
}
