import type { Characteristic } from './gatt';
import type { Cancel } from './scheduler';

/** `unknown` is the moment before the adapter has reported; it calls for no warning. */
export type Availability =
  'unknown' | 'ready' | 'bluetoothOff' | 'permissionDenied' | 'locationOff' | 'unsupported';

export type TransportFailure =
  | Exclude<Availability, 'unknown' | 'ready'>
  /** The athlete closed the browser's chooser. */
  | 'cancelled'
  | 'connectFailed'
  | 'disconnected'
  /** The monitor lacks that characteristic, as old firmware does. */
  | 'missing'
  | 'operationFailed';

export class TransportError extends Error {
  constructor(
    readonly failure: TransportFailure,
    options?: { cause: unknown },
  ) {
    super(`Bluetooth: ${failure}`, options);
    this.name = 'TransportError';
  }
}

export interface FoundMonitor {
  id: string;
  name: string | null;
  /** Signal strength in dBm, where the platform gives it. */
  rssi: number | null;
}

/** One connection. The session runs one operation at a time, and subscribes once to each. */
export interface MonitorLink {
  read(characteristic: Characteristic): Promise<Uint8Array>;
  /** At most 20 bytes, written with response. */
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  subscribe(characteristic: Characteristic, onValue: (bytes: Uint8Array) => void): Promise<void>;
  /** Ends the subscriptions and the connection. Safe on a lost link, and never rejects. */
  close(): Promise<void>;
}

/** What react-native-ble-plx, Web Bluetooth and the simulator provide. Fails by TransportError. */
export interface MonitorTransport {
  /** With `chooser`, `scan` opens the browser's own list, so it must be called from a tap. */
  discovery: 'scan' | 'chooser';
  /** Reports the present state, then each change. */
  watchAvailability(onChange: (availability: Availability) => void): Cancel;
  /** Asks for permission if need be, waits for the adapter, and may report a monitor repeatedly. */
  scan(onFound: (monitor: FoundMonitor) => void, onError: (error: TransportError) => void): Cancel;
  /** Connects and discovers services. `onLost` may come late, more than once, or never. */
  connect(monitorId: string, onLost: () => void): Promise<MonitorLink>;
}
