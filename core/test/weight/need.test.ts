import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { weighInNeedOf } from '../../src/weight/need';

const now = new Date('2027-03-01T09:00:00Z');
const after = (hours: number | null) =>
  hours === null ? null : addHours(now, hours).toISOString();

test.each([
  { validFor: null, isWaiting: false, raceIn: null, need: 'missing' },
  { validFor: null, isWaiting: true, raceIn: null, need: 'waiting' },
  { validFor: 0, isWaiting: false, raceIn: null, need: 'missing' },
  { validFor: 72, isWaiting: false, raceIn: null, need: 'expiring' },
  { validFor: 72, isWaiting: true, raceIn: null, need: 'renewing' },
  { validFor: 73, isWaiting: false, raceIn: null, need: null },
  { validFor: 168, isWaiting: false, raceIn: 168, need: 'expiring' },
  { validFor: 169, isWaiting: true, raceIn: 168, need: null },
])(
  'valid for $validFor h, waiting $isWaiting, race due in $raceIn h: $need',
  ({ validFor, isWaiting, raceIn, need }) => {
    expect(weighInNeedOf({ validUntil: after(validFor), isWaiting }, now, after(raceIn))).toBe(
      need,
    );
  },
);
