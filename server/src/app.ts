import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { enforceAccess } from './auth/bearer';
import type { Context } from './context';
import { featureRoutes } from './features';
import { sendProblem } from './http/errors';
import { healthRoutes } from './http/health';
import { loggerOptions, type LogSink } from './http/logging';
import { registerOpenApi } from './http/openapi';
import { notFound } from './http/refusal';

const DEFAULT_BODY_LIMIT = 16 * 1024;

export interface AppOptions {
  logSink: LogSink;
}

/** The whole HTTP side, not yet listening. Routes and hooks can still be added to it. */
export async function buildApp(context: Context, options: AppOptions) {
  const app = Fastify({
    logger: loggerOptions(options.logSink),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: DEFAULT_BODY_LIMIT,
    frameworkErrors: sendProblem,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  app.addHook('onRequest', (_request, reply, next) => {
    reply.header('cache-control', 'no-store');
    next();
  });
  enforceAccess(app, context.db);

  await app.register(compress, { requestEncodings: ['gzip', 'identity'] });
  await registerOpenApi(app);
  for (const routes of [healthRoutes, ...featureRoutes]) app.register(routes, { context });
  return app;
}
