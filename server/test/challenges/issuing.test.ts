import { describe, expect, it } from 'vitest';
import {
  acceptChallenge,
  createChallenge,
  declineChallenge,
  listChallenges,
  readChallenge,
} from '../../src/features/challenges/endpoints';
import { countWaitingOn } from '../../src/features/challenges/queries';
import { joinLadder, listLadders } from '../../src/features/ladders/endpoints';
import { byId, fieldOf, newCompetitor, type Field } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();

const refusalOf = async (field: Field, from: number, to: number) =>
  (await field.athlete(from).refusal(createChallenge, field.against(to))).code;

describe('making a challenge', () => {
  it('reaches from rank 8 to rank 5, and no further in either direction', async () => {
    const field = await fieldOf(server, 9);
    for (const seat of [4, 8, 9]) expect(await refusalOf(field, 8, seat)).toBe('outOfReach');
    expect(await field.challenge(8, 5)).toMatchObject({
      state: 'pending',
      mySide: 'challenger',
      challenger: { rank: 8 },
      target: { rank: 5, name: field.athlete(5).profile.alias },
      acceptBy: '2027-03-03T09:00:00.000Z',
    });
  });

  it('needs an entry on that ladder for both athletes', async () => {
    const field = await fieldOf(server, 2);
    const other = await fieldOf(server, 1, { type: 'ptw' });
    const outsider = await newCompetitor(server);
    expect((await outsider.refusal(createChallenge, field.against(1))).code).toBe('notOnLadder');
    const body = { ...other.against(1).body, ladderId: field.ladder.id };
    expect((await field.athlete(2).refusal(createChallenge, { body })).status).toBe(404);
  });

  it('allows one outgoing on each ladder and two incoming', async () => {
    const field = await fieldOf(server, 4);
    await field.challenge(2, 1);
    await field.accepted(3, 1);
    expect(await refusalOf(field, 3, 2)).toBe('alreadyOpen');
    expect(await refusalOf(field, 4, 1)).toBe('targetFull');

    const other = await fieldOf(server, 1, { type: 'ptw' });
    await field.athlete(3).call(joinLadder, byId(other.ladder));
    expect((await field.athlete(3).call(createChallenge, other.against(1))).state).toBe('pending');
  });

  it('waits out the lock on either side', async () => {
    const field = await fieldOf(server, 4);
    await field.duel(3, 2);
    server.clock.advance({ hours: 23, minutes: 59, seconds: 59 });
    expect(await refusalOf(field, 3, 1)).toBe('selfLocked');
    expect(await refusalOf(field, 4, 2)).toBe('targetLocked');
    server.clock.advance({ seconds: 1 });
    expect((await field.challenge(2, 3)).state).toBe('pending');
  });
});

describe('answering', () => {
  it('is for the target alone, and nobody else can tell that the challenge exists', async () => {
    const field = await fieldOf(server, 3);
    const made = byId(await field.challenge(2, 1));
    expect((await field.athlete(2).refusal(acceptChallenge, made)).status).toBe(403);
    for (const endpoint of [readChallenge, acceptChallenge, declineChallenge]) {
      expect((await field.athlete(3).refusal(endpoint, made)).status).toBe(404);
    }
  });

  it('opens seven days to race, and cannot be taken back', async () => {
    const field = await fieldOf(server, 2);
    const made = byId(await field.challenge(2, 1));
    server.clock.advance({ hours: 1 });
    const accepted = await field.athlete(1).call(acceptChallenge, made);
    expect(accepted).toMatchObject({ state: 'accepted', raceBy: '2027-03-08T10:00:00.000Z' });
    server.clock.advance({ hours: 1 });
    expect(await field.athlete(1).call(acceptChallenge, made)).toEqual(accepted);
    expect((await field.athlete(1).refusal(declineChallenge, made)).code).toBe('notPending');
  });

  it('with a decline gives the challenger the rank and locks both', async () => {
    const field = await fieldOf(server, 3);
    const declined = await field
      .athlete(1)
      .call(declineChallenge, byId(await field.challenge(3, 1)));
    expect(declined).toMatchObject({ state: 'declined', winner: 'challenger', disputeBy: null });
    expect(await field.order()).toEqual([3, 1, 2]);
    for (const seat of [1, 3]) {
      expect((await field.entry(seat))?.lockedUntil).toBe('2027-03-02T09:00:00.000Z');
    }
  });
});

describe('following challenges', () => {
  const idsIn = async (field: Field, seat: number, segment: string, cursor?: string) => {
    const page = await field.athlete(seat).call(listChallenges, { query: { segment, cursor } });
    return { ids: page.items.map(({ id }) => id), next: page.nextCursor ?? undefined };
  };

  it('sorts them into incoming, outgoing and history', async () => {
    const field = await fieldOf(server, 4);
    const [outgoing, incoming] = [await field.challenge(2, 1), await field.challenge(3, 2)];
    const closed = await field.duel(4, 2, [110, 100]);
    expect((await idsIn(field, 2, 'outgoing')).ids).toEqual([outgoing.id]);
    expect((await idsIn(field, 2, 'incoming')).ids).toEqual([incoming.id]);
    expect((await idsIn(field, 2, 'history')).ids).toEqual([closed.id]);
  });

  it('pages the history from the last closed, by a cursor that serves nobody else', async () => {
    const field = await fieldOf(server, 3);
    const made: string[] = [];
    for (let round = 0; round < 22; round++) {
      made.unshift((await (round % 2 ? field.challenge(1, 2) : field.challenge(2, 1))).id);
      server.clock.advance({ hours: 72 });
    }
    const first = await idsIn(field, 1, 'history');
    const second = await idsIn(field, 1, 'history', first.next);
    expect([...first.ids, ...second.ids]).toEqual(made);
    expect(second.next).toBeUndefined();
    const query = { segment: 'history', cursor: first.next };
    expect((await field.athlete(3).refusal(listChallenges, { query })).status).toBe(404);
  });

  it('counts those that wait for an answer or a piece', async () => {
    const field = await fieldOf(server, 2);
    const waiting = () =>
      Promise.all(
        [1, 2].map((seat) => countWaitingOn(server.context, field.athlete(seat).profile.id)),
      );
    const made = await field.challenge(2, 1);
    expect(await waiting()).toEqual([1, 0]);
    await field.athlete(1).call(acceptChallenge, byId(made));
    expect(await waiting()).toEqual([1, 1]);
    await field.race(1, made);
    expect(await waiting()).toEqual([0, 1]);
  });

  it('shows a time-out in the list of ladders before any sweep', async () => {
    const field = await fieldOf(server, 2);
    await field.challenge(2, 1);
    server.clock.advance({ hours: 48 });
    const { ladders } = await field.athlete(2).call(listLadders);
    expect(ladders.find(({ id }) => id === field.ladder.id)?.myEntry?.rank).toBe(1);
  });
});
