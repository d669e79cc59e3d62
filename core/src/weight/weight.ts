import { z } from 'zod';

export const WEIGH_IN_STATES = ['submitted', 'approved', 'rejected', 'expired'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const MIN_KG = 30;
const MAX_KG = 250;
const KG_PER_POUND = 0.45359237;
const OUT_OF_RANGE = `Weight must be from ${MIN_KG} to ${MAX_KG} kg.`;

// toFixed removes binary noise first, so that 78.35 rounds up as written.
const tenthsOf = (value: number) => Math.round(Number((value * 10).toFixed(6)));

export const weightKgSchema = z
  .number({ error: 'Enter the weight as a number, such as 78.4.' })
  .overwrite((kg) => tenthsOf(kg) / 10)
  .min(MIN_KG, OUT_OF_RANGE)
  .max(MAX_KG, OUT_OF_RANGE);

const TYPED_WEIGHT = /^(\d{1,3}(?:[.,]\d{0,3})?)\s*(?:(kgs?|kilos?)|(lbs?|pounds?))?\.?$/i;

/** A phone's number pad follows its language, and may type full-width, Arabic or Persian digits. */
const inPlainDigits = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.');

/** Reads a typed weight as kilograms. A unit in the text overrides the chosen one. */
export const typedWeightSchema = (chosenUnit: WeightUnit) =>
  z
    .string()
    .transform((text) => {
      const [, figure, kilograms, pounds] = TYPED_WEIGHT.exec(inPlainDigits(text).trim()) ?? [];
      const isPounds = pounds !== undefined || (kilograms === undefined && chosenUnit === 'lb');
      return Number(figure?.replace(',', '.')) * (isPounds ? KG_PER_POUND : 1);
    })
    .pipe(weightKgSchema);

export const poundsOf = (kg: number) => tenthsOf(kg / KG_PER_POUND) / 10;

/** W/kg to two decimals, half up, in whole numbers so that no half-way case is misrounded. */
export function wattsPerKg(avgWatts: number, weightKg: number) {
  const weightTenths = tenthsOf(weightKg);
  return Math.floor((200 * tenthsOf(avgWatts) + weightTenths) / (2 * weightTenths)) / 100;
}

export const weightChangeKg = (fromKg: number, toKg: number) =>
  (tenthsOf(toKg) - tenthsOf(fromKg)) / 10;
