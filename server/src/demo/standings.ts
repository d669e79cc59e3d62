import { randomUUID } from 'node:crypto';
import { ageGroupOf } from '@erg/core/ladder/ageGroup';
import type { RaceEvent } from '@erg/core/race/event';
import { averageWatts, speedAtWatts } from '@erg/core/race/power';
import { compareScores, openScoreOf, scoreUnitOf } from '@erg/core/race/score';
import { CHECK_IDS } from '@erg/core/race/verdict';
import { wattsPerKg } from '@erg/core/weight/weight';
import type { Context } from '../context';
import { ladderEntries, type LadderRow } from '../db/schema/ladders';
import { raceResults } from '../db/schema/results';
import type { Viewer } from '../http/viewer';
import type { Person } from './cast';

export type Actor = Person & Viewer & { birthYear: number };

const MACHINE_SHARE = { row: 1, ski: 0.82, bike: 1 };
const ROW_2000_SEC = 420;
/** Power falls about a sixth with each doubling of the effort's length. */
const FATIGUE_EXPONENT = -0.22;

/** What someone holds over an event. */
export function wattsOver(event: RaceEvent, person: Person) {
  const watts = person.watts * MACHINE_SHARE[event.machine];
  const seconds =
    event.eventKind === 'time'
      ? event.eventValue
      : event.eventValue / speedAtWatts(event.machine, watts);
  return watts * (seconds / ROW_2000_SEC) ** FATIGUE_EXPONENT;
}

function performanceOf(ladder: LadderRow, actor: Actor) {
  const { machine, eventKind, eventValue } = ladder;
  const speed = speedAtWatts(machine, wattsOver(ladder, actor));
  const elapsedSec = eventKind === 'time' ? eventValue : Math.round((eventValue / speed) * 10) / 10;
  const distanceM = eventKind === 'time' ? Math.floor(eventValue * speed) : eventValue;
  const avgWatts = averageWatts(machine, distanceM, elapsedSec);
  const figures = { elapsedSec, distanceM, avgWatts, avgRate: machine === 'bike' ? 92 : 29 };
  const score =
    ladder.type === 'ptw' ? wattsPerKg(avgWatts, actor.weightKg) : openScoreOf(figures, ladder);
  return { actor, figures, score };
}

/**
 * Seats people in order of score. Those who cannot sign in get a result without samples, which only
 * its owner could open: simulating hundreds of pieces would slow every start.
 */
export async function fillLadder(
  { db, clock }: Context,
  ladder: LadderRow,
  actors: Actor[],
  canSignIn: (actor: Actor) => boolean,
) {
  const now = clock.now();
  const scoreUnit = scoreUnitOf(ladder);
  const ranked = actors
    .map((actor) => performanceOf(ladder, actor))
    .sort((a, b) => compareScores(scoreUnit, a.score, b.score));
  await db.insert(ladderEntries).values(
    ranked.map(({ actor, score }, index) => ({
      ladderId: ladder.id,
      userId: actor.userId,
      rank: index + 1,
      bestScore: canSignIn(actor) ? null : score,
      scoreUnit,
      isPlaced: true,
      status: 'active' as const,
      ageGroup: ageGroupOf(actor.birthYear, now),
      sexCategory: actor.sexCategory,
    })),
  );
  await db.insert(raceResults).values(
    ranked
      .filter(({ actor }) => !canSignIn(actor))
      .map(({ actor, figures, score }) => ({
        ...figures,
        id: randomUUID(),
        ladderId: ladder.id,
        userId: actor.userId,
        startedAt: now,
        receivedAt: now,
        sampleCount: Math.round(figures.elapsedSec * 2),
        droppedPct: 0,
        checks: CHECK_IDS.map((id) => ({ id, passed: true, cause: null, reading: null })),
        flags: [],
        isFlagged: false,
        status: 'valid' as const,
        score,
      })),
  );
}
