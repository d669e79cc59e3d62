import { afterAll, describe, expect, it } from 'vitest';
import { redirectUrisFor } from '../../src/auth/redirects';
import { readMe } from '../../src/features/profile/endpoints';
import { startTestServer } from '../support/server';
import { authorizeQuery, codeIn, PASSWORD, signInFlow } from '../support/signInFlow';
import { contentsOf } from '../support/storage';

const server = await startTestServer();
afterAll(server.close);
const flow = signInFlow(server.app);

const authorize = (changes?: Record<string, string>) =>
  server.app.inject(`/api/auth/oauth2/authorize?${authorizeQuery(changes)}`);

const errorBeside = (field: string, page: string) =>
  new RegExp(`id="${field}-note" class="error" role="alert">([^<]*)`).exec(page)?.[1];

describe('the authorize endpoint', () => {
  it('leads to the form on the same host', async () => {
    const location = String((await authorize()).headers.location);
    expect(location).toMatch(/^\/account\/sign-in\?/);
    expect((await server.app.inject(location)).body).toContain('<label for="email">Email</label>');
  });

  it.each<Record<string, string>>([
    { redirect_uri: 'https://elsewhere.example/signed-in' },
    { redirect_uri: 'http://localhost:3001/signed-in' },
    { redirect_uri: 'http://localhost:3000/signed-in/more' },
    { redirect_uri: 'ergladder://signed-in.example' },
    { client_id: 'another-app' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
    { response_type: 'token' },
    { scope: 'openid' },
    { state: '\0' },
  ])('refuses %j, also on the form itself', async (changes) => {
    const answers = [
      await authorize(changes),
      await flow.submit('sign-up', 'x@example.com', PASSWORD, changes),
    ];
    for (const { statusCode, headers } of answers) {
      expect([statusCode, headers.location]).toEqual([400, undefined]);
    }
  });

  it('knows no loopback address once the server has a public one', () => {
    expect(redirectUrisFor('https://ladder.example')).toEqual([
      'ergladder://signed-in',
      'https://ladder.example/signed-in',
    ]);
  });
});

describe('signing up and in', () => {
  it.each([
    'ergladder://signed-in',
    'http://localhost:3000/signed-in',
    'http://127.0.0.1:3000/signed-in',
  ])('returns to %s with a code, the state and no cookie', async (redirect_uri) => {
    const email = `${redirect_uri.replace(/\W/g, '')}@example.com`;
    const answer = await flow.submit('sign-up', email, PASSWORD, { redirect_uri });
    expect(answer.headers.location).toMatch(`${redirect_uri}?`);
    expect(new URL(String(answer.headers.location)).searchParams.get('state')).toBe('some state');
    expect(answer.headers['set-cookie']).toBeUndefined();
    expect((await flow.exchange(codeIn(answer), { redirect_uri })).statusCode).toBe(200);
  });

  it('works on a local network without HTTPS', async () => {
    const local = await startTestServer({ environment: { PUBLIC_URL: 'http://192.168.1.9:3000' } });
    const redirect_uri = 'http://192.168.1.9:3000/signed-in';
    const phone = signInFlow(local.app, '192.168.1.20');
    const code = codeIn(await phone.submit('sign-up', 'a@example.com', PASSWORD, { redirect_uri }));
    expect((await phone.exchange(code, { redirect_uri })).statusCode).toBe(200);
    await local.close();
  });

  it('works behind HTTPS, where the session cookie has another name', async () => {
    const secure = await startTestServer({ environment: { PUBLIC_URL: 'https://ladder.example' } });
    const phone = signInFlow(secure.app);
    expect(await phone.isSignedIn(await phone.signUp('a@example.com'))).toBe(true);
    await secure.close();
  });

  it('ignores case and spaces in the email, but not in the password', async () => {
    await flow.signUp(' Mia@Example.COM ', ' pass phrase ');
    const tokens = await flow.signIn('mia@example.com\t', ' pass phrase ');
    expect(await flow.as(tokens).call(readMe)).toMatchObject({
      email: 'mia@example.com',
      profile: null,
    });
    expect((await flow.submit('sign-in', 'mia@example.com', 'pass phrase')).statusCode).toBe(400);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    await flow.signUp('known@example.com');
    for (const email of ['known@example.com', 'unknown@example.com']) {
      const { body } = await flow.submit('sign-in', email, 'a wrong one');
      expect(errorBeside('password', body)).toBe('That email and password do not match.');
      expect(body).toContain(`value="${email}"`);
      expect(body).not.toContain('a wrong one');
    }
  });

  it('puts each error beside its field, and keeps what was typed as text', async () => {
    const { body } = await flow.submit('sign-up', '"><b>x', 'short');
    expect(errorBeside('email', body)).toMatch('Enter an email address');
    expect(errorBeside('password', body)).toMatch('at least 8 characters');
    expect(body).toContain('value="&#34;&#62;&#60;b&#62;x"');
  });

  it('makes one account of a double tap, and says that the email is taken', async () => {
    const answers = await Promise.all(
      [1, 2].map(() => flow.submit('sign-up', 'twice@example.com')),
    );
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([303, 400]);
    expect(errorBeside('email', answers.map(({ body }) => body).join())).toMatch(
      'already has an account',
    );
  });

  it('stores no password, token or code as it was given', async () => {
    const tokens = await flow.signUp('stored@example.com');
    const renewed = (await flow.refresh(tokens)).json<typeof tokens>();
    const code = codeIn(await flow.submit('sign-in', 'stored@example.com'));
    const stored = JSON.stringify(await contentsOf(server.db));
    expect(stored).toContain('stored@example.com');
    for (const secret of [PASSWORD, code, renewed.access_token, renewed.refresh_token]) {
      expect(stored).not.toContain(secret);
    }
  });

  it.each(['sign-up/email', 'update-user', 'oauth2/register', 'oauth2/introspect'])(
    "does not expose better-auth's /%s",
    async (path) => {
      expect((await server.app.inject().post(`/api/auth/${path}`).body({})).statusCode).toBe(404);
    },
  );
});
