import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { enforceAccess } from './auth/bearer';
import { redirectSourcesFor } from './auth/redirects';
import { signInRoutes } from './auth/routes';
import { signOutRoutes } from './auth/signOut';
import type { Context } from './context';
import { featureRoutes } from './features/routes';
import { drainOnClose } from './http/draining';
import { sendProblem } from './http/errors';
import { healthRoutes } from './http/health';
import { loggerOptions, type LogSink } from './http/logging';
import { registerOpenApi } from './http/openapi';
import { notFound } from './http/refusal';
import { addSecurity } from './http/security';
import { serializerCompiler } from './http/serializer';
import { webAppRoutes } from './http/webApp';
import type { Settings } from './settings';

const DEFAULT_BODY_LIMIT = 16 * 1024;
/** Above a page of standings, which takes longer to compress than to send. */
const COMPRESS_FROM_BYTES = 16 * 1024;

interface AppOptions extends Pick<Settings, 'trustedProxies' | 'webDir'> {
  logSink: LogSink;
}

/** The whole HTTP side, not yet listening. Routes and hooks can still be added to it. */
export async function buildApp(context: Context, { logSink, trustedProxies, webDir }: AppOptions) {
  const app = Fastify({
    logger: loggerOptions(logSink),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: DEFAULT_BODY_LIMIT,
    requestTimeout: 300_000,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: sendProblem,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  drainOnClose(app);
  addSecurity(app, context.publicUrl, redirectSourcesFor(context.publicUrl));
  enforceAccess(app, context.db);

  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    requestEncodings: ['gzip', 'identity'],
  });
  await registerOpenApi(app);
  app.register(webAppRoutes, { webDir }).register(signInRoutes, { context });
  for (const routes of [healthRoutes, signOutRoutes, ...featureRoutes]) {
    app.register(routes, { context });
  }
  return app;
}
