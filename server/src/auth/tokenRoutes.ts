import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { networkOf } from '../http/addresses';
import { refuse } from '../http/errors';
import { spendTry } from '../http/rateLimit';
import { oauthValue } from './authorization';
import type { AuthOptions } from './provider';

const exchangeSchema = z.object({
  grant_type: oauthValue,
  client_id: oauthValue,
  code: oauthValue.optional(),
  code_verifier: oauthValue.optional(),
  redirect_uri: oauthValue.optional(),
  refresh_token: oauthValue.optional(),
});

export const tokenRoutes: FastifyPluginCallbackZod<AuthOptions> = (app, options, ready) => {
  const { context, provider } = options;

  app.route({
    method: 'POST',
    url: '/api/auth/oauth2/token',
    config: { access: 'public' },
    schema: { body: exchangeSchema },
    async handler(request) {
      await spendTry(context.db, 'tokensByNetwork', networkOf(request.ip));
      return provider.api.oauth2Token({ body: request.body, asResponse: true });
    },
    // OAuth clients know a failure by its `error`, and must not take an outage for a refusal.
    errorHandler(thrown, request, reply) {
      const problem = refuse(thrown, request, reply);
      const error = reply.statusCode < 429 ? 'invalid_request' : 'temporarily_unavailable';
      reply.send({ ...problem, error, error_description: problem.reason });
    },
  });
  ready();
};
