import { compareScores } from '../race/score';
import type { ScoreUnit } from './vocabulary';

/** When an entry moves, the others from `first` to `last` make way by one rank. */
export const shiftOf = (from: number, to: number) => ({
  first: Math.min(from, to),
  last: Math.max(from, to),
  by: Math.sign(from - to),
});

/** A winner already above the loser stays put. */
export const rankAfterWin = (winnerRank: number, loserRank: number) =>
  Math.min(winnerRank, loserRank);

/** Just below the lowest entry once passed, which closes up into the gap. Never a climb. */
export const rankAfterUndo = (rank: number, lowestPassedRank: number) =>
  Math.max(rank, lowestPassedRank);

/** The top of the ladder's bottom quarter. */
export const highestPlacement = (entryCount: number) => entryCount - Math.ceil(entryCount / 4) + 1;

/** `scoresAbove` runs from the entry directly above up to the highest placement. */
export function placedRank(
  rank: number,
  score: number,
  scoresAbove: readonly (number | null)[],
  unit: ScoreUnit,
) {
  const holdsItsPlace = (other: number | null) =>
    other !== null && compareScores(unit, other, score) <= 0;
  const firstToHold = scoresAbove.findIndex(holdsItsPlace);
  return rank - (firstToHold === -1 ? scoresAbove.length : firstToHold);
}
