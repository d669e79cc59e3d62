import type { Machine } from '../race/event';

const FAMILIES: Record<Machine, readonly [number, ...number[]]> = {
  row: [0, 1, 2, 3, 5, 7, 8, 16, 17, 18, 19, 20, 32, 224],
  ski: [128, 143, 225],
  bike: [192, 193, 194, 207, 226],
};

const NAME_SUFFIXES: readonly (readonly [Machine, RegExp])[] = [
  ['row', / row\s*$/i],
  ['ski', / ski\s*$/i],
  ['bike', / bike\s*$/i],
];

export const usualTypeOf = (machine: Machine) => FAMILIES[machine][0];

/** Null for a machine that has no ladder, such as the Dyno. */
export function machineOfType(machineType: number): Machine | null {
  if (FAMILIES.row.includes(machineType)) return 'row';
  if (FAMILIES.ski.includes(machineType)) return 'ski';
  return FAMILIES.bike.includes(machineType) ? 'bike' : null;
}

/** A monitor that reports no machine type is a rower. */
export const machinesOf = (machineTypes: readonly number[]) =>
  machineTypes.length === 0 ? (['row'] as const) : machineTypes.map(machineOfType);

/** What an advertised name such as "PM5 430000017 Ski" tells. Older firmware names no machine. */
export function readMonitorName(name: string | null) {
  return {
    serialSuffix: /\d{5}(\d{4})/.exec(name ?? '')?.[1] ?? null,
    machine: NAME_SUFFIXES.find(([, suffix]) => suffix.test(name ?? ''))?.[0] ?? null,
  };
}
