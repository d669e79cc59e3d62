import { compareScores } from '../race/score';
import { otherSide } from './states';
import type { ScoreUnit, Side, TimelineStep } from './vocabulary';

export interface Outcome {
  state: 'declined' | 'expired' | 'resolved' | 'void';
  step: TimelineStep;
  /** Null for a tie, and when void. */
  winner: Side | null;
}

export const DECLINED: Outcome = { state: 'declined', step: 'declined', winner: 'challenger' };
export const EXPIRED: Outcome = { state: 'expired', step: 'expired', winner: 'challenger' };
export const VOID: Outcome = { state: 'void', step: 'void', winner: null };

export const resolvedFor = (winner: Side | null, step: TimelineStep = 'resolved'): Outcome => ({
  state: 'resolved',
  step,
  winner,
});

export const forfeitBy = (leaver: Side) => resolvedFor(otherSide(leaver), 'forfeited');

/** A null score is a side with no valid, scored piece. */
export function outcomeOfPieces(
  challenger: number | null,
  target: number | null,
  unit: ScoreUnit,
): Outcome {
  if (challenger === null) return target === null ? VOID : resolvedFor('target');
  if (target === null) return resolvedFor('challenger');
  const order = compareScores(unit, challenger, target);
  if (order === 0) return resolvedFor(null);
  return resolvedFor(order < 0 ? 'challenger' : 'target');
}

/** Whether a closed challenge would have to be decided again without this side's piece. */
export const restsOnPieceOf = (
  side: Side,
  challenge: { winner: Side | null; isForfeit: boolean },
) => !challenge.isForfeit && challenge.winner !== otherSide(side);
