import { randomUUID } from 'node:crypto';
import type { LadderType } from '@erg/core/ladder/vocabulary';
import type { PieceOptions } from '@erg/core/monitor/simulator/options';
import { simulatePiece } from '@erg/core/monitor/simulator/simulatePiece';
import type { ProfileInput } from '@erg/core/people/profile';
import type { RaceEvent } from '@erg/core/race/event';
import { packPiece } from '@erg/core/race/packedPiece';
import { approvalExpiry } from '@erg/core/weight/periods';
import { weighIns } from '../../src/db/schema/weighIns';
import {
  acceptChallenge,
  createChallenge,
  readChallenge,
} from '../../src/features/challenges/endpoints';
import { createGym, createGymLadder, joinGym } from '../../src/features/gyms/endpoints';
import type { Ladder } from '../../src/features/ladders/catalogue';
import { joinLadder, listLadders, readStandings } from '../../src/features/ladders/endpoints';
import { listNotifications } from '../../src/features/notifications/endpoints';
import { createProfile } from '../../src/features/profile/endpoints';
import { grantReviewer } from '../../src/features/profile/reviewerRole';
import { uploadResult } from '../../src/features/results/endpoints';
import type { TestServer } from './server';

export const ROW_500: RaceEvent = { machine: 'row', eventKind: 'distance', eventValue: 500 };
export const ROW_2000: RaceEvent = { ...ROW_500, eventValue: 2000 };

export const byId = ({ id }: { id: string }) => ({ params: { id } });

export async function newCompetitor(server: TestServer, given: Partial<ProfileInput> = {}) {
  const account = await server.signUp();
  const body = { displayName: 'Sam', birthYear: 1990, sexCategory: 'open' as const, ...given };
  return { ...account, profile: await account.call(createProfile, { body }) };
}

export type Competitor = Awaited<ReturnType<typeof newCompetitor>>;

export async function newReviewer(server: TestServer) {
  const reviewer = await newCompetitor(server, { displayName: 'Reviewer' });
  await grantReviewer(server.db, reviewer.authSubject);
  return reviewer;
}

/** A weigh-in approved just now. */
export async function approveWeight(
  { db, clock }: TestServer,
  who: Competitor,
  weightKg: number,
  gymId: string | null = null,
) {
  const id = randomUUID();
  const now = clock.now();
  const approval = { submittedAt: now, reviewedAt: now, expiresAt: approvalExpiry(now) };
  await db.insert(weighIns).values({
    id,
    userId: who.profile.id,
    gymId,
    weightKg,
    dayCode: 'AB23',
    state: 'approved',
    ...approval,
  });
  return { id, ...approval };
}

let nextSeed = 1;

type Effort = Partial<PieceOptions>;

/** An upload of a piece that has just been finished. */
export function uploadOf(ladder: Ladder, challenge: { id: string } | null, effort: Effort = {}) {
  const piece = packPiece(simulatePiece(ladder, { seed: nextSeed++, ...effort }));
  const challengeId = challenge?.id ?? null;
  const body = { ladderId: ladder.id, challengeId, startedAtMs: 0, sentAtMs: 0, piece };
  return { params: { id: randomUUID() }, body };
}

interface FieldOptions {
  event?: RaceEvent;
  type?: LadderType;
  /** Makes it a ladder of a new gym, which the athlete at rank 1 owns. */
  inGym?: boolean;
  profileOf?: (rank: number) => Partial<ProfileInput>;
}

async function ladderFor(owner: Competitor, others: Competitor[], options: FieldOptions) {
  const kind = { ...(options.event ?? ROW_500), type: options.type ?? 'open' };
  if (options.inGym) {
    const gym = await owner.call(createGym, { body: { name: 'Boathouse' } });
    for (const who of others) await who.call(joinGym, { body: { code: gym.inviteCode ?? '' } });
    return owner.call(createGymLadder, { ...byId(gym), body: kind });
  }
  const found = (await owner.call(listLadders)).ladders.find(
    (each) => each.type === kind.type && each.eventValue === kind.eventValue,
  );
  if (!found) throw new Error('There is no such public ladder.');
  return found;
}

/** A ladder of `size` athletes. Each is known throughout by the rank they joined at. */
export async function fieldOf(server: TestServer, size: number, options: FieldOptions = {}) {
  const athletes: Competitor[] = [];
  for (let rank = 1; rank <= size; rank++) {
    const profile = { displayName: `Rower ${rank}`, ...options.profileOf?.(rank) };
    athletes.push(await newCompetitor(server, profile));
  }
  function athlete(seat: number) {
    const found = athletes[seat - 1];
    if (!found) throw new Error(`Nobody joined at rank ${seat}.`);
    return found;
  }
  const ladder = await ladderFor(athlete(1), athletes.slice(1), options);
  const entryIds: string[] = [];
  async function join(seat: number) {
    const { myEntry } = await athlete(seat).call(joinLadder, byId(ladder));
    entryIds[seat] = myEntry?.id ?? '';
    return myEntry;
  }
  for (let seat = 1; seat <= size; seat++) await join(seat);

  const standings = (seat = 1, query = {}) =>
    athlete(seat).call(readStandings, { ...byId(ladder), query });
  const against = (seat: number) => ({
    body: { ladderId: ladder.id, targetEntryId: entryIds[seat] ?? '' },
  });
  const challenge = (from: number, to: number) => athlete(from).call(createChallenge, against(to));
  const race = (seat: number, made: { id: string } | null, effort?: Effort) =>
    athlete(seat).call(uploadResult, uploadOf(ladder, made, effort));
  const accepted = async (from: number, to: number) =>
    athlete(to).call(acceptChallenge, byId(await challenge(from, to)));

  return {
    ladder,
    gymId: ladder.gym?.id ?? '',
    athlete,
    join,
    standings,
    against,
    challenge,
    accepted,
    race,
    seatOf: (entryId: string) => entryIds.indexOf(entryId),
    read: (seat: number, made: { id: string }) => athlete(seat).call(readChallenge, byId(made)),
    entry: async (seat: number) => (await standings(seat)).ladder.myEntry,
    /** Top to bottom. */
    order: async () => (await standings()).rows.map((row) => entryIds.indexOf(row.entryId)),
    /** A challenge raced to its end, which the challenger wins unless the times say otherwise. */
    async duel(from: number, to: number, [challengerSec, targetSec] = [100, 110]) {
      const made = await accepted(from, to);
      const challengerPiece = await race(from, made, { elapsedSec: challengerSec });
      const targetPiece = await race(to, made, { elapsedSec: targetSec });
      return { id: made.id, challengerPiece, targetPiece };
    },
  };
}

export type Field = Awaited<ReturnType<typeof fieldOf>>;

export const toJudge = async (who: Competitor) => (await who.call(listNotifications)).toJudge;
