import { createTransport } from 'nodemailer';
import type { Mailer } from './context';
import { publicUrlOf, type Settings } from './settings';

// A shutdown waits for the mail that is being sent, and nodemailer's own limit is ten minutes.
const TIMEOUTS = { connectionTimeout: 30_000, socketTimeout: 30_000 };

export function mailerFor(settings: Settings): Mailer | null {
  if (!settings.smtpUrl) return null;
  const { hostname } = new URL(publicUrlOf(settings));
  const from = settings.mailFrom ?? `Erg Ladder <no-reply@${hostname}>`;
  const transport = createTransport({ url: settings.smtpUrl, ...TIMEOUTS }, { from });
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}
