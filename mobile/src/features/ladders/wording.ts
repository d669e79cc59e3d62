import { formatScore } from '@erg/core/race/format';
import { momentText } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import type { Schemas } from '@/types/api';

type Ladder = Schemas['Ladder'];

export const scoreText = (score: number | null, { scoreUnit }: Ladder) =>
  score === null ? null : formatScore(score, scoreUnit);

export function bestText(ladder: Ladder) {
  const score = scoreText(ladder.myEntry?.bestScore ?? null, ladder);
  return score ? i18n.t('ladders.best', { score }) : i18n.t('ladders.noScore');
}

export function reachText({ myEntry, challengeReach }: Ladder) {
  if (!myEntry) return i18n.t('ladders.reach.notEntered');
  if (myEntry.rank === 1) return i18n.t('ladders.reach.top');
  const first = Math.max(1, myEntry.rank - challengeReach);
  const last = myEntry.rank - 1;
  return i18n.t(first === last ? 'ladders.reach.only' : 'ladders.reach.range', { first, last });
}

/** Why an entry within reach cannot be challenged now, or null when it can. */
export const blockText = ({ block, blockedUntil }: Schemas['EntryInReach']) =>
  block && i18n.t(`ladders.block.${block}`, { time: blockedUntil ? momentText(blockedUntil) : '' });
