import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { deleteCredentials } from '../../src/auth/accounts';
import { deleteExpiredCredentials } from '../../src/auth/expiry';
import { createResetLink } from '../../src/auth/resetLinks';
import { signOut } from '../../src/auth/signOut';
import { authSessions } from '../../src/db/schema/auth';
import { deviceTokens } from '../../src/db/schema/notifications';
import { oauthAccessTokens, oauthRefreshTokens } from '../../src/db/schema/oauth';
import { listLadders } from '../../src/features/ladders/endpoints';
import { registerDevice } from '../../src/features/notifications/endpoints';
import { readMe } from '../../src/features/profile/endpoints';
import { newCompetitor } from '../support/competitors';
import { startTestServer } from '../support/server';
import { codeIn, signInFlow, type Tokens } from '../support/signInFlow';
import { contentsOf } from '../support/storage';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;
const flow = signInFlow(server.app);

const newEmail = () => `${randomUUID()}@example.com`;
const renew = async (tokens: Tokens) => (await flow.refresh(tokens)).json<Tokens>();

describe('access', () => {
  it('needs a token, and then a profile', async () => {
    expect(await server.signedOut.refusal(readMe)).toMatchObject({ status: 401 });
    const account = await server.signUp();
    expect(await account.refusal(listLadders)).toMatchObject({
      status: 403,
      code: 'profileNeeded',
    });
  });

  it('is not given by a refresh token', async () => {
    const tokens = await flow.signUp(newEmail());
    expect(await flow.isSignedIn({ ...tokens, access_token: tokens.refresh_token })).toBe(false);
  });

  it('does not follow the movable clock', async () => {
    const tokens = await flow.signUp(newEmail());
    server.clock.advance({ years: 5 });
    expect(await flow.isSignedIn(tokens)).toBe(true);
  });

  it('must be declared by every route', async () => {
    const fresh = await startTestServer();
    expect(() => fresh.app.get('/forgotten', () => 'open')).toThrow('needs config.access');
    await fresh.close();
  });
});

describe('a code', () => {
  const newCode = async () => codeIn(await flow.submit('sign-up', newEmail()));

  it.each<Record<string, string>>([
    { code_verifier: 'w'.repeat(50) },
    { redirect_uri: 'http://localhost:3000/signed-in' },
  ])('is worthless with %j', async (changes) => {
    const answer = await flow.exchange(await newCode(), changes);
    expect(answer.json()).toMatchObject({ error: expect.stringMatching(/^invalid_/) });
  });

  it('works once', async () => {
    const code = await newCode();
    expect((await flow.exchange(code)).statusCode).toBe(200);
    expect((await flow.exchange(code)).json()).toMatchObject({ error: 'invalid_grant' });
  });
});

describe('refreshing', () => {
  it('outlives the access token and the session', async () => {
    const tokens = await flow.signUp(newEmail());
    for (const table of [oauthAccessTokens, authSessions]) {
      await db.update(table).set({ expiresAt: subHours(new Date(), 2) });
    }
    expect(await flow.isSignedIn(tokens)).toBe(false);
    await deleteExpiredCredentials(server.context);
    expect([await db.$count(oauthAccessTokens), await db.$count(authSessions)]).toEqual([0, 0]);
    expect(await flow.isSignedIn(await renew(tokens))).toBe(true);
  });

  it('rotates, and repeats an answer that was just lost', async () => {
    const first = await flow.signUp(newEmail());
    const second = await renew(first);
    expect(second.refresh_token).not.toBe(first.refresh_token);
    expect((await renew(first)).refresh_token).toBe(second.refresh_token);
  });

  it('ends the sign-in when an old token comes back later', async () => {
    const first = await flow.signUp(newEmail());
    const second = await renew(first);
    await db.update(oauthRefreshTokens).set({ rotationReplayExpiresAt: subHours(new Date(), 1) });
    expect(await renew(first)).toMatchObject({ error: 'invalid_grant' });
    expect(await flow.isSignedIn(second)).toBe(false);
  });
});

describe('signing out', () => {
  it("ends that device's earlier and later tokens, and no other device's", async () => {
    const email = newEmail();
    const tablet = await flow.signUp(email);
    const phone = await flow.signIn(email);
    const renewed = await renew(phone);
    await flow.as(phone).call(signOut);

    expect([await flow.isSignedIn(phone), await flow.isSignedIn(renewed)]).toEqual([false, false]);
    expect(await renew(renewed)).toMatchObject({ error: 'invalid_grant' });
    expect(await renew(phone)).toMatchObject({ error: 'invalid_grant' });
    expect(await flow.isSignedIn(await renew(tablet))).toBe(true);
  });

  it("forgets the caller's device token, but never someone else's", async () => {
    const [owner, other] = [await newCompetitor(server), await newCompetitor(server)];
    const deviceToken = randomUUID();
    const stored = () => db.$count(deviceTokens, eq(deviceTokens.token, deviceToken));
    await owner.call(registerDevice, { body: { token: deviceToken, platform: 'ios' } });
    await other.call(signOut, { body: { deviceToken } });
    expect(await stored()).toBe(1);
    await owner.call(signOut, { body: { deviceToken } });
    expect(await stored()).toBe(0);
  });
});

it('leaves no trace of deleted credentials', async () => {
  const email = newEmail();
  const tokens = await flow.signUp(email);
  const { accountId } = await flow.as(tokens).call(readMe);
  await renew(tokens);
  await flow.submit('sign-in', email);
  await createResetLink(server.context, accountId);
  expect(JSON.stringify(await contentsOf(db))).toContain(accountId);

  await db.transaction((tx) => deleteCredentials(tx, accountId));
  expect(JSON.stringify(await contentsOf(db))).not.toMatch(new RegExp(`${accountId}|${email}`));
});
