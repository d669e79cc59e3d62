import { hex } from '@scure/base';
import { expect, test } from 'vitest';
import { effortFrame, statusFrame } from '../../src/monitor/frames';
import { CHAR } from '../../src/monitor/gatt';
import { readMonitorName } from '../../src/monitor/machineType';
import { startRaceSession } from '../../src/monitor/session';
import { createSimulatedMonitor } from '../../src/monitor/simulator/simulatedMonitor';
import type { RaceState } from '../../src/monitor/raceState';
import { formatPace } from '../../src/race/format';
import { metres } from '../support/events';
import { ManualScheduler } from '../support/manualScheduler';
import { beginRace, causesOf, withLink, withNotifications } from '../support/race';

const TWO_K = metres(2000);

test.each([
  ['adjacent 0031 frames', CHAR.status, CHAR.status],
  ['0032 and its 0031', CHAR.status, CHAR.effort],
])('field case 2: swapping %s changes nothing', async (_, held, overtaking) => {
  const inOrder = await beginRace({ dropShare: 0.03 }).end('ended');
  for (const parity of [0, 1]) {
    let release: (() => void) | null = null;
    let count = 0;
    const race = beginRace({
      dropShare: 0.03,
      tamper: withNotifications((char, bytes, deliver) => {
        if (char === held && !release && count++ >= parity) {
          release = () => deliver(bytes);
          return;
        }
        deliver(bytes);
        if (char !== overtaking) return;
        release?.();
        release = null;
      }),
    });
    const swapped = await race.end('ended');
    expect(swapped.verdict).toEqual(inOrder.verdict);
    expect(swapped.piece.samples).toEqual(inOrder.piece.samples);
  }
});

test('field case 2: a summary that overtakes the finish still counts', async () => {
  const { piece, verdict } = await beginRace({ summaryDelaysMs: [-20] }).end('ended');
  expect(verdict.status).toBe('valid');
  expect(piece.summary).not.toBeNull();
});

test('field case 2: swapped chunks of a CSAFE reply cause a retry', async () => {
  let replies = 0;
  const race = beginRace({
    startAfterMs: 10_000,
    tamper: withNotifications((char, bytes, deliver) => {
      if (char !== CHAR.reply) return deliver(bytes);
      const chunks = [bytes.slice(0, 5), bytes.slice(5)];
      (++replies === 2 ? chunks.reverse() : chunks).forEach(deliver);
    }),
  });
  expect((await race.verdict()).status).toBe('valid');
  expect(race.states).toContainEqual({ phase: 'programming', attempt: 2 });
});

test('field case 3: subscriptions that never fire time out, and never show ready', async () => {
  const race = beginRace({ tamper: withNotifications(() => {}) });
  expect(await race.problem()).toEqual({ cause: 'silent' });
  expect(race.phases()).toEqual(['connecting', 'failed']);
});

test.each([
  [9, []],
  [11, ['linkLost']],
])('field case 4: %i s without frames or a disconnect event', async (silentSec, causes) => {
  const race = beginRace({ event: TWO_K });
  await race.reach('racing');
  await race.clock.advance(60_000);
  race.monitor.silence(silentSec * 1000);
  expect(causesOf(await race.verdict())).toEqual(causes);
});

test('field case 4: a late disconnect event starts no second wait', async () => {
  const race = beginRace();
  await race.reach('racing');
  race.monitor.silence(60_000);
  await race.clock.advance(9500);
  race.monitor.loseLink(60_000);
  expect(race.state('racing').link).toEqual({ status: 'lost', secondsLeft: 1 });
  await race.clock.advance(1500);
  expect(causesOf(race.state('ended').verdict)).toEqual(['linkLost']);
});

test('field case 7: Just Row after the right target fails the workout check', async () => {
  const race = beginRace({ startsJustRow: true });
  expect((await race.reach('ready')).cannotPass).toBeNull();
  expect((await race.reach('racing')).cannotPass).toBe('wrongKind');
  expect(causesOf(await race.verdict())).toEqual(['wrongKind']);
});

test.each([100, 350, 1000, 4000])(
  'field case 8: cancelling three times after %i ms leaves one subscription each',
  async (cancelAfterMs) => {
    const clock = new ManualScheduler();
    const monitor = createSimulatedMonitor(clock, { machine: 'row', seed: 1, startAfterMs: null });
    const subscriptionsByLink: string[][] = [];
    const transport = withLink((link) => {
      const subscribed: string[] = [];
      subscriptionsByLink.push(subscribed);
      return {
        subscribe: (char, onValue) => (subscribed.push(char), link.subscribe(char, onValue)),
      };
    })(monitor.transport);
    const states: RaceState[] = [];
    const connect = () =>
      startRaceSession({
        transport,
        monitor: monitor.found,
        event: TWO_K,
        scheduler: clock,
        onState: (state) => states.push(state),
        onRecord: () => {},
      });

    for (let round = 0; round < 3; round++) {
      const session = connect();
      await clock.advance(cancelAfterMs);
      await session.leave();
    }
    connect();
    await clock.advance(10_000);

    expect(states.at(-1)?.phase).toBe('ready');
    expect(subscriptionsByLink.at(-1)?.toSorted()).toEqual(['0022', '0031', '0032', '0039']);
    for (const chars of subscriptionsByLink) expect(new Set(chars).size).toBe(chars.length);
  },
);

