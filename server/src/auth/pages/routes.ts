import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FastifyError, FastifyPluginAsync } from 'fastify';
import { refuse } from '../../http/errors';
import type { AuthOptions } from '../provider';
import { sendPage } from './layout';
import { FONT_PATH } from './paths';
import { addForgotPage, addResetPage } from './reset';
import { addSignInPages } from './signIn';

const FONT_FILE = '@fontsource-variable/dm-sans/files/dm-sans-latin-wght-normal.woff2';

export const pageRoutes: FastifyPluginAsync<AuthOptions> = async (app, options) => {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { reason } = refuse(error, request, reply);
    const links = request.method === 'POST' ? [{ label: 'Try again', href: '' }] : [];
    return sendPage(reply, { title: 'That did not work', intro: reason, links });
  });
  addSignInPages(app, options);
  addForgotPage(app, options);
  addResetPage(app, options);

  const font = await readFile(createRequire(import.meta.url).resolve(FONT_FILE));
  app.get(FONT_PATH, { config: { access: 'public' } }, (_request, reply) =>
    reply.type('font/woff2').header('cache-control', 'public, max-age=604800').send(font),
  );
};
