import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { correctedStart, rejectionOf } from '../../src/ladder/admission';
import { AGE_GROUPS, ageGroupOf, birthYearsOf } from '../../src/ladder/ageGroup';
import { outcomeOfPieces, restsOnPieceOf } from '../../src/ladder/outcome';
import { highestPlacement, placedRank, rankAfterUndo, rankAfterWin } from '../../src/ladder/ranks';
import { isInReach, obstacleTo } from '../../src/ladder/reach';

const now = new Date('2027-03-01T09:00:00Z');
const shifted = (ms: number) => new Date(now.getTime() + ms);

describe('reach', () => {
  it('runs from rank - reach to rank - 1', () => {
    const ranks = [3, 4, 5, 6, 7, 8, 9];
    expect(ranks.filter((rank) => isInReach(8, rank, 3))).toEqual([5, 6, 7]);
  });

  it('is open again at the very moment a lock ends', () => {
    const challenger = { lockedUntil: null, outgoing: 0 };
    expect(obstacleTo(challenger, { lockedUntil: now, incoming: 1 }, now)).toBeNull();
    expect(obstacleTo(challenger, { lockedUntil: shifted(1), incoming: 1 }, now)).toEqual({
      block: 'targetLocked',
      until: shifted(1),
    });
  });
});

describe('ranks', () => {
  it.each([
    [1, 1],
    [4, 4],
    [5, 4],
    [8, 7],
    [100, 76],
    [101, 76],
  ])('places an entrant among %i no higher than rank %i', (entryCount, rank) => {
    expect(highestPlacement(entryCount)).toBe(rank);
  });

  it('climbs past no score and worse scores, and stops at an equal or better one', () => {
    expect(placedRank(20, 100, [null, 101, 100, 130], 'seconds')).toBe(18);
    expect(placedRank(20, 100, [99, null], 'seconds')).toBe(20);
    expect(placedRank(20, 4.1, [4.09, null], 'wkg')).toBe(18);
  });

  it('never moves a winner down, nor an undone winner up', () => {
    expect([rankAfterWin(8, 5), rankAfterWin(4, 5)]).toEqual([5, 4]);
    expect([rankAfterUndo(5, 8), rankAfterUndo(9, 8), rankAfterUndo(5, 0)]).toEqual([8, 9, 5]);
  });
});

describe('outcomes', () => {
  it.each([
    ['seconds', 412.1, 412.2, 'resolved', 'challenger'],
    ['seconds', 412.14, 412.06, 'resolved', null],
    ['meters', 7999, 8000, 'resolved', 'target'],
    ['wkg', 4.01, 4, 'resolved', 'challenger'],
    ['wkg', null, 1, 'resolved', 'target'],
    ['seconds', 999, null, 'resolved', 'challenger'],
    ['seconds', null, null, 'void', null],
  ] as const)('in %s, %s against %s is %s for %s', (unit, challenger, target, state, winner) => {
    expect(outcomeOfPieces(challenger, target, unit)).toMatchObject({ state, winner });
  });

  it("rests on the winner's piece, on both in a tie, and on none after a forfeit", () => {
    expect(restsOnPieceOf('target', { winner: 'target', isForfeit: false })).toBe(true);
    expect(restsOnPieceOf('target', { winner: null, isForfeit: false })).toBe(true);
    expect(restsOnPieceOf('target', { winner: 'challenger', isForfeit: false })).toBe(false);
    expect(restsOnPieceOf('target', { winner: 'target', isForfeit: true })).toBe(false);
  });
});

describe('an upload', () => {
  it('is late at the deadline exactly', () => {
    const rejectionWhenDue = (raceBy: Date) =>
      rejectionOf({
        passedChecks: true,
        isOnLadder: true,
        challenge: { state: 'accepted', raceBy, hasRaced: false },
        receivedAt: now,
      });
    expect([rejectionWhenDue(shifted(1)), rejectionWhenDue(now)]).toEqual([null, 'late']);
  });

  it('starts within the possible span, whatever the phone says', () => {
    const anyClock = fc.double({ noNaN: true, noDefaultInfinity: true });
    const acceptedAt = shifted(-3_600_000);
    fc.assert(
      fc.property(anyClock, anyClock, (startedAtMs, sentAtMs) => {
        const timing = { startedAtMs, sentAtMs, elapsedSec: 400, receivedAt: now, acceptedAt };
        const start = correctedStart(timing).getTime();
        expect(start).toBeGreaterThanOrEqual(acceptedAt.getTime());
        expect(start).toBeLessThanOrEqual(now.getTime() - 400_000);
      }),
      { seed: 1 },
    );
  });
});

describe('age groups', () => {
  it('take the UTC year minus the birth year', () => {
    const groups = [2009, 2008, 1998, 1997, 1958, 1957].map((year) => ageGroupOf(year, now));
    expect(groups).toEqual(['under19', '19-29', '19-29', '30-39', '60-69', '70+']);
    expect(ageGroupOf(1988, new Date('2027-12-31T23:59:59Z'))).toBe('30-39');
    expect(ageGroupOf(1988, new Date('2028-01-01T00:00:00Z'))).toBe('40-49');
  });

  it.each(AGE_GROUPS)('%s holds both ends of its birth years', (group) => {
    const { earliest, latest } = birthYearsOf(group, now);
    expect([ageGroupOf(earliest, now), ageGroupOf(latest, now)]).toEqual([group, group]);
  });
});
