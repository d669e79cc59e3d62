import { CHAR, uuidOf } from '@erg/core/monitor/gatt';
import type { RaceState } from '@erg/core/monitor/raceState';
import type { MonitorOptions } from '@erg/core/monitor/simulator/options';
import { PermissionsAndroid } from 'react-native';
import { bluetooth } from '@/services/bluetooth/transport';
import { leaveRace, retryRace, startRace } from '@/services/races/runner';
import { runningRace } from '@/store/runningRace';
import { useSession } from '@/store/session';
import lock from '../../../package-lock.json';
import { setAppState } from '../support/appState';
import { nativeCalls, radio } from '../support/bleModule';
import { freezeTime, passSeconds } from '../support/fakeTime';

const event = { machine: 'row', eventKind: 'distance', eventValue: 250 } as const;

let states: RaceState[] = [];
runningRace.subscribe(({ race }) => race && states.push(race.state));

function connectTo(options: Partial<MonitorOptions> = {}) {
  const monitor = radio.addMonitor({ elapsedSec: 56.1, startAfterMs: null, ...options });
  startRace({ event, ladder: null, challengeId: null, raceBy: null }, { found: monitor.found });
  return monitor;
}

async function raceFor(seconds: number, options?: Partial<MonitorOptions>) {
  const monitor = connectTo(options);
  await passSeconds(6);
  expect(states.at(-1)?.phase).toBe('ready');
  monitor.start();
  await passSeconds(seconds);
  return monitor;
}

function timesLinkWasLost() {
  const isLost = states.map((state) => 'link' in state && state.link.status === 'lost');
  return isLost.filter((lost, index) => lost && !isLost[index - 1]).length;
}

const VALID = { phase: 'ended', verdict: { status: 'valid', elapsedSec: 56.1, distanceM: 250 } };

beforeEach(() => {
  freezeTime();
  radio.reset();
  setAppState('active');
  useSession.setState({ status: 'signedIn', accountId: 'ada', isDemo: false }, true);
  states = [];
});

afterEach(async () => {
  leaveRace();
  await passSeconds(1);
  jest.useRealTimers();
});

test('a whole race passes no null to the native side, and frees the monitor', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  const stopScan = bluetooth.scan(jest.fn(), jest.fn());
  await passSeconds(0.1);
  stopScan();
  const { found } = await raceFor(62);

  expect(states.at(-1)).toMatchObject(VALID);
  expect(nativeCalls.createClient.mock.calls).toEqual([['erg-ladder']]);
  expect(nativeCalls.startDeviceScan).toHaveBeenCalledWith([uuidOf('0000')], expect.any(Object));
  const passed: unknown[] = Object.values(nativeCalls).flatMap(({ mock }) => mock.calls.flat());
  expect(passed.filter((argument) => argument === null || argument === undefined)).toEqual([]);
  expect(await nativeCalls.isDeviceConnected(found.id)).toBe(false);
});

test('field case 1: the locked library has the fix for the crash on disconnection', () => {
  const { version } = lock.packages['node_modules/react-native-ble-plx'];
  expect(version.localeCompare('3.5.1', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});

test('field case 1: an error on every subscription starts one wait, and no second program', async () => {
  const monitor = await raceFor(10);
  const writes = nativeCalls.writeCharacteristicForDevice.mock.calls.length;
  monitor.loseLink(500);
  await passSeconds(52);

  expect(timesLinkWasLost()).toBe(1);
  expect(nativeCalls.writeCharacteristicForDevice).toHaveBeenCalledTimes(writes);
  expect(states.at(-1)).toMatchObject(VALID);
});

test('field case 2: notifications out of order change neither the result nor the drops', async () => {
  await raceFor(65, { reorderShare: 0.3 });
  expect(states.at(-1)).toMatchObject({ verdict: { ...VALID.verdict, droppedPct: 0 } });
});

test('field case 3: subscriptions that never fire time out, and never show ready', async () => {
  radio.isDeaf = true;
  connectTo();
  await passSeconds(60);
  expect(states.at(-1)).toEqual({ phase: 'failed', problem: { cause: 'silent' } });
  expect(states.map(({ phase }) => phase)).not.toContain('ready');
});

test('field case 4: frames that resume after 9 s continue the race', async () => {
  (await raceFor(10)).silence(9000);
  await passSeconds(52);
  expect(states.at(-1)).toMatchObject({ piece: { ending: 'finished' } });
});

test('field case 4: 11 s without a frame or an event is incomplete', async () => {
  (await raceFor(10)).silence(11_000);
  await passSeconds(12);
  expect(states.at(-1)).toMatchObject({ piece: { ending: 'linkLost' } });
});

test('field case 4: an event about the earlier link starts no second wait', async () => {
  const monitor = await raceFor(10);
  monitor.loseLink(500);
  await passSeconds(10);
  radio.reportDisconnection(monitor.found.id);
  await passSeconds(42);
  expect(timesLinkWasLost()).toBe(1);
  expect(states.at(-1)).toMatchObject(VALID);
});

test('field case 8: cancelling and reconnecting three times subscribes once on each link', async () => {
  connectTo();
  for (let attempt = 1; attempt <= 4; attempt++) {
    await passSeconds(6);
    expect(states.at(-1)?.phase).toBe('ready');
    const subscribed = nativeCalls.monitorCharacteristicForDevice.mock.calls.map((call) => call[2]);
    expect(subscribed.sort()).toEqual(
      [CHAR.reply, CHAR.status, CHAR.effort, CHAR.summary].map(uuidOf),
    );
    expect(nativeCalls.connectToDevice).toHaveBeenCalledTimes(attempt);
    nativeCalls.monitorCharacteristicForDevice.mockClear();
    retryRace();
  }
});

test('field case 8: a race cancelled while connecting leaves the monitor free for the next', async () => {
  connectTo();
  await passSeconds(0.1);
  retryRace();
  await passSeconds(8);
  expect(states.at(-1)?.phase).toBe('ready');
});

test('field case 9: old firmware, which names no machine and lacks 0016, races as a rower', async () => {
  await raceFor(62, { oldFirmware: true });
  expect(states.at(-1)).toMatchObject(VALID);
});

test('in the background the countdown waits for the return to the app', async () => {
  const monitor = await raceFor(10);
  setAppState('background');
  monitor.silence(60_000);
  await passSeconds(30);
  expect(states.at(-1)?.phase).toBe('racing');
  setAppState('active');
  await passSeconds(3);
  expect(states.at(-1)).toMatchObject({ piece: { ending: 'linkLost' } });
});

test.each([-3_600_000, 3_600_000])('a clock change of %d ms mid-piece is harmless', async (ms) => {
  await raceFor(20);
  jest.setSystemTime(Date.now() + ms);
  await passSeconds(42);
  expect(states.at(-1)).toMatchObject(VALID);
});
