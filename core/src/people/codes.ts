import { z } from 'zod';

/** Digits and capitals without 0, 1, I, L and O, which are misread for one another. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 6;
export const DAY_CODE_LENGTH = 4;

const SEPARATORS = /[\s\p{Pd}\p{Cf}]/gu;

const typedCode = (label: string, length: number) =>
  z
    .string({ error: `${label} is needed.` })
    .overwrite((text) => text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase())
    .length(length, { error: `${label} has ${length} characters.`, abort: true })
    .refine(
      (code) => Array.from(code).every((character) => CODE_ALPHABET.includes(character)),
      `${label} has only letters and digits, and never 0, 1, I, L or O.`,
    );

export const inviteCodeSchema = typedCode('A gym code', INVITE_CODE_LENGTH);
export const dayCodeSchema = typedCode('The code of the day', DAY_CODE_LENGTH);
