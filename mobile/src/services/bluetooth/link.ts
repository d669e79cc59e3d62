import { serviceUuidOf, uuidOf, type Characteristic } from '@erg/core/monitor/gatt';
import type { MonitorLink, TransportFailure } from '@erg/core/monitor/transport';
import { base64 } from '@scure/base';
import type { Subscription } from 'react-native-ble-plx';
import { bleManager, transportErrorOf } from './manager';

// iOS would otherwise wait for ever, and Android for half a minute.
const CONNECT_TIMEOUT_MS = 8000;

const failAs = (failure: TransportFailure) => (cause: unknown) => {
  throw transportErrorOf(cause, failure);
};

/** The library cancels by device, so a link that has been replaced must not hang up. */
const newestLinks = new Map<string, Subscription[]>();

export async function openLink(id: string, onLost: () => void): Promise<MonitorLink> {
  const manager = bleManager();
  const subscriptions: Subscription[] = [];
  let isOpen = true;
  newestLinks.set(id, subscriptions);

  const addressOf = (char: Characteristic) => [id, serviceUuidOf(char), uuidOf(char)] as const;
  const reportLoss = () => {
    if (isOpen) onLost();
  };

  async function close() {
    if (!isOpen) return;
    isOpen = false;
    // Hanging up first saves a write for each subscription, which some Android phones choke on.
    if (newestLinks.get(id) === subscriptions) {
      await Promise.allSettled([manager.cancelDeviceConnection(id)]);
    }
    for (const subscription of subscriptions) subscription.remove();
  }

  try {
    await manager.connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
    await manager.discoverAllServicesAndCharacteristicsForDevice(id);
  } catch (cause) {
    await close();
    throw transportErrorOf(cause, 'connectFailed');
  }

  subscriptions.push(
    manager.onDeviceDisconnected(id, () => {
      // The event can be ten seconds late, and so be about the link before this one.
      manager.isDeviceConnected(id).then((isStill) => isStill || reportLoss(), reportLoss);
    }),
  );

  return {
    close,

    async read(char) {
      const { value } = await manager
        .readCharacteristicForDevice(...addressOf(char))
        .catch(failAs('operationFailed'));
      return base64.decode(value ?? '');
    },

    async write(char, bytes) {
      await manager
        .writeCharacteristicWithResponseForDevice(...addressOf(char), base64.encode(bytes))
        .catch(failAs('operationFailed'));
    },

    // The library does not say when a subscription has begun, only when it fails or ends.
    subscribe(char, onValue) {
      const subscription = manager.monitorCharacteristicForDevice(
        ...addressOf(char),
        (error, notified) => {
          if (error) reportLoss();
          else if (isOpen && notified?.value) onValue(base64.decode(notified.value));
        },
        undefined,
        'notification',
      );
      subscriptions.push(subscription);
      return Promise.resolve();
    },
  };
}
