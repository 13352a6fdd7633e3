import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const DRAIN_INTERVAL_MS = 50;

/**
 * While the app closes, ends each connection as soon as it has no request in flight. Node.js alone
 * waits out the keep-alive of one that was busy, and never ends one that a browser opened ahead.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function drainConnections(): void {
    app.server.closeIdleConnections();
    for (const socket of sockets) {
      if (socket.bytesRead === 0) socket.destroy();
    }
    if (sockets.size > 0) setTimeout(drainConnections, DRAIN_INTERVAL_MS);
  }

  app.addHook('preClose', (done) => {
    setTimeout(drainConnections, DRAIN_INTERVAL_MS);
    done();
  });
}
