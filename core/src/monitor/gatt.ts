/** Characteristics by the `xxxx` of their UUID. */
export const CHAR = {
  serial: '0012',
  firmware: '0014',
  machineType: '0016',
  command: '0021',
  reply: '0022',
  status: '0031',
  effort: '0032',
  summary: '0039',
} as const;

export type Characteristic = (typeof CHAR)[keyof typeof CHAR];

export const uuidOf = (shortId: string) => `ce06${shortId}-43e5-11e4-916c-0800200c9a66`;

export const serviceUuidOf = (characteristic: Characteristic) =>
  uuidOf(`${characteristic.slice(0, 3)}0`);

/** The only service that a monitor advertises. */
export const ADVERTISED_SERVICE_UUID = uuidOf('0000');

export const SERVICE_UUIDS = [...new Set(Object.values(CHAR).map(serviceUuidOf))];
