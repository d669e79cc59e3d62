import { randomUUID } from 'node:crypto';
import type { LadderType } from '@erg/core/ladder/vocabulary';
import type { PieceOptions } from '@erg/core/monitor/simulator/options';
import { acceptChallenge, createChallenge } from '../../src/features/challenges/endpoints';
import { raiseDispute } from '../../src/features/disputes/endpoints';
import { createGymLadder, removeMember } from '../../src/features/gyms/endpoints';
import type { Ladder } from '../../src/features/ladders/catalogue';
import { joinLadder, listLadders } from '../../src/features/ladders/endpoints';
import { registerDevice } from '../../src/features/notifications/endpoints';
import { uploadResult } from '../../src/features/results/endpoints';
import {
  approveWeighIn,
  openEvidence,
  readWeighInPhoto,
  revokeWeighIn,
} from '../../src/features/weighIns/endpoints';
import {
  approveWeight,
  byId,
  newCompetitor,
  newReviewer,
  ROW_500,
  uploadOf,
  type Competitor,
} from '../support/competitors';
import { gymOf, sendWeighIn } from '../support/gyms';
import type { TestServer } from '../support/server';

export const OWNER = { displayName: 'Zebulon Quixote', birthYear: 1931, serial: '439876543' };

/**
 * One athlete, the owner, with a history on a public and a gym ladder of each type, and everyone
 * who might look. The owner's figures are unlike anyone else's, so that they can be searched for.
 */
