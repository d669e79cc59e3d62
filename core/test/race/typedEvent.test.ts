import { expect, test } from 'vitest';
import { typedEventValue } from '../../src/race/typedEvent';

test.each([
  [' 1500 m ', 1500],
  ['10,000', 10_000],
  ['10.000', 10_000],
  ['42 195', 42_195],
  ['6K', 6000],
  ['21,097 km', 21_097],
  ['２０００', 2000],
  ['1.5', null],
  ['-500', null],
  ['1e3', null],
  ['', null],
])('the distance "%s" is %s metres', (text, metres) => {
  expect(typedEventValue('distance', text)).toBe(metres);
});

test.each([
  ['20', 1200],
  ['20 Min', 1200],
  ['1,5', 90],
  ['1:30', 90],
  ['1:75', null],
  ['soon', null],
])('the time "%s" is %s seconds', (text, seconds) => {
  expect(typedEventValue('time', text)).toBe(seconds);
});
