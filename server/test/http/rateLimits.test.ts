import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { signOut } from '../../src/auth/signOut';
import { openPostgres } from '../../src/db/postgres';
import { rateCounts } from '../../src/db/schema/instance';
import { createProfile, readMe, updateProfile } from '../../src/features/profile/endpoints';
import { networkOf } from '../../src/http/addresses';
import { RATE_LIMITS } from '../../src/http/rateLimit';
import { newCompetitor } from '../support/competitors';
import { isPostgres } from '../support/database';
import { startTestServer } from '../support/server';
import { codeIn, signInFlow, type Tokens } from '../support/signInFlow';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.db.delete(rateCounts));
const flow = signInFlow(server.app);

const GUESSES = RATE_LIMITS.passwordsByEmailAndNetwork.max;

it('lets 40 people behind one address sign up, mistype, sign in and keep polling', async () => {
  for (let person = 0; person < 40; person++) {
    const email = `member${person}@example.com`;
    await flow.signUp(email);
    for (const typo of [1, 2, 3]) await flow.submit('sign-in', `typo ${typo}`);
    const member = flow.as((await flow.refresh(await flow.signIn(email))).json<Tokens>());
    await member.call(createProfile, {
      body: { displayName: 'Sam', birthYear: 1990, sexCategory: 'open' },
    });
    const counted = await server.db.select().from(rateCounts);
    for (let poll = 0; poll < 8; poll++) await member.call(readMe);
    expect(await server.db.select().from(rateCounts)).toEqual(counted);
  }
}, 240_000);

it('stops password guesses without locking the owner out elsewhere', async () => {
  const email = 'guessed@example.com';
  await flow.signUp(email);
  for (let guess = 0; guess < GUESSES; guess++) {
    expect((await flow.submit('sign-in', email, `guess ${guess}`)).statusCode).toBe(400);
  }
  const refused = await flow.submit('sign-in', email.toUpperCase());
  expect(refused.statusCode).toBe(429);
  expect(refused.body).toMatch(/Try again in \d+ minutes/);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await signInFlow(server.app, '10.0.0.2').submit('sign-in', email)).statusCode).toBe(303);

  await server.db.update(rateCounts).set({ resetsAt: new Date(0) });
  expect((await flow.submit('sign-in', email)).statusCode).toBe(303);
});

it("limits one account's writes, and neither its reads nor anyone else", async () => {
  const eager = await newCompetitor(server);
  await server.db.update(rateCounts).set({ count: RATE_LIMITS.writesByAccount.max });
  const change = { body: { displayName: 'Kim' } };
  expect(await eager.refusal(updateProfile, change)).toMatchObject({
    status: 429,
    code: 'tooManyRequests',
  });
  await eager.call(readMe);
  await (await newCompetitor(server)).call(updateProfile, change);
});

it('never tells the app that a limited refresh token is invalid', async () => {
  const tokens = await flow.signUp('limited@example.com');
  await server.db.update(rateCounts).set({ count: RATE_LIMITS.tokensByNetwork.max });
  expect((await flow.refresh(tokens)).json()).toMatchObject({ error: 'temporarily_unavailable' });
});

it('counts an IPv6 network as one caller', () => {
  expect(networkOf('2001:db8::1')).toBe(networkOf('2001:db8::ffff:2'));
  expect(networkOf('2001:db8::1')).not.toBe(networkOf('2001:db8:0:1::1'));
  expect(networkOf('::ffff:10.0.0.1')).toBe(networkOf('10.0.0.1'));
});

describe.skipIf(!isPostgres)('two instances', () => {
  it('share codes, tokens, sign-outs and limits', async ({ onTestFinished }) => {
    const second = await startTestServer({
      database: await openPostgres(server.databaseUrl ?? ''),
    });
    onTestFinished(second.close);
    const other = signInFlow(second.app);
    const email = 'roaming@example.com';

    const tokens = (
      await other.exchange(codeIn(await flow.submit('sign-up', email)))
    ).json<Tokens>();
    const renewed = (await flow.refresh(tokens)).json<Tokens>();
    // The repeated answer is stored encrypted, so this takes the same secret on both.
    expect((await other.refresh(tokens)).json<Tokens>().access_token).toBe(renewed.access_token);
    expect(await other.isSignedIn(renewed)).toBe(true);
    await flow.as(renewed).call(signOut);
    expect(await other.isSignedIn(renewed)).toBe(false);

    const guesses = await Promise.all(
      Array.from({ length: GUESSES + 4 }, (_, guess) =>
        (guess % 2 ? flow : other).submit('sign-in', email, 'a guess'),
      ),
    );
    expect(guesses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(4);
  });
});
