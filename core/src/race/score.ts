import type { LadderType, ScoreUnit } from '../ladder/vocabulary';
import type { EventKind } from './event';
import type { Figures } from './verdict';

const STEPS_SHOWN: Record<ScoreUnit, number> = { seconds: 10, meters: 1, wkg: 100 };

export function scoreUnitOf(ladder: { type: LadderType; eventKind: EventKind }): ScoreUnit {
  if (ladder.type === 'ptw') return 'wkg';
  return ladder.eventKind === 'distance' ? 'seconds' : 'meters';
}

export const openScoreOf = (figures: Figures, { eventKind }: { eventKind: EventKind }) =>
  eventKind === 'distance' ? figures.elapsedSec : figures.distanceM;

/** Negative when `a` is the better score, and zero when the two are shown alike. */
export function compareScores(unit: ScoreUnit, a: number, b: number) {
  const shown = (score: number) => Math.round(score * STEPS_SHOWN[unit]);
  return unit === 'seconds' ? shown(a) - shown(b) : shown(b) - shown(a);
}
