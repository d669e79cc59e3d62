import { resolve } from 'node:path';
import { z } from 'zod';
import { isLocalHost } from './http/addresses';
import { BUILT_WEB_DIR } from './paths';

const publicUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an address such as https://ladder.example.org' })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must have no path, query or password')
  .refine(
    (url) => url.protocol === 'https:' || isLocalHost(url.hostname),
    'must start with https:// unless it is on this machine or a local network',
  )
  .transform((url) => url.origin);

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list addresses or ranges, such as loopback or 10.0.0.0/8',
);

const PORT_RULE = 'must be a whole number from 0 to 65535';

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: publicUrlSchema.optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddress))
    .default([]),
  WEB_DIR: z.string().default(BUILT_WEB_DIR),
});

/** An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustedProxies: data.TRUST_PROXY,
    webDir: resolve(data.WEB_DIR),
  };
}

export type Settings = ReturnType<typeof readSettings>;

export const publicUrlOf = ({ publicUrl, port }: Settings) =>
  publicUrl ?? `http://localhost:${port}`;
