import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 20_000;

/**
 * A closing Node server waits, with no time limit, for every connection that is not resting between
 * requests: a browser's unused spare, one that is kept alive after its answer, a stalled upload.
 */
export function drainOnClose(app: FastifyInstance) {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  let isClosing = false;
  app.addHook('preClose', (next) => {
    isClosing = true;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    next();
  });
  app.addHook('onSend', (_request, reply, _payload, next) => {
    if (isClosing) reply.header('connection', 'close');
    next();
  });
}
