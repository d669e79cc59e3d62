import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  poundsOf,
  typedWeightSchema,
  wattsPerKg,
  weightChangeKg,
  weightKgSchema,
} from '../../src/weight/weight';

describe('a weight', () => {
  it.each(['78.4', '78,4', ' 78.4 kg', '78.4KG', '78.35', '７８．４', '٧٨٫٤', '۷۸٫۴', '172.8 lb'])(
    'typed as %j is 78.4 kg',
    (typed) => {
      expect(typedWeightSchema('kg').parse(typed)).toBe(78.4);
    },
  );

  it('is read in the chosen unit unless the text names one', () => {
    expect(typedWeightSchema('lb').parse('176,4')).toBe(80);
    expect(typedWeightSchema('lb').parse('80 kg')).toBe(80);
    expect(poundsOf(80)).toBe(176.4);
  });

  it.each(['', 'heavy', '7 8', '78.4.1', '-78', '1e2', '12 st'])('cannot be %j', (typed) => {
    expect(() => typedWeightSchema('kg').parse(typed)).toThrow('Enter the weight as a number');
  });

  it('runs from 30 to 250 kg, both included', () => {
    expect([30, 250].map((kg) => weightKgSchema.parse(kg))).toEqual([30, 250]);
    for (const kg of [29.9, 250.1, 0, -80, 1e300]) {
      expect(() => weightKgSchema.parse(kg)).toThrow('Weight must be from 30 to 250 kg.');
    }
  });

  it('changes by whole tenths', () => {
    expect(weightChangeKg(78.4, 78.1)).toBe(-0.3);
  });
});

describe('W/kg', () => {
  it.each([
    [320, 80, 4],
    [320.1, 80, 4],
    [320.4, 80, 4.01],
    [100.5, 100, 1.01],
    [80.4, 80, 1.01],
    [302.4, 78.3, 3.86],
  ])('of %d W at %d kg is %d', (watts, kg, score) => {
    expect(wattsPerKg(watts, kg)).toBe(score);
  });

  it('is always the nearest hundredth, and the higher one when half way', () => {
    const tenths = [
      fc.integer({ min: 1, max: 20_000 }),
      fc.integer({ min: 300, max: 2500 }),
    ] as const;
    fc.assert(
      fc.property(...tenths, (watts, kg) => {
        const hundredths = Math.round(wattsPerKg(watts / 10, kg / 10) * 100);
        const twiceTheError = 2 * (hundredths * kg - 100 * watts);
        expect(twiceTheError).toBeGreaterThan(-kg);
        expect(twiceTheError).toBeLessThanOrEqual(kg);
      }),
      { seed: 4, numRuns: 2000 },
    );
  });
});
