import { describe, expect, it } from 'vitest';
import { listDisputes, raiseDispute } from '../../src/features/disputes/endpoints';
import { leaveLadder } from '../../src/features/ladders/endpoints';
import {
  listResultsForReview,
  readOwnResult,
  voidResult,
} from '../../src/features/results/endpoints';
import { byId, fieldOf, newReviewer } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();
const reviewer = await newReviewer(server);

const voiding = (piece: { id: string }) => ({ ...byId(piece), body: { reason: 'Not rowed.' } });

describe('the results for review', () => {
  it('are the valid ones in scope, flagged first and then newest first, across pages', async () => {
    const field = await fieldOf(server, 1);
    await (await fieldOf(server, 1, { inGym: true })).race(1, null);
    await field.race(1, null, { serial: null });
    const flagged: string[] = [];
    const plain: string[] = [];
    for (let count = 0; count < 44; count++) {
      const { id } = await field.race(1, null, { elapsedSec: count % 2 ? 65 : 100 });
      (count % 2 ? flagged : plain).unshift(id);
    }
    const listed: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await reviewer.call(listResultsForReview, { query: { cursor } });
      listed.push(...page.items.map(({ result }) => result.id));
      expect(page.items[0]?.name).toBe(field.athlete(1).profile.alias);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(listed).toEqual([...flagged, ...plain]);
  });

  it('are for the judges of that scope alone', async () => {
    const field = await fieldOf(server, 2, { inGym: true });
    const piece = await field.race(2, null);
    const query = { gymId: field.gymId };
    expect((await field.athlete(1).refusal(listResultsForReview)).status).toBe(403);
    expect((await field.athlete(2).refusal(listResultsForReview, { query })).status).toBe(403);
    expect((await reviewer.refusal(listResultsForReview, { query })).status).toBe(404);
    expect((await reviewer.refusal(voidResult, voiding(piece))).status).toBe(404);
  });

  it("leave out the judge's own pieces and those raced against them, which they cannot void", async () => {
    const field = await fieldOf(server, 2, { inGym: true });
    const admin = field.athlete(1);
    const pieces = [await field.race(2, await field.accepted(2, 1)), await field.race(1, null)];
    expect(
      (await admin.call(listResultsForReview, { query: { gymId: field.gymId } })).items,
    ).toEqual([]);
    for (const piece of pieces)
      expect((await admin.refusal(voidResult, voiding(piece))).status).toBe(403);
  });
});

describe('voiding', () => {
  it('a time trial undoes its placement and recomputes the best score', async () => {
    const field = await fieldOf(server, 12);
    const placing = await field.race(12, null, { elapsedSec: 90 });
    await field.race(12, null, { elapsedSec: 120 });
    await field.race(12, await field.accepted(12, 9), { elapsedSec: 100 });
    await reviewer.call(voidResult, voiding(placing));
    expect(await field.entry(12)).toMatchObject({ rank: 12, bestScore: 120 });
    expect(await field.athlete(12).call(readOwnResult, byId(placing))).toMatchObject({
      status: 'invalid',
      invalidReason: 'voided',
      voidReason: 'Not rowed.',
    });
    expect((await reviewer.refusal(voidResult, voiding(placing))).code).toBe('notValid');
  });

  it('a piece in an open challenge lets the athlete race again', async () => {
    const field = await fieldOf(server, 2);
    const made = await field.accepted(2, 1);
    await reviewer.call(voidResult, voiding(await field.race(2, made)));
    expect(await field.read(1, made)).toMatchObject({
      state: 'accepted',
      challenger: { hasRaced: false },
    });
    expect((await field.race(2, made)).status).toBe('valid');
  });

  it('a winning piece drops the winner just below the lowest entry they passed', async () => {
    const field = await fieldOf(server, 6);
    const duel = await field.duel(5, 2);
    server.clock.advance({ hours: 24 });
    await field.duel(6, 4);
    expect(await field.order()).toEqual([1, 5, 2, 3, 6, 4]);
    await reviewer.call(voidResult, voiding(duel.challengerPiece));
    expect(await field.order()).toEqual([1, 2, 3, 6, 4, 5]);
    expect(await field.read(5, duel)).toMatchObject({ state: 'resolved', winner: 'target' });
  });

  it('a winning piece takes no account of someone who has since left and rejoined', async () => {
    const field = await fieldOf(server, 5);
    const duel = await field.duel(3, 1);
    await field.athlete(2).call(leaveLadder, byId(field.ladder));
    await field.join(2);
    await reviewer.call(voidResult, voiding(duel.challengerPiece));
    expect(await field.order()).toEqual([1, 3, 4, 5, 2]);
  });

  it("the loser's piece changes no rank, and voiding both voids the challenge", async () => {
    const field = await fieldOf(server, 2);
    const duel = await field.duel(2, 1);
    await reviewer.call(voidResult, voiding(duel.targetPiece));
    expect(await field.order()).toEqual([2, 1]);
    await reviewer.call(voidResult, voiding(duel.challengerPiece));
    expect(await field.order()).toEqual([1, 2]);
    expect((await field.read(1, duel)).state).toBe('void');
  });

  it('a piece leaves a win by forfeit standing', async () => {
    const field = await fieldOf(server, 3);
    const made = await field.accepted(3, 1);
    const piece = await field.race(3, made);
    await field.athlete(1).call(leaveLadder, byId(field.ladder));
    await reviewer.call(voidResult, voiding(piece));
    expect(await field.order()).toEqual([3, 2]);
  });

  it('the piece that won a disputed challenge settles the dispute', async () => {
    const field = await fieldOf(server, 2);
    const duel = await field.duel(2, 1);
    await field.athlete(1).call(raiseDispute, voiding(duel));
    await reviewer.call(voidResult, voiding(duel.challengerPiece));
    expect((await field.read(1, duel)).dispute?.ruling).toBe('invalidateChallenger');
    expect((await reviewer.call(listDisputes)).disputes).toEqual([]);
  });
});
