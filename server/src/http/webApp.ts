import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const SERVER_PATHS = /^(api|account|demo)(\/|$)/;
/** Expo puts a hash of the content into these files' names. */
const HASHED_FILES = /^(_expo\/static|assets)\//;

/** The browser app: its files, and its one page for every address that is a screen. */
export const webAppRoutes: FastifyPluginAsync<{ webDir: string }> = async (app, { webDir }) => {
  await app.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true });

  app.get<{ Params: { '*': string } }>('/*', { config: { access: 'public' } }, (request, reply) => {
    const path = request.params['*'];
    if (SERVER_PATHS.test(path)) return reply.callNotFound();
    const file = extname(path) ? path : 'index.html';
    reply.header('vary', 'accept-encoding');
    return reply.sendFile(file, HASHED_FILES.test(file) ? { maxAge: '1y', immutable: true } : {});
  });
};
