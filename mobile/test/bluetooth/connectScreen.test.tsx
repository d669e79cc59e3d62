import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform, type PermissionStatus } from 'react-native';
import { dropCredentials } from '@/services/auth/credentials';
import { beginSession } from '@/services/auth/session';
import { leaveRace } from '@/services/races/runner';
import { runningRace } from '@/store/runningRace';
import { useSession } from '@/store/session';
import { setAppState } from '../support/appState';
import { nativeCalls, radio } from '../support/bleModule';
import { cutOff, interceptApi, readAs, renderApp, tokens } from '../support/renderApp';

const PRACTICE = '/connect?machine=row&eventKind=distance&eventValue=2000';
const LOCATION = ['android.permission.ACCESS_FINE_LOCATION'];
const NEARBY = ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];

const open = (path = PRACTICE) => renderApp({ persona: 'athlete', path });
const monitorButton = (suffix: string) =>
  screen.findByRole('button', { name: new RegExp(`Monitor ${suffix}`) });
const holdsPermission = (isHeld: boolean) =>
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isHeld);

async function challengePath(segment: string) {
  const { items } = await readAs('athlete', `/api/challenges?segment=${segment}`);
  return `/connect?challengeId=${items[0].id}`;
}

async function expectExplanationWithSettingsLink() {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  expect(await screen.findByText(/recorded from the monitor over Bluetooth/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
}

beforeEach(() => {
  radio.reset();
  holdsPermission(true);
});

afterEach(() => act(() => leaveRace()));

test('the list gives suffix, machine and signal, the last monitor first, and refuses a ski erg', async () => {
  radio.addMonitor({ serial: '430001111' }, { rssi: -50 });
  radio.addMonitor({ serial: '430002222', machine: 'ski' }, { rssi: -70 });
  const last = radio.addMonitor({ serial: '430003333' }, { rssi: -90 });
  await AsyncStorage.setItem('lastMonitor.v1', last.found.id);
  await open();

  expect(await screen.findByText('Row · Weak signal · Last used')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Monitor \d/).map(({ children }) => children.join())).toEqual([
    'Monitor 3333',
    'Monitor 1111',
    'Monitor 2222',
  ]);
  expect(screen.getByText('Row · Strong signal')).toBeOnTheScreen();
  expect(screen.getByText('Ski · Fair signal · Wrong machine for this event')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Monitor 2222/ })).toBeNull();
});

test('pairing stops the scan, remembers the monitor and leads to Race, once for two taps', async () => {
  const { found } = radio.addMonitor({ serial: '430001111', startAfterMs: null });
  await open();
  const button = await monitorButton('1111');
  fireEvent.press(button);
  fireEvent.press(button);

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
  expect(radio.isScanning).toBe(false);
  expect(nativeCalls.connectToDevice).toHaveBeenCalledTimes(1);
  expect(await AsyncStorage.getItem('lastMonitor.v1')).toBe(found.id);
});

test('signing in again mid-piece returns to the race', async () => {
  const monitor = radio.addMonitor({ serial: '430001111', startAfterMs: null });
  await open();
  fireEvent.press(await monitorButton('1111'));
  await screen.findByText('Ready');
  act(() => monitor.start());
  await waitFor(() => expect(runningRace.getState().race?.state.phase).toBe('racing'));
  await act(() => dropCredentials('expired'));
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  await act(() => beginSession({ accessToken: tokens.athlete }, true));

  expect(await screen.findByRole('button', { name: 'Leave the race' })).toBeOnTheScreen();
  expect(runningRace.getState().race?.state.phase).toBe('racing');
});

