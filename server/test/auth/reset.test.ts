import { afterAll, expect, it, vi } from 'vitest';
import { TASKS } from '../../src/cli/tasks';
import { authVerifications } from '../../src/db/schema/auth';
import { startTestServer } from '../support/server';
import { authorizeQuery, codeIn, signInFlow } from '../support/signInFlow';

const server = await startTestServer();
afterAll(server.close);
const flow = signInFlow(server.app);

const linkFor = (email: string) => TASKS['reset-link'](server.context, email);
const choose = (link: string, password: string) => flow.postForm(link, { password });

it('changes the password, and ends every token, code and other link', async () => {
  const email = 'reset@example.com';
  const tokens = await flow.signUp(email);
  const code = codeIn(await flow.submit('sign-in', email));
  const [link, otherLink] = [await linkFor(' Reset@example.com'), await linkFor(email)];

  expect((await choose(link, 'a new password')).body).toContain('Password saved');

  expect(await flow.isSignedIn(tokens)).toBe(false);
  expect((await flow.refresh(tokens)).statusCode).toBe(400);
  expect((await flow.exchange(code)).json()).toHaveProperty('error');
  expect((await flow.submit('sign-in', email)).statusCode).toBe(400);
  for (const spent of [link, otherLink]) {
    expect((await choose(spent, 'a third password')).body).toContain('was used or has expired');
  }
  expect(await flow.isSignedIn(await flow.signIn(email, 'a new password'))).toBe(true);
});

it('keeps the link when it is only opened, or the password is too short', async () => {
  await flow.signUp('short@example.com');
  const link = await linkFor('short@example.com');
  expect((await server.app.inject(link)).statusCode).toBe(200);
  expect((await choose(link, 'short')).body).toContain('Choose a password of at least 8');
  expect((await choose(link, 'long enough')).statusCode).toBe(200);
});

it('says that a link has expired before asking for a password', async () => {
  await flow.signUp('late@example.com');
  const link = await linkFor('late@example.com');
  await server.db.update(authVerifications).set({ expiresAt: new Date(0) });
  expect((await server.app.inject(link)).body).toContain('was used or has expired');
});

it('mails a link, and does not tell who has an account', async () => {
  await flow.signUp('mailed@example.com');
  const unknown = await flow.submit('forgot', 'nobody@example.com');
  const known = await flow.submit('forgot', 'mailed@example.com');
  expect(known.body.replace('mailed@', 'nobody@')).toBe(unknown.body);

  await vi.waitFor(
    () => expect(server.mails).toMatchObject([{ to: 'mailed@example.com' }]),
    30_000,
  );
  const [link = ''] = /http\S+/.exec(server.mails[0]?.text ?? '') ?? [];
  expect((await choose(link, 'from the mail')).statusCode).toBe(200);
});

it('points to the operator where there is no mail', async () => {
  const mute = await startTestServer({ hasMail: false });
  const { body } = await mute.app.inject(`/account/forgot?${authorizeQuery()}`);
  expect(body).toContain('Ask whoever runs it');
  expect(body).not.toContain('<form');
  await mute.close();
});
