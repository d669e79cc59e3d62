import { pieceOfRecording } from '@erg/core/monitor/recorder';
import { parseRecording } from '@erg/core/monitor/recording';
import { simulateRecording } from '@erg/core/monitor/simulator/simulatePiece';
import { judgePiece } from '@erg/core/race/judge';
import { passSeconds } from '../support/fakeTime';
import { challenge, event, offline, Phone, practice, RACE_SECONDS } from './phone';

const HOUR = { machine: 'row', eventKind: 'time', eventValue: 3600 } as const;

test('the shared recording replays to the same verdict after a relaunch', async () => {
  const phone = new Phone();
  const id = await (await phone.launch()).race();
  const app = await phone.launch();
  const events = parseRecording(await app.exportRecording({ id, accountId: 'ada' }));
  expect(app.races()[0]?.verdict.status).toBe('valid');
  expect(judgePiece(pieceOfRecording(events), event)).toEqual(app.races()[0]?.verdict);
});

test('a kill mid-piece loses at most its last five seconds, and shows at the next launch', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  app.start();
  await passSeconds(22);
  const state = app.runningRace.getState().race?.state;
  const racedSec = state?.phase === 'racing' ? state.live.elapsedSec : NaN;

  const [race] = (await phone.launch()).races();
  expect(race).toMatchObject({ ending: 'interrupted', isUnseen: true, purpose: challenge() });
  expect(racedSec - (race?.verdict.elapsedSec ?? 0)).toBeLessThanOrEqual(5);
});

test('an hour at 10 Hz fits the room that was checked, in small entries written once', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  const events = simulateRecording(HOUR, { seed: 7, periodMs: 100, heartRate: true });
  const begun = { version: 1, id: 'hour', accountId: 'ada', connectedAtMs: 0 } as const;
  const chunks = app.chunkWriter(begun);
  for (const each of events) chunks.add(each);
  chunks.flush();
  app.keepPiece({ ...begun, purpose: { ...practice, event: HOUR } }, pieceOfRecording(events));
  await passSeconds(1);

  const writes = phone.steps.filter((step) => step.startsWith('write'));
  expect(new Set(writes).size).toBe(writes.length);
  const sizes = [...phone.disk].filter(([key]) => /\d$/.test(key)).map(([, { length }]) => length);
  expect(Math.max(...sizes)).toBeLessThan(4000);
  expect(await (await phone.launch()).readRecording(begun)).toEqual(events);

  const tight = new Phone();
  tight.capacity = phone.used;
  expect(await (await tight.launch()).makeRoomFor(HOUR)).toBe(false);
  tight.capacity = 2_000_000;
  expect(await (await tight.launch()).makeRoomFor(HOUR)).toBe(true);
});

test('a disk that fills mid-piece loses nothing: the race uploads, and is written later', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  const id = app.start();
  await passSeconds(12);
  phone.capacity = phone.used;
  await passSeconds(RACE_SECONDS);
  expect(app.storedRaces.getState().isStorageFailing).toBe(true);
  expect(phone.results.get(id)).toMatchObject({ status: 'valid' });
  const recording = await app.exportRecording({ id, accountId: 'ada' });

  phone.capacity = Infinity;
  await passSeconds(3);
  expect(app.storedRaces.getState().isStorageFailing).toBe(false);
  expect(await (await phone.launch()).exportRecording({ id, accountId: 'ada' })).toBe(recording);
});

test('a disk that can be neither written nor read does not stop the upload', async () => {
  const phone = new Phone();
  phone.faultAt = (step) => (step === 'upload' ? null : 'failure');
  const id = await (await phone.launch()).race();
  expect(phone.results.get(id)).toMatchObject({ status: 'valid' });
});

test('room is made from the oldest uploaded and practice races, never from a pending one', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  const uploaded = await app.race();
  phone.answer = () => offline;
  const pending = await app.race();
  await app.signIn('bo');
  const practised = await app.race(practice);
  const kept = () =>
    [uploaded, pending, practised].filter((id) => [...phone.disk.keys()].join().includes(id));

  let needed = 0;
  phone.onWrite = (value) => (needed = Math.max(needed, value.length));
  expect(await app.makeRoomFor(event)).toBe(true);
  expect(kept()).toEqual([uploaded, pending, practised]);

  phone.capacity = phone.used + needed - 1;
  expect(await app.makeRoomFor(event)).toBe(true);
  expect(kept()).toEqual([pending, practised]);

  phone.capacity = 0;
  expect(await app.makeRoomFor(event)).toBe(false);
  expect(kept()).toEqual([pending]);
});

test('a race that never started leaves nothing behind after the next launch', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  const id = app.start();
  await passSeconds(1);
  app.leaveRace();
  await app.uploadNow();
  expect(await app.exportRecording({ id, accountId: 'ada' })).toContain('"kind":"device"');
  expect((await phone.launch()).races()).toEqual([]);
  expect(phone.disk.size).toBe(0);
});

test('starting another race keeps the one under way as incomplete', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  const first = app.start();
  await passSeconds(12);
  const second = await app.race();
  expect(app.races()).toMatchObject([
    { id: second, ending: 'finished' },
    { id: first, ending: 'left' },
  ]);
});

test('deleting an account removes its races, a running one too, and nobody else’s', async () => {
  const phone = new Phone();
  phone.answer = () => offline;
  const app = await phone.launch('bo');
  const others = await app.race();
  await app.signIn('ada');
  await app.race();
  app.start();
  await passSeconds(12);
  await app.discardRacesOf('ada');
  await passSeconds(RACE_SECONDS);
  expect(app.races()).toMatchObject([{ id: others }]);
  expect([...phone.disk.keys()].filter((key) => !key.includes(others))).toEqual([]);
});

test('a damaged piece is rebuilt from its recording', async () => {
  const phone = new Phone();
  phone.answer = () => offline;
  const id = await (await phone.launch()).race();
  phone.disk.set(`race/ada/${id}/piece`, '1:AAAA');
  phone.answer = null;
  await (await phone.launch()).uploadNow();
  expect(phone.results.get(id)).toMatchObject({ status: 'valid' });
});

test('a record that is damaged, or from a later release, is left alone and stops nothing', async () => {
  const phone = new Phone();
  const unreadable = [
    ['race/ada/a/record', '{"version":1,'],
    ['race/ada/b/record', '{"version":2,"id":"b","accountId":"ada"}'],
  ] as const;
  for (const [key, value] of unreadable) phone.disk.set(key, value);
  const id = await (await phone.launch()).race();
  expect([...phone.results.keys()]).toEqual([id]);
  expect([...phone.disk].slice(0, 2)).toEqual(unreadable);
});
