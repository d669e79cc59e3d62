import { createTransport } from 'nodemailer';
import type { Mailer } from './context';
import { publicUrlOf, type Settings } from './settings';

export function mailerFor(settings: Settings): Mailer | null {
  if (!settings.smtpUrl) return null;
  const { hostname } = new URL(publicUrlOf(settings));
  const from = settings.mailFrom ?? `Erg Ladder <no-reply@${hostname}>`;
  const transport = createTransport(settings.smtpUrl, { from });
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}
