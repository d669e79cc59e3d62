import { describe, expect, it } from 'vitest';
import { readChallenge } from '../../src/features/challenges/endpoints';
import { readRoster, removeMember } from '../../src/features/gyms/endpoints';
import { leaveLadder } from '../../src/features/ladders/endpoints';
import { listNotifications } from '../../src/features/notifications/endpoints';
import { deleteAccount } from '../../src/features/profile/endpoints';
import { byId, fieldOf, ROW_2000 } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();

const IN_A_DAY = '2027-03-02T09:00:00.000Z';

describe('racing a challenge', () => {
  it('moves a faster rank 8 to rank 5, shifts 5 to 7 down and locks both', async () => {
    const field = await fieldOf(server, 9, { event: ROW_2000 });
    const duel = await field.duel(8, 5, [412.1, 412.2]);
    expect(await field.order()).toEqual([1, 2, 3, 4, 8, 5, 6, 7, 9]);
    expect(await field.entry(8)).toMatchObject({ lockedUntil: IN_A_DAY, bestScore: 412.1 });
    expect(await field.entry(5)).toMatchObject({ lockedUntil: IN_A_DAY, bestScore: 412.2 });
    expect(await field.entry(6)).toMatchObject({ lockedUntil: null });
    const seen = await field.read(5, duel);
    expect(seen).toMatchObject({ state: 'resolved', winner: 'challenger', disputeBy: IN_A_DAY });
    expect(seen.challenger.result?.figures).toMatchObject({ elapsedSec: 412.1, avgWatts: 320.1 });
    expect(seen.timeline.map(({ step }) => step)).toEqual(['created', 'accepted', 'resolved']);
  });

  it('ranks the greater distance higher in a time event', async () => {
    const event = { machine: 'row', eventKind: 'time', eventValue: 60 } as const;
    const field = await fieldOf(server, 2, { event, inGym: true });
    const made = await field.accepted(2, 1);
    await field.race(2, made, { distanceM: 301 });
    await field.race(1, made, { distanceM: 300 });
    await field.race(2, null, { distanceM: 250 });
    expect((await field.standings()).rows.map(({ name, score }) => [name, score])).toEqual([
      ['Rower 2', 301],
      ['Rower 1', 300],
    ]);
  });

  it.each([
    ['a tie', 100, null],
    ['a win for the target', 99.9, 'target'],
  ])('keeps the order after %s, and locks both', async (_, targetSec, winner) => {
    const field = await fieldOf(server, 2);
    const duel = await field.duel(2, 1, [100, targetSec]);
    expect(await field.read(1, duel)).toMatchObject({ state: 'resolved', winner });
    expect(await field.order()).toEqual([1, 2]);
    for (const seat of [1, 2]) expect((await field.entry(seat))?.lockedUntil).toBe(IN_A_DAY);
  });

  it('gives the winner the rank that the target holds by then', async () => {
    const field = await fieldOf(server, 4);
    const made = await field.accepted(4, 3);
    await field.duel(3, 1);
    await field.race(4, made, { elapsedSec: 100 });
    await field.race(3, made, { elapsedSec: 110 });
    expect(await field.order()).toEqual([4, 3, 1, 2]);
  });

  it('leaves a winner who is already above the target where they are', async () => {
    const field = await fieldOf(server, 12);
    const made = await field.accepted(12, 11);
    await field.race(12, null);
    await field.race(12, made, { elapsedSec: 100 });
    await field.race(11, made, { elapsedSec: 110 });
    expect((await field.order()).slice(9)).toEqual([12, 10, 11]);
  });

  it('shows the opponent only "has raced", and keeps the piece out of the best score', async () => {
    const field = await fieldOf(server, 2);
    const made = await field.accepted(2, 1);
    await field.race(2, made, { elapsedSec: 95 });
    await field.race(2, null, { elapsedSec: 120 });
    const seen = await field.read(1, made);
    expect(seen).toMatchObject({ challenger: { hasRaced: true, result: null }, myResults: [] });
    expect((await field.read(2, made)).challenger.result?.score).toBe(95);
    expect((await field.entry(2))?.bestScore).toBe(120);
    await field.race(1, made, { elapsedSec: 90 });
    expect((await field.entry(2))?.bestScore).toBe(95);
  });

  it('tells each side what happened', async () => {
    const field = await fieldOf(server, 2);
    await field.duel(2, 1);
    const kindsFor = async (seat: number) =>
      (await field.athlete(seat).call(listNotifications)).notifications
        .map(({ kind }) => kind)
        .sort();
    expect(await kindsFor(1)).toEqual(['challengeReceived', 'challengeResolved']);
    expect(await kindsFor(2)).toEqual(['challengeAccepted', 'challengeResolved']);
  });
});

describe('leaving with open challenges', () => {
  it('forfeits them all', async () => {
    const field = await fieldOf(server, 5);
    const [outgoing, incoming] = [await field.accepted(2, 1), await field.challenge(5, 2)];
    await field.race(2, outgoing);
    await field.athlete(2).call(leaveLadder, byId(field.ladder));
    expect(await field.order()).toEqual([1, 5, 3, 4]);
    expect(await field.read(1, outgoing)).toMatchObject({ state: 'resolved', winner: 'target' });
    const won = await field.read(5, incoming);
    expect([won.winner, won.timeline.at(-1)?.step]).toEqual(['challenger', 'forfeited']);
    expect(await field.join(2)).toMatchObject({ lockedUntil: IN_A_DAY });
  });

  it('voids them when an admin removes the member, who loses sight of them', async () => {
    const field = await fieldOf(server, 4, { inGym: true });
    const made = await field.accepted(4, 2);
    const { members } = await field.athlete(1).call(readRoster, byId({ id: field.gymId }));
    const memberId = members.find(({ name }) => name === 'Rower 2')?.memberId ?? '';
    await field.athlete(1).call(removeMember, { params: { id: field.gymId, memberId } });
    expect(await field.order()).toEqual([1, 3, 4]);
    expect(await field.read(4, made)).toMatchObject({
      state: 'void',
      target: { name: 'Former member' },
    });
    expect((await field.entry(4))?.lockedUntil).toBeNull();
    expect((await field.athlete(2).refusal(readChallenge, byId(made))).status).toBe(404);
  });

  it('voids them when the account is deleted', async () => {
    const field = await fieldOf(server, 3);
    const made = await field.accepted(3, 2);
    await field.athlete(2).call(deleteAccount);
    expect((await field.standings()).rows.map(({ rank }) => rank)).toEqual([1, 2]);
    expect(await field.read(3, made)).toMatchObject({
      state: 'void',
      target: { name: 'Deleted athlete' },
    });
  });
});
