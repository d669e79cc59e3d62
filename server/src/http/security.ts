import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { isLocalAddress } from './addresses';
import { Refusal } from './refusal';

/** `formTargets` are where a sign-in form may end up: browsers check its redirect too. */
export function addSecurity(app: FastifyInstance, publicUrl: string, formTargets: string[]) {
  const isHttps = publicUrl.startsWith('https:');
  // Built once. Fastify's own plugin builds it again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles inline.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        formAction: ["'self'", ...formTargets],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

  app.addHook('onRequest', (request, reply, next) => {
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => {
      if (request.protocol === 'https' || isLocalAddress(request.ip)) next();
      else next(new Refusal(403, 'httpsNeeded', 'Beyond its own network this server needs HTTPS.'));
    });
  });
}
