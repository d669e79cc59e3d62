import { z } from 'zod';
import {
  ENDINGS,
  MAX_SAMPLES,
  MAX_TEXT_LENGTH,
  MAX_VARIANTS,
  type Piece,
  type Sample,
} from './piece';

// The widths of the monitor's own fields.
const ONE_BYTE = 0xff;
const TWO_BYTES = 0xffff;
const THREE_BYTES = 0xffffff;

const upTo = (max: number) => z.int().min(0).max(max);
const monitorText = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .regex(/^[!-~][ -~]*$/, 'Only printable ASCII can come from a monitor.')
  .nullable();

function columnProblem(deltas: unknown, max: number, minDelta: number) {
  if (!Array.isArray(deltas)) return 'A sample column must be a list of whole numbers.';
  if (deltas.length > MAX_SAMPLES) return 'A piece can have at most 100,000 samples.';
  let value = 0;
  for (const [index, delta] of deltas.entries()) {
    if (typeof delta !== 'number' || !Number.isInteger(delta)) {
      return `Sample ${index + 1} is not a whole number.`;
    }
    if (delta < minDelta) return `Sample ${index + 1} is not later than the one before.`;
    value += delta;
    if (value < 0 || value > max) return `Sample ${index + 1} is outside 0 to ${max}.`;
  }
  return null;
}

// z.array would look at every item before the length, and report each bad one.
const column = (max: number, minDelta = -Infinity) =>
  z
    .custom<number[]>((deltas) => columnProblem(deltas, max, minDelta) === null, {
      error: ({ input }) => columnProblem(input, max, minDelta),
    })
    .meta({ type: 'array', items: { type: 'integer' }, maxItems: MAX_SAMPLES });

// The length first, for the same reason.
const variants = <Item extends z.ZodType>(item: Item) =>
  z
    .custom<z.input<Item>[]>((list) => !Array.isArray(list) || list.length <= MAX_VARIANTS, {
      error: `A piece has at most ${MAX_VARIANTS} programs and machine types.`,
    })
    .pipe(z.array(item))
    .meta(z.toJSONSchema(z.array(item).max(MAX_VARIANTS), { target: 'openapi-3.0' }));

const columnsSchema = z
  .object({
    elapsedCs: column(THREE_BYTES, 1),
    distanceDm: column(THREE_BYTES),
    isActive: column(1),
    speedMmPerSec: column(TWO_BYTES),
    rate: column(ONE_BYTE),
    heartRate: column(ONE_BYTE),
  })
  .refine(
    (columns) => Object.values(columns).every(({ length }) => length === columns.elapsedCs.length),
    'The sample columns must all have the same length.',
  )
  .describe('One list per field. Each number is the change from the sample before, starting at 0');

const programSchema = z.object({
  workoutType: upTo(ONE_BYTE),
  durationType: upTo(ONE_BYTE),
  target: upTo(THREE_BYTES),
});

/** A piece as it is uploaded and stored. Changes repeat far more than values, so it gzips well. */
export const packedPieceSchema = z
  .object({
    version: z.literal(1),
    serial: monitorText,
    firmware: monitorText,
    machineTypes: variants(upTo(ONE_BYTE)),
    programs: variants(programSchema),
    samples: columnsSchema,
    summary: z
      .object({
        elapsedCs: upTo(THREE_BYTES),
        distanceDm: upTo(THREE_BYTES),
        avgRate: upTo(ONE_BYTE),
      })
      .nullable(),
    ending: z.enum(ENDINGS),
    phoneMs: z.int().min(0),
  })
  .meta({ id: 'PackedPiece' });

export type PackedPiece = z.infer<typeof packedPieceSchema>;

export function packPiece({ samples, ...rest }: Piece): PackedPiece {
  const deltasOf = (field: keyof Sample) =>
    samples.map(
      (sample, index) => Number(sample[field]) - Number(samples[index - 1]?.[field] ?? 0),
    );
  return {
    version: 1,
    ...rest,
    samples: {
      elapsedCs: deltasOf('elapsedCs'),
      distanceDm: deltasOf('distanceDm'),
      isActive: deltasOf('isActive'),
      speedMmPerSec: deltasOf('speedMmPerSec'),
      rate: deltasOf('rate'),
      heartRate: deltasOf('heartRate'),
    },
  };
}

export function unpackPiece(packed: PackedPiece): Piece {
  const { serial, firmware, machineTypes, programs, summary, ending, phoneMs } = packed;
  const totals = {
    elapsedCs: 0,
    distanceDm: 0,
    isActive: 0,
    speedMmPerSec: 0,
    rate: 0,
    heartRate: 0,
  };
  const samples = packed.samples.elapsedCs.map((_, index): Sample => {
    const next = (field: keyof Sample) => (totals[field] += packed.samples[field][index] ?? 0);
    return {
      elapsedCs: next('elapsedCs'),
      distanceDm: next('distanceDm'),
      isActive: next('isActive') === 1,
      speedMmPerSec: next('speedMmPerSec'),
      rate: next('rate'),
      heartRate: next('heartRate') || null,
    };
  });
  return { serial, firmware, machineTypes, programs, samples, summary, ending, phoneMs };
}
