import type { Machine } from '../../race/event';
import { CHAR, type Characteristic } from '../gatt';
import { usualTypeOf } from '../machineType';
import type { PieceOptions } from './options';

const DEFAULT_SERIAL = '430000000';
const NAME_SUFFIXES = { row: 'Row', ski: 'Ski', bike: 'Bike' };

const ascii = (text: string) => Uint8Array.from(text, (character) => character.charCodeAt(0));

/** What a simulated monitor says about itself. */
export function identityOf(machine: Machine, options: PieceOptions) {
  const { serial = DEFAULT_SERIAL, oldFirmware = false } = options;
  const machineType = oldFirmware ? null : (options.machineType ?? usualTypeOf(machine));
  const values = new Map<Characteristic, Uint8Array>([
    [CHAR.serial, ascii(serial ?? '')],
    [CHAR.firmware, ascii('simulated')],
  ]);
  if (machineType !== null) values.set(CHAR.machineType, Uint8Array.of(machineType));
  const name = `PM5 ${serial ?? DEFAULT_SERIAL}${oldFirmware ? '' : ` ${NAME_SUFFIXES[machine]}`}`;
  return { machine, machineType, name, values };
}

export type Identity = ReturnType<typeof identityOf>;
