import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy on loopback, so that a test can cut off one server without disturbing PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let isConnected = true;

  const server = createServer({ noDelay: true }, (client) => {
    if (!isConnected) return client.destroy();
    const port = Number(target.port) || DEFAULT_POSTGRES_PORT;
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    clients.add(client);
    pipeline(client, upstream, client, () => clients.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function disconnect() {
    isConnected = false;
    for (const client of clients) client.destroy();
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    /** Drops every connection, and each new one until `reconnect` is called. */
    disconnect,
    reconnect() {
      isConnected = true;
    },
    stop() {
      disconnect();
      server.close();
    },
  };
}
