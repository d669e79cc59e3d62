import { STAND_IN_NAMES } from './alias';

/** For each letter of an alias or a stand-in name, what is drawn much like it, in either case. */
const TWINS = {
  a: 'АаΑαɑᴀᎪꓮ@',
  c: 'СсϹϲᴄᏟꓚ',
  d: 'ԁᴅᎠꓓ',
  e: 'ЕеΕεҽєᴇᎬꓰ',
  f: 'Ϝꜰꓝ',
  g: 'ɡɢԌᏀꓖ',
  h: 'НнΗҺһհʜᎻꓧ',
  l: 'iIıІіΙιӀӏǀłʟᏞꓡ|1',
  m: 'МмΜᴍᎷꓟ',
  n: 'Νηոɴꓠ',
  o: 'ОоΟοօᴏꓳ0',
  p: 'РрΡρᴘᏢꓑ',
  r: 'гʀᎡꓣ',
  t: 'ТтΤτᴛᎢꓔ',
  y: 'УуΥγʏ',
};

const LETTER_OF_TWIN = new Map(
  Object.entries(TWINS).flatMap(([letter, twins]) => Array.from(twins, (twin) => [twin, letter])),
);

// Some letters pass for a hyphen, and the Hangul fillers are letters that draw nothing.
const NO_SHAPE_OF_ITS_OWN = /[^\p{L}\p{N}]|[\p{Lm}\p{Default_Ignorable_Code_Point}一ᅳ]/gu;

const skeletonOf = (name: string) =>
  Array.from(name.normalize('NFKD'), (character) => LETTER_OF_TWIN.get(character) ?? character)
    .join('')
    .toLowerCase()
    .replace(NO_SHAPE_OF_ITS_OWN, '');

const STAND_IN_SKELETONS = Object.values(STAND_IN_NAMES).map(skeletonOf);

/** Whether a reader could take the name for an alias, or for a stand-in such as "Deleted athlete". */
export function looksLikeAlias(name: string) {
  const skeleton = skeletonOf(name);
  const isNumberedAthlete = /^athlete[\p{N}loзб]+$/u.test(skeleton) && /\p{N}/u.test(name);
  return isNumberedAthlete || STAND_IN_SKELETONS.includes(skeleton);
}
