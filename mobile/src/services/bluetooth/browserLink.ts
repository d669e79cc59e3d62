import { serviceUuidOf, uuidOf, type Characteristic } from '@erg/core/monitor/gatt';
import {
  TransportError,
  type MonitorLink,
  type TransportFailure,
} from '@erg/core/monitor/transport';

type FailureByName = Record<string, TransportFailure>;

const REFUSALS: FailureByName = {
  SecurityError: 'permissionDenied',
  NotAllowedError: 'permissionDenied',
};

/** The browser gives the same error name different meanings in different calls. */
export const failAs =
  (otherwise: TransportFailure, byName: FailureByName = {}) =>
  (cause: unknown) => {
    const name = cause instanceof DOMException ? cause.name : '';
    throw new TransportError(byName[name] ?? REFUSALS[name] ?? otherwise, { cause });
  };

const failOperation = failAs('operationFailed', {
  NotFoundError: 'missing',
  NetworkError: 'disconnected',
});

const bytesOf = ({ buffer, byteOffset, byteLength }: DataView) =>
  new Uint8Array(buffer, byteOffset, byteLength).slice();

/** One server object carries every link to a device, so a replaced link must not hang up. */
const newestLinks = new WeakMap<BluetoothRemoteGATTServer, AbortController>();

export async function openBrowserLink(
  gatt: BluetoothRemoteGATTServer,
  onLost: () => void,
): Promise<MonitorLink> {
  const link = new AbortController();
  newestLinks.set(gatt, link);
  const listen = (target: EventTarget, event: string, listener: () => void) =>
    target.addEventListener(event, listener, { signal: link.signal });

  await gatt.connect().catch(failAs('connectFailed'));
  listen(gatt.device, 'gattserverdisconnected', onLost);

  const using = <Result>(
    char: Characteristic,
    operate: (characteristic: BluetoothRemoteGATTCharacteristic) => Promise<Result>,
  ) =>
    gatt
      .getPrimaryService(serviceUuidOf(char))
      .then((service) => service.getCharacteristic(uuidOf(char)))
      .then(operate)
      .catch(failOperation);

  return {
    read: (char) => using(char, async (source) => bytesOf(await source.readValue())),

    write: (char, bytes) => using(char, (target) => target.writeValueWithResponse(bytes.slice())),

    subscribe: (char, onValue) =>
      using(char, async (source) => {
        listen(source, 'characteristicvaluechanged', () => {
          if (source.value) onValue(bytesOf(source.value));
        });
        await source.startNotifications();
      }),

    close() {
      link.abort();
      if (newestLinks.get(gatt) === link) gatt.disconnect();
      return Promise.resolve();
    },
  };
}
