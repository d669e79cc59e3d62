import { createHash } from 'node:crypto';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { readMe } from '../../src/features/profile/endpoints';
import { clientFor } from './client';

export const PASSWORD = 'correct horse';
const VERIFIER = 'v'.repeat(50);
const APP = { client_id: 'erg-ladder-app', redirect_uri: 'ergladder://signed-in' };

type Fields = Record<string, string>;

export interface Tokens {
  access_token: string;
  refresh_token: string;
}

/** The query with which the app opens the sign-in page. */
export const authorizeQuery = (changes: Fields = {}) =>
  new URLSearchParams({
    ...APP,
    response_type: 'code',
    scope: 'offline_access',
    prompt: 'login',
    state: 'some state',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  });

export const codeIn = ({ headers }: LightMyRequestResponse) =>
  new URL(String(headers.location)).searchParams.get('code') ?? '';

/** What the app and its browser do to sign in, from one address. */
export function signInFlow(app: FastifyInstance, remoteAddress = '127.0.0.1') {
  const postForm = (url: string, fields: Fields) =>
    app.inject({
      method: 'POST',
      url,
      remoteAddress,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams(fields).toString(),
    });
  const submit = (page: string, email: string, password = PASSWORD, query?: Fields) =>
    postForm(`/account/${page}?${authorizeQuery(query)}`, { email, password });
  const askToken = (fields: Fields) => postForm('/api/auth/oauth2/token', { ...APP, ...fields });
  const exchange = (code: string, changes: Fields = {}) =>
    askToken({ grant_type: 'authorization_code', code, code_verifier: VERIFIER, ...changes });
  const tokensFrom = (page: string) => async (email: string, password?: string) =>
    (await exchange(codeIn(await submit(page, email, password)))).json<Tokens>();

  return {
    postForm,
    submit,
    exchange,
    signUp: tokensFrom('sign-up'),
    signIn: tokensFrom('sign-in'),
    refresh: ({ refresh_token }: Tokens) =>
      askToken({ grant_type: 'refresh_token', refresh_token }),
    as: ({ access_token }: Tokens) => clientFor(app, access_token),
    isSignedIn: async ({ access_token }: Tokens) =>
      (await clientFor(app, access_token).send(readMe)).statusCode === 200,
  };
}
