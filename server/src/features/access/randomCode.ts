import { randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@erg/core/people/codes';

export const randomCode = (length: number) =>
  Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
