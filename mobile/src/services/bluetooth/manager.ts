import { TransportError, type TransportFailure } from '@erg/core/monitor/transport';
import { BleError, BleErrorCode, BleManager } from 'react-native-ble-plx';

let manager: BleManager | undefined;

/**
 * Made at first use, because making it is what has iOS ask for permission. No argument of any call
 * is left null: a null through the New Architecture's interop layer can crash an iOS release.
 */
export function bleManager() {
  manager ??= new BleManager({
    restoreStateIdentifier: 'erg-ladder',
    // A monitor left connected by a killed app does not advertise, so no scan would find it.
    restoreStateFunction: (restored) =>
      void Promise.allSettled(
        restored?.connectedPeripherals.map((device) => device.cancelConnection()) ?? [],
      ),
  });
  return manager;
}

const FAILURES: Partial<Record<BleErrorCode, TransportFailure>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.DeviceDisconnected]: 'disconnected',
  [BleErrorCode.DeviceNotConnected]: 'disconnected',
  [BleErrorCode.ServiceNotFound]: 'missing',
  [BleErrorCode.CharacteristicNotFound]: 'missing',
};

export function transportErrorOf(cause: unknown, otherwise: TransportFailure) {
  if (cause instanceof TransportError) return cause;
  const known = cause instanceof BleError ? FAILURES[cause.errorCode] : undefined;
  return new TransportError(known ?? otherwise, { cause });
}
