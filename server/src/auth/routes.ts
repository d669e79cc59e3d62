import formbody from '@fastify/formbody';
import type { FastifyPluginAsync } from 'fastify';
import type { Context } from '../context';
import { pageRoutes } from './pages/routes';
import { createProvider } from './provider';
import { tokenRoutes } from './tokenRoutes';

/** The pages and the two OAuth endpoints. Only these read form-encoded bodies. */
export const signInRoutes: FastifyPluginAsync<{ context: Context }> = async (app, { context }) => {
  const options = { context, provider: await createProvider(context) };
  app.register(formbody).register(pageRoutes, options).register(tokenRoutes, options);
};
