import { expect, it } from 'vitest';
import { CODE_ALPHABET, dayCodeSchema, inviteCodeSchema } from '../../src/people/codes';
import { reasonSchema } from '../../src/people/text';

it('makes codes from 31 characters that are not misread', () => {
  expect(new Set(CODE_ALPHABET).size).toBe(31);
  expect(CODE_ALPHABET).not.toMatch(/[01ILO]/);
});

it.each(['k7mq2x', ' K7M Q2X\r\n', 'k7m–q2x', 'Ｋ７ＭＱ２Ｘ', '\u200EK7MQ2X'])(
  'reads %j as a gym code',
  (typed) => {
    expect(inviteCodeSchema.parse(typed)).toBe('K7MQ2X');
  },
);

it('says what is wrong with a code', () => {
  expect(() => inviteCodeSchema.parse('K7MQ2')).toThrow('A gym code has 6 characters.');
  expect(() => dayCodeSchema.parse('K7M0')).toThrow('never 0, 1, I, L or O');
});

it('keeps a reason typed over several lines as one, up to 500 characters', () => {
  expect(reasonSchema.parse('Blurred.\r\n\r\nTry again.\n')).toBe('Blurred. Try again.');
  expect(() => reasonSchema.parse('\n')).toThrow('A reason cannot be blank.');
  expect(() => reasonSchema.parse('x'.repeat(501))).toThrow('at most 500 characters');
});