export async function buildWorld(server: TestServer, showPublicName: boolean) {
  const named = (displayName: string) => newCompetitor(server, { displayName });
  const { serial, ...profile } = OWNER;
  const people = {
    owner: await newCompetitor(server, { ...profile, showPublicName }),
    opponent: await named('Opponent'),
    gymMate: await named('Gym mate'),
    stranger: await named('Stranger'),
    admin: await named('Admin'),
    formerAdmin: await named('Former admin'),
    secondGymAdmin: await named("Admin of the owner's second gym"),
    otherGymAdmin: await named('Admin elsewhere'),
    reviewer: await newReviewer(server),
  };
  const { owner, opponent, gymMate, admin, formerAdmin, reviewer } = people;
  const gym = await gymOf(admin, [owner, gymMate, formerAdmin]);
  const secondGym = await gymOf(people.secondGymAdmin, [owner]);
  const otherGym = await gymOf(people.otherGymAdmin);
  await gym.setRole(formerAdmin, 'admin');
  await owner.call(registerDevice, { body: { token: randomUUID(), platform: 'ios' } });

  const { ladders: publicLadders } = await owner.call(listLadders);
  async function ladderOf(type: LadderType, inGym: boolean, above: Competitor[]) {
    const ladder = inGym
      ? await admin.call(createGymLadder, { ...byId(gym), body: { ...ROW_500, type } })
      : publicLadders.find((each) => each.type === type && each.eventValue === 500);
    if (!ladder) throw new Error('The public ladder is missing.');
    for (const who of [...above, owner]) await who.call(joinLadder, byId(ladder));
    return ladder;
  }
  const ladders = {
    publicOpen: await ladderOf('open', false, [opponent]),
    publicPtw: await ladderOf('ptw', false, [opponent]),
    gymOpen: await ladderOf('open', true, [admin]),
    gymPtw: await ladderOf('ptw', true, [gymMate]),
  };
  const entryOf = async (who: Competitor, ladder: Ladder) =>
    (await who.call(joinLadder, byId(ladder))).myEntry?.id ?? '';

  async function weighIn(weightKg: number, gymId: string | null, approver?: Competitor) {
    const sent = await sendWeighIn(owner, weightKg, gymId);
    await approver?.call(openEvidence, byId(sent));
    await approver?.call(approveWeighIn, byId(sent));
    server.clock.advance({ hours: 1 });
    return { ...sent, ...(await owner.call(readWeighInPhoto, byId(sent))) };
  }
  function race(
    who: Competitor,
    on: Ladder,
    made: { id: string } | null,
    how: Partial<PieceOptions>,
  ) {
    server.clock.advance({ minutes: 20 });
    const marked = who === owner ? { serial, heartRate: true } : {};
    return who.call(uploadResult, uploadOf(on, made, { ...how, ...marked }));
  }
  const challengeIds: string[] = [];
  async function challenge(on: Ladder, from: Competitor, to: Competitor) {
    const body = { ladderId: on.id, targetEntryId: await entryOf(to, on) };
    const made = await from.call(createChallenge, { body });
    challengeIds.push(made.id);
    return made;
  }
  /** The owner challenges, rows each attempt in turn, and the other side disputes the result. */
  async function disputedDuel(on: Ladder, other: Competitor, ...attempts: Partial<PieceOptions>[]) {
    const made = await other.call(acceptChallenge, byId(await challenge(on, owner, other)));
    const pieces = [];
    for (const attempt of attempts) pieces.push(await race(owner, on, made, attempt));
    await race(other, on, made, { elapsedSec: 110 });
    await other.call(raiseDispute, { ...byId(made), body: { reason: 'Please check this.' } });
    return pieces;
  }

  const revoked = await weighIn(91.6, null, reviewer);
  await reviewer.call(revokeWeighIn, { ...byId(revoked), body: { reason: 'It is not 91.6 kg.' } });
  const platformWeighIns = [
    revoked,
    await weighIn(87.3, null, reviewer),
    await weighIn(86.1, null),
  ];
  const onPlatformWeightInGym = await race(owner, ladders.gymPtw, null, { elapsedSec: 153.7 });
  const gymWeighIns = [await weighIn(88.9, gym.id, formerAdmin), await weighIn(89.4, gym.id)];
  const addresses = await Promise.all([owner, formerAdmin].map(gym.addressOf));
  await admin.call(removeMember, await gym.addressOf(formerAdmin));
  for (const who of [opponent, gymMate]) await approveWeight(server, who, 70);

  const failedAttempt = { elapsedSec: 173.1, dropShare: 0.08 };
  const pieces = {
    publicOpen: await disputedDuel(ladders.publicOpen, opponent, { elapsedSec: 95.3 }),
    publicPtw: await disputedDuel(ladders.publicPtw, opponent, failedAttempt, {
      elapsedSec: 131.7,
    }),
    // The gym's only admin is a party, so a platform reviewer judges this one.
    gymOpen: await disputedDuel(ladders.gymOpen, admin, { elapsedSec: 115.2 }),
    gymPtw: await disputedDuel(ladders.gymPtw, gymMate, { elapsedSec: 142.3 }),
    onPlatformWeightInGym: [onPlatformWeightInGym],
  };

  server.clock.advance({ hours: 24 });
  await gymMate.call(joinLadder, byId(ladders.gymOpen));
  const lost = await challenge(ladders.gymOpen, gymMate, owner);
  await owner.call(acceptChallenge, byId(lost));
  await race(owner, ladders.gymOpen, lost, { elapsedSec: 116.4 });
  await race(gymMate, ladders.gymOpen, lost, { elapsedSec: 110 });
  await challenge(ladders.publicOpen, opponent, owner);
  await people.stranger.call(joinLadder, byId(ladders.publicPtw));

  const ownerEntries = [];
  for (const ladder of Object.values(ladders)) {
    ownerEntries.push({ ladderId: ladder.id, targetEntryId: await entryOf(owner, ladder) });
  }
  return {
    people,
    withoutProfile: await server.signUp(),
    ladders,
    ownerEntries,
    pieces,
    platformWeighIns,
    gymWeighIns,
    challengeIds,
    gym,
    gymIds: [gym.id, secondGym.id, otherGym.id],
    memberIds: addresses.map(({ params }) => params.memberId),
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
