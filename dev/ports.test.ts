import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { assertPortIsFree, HOST } from './ports';

it('names the port and the server when the port is taken', async () => {
  const server = createServer().listen(0, HOST);
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(assertPortIsFree(port, 'api')).rejects.toThrow(`The api server cannot listen on port ${port}`);
});
