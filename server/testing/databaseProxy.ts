import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import type { ScratchInstallation } from './scratchInstallation';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Drops every connection and refuses new ones, as a database server that stops does. */
  stop(): void;
  start(): Promise<void>;
}

export async function startDatabaseProxy({
  client,
  environment,
}: ScratchInstallation): Promise<DatabaseProxy> {
  const { host, port } = client;
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  const server = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // A test that fails before it can stop the proxy must not keep the process alive.
  server.unref();
  const proxyPort = (server.address() as AddressInfo).port;
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.host = `127.0.0.1:${proxyPort}`;
  // These parameters would override the URL's own host and port.
  databaseUrl.searchParams.delete('host');
  databaseUrl.searchParams.delete('port');

  return {
    databaseUrl: databaseUrl.href,
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
    async start() {
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}
