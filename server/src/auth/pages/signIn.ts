import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { networkOf } from '../../http/addresses';
import { forgetTries, spendTry } from '../../http/rateLimit';
import { authSubjectOf } from '../accounts';
import { addressWith, authorizationOf, redirectWithCode } from '../authorization';
import { emailSchema, newPasswordSchema, typedPasswordSchema } from '../credentials';
import type { AuthOptions } from '../provider';
import { addFormPage, EMAIL_FIELD, NEW_PASSWORD_FIELD, onRefusal, WrongFields } from './formPage';
import { FORGOT_PATH, SIGN_IN_PATH, SIGN_UP_PATH } from './paths';

export function addSignInPages(app: FastifyInstance, { context, provider }: AuthOptions) {
  const { db, publicUrl } = context;
  const visit = (request: FastifyRequest) => authorizationOf(request, publicUrl);

  app.get('/api/auth/oauth2/authorize', { config: { access: 'public' } }, (request, reply) =>
    reply.redirect(addressWith(SIGN_IN_PATH, visit(request))),
  );

  addFormPage(app, db, {
    path: SIGN_IN_PATH,
    fields: [
      EMAIL_FIELD,
      { name: 'password', label: 'Password', autocomplete: 'current-password' },
    ],
    button: 'Sign in',
    schema: z.object({ email: emailSchema, password: typedPasswordSchema }),
    visit,
    page: (authorization) => ({
      title: 'Sign in',
      intro: 'Use your Erg Ladder account, or create one.',
      links: [
        { label: 'Create an account', href: addressWith(SIGN_UP_PATH, authorization) },
        { label: 'Forgot your password?', href: addressWith(FORGOT_PATH, authorization) },
      ],
    }),
    async submit(body, authorization, reply) {
      const guesser = `${body.email} ${networkOf(reply.request.ip)}`;
      await spendTry(db, 'passwordsByEmailAndNetwork', guesser);
      await spendTry(db, 'passwordsByEmail', body.email);
      const wrong = new WrongFields({ password: 'That email and password do not match.' });
      const { headers } = await provider.api
        .signInEmail({ body, returnHeaders: true })
        .catch(onRefusal('INVALID_EMAIL_OR_PASSWORD', wrong));
      await forgetTries(db, 'passwordsByEmailAndNetwork', guesser);
      return reply.redirect(await redirectWithCode(provider, authorization, headers), 303);
    },
  });

  addFormPage(app, db, {
    path: SIGN_UP_PATH,
    fields: [EMAIL_FIELD, NEW_PASSWORD_FIELD],
    button: 'Create account',
    schema: z.object({ email: emailSchema, password: newPasswordSchema }),
    visit,
    page: (authorization) => ({
      title: 'Create an account',
      intro: 'Other athletes never see your email.',
      links: [
        { label: 'I already have an account', href: addressWith(SIGN_IN_PATH, authorization) },
      ],
    }),
    async submit(body, authorization, reply) {
      const taken = new WrongFields({
        email: 'That email already has an account. Sign in instead.',
      });
      const { headers } = await provider.api
        .signUpEmail({ body: { ...body, name: '' }, returnHeaders: true })
        .catch(async (error: unknown) => {
          // Asked afterwards, because better-auth reports a double tap as a failure of its own.
          throw (await authSubjectOf(db, body.email)) ? taken : error;
        });
      return reply.redirect(await redirectWithCode(provider, authorization, headers), 303);
    },
  });
}
