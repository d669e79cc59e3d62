import { afterAll, describe, expect, it } from 'vitest';
import { readSettings } from '../../src/settings';
import { startTestServer } from '../support/server';

// Injected requests open no socket. This address only labels them as coming from the internet.
const FAR_AWAY = '203.0.113.7';

const environment = { PUBLIC_URL: 'https://ladder.example', TRUST_PROXY: '10.0.0.1' };
const server = await startTestServer({ environment });
afterAll(server.close);

const statusFrom = async (remoteAddress: string, headers = {}) =>
  (await server.app.inject({ url: '/health', remoteAddress, headers })).statusCode;

it.each(['/health', '/api/me', '/api/nothing', '/account/reset'])(
  'sends the security headers with %s',
  async (url) => {
    expect((await server.app.inject(url)).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(
        /default-src 'self'.*frame-ancestors 'none'/,
      ),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  },
);

describe('plain HTTP', () => {
  it.each(['127.0.0.1', '::1', '192.168.1.20', '::ffff:10.1.2.3', 'fd00::7'])(
    'is served to %s',
    async (address) => expect(await statusFrom(address)).toBe(200),
  );

  it('is refused to the internet, whatever the caller claims', async () => {
    const claims = { 'x-forwarded-proto': 'https', 'x-forwarded-for': '10.0.0.9' };
    expect(await statusFrom(FAR_AWAY, claims)).toBe(403);
  });

  it("is judged by a trusted proxy's word", async () => {
    const through = (proto: string) =>
      statusFrom('10.0.0.1', { 'x-forwarded-proto': proto, 'x-forwarded-for': FAR_AWAY });
    expect([await through('https'), await through('http')]).toEqual([200, 403]);
  });
});

describe('settings', () => {
  it('default to loopback, and take an empty variable as unset', () => {
    expect(readSettings({ HOST: '', PORT: ' ', DATABASE_URL: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      databaseUrl: undefined,
      trustedProxies: [],
    });
  });

  it.each([
    [' https://Ladder.example/ ', 'https://ladder.example'],
    ['http://gym-pc.local:3000', 'http://gym-pc.local:3000'],
    ['http://[::1]:3000', 'http://[::1]:3000'],
  ])('read PUBLIC_URL=%s', (PUBLIC_URL, expected) => {
    expect(readSettings({ PUBLIC_URL }).publicUrl).toBe(expected);
  });

  it.each([
    ['PUBLIC_URL', 'http://ladder.example', 'must start with https://'],
    ['PUBLIC_URL', 'https://ladder.example/app', 'must have no path'],
    ['PUBLIC_URL', 'ladder.example', 'must be an address'],
    ['PORT', 'eighty', 'must be a whole number'],
    ['DATABASE_URL', 'mysql://db', 'must start with postgres://'],
    ['TRUST_PROXY', 'true', 'must list addresses'],
  ])('refuse %s=%s', (name, value, rule) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name} ${rule}`);
  });
});
