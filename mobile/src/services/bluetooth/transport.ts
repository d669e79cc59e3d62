import { ADVERTISED_SERVICE_UUID } from '@erg/core/monitor/gatt';
import {
  TransportError,
  type Availability,
  type MonitorTransport,
} from '@erg/core/monitor/transport';
import { AppState } from 'react-native';
import { ScanMode, type State } from 'react-native-ble-plx';
import { openLink } from './link';
import { bleManager, transportErrorOf } from './manager';
import { askPermission, hasPermission } from './permission';

const AVAILABILITY: Record<State, Availability> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'permissionDenied',
  PoweredOff: 'bluetoothOff',
  PoweredOn: 'ready',
};

// Android's default mode listens for half a second in five. Duplicates keep iOS's signal fresh.
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

function watchAdapter(onChange: (availability: Availability) => void) {
  const watch = bleManager().onStateChange((state) => onChange(AVAILABILITY[state]), true);
  return () => watch.remove();
}

const stopScan = () => void Promise.allSettled([bleManager().stopDeviceScan()]);

export const bluetooth: MonitorTransport = {
  discovery: 'scan',

  watchAvailability(onChange) {
    let isWatching = true;
    let stopWatching = watchAdapter(onChange);
    // Android tells nobody when a permission is given in Settings, so the return from there does.
    // Not while it is still refused: closing the system's own question is also such a return.
    async function reportAgain() {
      if (!(await hasPermission()) || !isWatching) return;
      stopWatching();
      stopWatching = watchAdapter(onChange);
    }
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void reportAgain();
    });
    return () => {
      isWatching = false;
      returns.remove();
      stopWatching();
    };
  },

  scan(onFound, onError) {
    let isWanted = true;
    let stopWatching: (() => void) | undefined;
    const fail = (error: unknown) => {
      if (isWanted) onError(transportErrorOf(error, 'operationFailed'));
    };
    function follow(availability: Availability) {
      // The library leaks its listener if a scan is started over another.
      stopScan();
      if (availability === 'unknown') return;
      if (availability !== 'ready') return fail(new TransportError(availability));
      bleManager()
        .startDeviceScan([ADVERTISED_SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
          if (!device) return fail(error);
          // iOS caches `name`; `localName` is what the monitor says now.
          onFound({ id: device.id, name: device.localName ?? device.name, rssi: device.rssi });
        })
        .catch(fail);
    }
    askPermission().then((isGranted) => {
      if (!isGranted) fail(new TransportError('permissionDenied'));
      else if (isWanted) stopWatching = watchAdapter(follow);
    }, fail);
    // It would drain the battery. On return, `watchAvailability` prompts a new scan.
    const departures = AppState.addEventListener('change', (state) => {
      if (state === 'background' && stopWatching) stopScan();
    });
    return () => {
      isWanted = false;
      departures.remove();
      stopWatching?.();
      stopScan();
    };
  },

  connect: openLink,
};
