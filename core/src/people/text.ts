import { z } from 'zod';

// Joiners and tag characters stay legal: emoji, Persian and Indic scripts need them.
const CONTROL_OR_DIRECTION = /[\p{Cc}\p{Cs}\u061C\u200E\u200F\u2028-\u202E\u2066-\u2069]/u;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\s\u2800]/gu;
const MAX_UNITS_PER_CHARACTER = 8;

export const withoutInvisibles = (text: string) => text.replace(INVISIBLE, '');

/** One line typed by a person, trimmed. `label` opens each message, as in "A gym name". */
export function typedLine(label: string, maxCharacters: number) {
  const tooLong = `${label} can have at most ${maxCharacters} characters.`;
  return z
    .string({ error: `${label} is needed.` })
    .max(maxCharacters * MAX_UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .trim()
    .normalize('NFC')
    .refine((text) => !CONTROL_OR_DIRECTION.test(text), {
      error: `${label} cannot contain control or text-direction characters.`,
      abort: true,
    })
    .refine((text) => withoutInvisibles(text) !== '', `${label} cannot be blank.`)
    .refine((text) => Array.from(text).length <= maxCharacters, tooLong);
}

/** A reason may be typed over several lines; it is kept as one. */
export const reasonSchema = z
  .string({ error: 'A reason is needed.' })
  .overwrite((text) => text.split(/[\r\n\t]+/).join(' '))
  .pipe(typedLine('A reason', 500));
