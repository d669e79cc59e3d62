import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// Joiners and tag characters stay legal: emoji, Persian and Indic scripts need them.
const CONTROL_OR_DIRECTION = /[\p{Cc}\p{Cs}\u061C\u200E\u200F\u2028-\u202E\u2066-\u2069]/u;
const VISIBLE = /[^\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\s\u2800]/u;
// No script stacks this many, and a tower of them is drawn across the rows above and below.
const TOWER_OF_MARKS = /(?:\p{M}\p{Cf}*){9}/u;
// The longest emoji has 15.
const MAX_UNITS_PER_CHARACTER = 16;

/**
 * One line typed by a person, trimmed. Its length is counted in characters as a reader sees them.
 * `label` opens each message, as in "A gym name".
 */
export function typedLine(label: string, maxCharacters: number) {
  const tooLong = `${label} can have at most ${maxCharacters} characters.`;
  return z
    .string({ error: `${label} is needed.` })
    .max(maxCharacters * MAX_UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .trim()
    .refine((text) => !CONTROL_OR_DIRECTION.test(text), {
      error: `${label} cannot contain control or text-direction characters.`,
      abort: true,
    })
    .refine((text) => VISIBLE.test(text), `${label} cannot be blank.`)
    .refine((text) => !TOWER_OF_MARKS.test(text), `${label} has too many accents on one letter.`)
    .refine((text) => countGraphemes(text) <= maxCharacters, tooLong);
}

/** A reason may be typed over several lines; it is kept as one. */
export const reasonSchema = z
  .string({ error: 'A reason is needed.' })
  .overwrite((text) => text.split(/[\r\n\t]+/).join(' '))
  .pipe(typedLine('A reason', 500));
