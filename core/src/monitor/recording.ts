import { hex } from '@scure/base';
import { z } from 'zod';

const t = z.number({ error: '"t" must be a number of milliseconds' });

const hexSchema = z
  .string({ error: '"hex" must be text' })
  .overwrite((text) => text.replace(/0x|[\s:-]/gi, '').toLowerCase())
  .regex(/^[0-9a-f]*$/, { error: '"hex" has a character that is not a hex digit', abort: true })
  .refine((digits) => digits.length % 2 === 0, '"hex" has an odd number of digits');

const eventSchema = z.discriminatedUnion('kind', [
  z.object({
    t,
    kind: z.literal('device'),
    name: z.string({ error: '"name" must be text or null' }).nullish(),
  }),
  z.object({
    t,
    kind: z.enum(['read', 'write', 'notify']),
    char: z.string({ error: '"char" must be text, such as "0031"' }).trim().toLowerCase(),
    hex: hexSchema,
  }),
  // All but `disconnect` are the app's own decisions, kept so that a replay makes the same ones.
  z.object({ t, kind: z.enum(['disconnect', 'programming', 'ready', 'linkLost', 'left']) }),
]);

/** One line of a recording. `t` is milliseconds on the phone's clock. */
export type RecordingEvent = z.infer<typeof eventSchema>;

const KNOWN_KINDS = new Set<string>(
  eventSchema.options.flatMap(({ shape: { kind } }) =>
    'options' in kind ? kind.options : [kind.value],
  ),
);
const lineSchema = z.looseObject(
  { kind: z.string({ error: '"kind" must be text, such as "notify"' }).trim() },
  { error: 'it is not a JSON object' },
);

export class RecordingError extends Error {
  constructor(
    readonly line: number,
    reason: string,
  ) {
    super(`line ${line}: ${reason}`);
    this.name = 'RecordingError';
  }
}

function parseLine(text: string, line: number): RecordingEvent[] {
  const check = <T>(schema: z.ZodType<T>, value: unknown) => {
    const { data, error } = schema.safeParse(value);
    if (error)
      throw new RecordingError(line, error.issues.map((issue) => issue.message).join('; '));
    return data;
  };
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new RecordingError(line, 'it is not JSON; a recording has one whole object on each line');
  }
  const fields = check(lineSchema, json);
  return KNOWN_KINDS.has(fields.kind) ? [check(eventSchema, fields)] : [];
}

/** Reads JSON Lines, skipping blank lines and unknown kinds. Throws a RecordingError. */
export const parseRecording = (text: string) =>
  text.split(/\r\n?|\n/).flatMap((line, index) => {
    const content = line.trim();
    return content === '' ? [] : parseLine(content, index + 1);
  });

export const writeRecording = (events: readonly RecordingEvent[]) =>
  events.map((event) => `${JSON.stringify(event)}\n`).join('');

export const trafficEvent = (
  t: number,
  kind: 'read' | 'write' | 'notify',
  char: string,
  bytes: Uint8Array,
): RecordingEvent => ({ t, kind, char, hex: hex.encode(bytes) });
