import { describe, expect, it } from 'vitest';
import { challenges } from '../../src/db/schema/challenges';
import { acceptChallenge } from '../../src/features/challenges/endpoints';
import { byId, fieldOf } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();

const storedStates = async () =>
  (await server.db.select().from(challenges)).map(({ state }) => state);

describe('48 hours without an answer', () => {
  it('expire the challenge at that very second, and the challenger wins', async () => {
    const field = await fieldOf(server, 3);
    const made = await field.challenge(3, 1);
    server.clock.advance({ hours: 47, minutes: 59, seconds: 59 });
    expect((await field.read(3, made)).state).toBe('pending');
    expect(await field.order()).toEqual([1, 2, 3]);
    server.clock.advance({ seconds: 1 });
    expect(await field.order()).toEqual([3, 1, 2]);
    expect(await field.read(3, made)).toMatchObject({ state: 'expired', winner: 'challenger' });
  });

  it('are settled by the sweep, stamped with the due time', async () => {
    const field = await fieldOf(server, 2);
    const made = await field.challenge(2, 1);
    server.clock.advance({ hours: 60 });
    await server.sweep();
    expect(await storedStates()).toEqual(['expired']);
    expect((await field.read(1, made)).timeline.at(-1)).toEqual({
      step: 'expired',
      at: made.acceptBy,
    });
    expect((await field.entry(1))?.lockedUntil).toBe('2027-03-04T09:00:00.000Z');
  });

  it('stay settled when the request that noticed them is refused', async () => {
    const field = await fieldOf(server, 2);
    const made = await field.challenge(2, 1);
    server.clock.advance({ hours: 48 });
    expect((await field.athlete(1).refusal(acceptChallenge, byId(made))).code).toBe('expired');
    expect(await storedStates()).toEqual(['expired']);
  });
});

describe('the race deadline', () => {
  it.each([
    [2, 'challenger', [2, 1]],
    [1, 'target', [1, 2]],
  ])('gives the win to athlete %i when only they raced', async (seat, winner, order) => {
    const field = await fieldOf(server, 2);
    const made = await field.accepted(2, 1);
    await field.race(seat, made);
    await field.race(3 - seat, made, { serial: null });
    server.clock.advance({ hours: 7 * 24 });
    expect(await field.read(1, made)).toMatchObject({ state: 'resolved', winner });
    expect(await field.order()).toEqual(order);
  });

  it('voids a challenge that nobody raced, and locks nobody', async () => {
    const field = await fieldOf(server, 2);
    const made = await field.accepted(2, 1);
    server.clock.advance({ hours: 7 * 24 });
    expect(await field.read(1, made)).toMatchObject({ state: 'void', winner: null });
    expect((await field.challenge(2, 1)).state).toBe('pending');
  });
});

describe('a week of downtime', () => {
  /** Deadlines that fall in another order than the challenges were made, on shared entries. */
  async function ladderAfterAWeek(isRunning: boolean) {
    server.clock.set(new Date('2027-03-01T09:00:00Z'));
    const field = await fieldOf(server, 8, { inGym: true });
    const raced = await field.accepted(4, 2);
    await field.race(4, raced, { elapsedSec: 100 });
    const made = [{ seat: 4, id: raced.id }];
    for (const [from, to, hours] of [
      [5, 4, 0],
      [6, 4, 3],
      [2, 1, 0],
      [8, 5, 5],
      [7, 6, 0],
    ] as const) {
      server.clock.advance({ hours });
      made.push({ seat: from, id: (await field.challenge(from, to)).id });
    }
    for (let hour = 0; hour < 7 * 24; hour++) {
      server.clock.advance({ hours: 1 });
      if (isRunning) await server.sweep();
    }
    const stories = [];
    for (const { seat, id } of made) {
      const { state, winner, timeline } = await field.read(seat, { id });
      stories.push({ state, winner, timeline, lock: (await field.entry(seat))?.lockedUntil });
    }
    return { order: await field.order(), stories };
  }

  it('gives the same ladder as none', async () => {
    const running = await ladderAfterAWeek(true);
    expect(running.order).toEqual([4, 2, 1, 3, 8, 5, 7, 6]);
    expect(await ladderAfterAWeek(false)).toEqual(running);
  });
});
