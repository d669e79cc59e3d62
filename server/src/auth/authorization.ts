import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { invalid } from '../http/refusal';
import { APP_CLIENT_ID, APP_SCOPES } from './accounts';
import type { Provider } from './provider';
import { redirectUrisFor } from './redirects';

/** OAuth's values are printable ASCII. */
export const oauthValue = z.string().regex(/^[ -~]{1,512}$/);

const requestSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(APP_CLIENT_ID),
  redirect_uri: z.string(),
  scope: z.enum(APP_SCOPES).optional(),
  state: oauthValue.optional(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

export type Authorization = z.infer<typeof requestSchema>;

/** What the app asked for. It travels from page to page in the address, and is checked on each. */
export function authorizationOf({ query }: FastifyRequest, publicUrl: string): Authorization {
  const { data, error } = requestSchema.safeParse(query);
  if (error) {
    const name = String(error.issues[0]?.path[0]);
    throw invalid(`Start signing in from the app. This link's ${name} is missing or wrong.`);
  }
  if (!redirectUrisFor(publicUrl).includes(data.redirect_uri)) {
    throw invalid(`Sign-in works only from the phone app and from ${publicUrl}.`);
  }
  return data;
}

export const addressWith = (path: string, authorization: Authorization) =>
  `${path}?${new URLSearchParams(authorization).toString()}`;

/**
 * The app's redirect address with a code, for a session that was just opened. The session's cookie
 * stays on the server, so a gym's shared browser remembers nobody.
 */
export async function redirectWithCode(
  provider: Provider,
  authorization: Authorization,
  sessionHeaders: Headers,
) {
  const cookies = sessionHeaders.getSetCookie().map((cookie) => cookie.split(';')[0]);
  const answer: unknown = await provider.api.oauth2Authorize({
    query: authorization,
    body: {},
    method: 'GET',
    headers: { cookie: cookies.join('; '), accept: 'application/json' },
  });
  return z.object({ url: z.string() }).parse(answer).url;
}
