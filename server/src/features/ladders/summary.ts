import { scoreUnitOf } from '@erg/core/race/score';
import type { z } from 'zod';
import { gyms } from '../../db/schema/gyms';
import type { LadderRow } from '../../db/schema/ladders';
import type { ladderSummarySchema } from './endpoints';

export type LadderSummary = z.infer<typeof ladderSummarySchema>;

/** Select it over a left join to `gyms`, which makes it null for a public ladder. */
export const gymLabel = { id: gyms.id, name: gyms.name };

export function ladderSummaryOf(ladder: LadderRow, gym: LadderSummary['gym']): LadderSummary {
  const { id, machine, eventKind, eventValue, type, isPrivate, challengeReach } = ladder;
  const scoreUnit = scoreUnitOf(ladder);
  return { id, gym, machine, eventKind, eventValue, type, scoreUnit, isPrivate, challengeReach };
}
