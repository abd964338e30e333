import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

interface DatabaseProxy {
  databaseUrl: string;
  /** Closes every connection and refuses new ones. */
  stop: () => Promise<void>;
  /** Stops forwarding on the open connections, without closing them. */
  pause: () => void;
  /** Accepts connections again, on the same port. */
  start: () => Promise<void>;
}

/** Forwards a loopback port to the test database, so that a test can simulate an outage without stopping PostgreSQL. */
export async function createDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () =>
      sockets.delete(socket),
    );
  });
  let port = 0;

  async function start(): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = (server.address() as AddressInfo).port;
  }

  async function stop(): Promise<void> {
    for (const socket of sockets) socket.destroy();
    await new Promise(resolve => server.close(resolve));
  }

  function pause(): void {
    for (const socket of sockets) socket.unpipe();
  }

  await start();
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;
  return { databaseUrl: proxyUrl.href, stop, pause, start };
}
