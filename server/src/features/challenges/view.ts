import { isOpen, openDisputeWindow } from '@erg/core/ladder/states';
import type { Side } from '@erg/core/ladder/vocabulary';
import type { z } from 'zod';
import type { challengeSteps, disputes } from '../../db/schema/challenges';
import type { RaceResultRow } from '../../db/schema/results';
import { nameOnLadder } from '../ladders/names';
import { ladderSummaryOf } from '../ladders/summary';
import { ownResultOf, sharedResultOf } from '../results/views';
import { sideOf } from './closing';
import type { challengeSchema } from './endpoints';
import type { ChallengeWithParties } from './parties';

type Challenge = z.infer<typeof challengeSchema>;

export function disputeOf(dispute: typeof disputes.$inferSelect) {
  const { raisedBy, reason, raisedAt, ruling, rulingReason } = dispute;
  return { raisedBy, reason, raisedAt: raisedAt.toISOString(), ruling, rulingReason };
}

interface ChallengeFacts extends ChallengeWithParties {
  steps: (typeof challengeSteps.$inferSelect)[];
  results: RaceResultRow[];
}

/** A challenge as one of its two sides sees it. */
export function challengeOf(facts: ChallengeFacts, userId: string, now: Date): Challenge {
  const { challenge, ladder, dispute, steps, results } = facts;
  const summary = ladderSummaryOf(ladder, facts.gym);
  const mySide = sideOf(challenge, userId);

  function partyOf(side: Side) {
    const person = facts[side];
    const piece = results.find((each) => each.userId === person?.id && each.score !== null);
    const isShown = piece && (side === mySide || !isOpen(challenge.state));
    return {
      name: nameOnLadder(ladder, person, facts.isMember[side]),
      rank: challenge[`${side}Rank`],
      hasRaced: piece !== undefined,
      result: isShown ? sharedResultOf(piece, ladder.type === 'open') : null,
    };
  }

  return {
    id: challenge.id,
    ladder: summary,
    state: challenge.state,
    mySide,
    challenger: partyOf('challenger'),
    target: partyOf('target'),
    acceptBy: challenge.acceptBy.toISOString(),
    raceBy: challenge.raceBy?.toISOString() ?? null,
    winner: challenge.winner,
    timeline: steps.map(({ step, at }) => ({ step, at: at.toISOString() })),
    disputeBy: dispute ? null : (openDisputeWindow(challenge, now)?.toISOString() ?? null),
    dispute: dispute && disputeOf(dispute),
    myResults: results
      .filter((each) => each.userId === userId)
      .map((each) => ownResultOf(each, summary)),
  };
}
