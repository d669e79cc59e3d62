import { answerOf, api } from '@/services/api/client';
import { heldCredentials, keepCredentials } from '@/services/auth/credentials';
import { beginSession } from '@/services/auth/session';
import { useSession } from '@/store/session';
import { cutOff, interceptApi, tokens } from './support/renderApp';

const readMe = () => answerOf(api.GET('/api/me'));

async function signInWithExpiredToken() {
  await beginSession({ accessToken: tokens.athlete });
  const held = heldCredentials();
  if (held) await keepCredentials({ ...held, accessToken: 'expired', refreshToken: 'first' });
}

test('calls refused at once share one renewal', async () => {
  await signInWithExpiredToken();
  const renew = jest.fn(() =>
    Response.json({ access_token: tokens.athlete, refresh_token: 'next' }),
  );
  interceptApi(/token/, renew);
  const answers = await Promise.all([readMe(), readMe(), readMe()]);
  expect(answers.map((me) => me.profile?.displayName)).toEqual(Array(3).fill('Alex Morgan'));
  expect(renew).toHaveBeenCalledTimes(1);
  expect(heldCredentials()?.refreshToken).toBe('next');
});

test.each([
  ['no network', cutOff],
  ['an outage', () => Response.json({ error: 'temporarily_unavailable' }, { status: 503 })],
  ["a proxy's error page", () => new Response('<html>', { status: 502 })],
  ["a proxy's error in JSON", () => Response.json({ message: 'Bad gateway' }, { status: 502 })],
])('a renewal that meets %s keeps the session', async (_, answer) => {
  await signInWithExpiredToken();
  interceptApi(/token/, answer);
  await expect(readMe()).rejects.toMatchObject({ kind: 'unreachable' });
  expect(heldCredentials()).toMatchObject({ accessToken: 'expired', refreshToken: 'first' });
});

test('a refused renewal signs out', async () => {
  await signInWithExpiredToken();
  interceptApi(/token/, () => Response.json({ error: 'invalid_grant' }, { status: 400 }));
  await expect(readMe()).rejects.toMatchObject({ kind: 'signedOut' });
  expect(useSession.getState()).toEqual({ status: 'signedOut', cause: 'expired' });
});

test('an answer that arrives after another account signed in is dropped', async () => {
  await beginSession({ accessToken: tokens.athlete });
  interceptApi(/gyms/, async () => {
    await beginSession({ accessToken: tokens.stranger });
    return Response.json({ gyms: [] });
  });
  await expect(answerOf(api.GET('/api/gyms'))).rejects.toMatchObject({ kind: 'signedOut' });
});

test.each([
  [409, { code: 'targetFull', reason: 'Full.' }, 'refused'],
  [429, { code: 'tooMany', reason: 'Slow down.' }, 'unreachable'],
  [403, '<html>Log in to the Wi-Fi</html>', 'unreachable'],
])('a %i answer of %j is %s', async (status, body, kind) => {
  await beginSession({ accessToken: tokens.athlete });
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  interceptApi(/me/, () => new Response(text, { status }));
  await expect(readMe()).rejects.toMatchObject({ kind });
});
