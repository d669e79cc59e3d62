import { ADVERTISED_SERVICE_UUID, SERVICE_UUIDS } from '@erg/core/monitor/gatt';
import { TransportError, type MonitorTransport } from '@erg/core/monitor/transport';
import { failAs, openBrowserLink } from './browserLink';

/** A page can connect only to what the athlete has picked in the browser's own list. */
const picked = new Map<string, BluetoothDevice>();

const isSupported = async () => 'bluetooth' in navigator && navigator.bluetooth.getAvailability();

export const bluetooth: MonitorTransport = {
  discovery: 'chooser',

  watchAvailability(onChange) {
    let isWatching = true;
    const report = (isReady: boolean) => isWatching && onChange(isReady ? 'ready' : 'unsupported');
    isSupported().then(report, () => report(false));
    return () => {
      isWatching = false;
    };
  },

  scan(onFound, onError) {
    let isWanted = true;
    navigator.bluetooth
      .requestDevice({
        filters: [{ services: [ADVERTISED_SERVICE_UUID] }],
        optionalServices: SERVICE_UUIDS,
      })
      .catch(failAs('operationFailed', { NotFoundError: 'cancelled' }))
      .then(
        (device) => {
          picked.set(device.id, device);
          if (isWanted) onFound({ id: device.id, name: device.name ?? null, rssi: null });
        },
        (error: TransportError) => isWanted && onError(error),
      );
    return () => {
      isWanted = false;
    };
  },

  async connect(monitorId, onLost) {
    const gatt = picked.get(monitorId)?.gatt;
    if (!gatt) throw new TransportError('connectFailed');
    return openBrowserLink(gatt, onLost);
  },
};
