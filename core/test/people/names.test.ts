import { describe, expect, it } from 'vitest';
import { nextAliasDraw, STAND_IN_NAMES } from '../../src/people/alias';
import { birthYearProblem, profileInputSchema } from '../../src/people/profile';
import { isNamedOnBothKinds, shownName } from '../../src/people/shownName';

const parseName = (name: string) => profileInputSchema.shape.displayName.safeParse(name);
const problemWith = (name: string) => parseName(name).error?.issues[0]?.message;

describe('a display name', () => {
  it.each([
    'Siobhán O’Connor',
    'Rene\u0301e',
    'Алёна Тарге',
    '山\uFA19 太郎',
    'علی\u200Cرضا',
    'श्रीलक्ष्मी',
    'བསྒྲུབས',
    '🚣🏽‍♀️',
    '<b>Sam</b> & "Co"',
    'X',
    'Athlete',
    'Athlete Oli',
    'Triathlete 99',
  ])('keeps %s as typed', (name) => {
    expect(parseName(name).data).toBe(name);
  });

  it('drops the spaces, line end and byte order mark around it', () => {
    expect(parseName('\uFEFF Ana Lima \r\n').data).toBe('Ana Lima');
  });

  it.each(['a', 'e\u0301', '𠮷', 'क्षि', '🇳🇿', '👨‍👩‍👧‍👦', '👩🏽‍❤️‍💋‍👨🏿'])(
    'counts %s as one of 40 characters',
    (one) => {
      expect(parseName(one.repeat(40)).success).toBe(true);
      expect(problemWith(one.repeat(41))).toBe('A display name can have at most 40 characters.');
    },
  );

  it.each(['', '   ', '\u200B\u200D', '\u3164', '\u2800', '\u0301'])(
    'refuses %j as blank',
    (name) => {
      expect(problemWith(name)).toBe('A display name cannot be blank.');
    },
  );

  it.each(['a\u0000b', 'a\nb', 'a\u001B[31m', '\u202Eevil', 'a\u2066b', 'a\uD800'])(
    'refuses the control character in %j',
    (name) => {
      expect(problemWith(name)).toMatch(/control or text-direction/);
    },
  );

  it('refuses a tower of accents', () => {
    expect(problemWith(`Z${'\u0301\u200D'.repeat(30)}`)).toMatch(/too many accents/);
  });

  it.each([
    'Athlete-4821',
    'athlete 4821',
    'ATHLETE_48213',
    'Athlete-1001',
    'Аthlеtе-4821',
    'ΑΤΗLΕΤΕ-4821',
    'Ａｔｈｌｅｔｅ－４８２１',
    '𝐀𝐭𝐡𝐥𝐞𝐭𝐞-𝟒𝟖𝟐𝟏',
    'AthIete-48O1',
    'Ath1ete-4821',
    'Áthlete\u200B–4821',
    'Athleteー4З21',
    'Athlete\u31644821',
    'Dеlеtеd athlete',
    ...Object.values(STAND_IN_NAMES),
    ...Object.values(STAND_IN_NAMES).map((name) => name.toUpperCase()),
  ])('refuses the look-alike %s', (name) => {
    expect(problemWith(name)).toMatch(/looks like an alias/);
  });
});

describe('shownName', () => {
  const off = { displayName: 'Ana', alias: 'Open', ptwAlias: 'Ptw', showPublicName: false };
  const on = { ...off, showPublicName: true };

  it('gives each kind of public ladder its own alias until the name is on', () => {
    expect(shownName(off, { place: 'public', ladderType: 'open' })).toBe('Open');
    expect(shownName(off, { place: 'public', ladderType: 'ptw' })).toBe('Ptw');
    expect(shownName(on, { place: 'public', ladderType: 'ptw' })).toBe('Ana');
  });

  it('never shows an alias in a gym', () => {
    expect(shownName(off, { place: 'gym', personIsMember: true })).toBe('Ana');
    expect(shownName(off, { place: 'gym', personIsMember: false })).toBe('Former member');
  });

  it('shows only the side to a judge from outside the gym', () => {
    expect(shownName(on, { place: 'gymFromOutside', side: 'target' })).toBe('Target');
  });

  it('stands in for a deleted account', () => {
    expect(shownName(null, { place: 'public', ladderType: 'open' })).toBe('Deleted athlete');
  });
});

it('notices one name on both kinds of ladder', () => {
  const gymOpen = { type: 'open', isPrivate: true } as const;
  const publicPtw = { type: 'ptw', isPrivate: false } as const;
  expect(isNamedOnBothKinds([gymOpen, publicPtw], false)).toBe(false);
  expect(isNamedOnBothKinds([gymOpen, publicPtw], true)).toBe(true);
  expect(isNamedOnBothKinds([gymOpen, { ...publicPtw, isPrivate: true }], false)).toBe(true);
  expect(isNamedOnBothKinds([publicPtw], true)).toBe(false);
});

it('accepts ages 13 to 110 by the UTC year', () => {
  const now = new Date('2027-12-31T23:59:59Z');
  expect([1917, 2014].map((year) => birthYearProblem(year, now))).toEqual([null, null]);
  for (const year of [1916, 2015, 85]) {
    expect(birthYearProblem(year, now)).toBe('Enter a birth year from 1917 to 2014.');
  }
});

it('allows new aliases at first, and then exactly 30 days on', () => {
  const drawn = new Date('2027-03-01T09:00:00Z');
  const next = new Date('2027-03-31T09:00:00Z');
  expect(nextAliasDraw(null, drawn)).toBeNull();
  expect(nextAliasDraw(drawn, new Date(next.getTime() - 1))).toEqual(next);
  expect(nextAliasDraw(drawn, next)).toBeNull();
});
