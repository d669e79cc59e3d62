import { raceEventSchema, type RaceEvent } from '@erg/core/race/event';
import { otherSide } from '@erg/core/ladder/states';
import { i18n } from '@/lib/i18n';
import type { RacePurpose } from '@/lib/storedRace';
import type { Schemas } from '@/types/api';

/** What the athlete is told before the start, or why there is nothing to start. */
export type Briefing = OpenBriefing | { closed: Closed };

export interface OpenBriefing {
  purpose: RacePurpose;
  kind: string;
  rule: 'challenge' | 'placement' | 'placed' | 'practice';
}

type Closed = 'notAccepted' | 'over' | 'hasRaced' | 'notEntered' | 'noSuchEvent';

function onLadder(ladder: Schemas['LadderSummary']) {
  const { id, gym, type, scoreUnit, machine, eventKind, eventValue } = ladder;
  const event = { machine, eventKind, eventValue };
  return { event, ladder: { ...event, id, gym, type, scoreUnit } };
}

export function briefChallenge(challenge: Schemas['Challenge']): Briefing {
  const { id, ladder, state, mySide, raceBy } = challenge;
  if (state !== 'accepted') return { closed: state === 'pending' ? 'notAccepted' : 'over' };
  if (challenge[mySide].hasRaced) return { closed: 'hasRaced' };
  return {
    purpose: { ...onLadder(ladder), challengeId: id, raceBy },
    kind: i18n.t('connect.kind.challenge', { name: challenge[otherSide(mySide)].name }),
    rule: 'challenge',
  };
}

export function briefTimeTrial(ladder: Schemas['Ladder'] | undefined): Briefing {
  if (!ladder?.myEntry) return { closed: 'notEntered' };
  return {
    purpose: { ...onLadder(ladder), challengeId: null, raceBy: null },
    kind: i18n.t('connect.kind.timeTrial'),
    rule: ladder.myEntry.isPlaced ? 'placed' : 'placement',
  };
}

/** The event may come from the address bar, so it is checked. */
export function briefPractice(wanted: RaceEvent | undefined): Briefing {
  const { data: event } = raceEventSchema.safeParse(wanted);
  if (!event) return { closed: 'noSuchEvent' };
  return {
    purpose: { event, ladder: null, challengeId: null, raceBy: null },
    kind: i18n.t('connect.kind.practice'),
    rule: 'practice',
  };
}
