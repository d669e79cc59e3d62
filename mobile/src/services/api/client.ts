import createClient from 'openapi-fetch';
import { serverUrl } from '@/lib/serverUrl';
import { currentAccountId } from '@/store/session';
import type { Schemas } from '@/types/api';
import type { paths } from '@/types/api.generated';
import { accessTokenOf, renewAccessToken } from '../auth/credentials';
import { ApiProblem } from './problem';

const USUAL_TIMEOUT_MS = 15_000;

export function fetchWithToken(request: Request, token: string, timeoutMs = USUAL_TIMEOUT_MS) {
  const attempt = request.clone();
  attempt.headers.set('Authorization', `Bearer ${token}`);
  return fetch(attempt, { signal: AbortSignal.timeout(timeoutMs) });
}

/**
 * The `fetch` option of a call that needs longer, or that belongs to one account. A call is sent,
 * and its answer returned, only while that account is the one signed in.
 */
export function sender(options: { accountId?: string; timeoutMs?: number }) {
  return async (request: Request) => {
    const accountId = options.accountId ?? currentAccountId();
    const token = accessTokenOf(accountId);
    let response = await fetchWithToken(request, token, options.timeoutMs);
    if (response.status === 401) {
      await renewAccessToken(token);
      response = await fetchWithToken(request, accessTokenOf(accountId), options.timeoutMs);
    }
    if (response.status === 401 || currentAccountId() !== accountId) throw ApiProblem.signedOut();
    return response;
  };
}

export const api = createClient<paths>({ baseUrl: serverUrl, fetch: sender({}) });

/** Gives a call's data, or throws an `ApiProblem`. */
export async function answerOf<Data>(
  call: Promise<{ data?: Data; error?: Schemas['Problem']; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw cause instanceof ApiProblem ? cause : ApiProblem.unreachable();
  });
  if (data === undefined) throw ApiProblem.fromAnswer(response.status, error);
  return data;
}
