import { passSeconds } from '../support/fakeTime';
import { challenge, offline, Phone, practice, RACE_SECONDS, toasts } from './phone';

const problem = (status: number, code = 'fault') =>
  Promise.resolve(Response.json({ code, reason: `Reason for ${status}.` }, { status }));

const PASSING_FAULTS = {
  'no network': offline,
  '429': () => problem(429),
  '500': () => problem(500),
  '503': () => problem(503),
  'a proxy’s 404': async () => new Response('Not found', { status: 404 }),
  'a Wi-Fi login page': async () => new Response('<html>Log in</html>'),
  'someone else’s JSON': async () => Response.json({ ok: true }),
  'a time-out': (signal: AbortSignal) =>
    new Promise<Response>((_, reject) => signal.addEventListener('abort', reject)),
};

async function racedOffline() {
  const phone = new Phone();
  phone.answer = () => offline;
  const app = await phone.launch();
  return { phone, app, id: await app.race() };
}

test('a finished race uploads at once, says so, and keeps no score', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  const connectedAtMs = Date.now();
  const id = await app.race();

  expect(phone.requests).toEqual([{ id, token: 'Bearer ada' }]);
  expect(((phone.results.get(id)?.startedAtMs ?? 0) - connectedAtMs) / 1000).toBeGreaterThan(4);
  expect(app.races()).toMatchObject([{ upload: { answer: { status: 'valid', isScored: true } } }]);
  expect(toasts).toEqual(['Row 100 m uploaded']);
  expect([...phone.disk.values()].join()).not.toMatch(/"score"|3\.21\b|weight/i);
});

test.each(Object.entries(PASSING_FAULTS))('it outlasts %s by itself', async (_, fault) => {
  const phone = new Phone();
  phone.answer = () => fault;
  const app = await phone.launch();
  const id = await app.race();
  await passSeconds(70, 250);
  expect(app.races()).toMatchObject([{ upload: { status: 'pending' } }]);
  expect(app.useUploads.getState().problem).toEqual(expect.any(String));

  phone.answer = null;
  await passSeconds(130, 250);
  expect([...phone.results.keys()]).toEqual([id]);
  expect(app.useUploads.getState()).toEqual({ isSending: false, problem: null });
});

test('it backs off to one attempt in two minutes', async () => {
  const { phone } = await racedOffline();
  await passSeconds(300, 250);
  phone.requests.length = 0;
  await passSeconds(1210, 250);
  expect(phone.requests).toHaveLength(10);
});

test.each(['reconnecting', 'returning to the app', 'a tap'])('%s retries at once', async (cue) => {
  const { phone, app, id } = await racedOffline();
  app.focusManager.setFocused(false);
  app.onlineManager.setOnline(false);
  await passSeconds(140, 250);
  phone.answer = null;
  if (cue === 'reconnecting') app.onlineManager.setOnline(true);
  else if (cue === 'a tap') void app.uploadNow();
  else app.focusManager.setFocused(true);
  await passSeconds(0.2);
  expect([...phone.results.keys()]).toEqual([id]);
});

test('after a 401 it waits for the same account, and never sends under another', async () => {
  const phone = new Phone();
  phone.answer = () => () => problem(401, 'signedOut');
  const app = await phone.launch();
  const id = await app.race();
  expect(app.useSession.getState()).toEqual({ status: 'signedOut', cause: 'expired' });

  phone.answer = null;
  await app.signIn('bo');
  await passSeconds(300, 250);
  await phone.launch('bo');
  await passSeconds(1);
  expect(phone.results.size).toBe(0);

  await phone.launch('ada');
  await passSeconds(1);
  expect([...phone.results.keys()]).toEqual([id]);
  expect(new Set(phone.requests.map(({ token }) => token))).toEqual(new Set(['Bearer ada']));
});

test('a change of account during one upload keeps the next from being sent', async () => {
  const { phone, app, id } = await racedOffline();
  await app.race(challenge('challenge-2'));
  phone.requests.length = 0;
  phone.answer = () => async () => {
    await app.keepCredentials({
      accountId: 'bo',
      accessToken: 'bo',
      deviceToken: '',
      isDemo: true,
    });
    app.useSession.setState({ accountId: 'bo' });
    return problem(503);
  };
  await passSeconds(300, 250);
  expect(phone.requests).toEqual([{ id, token: 'Bearer ada' }]);
});

test('a sign-out mid-piece neither ends nor loses it', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  const id = app.start();
  await passSeconds(12);
  await app.dropCredentials('expired');
  await passSeconds(RACE_SECONDS);
  expect(phone.requests).toEqual([]);

  await phone.launch();
  await passSeconds(1);
  expect(phone.results.get(id)).toMatchObject({ status: 'valid' });
});

test('races go in the order they were raced, and a stuck one holds up only its own challenge', async () => {
  const { phone, app, id: first } = await racedOffline();
  const second = await app.race();
  const other = await app.race(challenge('challenge-2'));
  phone.answer = (id) => (id === first ? () => problem(500) : null);
  const next = await phone.launch();
  await passSeconds(1);
  expect([...phone.results.keys()]).toEqual([other]);

  phone.answer = null;
  await next.uploadNow();
  expect([...phone.results.keys()]).toEqual([other, first, second]);
});

test('a refusal keeps the race with the reason, is not repeated, and holds nothing up', async () => {
  const { phone, app, id } = await racedOffline();
  const later = await app.race();
  phone.answer = (sent) => (sent === id ? () => problem(404, 'notFound') : null);
  await app.uploadNow();
  expect(toasts).toContain('Row 100 m was not accepted. Reason for 404.');

  phone.requests.length = 0;
  const next = await phone.launch();
  await passSeconds(300, 250);
  expect(phone.requests).toEqual([]);
  expect(next.races()).toMatchObject([
    { id: later, upload: { status: 'uploaded' } },
    { id, upload: { status: 'refused', reason: 'Reason for 404.' } },
  ]);

  phone.answer = null;
  next.sendAgain(id);
  await passSeconds(1, 250);
  expect(next.races()[1]).toMatchObject({ id, upload: { status: 'uploaded' } });
});

test('an answer with a reason from a later release still counts as uploaded', async () => {
  const phone = new Phone();
  phone.answer = (id) => async () =>
    Response.json({ id, status: 'invalid', invalidReason: 'somethingNew', score: null });
  await (await phone.launch()).race();
  expect(toasts).toEqual(['Row 100 m uploaded, but it does not count']);
  expect((await phone.launch()).races()).toMatchObject([
    { upload: { status: 'uploaded', answer: { status: 'invalid' } } },
  ]);
});

test('practice is never uploaded, nor is a simulated piece outside the demo', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  await app.race(practice);
  await app.signIn('ada', false);
  await app.race(challenge());
  const next = await phone.launch();
  await next.uploadNow();

  expect(phone.requests).toEqual([]);
  const kept = { purpose: practice, verdict: { status: 'valid' }, upload: { status: 'practice' } };
  expect(next.races()).toMatchObject([kept, kept]);
});
