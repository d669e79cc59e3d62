// Runs in the page. Chromium's own Bluetooth emulation cannot notify, so this plays its part.
import {
  ADVERTISED_SERVICE_UUID,
  CHAR,
  serviceUuidOf,
  uuidOf,
  type Characteristic,
} from '@erg/core/monitor/gatt';
import type { Scheduler } from '@erg/core/monitor/scheduler';
import type { MonitorOptions } from '@erg/core/monitor/simulator/options';
import {
  createSimulatedMonitor,
  type SimulatedMonitor,
} from '@erg/core/monitor/simulator/simulatedMonitor';
import { TransportError, type MonitorLink } from '@erg/core/monitor/transport';

export interface StandIn {
  /** For the monitor that the next request finds. */
  options: Partial<MonitorOptions>;
  /** The name of the error that the next request fails with, such as "NotFoundError". */
  refusal: string | null;
  monitor: SimulatedMonitor | null;
  /** Whether the app has let go of the monitor, as it does when a race is over. */
  isReleased: boolean;
  /** Hears each notification just before the app does. */
  onNotify?: (char: Characteristic, bytes: Uint8Array) => void;
}

declare global {
  var standIn: StandIn;
}

const scheduler: Scheduler = {
  now: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

const ERROR_NAMES: Record<string, string> = {
  missing: 'NotFoundError',
  connectFailed: 'NetworkError',
  disconnected: 'NetworkError',
};

function asBrowserError(error: unknown): never {
  const failure = error instanceof TransportError ? error.failure : '';
  throw new DOMException(String(error), ERROR_NAMES[failure] ?? 'NotSupportedError');
}

class GattCharacteristic extends EventTarget {
  value?: DataView;

  constructor(
    private readonly link: MonitorLink,
    private readonly char: Characteristic,
  ) {
    super();
  }

  readValue = async () => this.hold(await this.link.read(this.char).catch(asBrowserError));

  writeValueWithResponse = (bytes: Uint8Array) =>
    this.link.write(this.char, bytes).catch(asBrowserError);

  startNotifications = () =>
    this.link
      .subscribe(this.char, (bytes) => {
        standIn.onNotify?.(this.char, bytes);
        this.hold(bytes);
        this.dispatchEvent(new Event('characteristicvaluechanged'));
      })
      .catch(asBrowserError);

  private hold(bytes: Uint8Array) {
    this.value = new DataView(bytes.slice().buffer);
    return this.value;
  }
}

function deviceOf({ transport, found }: SimulatedMonitor, allowedServices: string[]) {
  let link: MonitorLink | null = null;
  const device = new EventTarget();
  function drop() {
    link = null;
    device.dispatchEvent(new Event('gattserverdisconnected'));
  }
  const gatt = {
    device,
    async connect() {
      link ??= await transport.connect(found.id, drop).catch(asBrowserError);
      standIn.isReleased = false;
    },
    disconnect() {
      if (!link) return;
      standIn.isReleased = true;
      void link.close();
      drop();
    },
    async getPrimaryService(service: string) {
      const current = link;
      if (!allowedServices.includes(service)) throw new DOMException(service, 'SecurityError');
      if (!current) throw new DOMException('GATT Server is disconnected.', 'NetworkError');
      return {
        async getCharacteristic(uuid: string) {
          const char = Object.values(CHAR).find((each) => uuidOf(each) === uuid);
          if (!char || serviceUuidOf(char) !== service)
            throw new DOMException(uuid, 'NotFoundError');
          return new GattCharacteristic(current, char);
        },
      };
    },
  };
  return Object.assign(device, { id: found.id, name: found.name, gatt });
}

async function requestDevice(request: {
  filters: { services: string[] }[];
  optionalServices: string[];
}) {
  const { options, refusal } = standIn;
  standIn.refusal = null;
  if (!navigator.userActivation.isActive) throw new DOMException('No tap.', 'SecurityError');
  if (refusal) throw new DOMException('The request was refused.', refusal);
  const isFound = request.filters.some(({ services }) =>
    services.every((service) => service === ADVERTISED_SERVICE_UUID),
  );
  if (!isFound) throw new DOMException('No device matches.', 'NotFoundError');
  // The server refuses a stream that it has had before.
  const seed = Math.floor(Math.random() * 2 ** 31);
  const defaults = { machine: 'row', seed, startAfterMs: null } as const;
  standIn.monitor = createSimulatedMonitor(scheduler, { ...defaults, ...options });
  return deviceOf(standIn.monitor, request.optionalServices);
}

globalThis.standIn = { options: {}, refusal: null, monitor: null, isReleased: false };
Object.defineProperty(navigator, 'bluetooth', {
  value: { getAvailability: async () => true, requestDevice },
});
