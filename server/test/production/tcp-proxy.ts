import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to PostgreSQL. To a client, `stop` and `start` look like a restart. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer(socket => {
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const listen = port => once(server.listen(port, '127.0.0.1'), 'listening');

  function stop() {
    server.close();
    sockets.forEach(socket => socket.resetAndDestroy());
  }

  await listen(0);
  onTestFinished(stop);
  const { port } = server.address();
  const proxyUrl = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` });
  return { databaseUrl: proxyUrl.href, start: () => listen(port), stop };
}
