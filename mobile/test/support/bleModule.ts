import { EventEmitter as Emitter } from 'node:events';
import { CHAR, serviceUuidOf, uuidOf } from '@erg/core/monitor/gatt';
import type { Scheduler } from '@erg/core/monitor/scheduler';
import type { MonitorOptions } from '@erg/core/monitor/simulator/options';
import {
  createSimulatedMonitor,
  type SimulatedMonitor,
} from '@erg/core/monitor/simulator/simulatedMonitor';
import { TransportError, type MonitorLink } from '@erg/core/monitor/transport';

const CODES = { cancelled: 2, connectFailed: 200, disconnected: 201, missing: 404, other: 0 };
const UNKNOWN_STATE = 103;

interface Advert {
  id: string;
  name: string | null;
  localName: string | null;
  rssi: number;
}

interface Connection {
  link: MonitorLink;
  /** The native side queues its work behind the subscriptions that it is setting up. */
  subscribing: Promise<unknown>;
  monitors: Map<string, (error: Error) => void>;
}

const scheduler: Scheduler = {
  now: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

const events = new Emitter();
const nearby = new Map<string, { advert: Advert; monitor: SimulatedMonitor }>();
const connections = new Map<string, Connection>();
let adapterState = 'PoweredOn';

const errorText = (errorCode: number) => JSON.stringify({ errorCode });
const nativeError = (errorCode: number) => new Error(errorText(errorCode));

function failNatively(error: unknown): never {
  const failure = error instanceof TransportError ? error.failure : 'other';
  throw nativeError(Object.entries(CODES).find(([name]) => name === failure)?.[1] ?? CODES.other);
}

/** As on Android, every subscription fails and the device's own event follows. */
function drop(id: string) {
  const connection = connections.get(id);
  connections.delete(id);
  for (const fail of connection?.monitors.values() ?? []) fail(nativeError(CODES.disconnected));
  radio.reportDisconnection(id);
}

function addressed(id: string, service: string, uuid: string) {
  const connection = connections.get(id);
  const char = Object.values(CHAR).find((each) => uuidOf(each) === uuid);
  if (!connection) throw nativeError(CODES.disconnected);
  if (!char || serviceUuidOf(char) !== service) throw nativeError(CODES.missing);
  return { connection, char };
}

const valueOf = (bytes: Uint8Array) => ({ value: Buffer.from(bytes).toString('base64') });

/** What a test does to the phone's radio and the monitors around it. */
export const radio = {
  isScanning: false,
  scanErrorCode: null as number | null,
  /** Subscriptions succeed and never deliver. */
  isDeaf: false,

  reset() {
    for (const { link } of connections.values()) void link.close();
    connections.clear();
    nearby.clear();
    adapterState = 'PoweredOn';
    Object.assign(radio, { isScanning: false, scanErrorCode: null, isDeaf: false });
    for (const method of Object.values(methods)) method.mockClear();
  },

  setAdapterState(state: string) {
    adapterState = state;
    events.emit('state', state);
  },

  addMonitor(options: Partial<MonitorOptions> = {}, advertised: Partial<Advert> = {}) {
    const monitor = createSimulatedMonitor(scheduler, { machine: 'row', seed: 1, ...options });
    const { name } = monitor.found;
    const advert = { id: `device-${nearby.size}`, name, localName: name, rssi: -60, ...advertised };
    nearby.set(advert.id, { advert, monitor });
    return { ...monitor, found: advert };
  },

  reportDisconnection: (id: string) => events.emit('disconnection', [null, { id }]),
};

const methods = {
  createClient: jest.fn(),
  state: jest.fn(async () => adapterState),

  startDeviceScan: jest.fn(async (_uuids: string[], _options: object) => {
    const errorCode = adapterState === 'PoweredOn' ? radio.scanErrorCode : UNKNOWN_STATE;
    if (errorCode !== null) return void events.emit('scan', [errorText(errorCode), null]);
    radio.isScanning = true;
    for (const { advert } of nearby.values()) events.emit('scan', [null, advert]);
  }),
  stopDeviceScan: jest.fn(async () => void (radio.isScanning = false)),

  connectToDevice: jest.fn(async (id: string) => {
    const monitor = nearby.get(id)?.monitor;
    if (!monitor) throw nativeError(CODES.connectFailed);
    const link = await monitor.transport.connect(id, () => drop(id)).catch(failNatively);
    connections.set(id, { link, subscribing: Promise.resolve(), monitors: new Map() });
    return { id };
  }),
  isDeviceConnected: jest.fn(async (id: string) => connections.has(id)),
  cancelDeviceConnection: jest.fn(async (id: string) => {
    const connection = connections.get(id);
    if (!connection) throw nativeError(CODES.disconnected);
    void connection.link.close();
    drop(id);
    return { id };
  }),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(async (id: string) => ({ id })),
  servicesForDevice: jest.fn(async () => []),

  readCharacteristicForDevice: jest.fn(async (id: string, service: string, uuid: string) => {
    const { connection, char } = addressed(id, service, uuid);
    await connection.subscribing;
    return valueOf(await connection.link.read(char).catch(failNatively));
  }),
  writeCharacteristicForDevice: jest.fn(
    async (id: string, service: string, uuid: string, value: string) => {
      const { connection, char } = addressed(id, service, uuid);
      await connection.subscribing;
      await connection.link.write(char, Buffer.from(value, 'base64')).catch(failNatively);
      return { value };
    },
  ),
  monitorCharacteristicForDevice: jest.fn(
    (id: string, service: string, uuid: string, transaction: string) =>
      new Promise((_, reject) => {
        const { connection, char } = addressed(id, service, uuid);
        const notify = (bytes: Uint8Array) =>
          radio.isDeaf || events.emit('read', [null, valueOf(bytes), transaction]);
        connection.monitors.set(transaction, reject);
        connection.subscribing = connection.subscribing
          .then(() => connection.link.subscribe(char, notify).catch(failNatively))
          .catch(reject);
      }),
  ),
  cancelTransaction: jest.fn(async (transaction: string) => {
    for (const { monitors } of connections.values()) {
      monitors.get(transaction)?.(nativeError(CODES.cancelled));
    }
  }),
};

export const BleModule = {
  ...methods,
  ScanEvent: 'scan',
  ReadEvent: 'read',
  StateChangeEvent: 'state',
  RestoreStateEvent: 'restore',
  DisconnectionEvent: 'disconnection',
};

export const nativeCalls = methods;

export class EventEmitter {
  addListener(event: string, listener: (payload: unknown) => void) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  }
}