test('field case 5: an adapter that is Unknown for 500 ms scans by itself, without a warning', async () => {
  radio.addMonitor({ serial: '430001111' });
  radio.setAdapterState('Unknown');
  await open();
  await screen.findByText('Looking for monitors');
  await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
  expect(nativeCalls.startDeviceScan).not.toHaveBeenCalled();
  expect(screen.queryByText('Allow Bluetooth')).toBeNull();

  act(() => radio.setAdapterState('PoweredOn'));
  expect(await monitorButton('1111')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe.each([
    { api: 30, permissions: LOCATION },
    { api: 31, permissions: NEARBY },
  ])('field case 6: on Android API $api', ({ api, permissions }) => {
    async function openAnswering(answer: PermissionStatus) {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(api);
      holdsPermission(false);
      const request = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockClear();
      request.mockImplementation(async (asked) => {
        // The system's question takes the app out of the foreground.
        setAppState('background');
        holdsPermission(answer === 'granted');
        setAppState('active');
        return Object.assign({}, ...asked.map((permission) => ({ [permission]: answer })));
      });
      radio.addMonitor({ serial: '430001111' });
      await open();
      return request;
    }

    test('a granted permission scans', async () => {
      const request = await openAnswering('granted');
      expect(await monitorButton('1111')).toBeOnTheScreen();
      expect(request.mock.calls).toEqual([[permissions]]);
    });

    test.each(['denied', 'never_ask_again'] as const)(
      '%s is explained, asks once, and scans on return from Settings',
      async (answer) => {
        const request = await openAnswering(answer);
        await expectExplanationWithSettingsLink();
        expect(nativeCalls.startDeviceScan).not.toHaveBeenCalled();

        holdsPermission(true);
        act(() => setAppState('active'));
        expect(await monitorButton('1111')).toBeOnTheScreen();
        expect(request.mock.calls).toEqual([[permissions]]);
      },
    );
  });
}

test('field case 6: scan error 101 is explained, with the settings link', async () => {
  radio.scanErrorCode = 101;
  await open();
  await expectExplanationWithSettingsLink();
});

test('an adapter that reports Unauthorized is explained, with the settings link', async () => {
  radio.setAdapterState('Unauthorized');
  await open();
  await expectExplanationWithSettingsLink();
});

test('field case 9: a name without the machine, or only a local name, can be picked', async () => {
  radio.addMonitor({}, { name: 'PM5 430000017', localName: null });
  radio.addMonitor({}, { name: null, localName: 'PM5 430000018 Row' });
  await open();
  expect(await monitorButton('0017')).toBeOnTheScreen();
  expect(await monitorButton('0018')).toBeOnTheScreen();
});

test('with Bluetooth off it says so, and scans once it is on', async () => {
  radio.addMonitor({ serial: '430001111' });
  radio.setAdapterState('PoweredOff');
  await open();
  expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();
  act(() => radio.setAdapterState('PoweredOn'));
  expect(await monitorButton('1111')).toBeOnTheScreen();
});

test.each([
  { code: 601, title: 'Location is off' },
  { code: 600, title: 'The search stopped' },
])('scan error $code says "$title", and can be retried', async ({ code, title }) => {
  radio.addMonitor({ serial: '430001111' });
  radio.scanErrorCode = code;
  await open();
  await screen.findByText(title);
  radio.scanErrorCode = null;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await monitorButton('1111')).toBeOnTheScreen();
});

test('the scan pauses in the background', async () => {
  await open();
  await waitFor(() => expect(radio.isScanning).toBe(true));
  act(() => setAppState('background'));
  expect(radio.isScanning).toBe(false);
  act(() => setAppState('active'));
  await waitFor(() => expect(radio.isScanning).toBe(true));
});

test('with nothing found it says what to press on the monitor', async () => {
  await open();
  expect(await screen.findByText('No monitor found yet')).toBeOnTheScreen();
  expect(screen.getByText(/Press Connect/)).toBeOnTheScreen();
});

test('a challenge states its rule and deadline, and offers the simulator only in the demo', async () => {
  await open(await challengePath('outgoing'));
  expect(await screen.findByText(/first valid piece is final/)).toBeOnTheScreen();
  expect(screen.getByText(/^Upload by /)).toBeOnTheScreen();
  expect(screen.getByText('Simulated monitor')).toBeOnTheScreen();
  act(() => useSession.setState({ isDemo: false }));
  expect(screen.queryByText('Simulated monitor')).toBeNull();
});

test('outside the demo, practice offers the simulator without its faults', async () => {
  await open();
  await screen.findByText('Run fast');
  act(() => useSession.setState({ isDemo: false }));
  expect(screen.getByText('Simulated monitor')).toBeOnTheScreen();
  expect(screen.queryByText('Run fast')).toBeNull();
});

test('a challenge that is not accepted yet cannot be raced', async () => {
  await open(await challengePath('incoming'));
  expect(await screen.findByText('This challenge has not been accepted yet.')).toBeOnTheScreen();
  expect(nativeCalls.startDeviceScan).not.toHaveBeenCalled();
});

test.each(['/connect', '/connect?machine=row&eventKind=distance&eventValue=5'])(
  '%s is no event',
  async (path) => {
    await open(path);
    expect(await screen.findByText(/not an event that a monitor can race/)).toBeOnTheScreen();
  },
);

test('a challenge that cannot be loaded says so', async () => {
  const path = await challengePath('outgoing');
  interceptApi(/GET \/api\/challenges/, cutOff);
  await open(path);
  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
});
