import type { FastifyInstance } from 'fastify';

/** Without this, a connection that was busy at closing time would be kept alive, and waited for. */
export function drainOnClose(app: FastifyInstance) {
  let isClosing = false;
  app.addHook('preClose', (next) => {
    isClosing = true;
    next();
  });
  app.addHook('onSend', (_request, reply, _payload, next) => {
    if (isClosing) reply.header('connection', 'close');
    next();
  });
}