test.each([
  ['PM5 430000017', 16],
  ['PM5 430000017', 17],
  [null, 18],
])('field case 9: a rower named %s, with %i bytes of 0032', async (name, length) => {
  const race = beginRace({
    name,
    oldFirmware: true,
    tamper: withNotifications((char, bytes, deliver) =>
      deliver(char === CHAR.effort ? Uint8Array.of(...bytes, 0, 0).slice(0, length) : bytes),
    ),
  });
  expect(await race.verdict()).toMatchObject({ status: 'valid', flags: [] });
});

test('field case 9: the machine in a name is optional', () => {
  expect(readMonitorName('PM5 430000017')).toEqual({ serialSuffix: '0017', machine: null });
  expect(readMonitorName('PM5 430000017 Ski')).toEqual({ serialSuffix: '0017', machine: 'ski' });
  expect(readMonitorName(null)).toEqual({ serialSuffix: null, machine: null });
});

test.each([
  [128, 'ski'],
  [192, 'bike'],
  [64, null],
])(
  'field case 10: type %i is refused for rowing before programming',
  async (machineType, found) => {
    const race = beginRace({ machineType });
    expect(await race.problem()).toEqual({ cause: 'wrongMachine', found });
    expect(race.writes()).toBe(0);
  },
);

test('field case 10: without 0016 the machine comes from 0032, then from the name', async () => {
  const without0016 = withLink((link) => ({
    read: (char) => (char === CHAR.machineType ? Promise.reject(new Error('no')) : link.read(char)),
  }));
  const refusal = { cause: 'wrongMachine', found: 'ski' };
  expect(await beginRace({ machineType: 128, tamper: without0016 }).problem()).toEqual(refusal);
  expect(await beginRace({ oldFirmware: true, name: 'PM5 430000017 Ski' }).problem()).toEqual(
    refusal,
  );
});

test('field case 10: type 0 is a rower', async () => {
  expect((await beginRace({ machineType: 0 }).verdict()).status).toBe('valid');
});

test('field case 11: old firmware needs no FTMS, model or machine type', async () => {
  const race = beginRace({ event: metres(100), elapsedSec: 25, oldFirmware: true });
  expect(await race.verdict()).toMatchObject({ status: 'valid', elapsedSec: 25, avgWatts: 179.2 });
});

test.each([
  ['ea7b002c1700', 31_722, 5932],
  ['ffff00ffff00', 65_535, 65_535],
  ['000001000001', 65_536, 65_536],
])('field case 12: counters %s use all three bytes', (counters, elapsedCs, distanceDm) => {
  expect(statusFrame.decode(hex.decode(counters.padEnd(38, '0')))).toMatchObject({
    elapsedCs,
    distanceDm,
  });
});

test('field case 12: a piece runs on past 655.36 s and 6553.6 m', async () => {
  const race = beginRace({ event: metres(7000), elapsedSec: 1500 });
  expect(await race.verdict()).toMatchObject({
    status: 'valid',
    elapsedSec: 1500,
    distanceM: 7000,
  });
});

test("field case 13: the bike's pace is already per 1000 m", async () => {
  const listeners = new Map<string, (bytes: Uint8Array) => void>();
  const race = beginRace({
    event: metres(4000, 'bike'),
    tamper: withLink((link) => ({
      subscribe: (char, onValue) => (listeners.set(char, onValue), link.subscribe(char, onValue)),
    })),
  });
  const notify = (char: string, bytes: Uint8Array) => listeners.get(char)?.(bytes);
  await race.reach('racing');
  const moment = { elapsedCs: 46_417, distanceDm: 29_145, workoutState: 1, rowingState: 1 };
  const effort = effortFrame.encode({
    ...moment,
    speedMmPerSec: 6455,
    rate: 70,
    heartRate: 0,
    paceCs: 15_491,
  });
  notify(
    CHAR.status,
    statusFrame.encode({ ...moment, workoutType: 3, durationType: 0x80, target: 4000 }),
  );
  notify(CHAR.effort, effort);

  const { live } = race.state('racing');
  expect(formatPace(Number(live.paceSec), 'bike')).toBe('2:34.9/1000 m');
  expect(Math.round(live.avgWatts)).toBe(87);
});

test.each([
  [[3500], true],
  [[3500, 60_000], true],
  [[60_000], false],
  [[], false],
])('field case 14: summaries after %j ms give one result', async (summaryDelaysMs, isUsed) => {
  const { piece, verdict } = await beginRace({ summaryDelaysMs, elapsedSec: 100 }).end('ended');
  expect(verdict).toMatchObject({ status: 'valid', elapsedSec: 100 });
  expect(piece.summary !== null).toBe(isUsed);
});

test.each(['suspended', 'in the background'])(
  'field case 14: 30 s of frames held up while %s arrive in one burst',
  async (how) => {
    let held: (() => void)[] | null = null;
    let totalWork = 200;
    const race = beginRace({
      tamper: withNotifications((char, bytes, deliver) => {
        if (char === CHAR.status) bytes[11] = totalWork;
        if (held) held.push(() => deliver(bytes));
        else deliver(bytes);
      }),
    });
    await race.reach('racing');
    [held, totalWork] = [[], 0];
    if (how === 'suspended') race.clock.suspend(30_000);
    else {
      race.session.setForeground(false);
      await race.clock.advance(30_000);
      race.session.setForeground(true);
    }
    // The overdue timers run first, and the frames only after them.
    await race.clock.advance(600);
    expect(held.length).toBeGreaterThan(100);
    for (const deliver of held) deliver();
    held = null;
    expect(await race.verdict()).toMatchObject({ status: 'valid', droppedPct: 0 });
  },
);
