import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context, Mailer } from '../../context';
import { spendTry } from '../../http/rateLimit';
import { invalid } from '../../http/refusal';
import { authSubjectOf } from '../accounts';
import { addressWith, authorizationOf, type Authorization } from '../authorization';
import { emailSchema, newPasswordSchema } from '../credentials';
import type { AuthOptions } from '../provider';
import { createResetLink, isResetTokenLive, RESET_LINK_HOURS } from '../resetLinks';
import { addFormPage, EMAIL_FIELD, NEW_PASSWORD_FIELD, onRefusal } from './formPage';
import { sendPage } from './layout';
import { FORGOT_PATH, RESET_PATH, SIGN_IN_PATH } from './paths';

const LINK_TERMS = `It works once, for ${RESET_LINK_HOURS} hours.`;

const resetPage = (authorization: Authorization, intro: string) => ({
  title: 'Reset your password',
  intro,
  links: [{ label: 'Back to sign in', href: addressWith(SIGN_IN_PATH, authorization) }],
});

async function mailResetLink(context: Context, mailer: Mailer, to: string) {
  const authSubject = await authSubjectOf(context.db, to);
  if (!authSubject) return;
  const link = await createResetLink(context, authSubject);
  await mailer.send({
    to,
    subject: 'Reset your Erg Ladder password',
    text: `Open this link to choose a new password. ${LINK_TERMS}\n\n${link}\n\nIf you did not ask for it, ignore this mail.\n`,
  });
}

export function addForgotPage(app: FastifyInstance, { context }: AuthOptions) {
  const { db, mailer, publicUrl } = context;
  const visit = (request: FastifyRequest) => authorizationOf(request, publicUrl);

  if (!mailer) {
    const intro = 'This server sends no mail. Ask whoever runs it for a reset link.';
    app.get(FORGOT_PATH, { config: { access: 'public' } }, (request, reply) =>
      sendPage(reply, resetPage(visit(request), intro)),
    );
    return;
  }

  addFormPage(app, db, {
    path: FORGOT_PATH,
    fields: [EMAIL_FIELD],
    button: 'Send reset link',
    schema: z.object({ email: emailSchema }),
    visit,
    page: (authorization) =>
      resetPage(authorization, 'We will mail you a link to choose a new one.'),
    async submit({ email }, authorization, reply) {
      await spendTry(db, 'resetMailsByEmail', email);
      // Not awaited, so that the answer takes as long with an account as without.
      mailResetLink(context, mailer, email).catch((err: unknown) =>
        reply.log.error({ err }, 'A reset link could not be mailed'),
      );
      const intro = `If ${email} has an account, a link is on its way. ${LINK_TERMS}`;
      return sendPage(reply, { ...resetPage(authorization, intro), title: 'Check your mail' });
    },
  });
}

export function addResetPage(app: FastifyInstance, { context, provider }: AuthOptions) {
  const linkSchema = z.object({ token: z.string() });
  const deadLink = () => invalid('This reset link was used or has expired. Ask for a new one.');

  addFormPage(app, context.db, {
    path: RESET_PATH,
    fields: [NEW_PASSWORD_FIELD],
    button: 'Save password',
    schema: z.object({ password: newPasswordSchema }),
    async visit(request) {
      const token = linkSchema.safeParse(request.query).data?.token;
      if (!token || !(await isResetTokenLive(context.db, token))) throw deadLink();
      return token;
    },
    page: () => ({ title: 'Choose a new password', intro: 'This signs you out on every device.' }),
    async submit({ password }, token, reply) {
      await provider.api
        .resetPassword({ body: { newPassword: password, token } })
        .catch(onRefusal('INVALID_TOKEN', deadLink()));
      return sendPage(reply, {
        title: 'Password saved',
        intro: 'Go back to the app and sign in with it.',
        links: [{ label: 'Open Erg Ladder in this browser', href: '/' }],
      });
    },
  });
}
