import { subSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { raiseDispute, listDisputes } from '../../src/features/disputes/endpoints';
import { createGym } from '../../src/features/gyms/endpoints';
import {
  listOwnResults,
  listResultsForReview,
  readOwnResult,
  uploadResult,
} from '../../src/features/results/endpoints';
import { revokeWeighIn } from '../../src/features/weighIns/endpoints';
import {
  approveWeight,
  byId,
  fieldOf,
  newReviewer,
  ROW_2000,
  uploadOf,
} from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();

/** Over 500 m that is 350.0 W. */
const AT_350_WATTS = { elapsedSec: 100 };
const UNSCORED = { status: 'valid', invalidReason: null, score: null };
const withReason = { body: { reason: 'The scale shows 88.8 kg.' } };

async function weighedField(weights: number[], options: { inGym?: boolean; byGym?: boolean } = {}) {
  const field = await fieldOf(server, weights.length, { type: 'ptw', inGym: options.inGym });
  const weighIns: { id: string }[] = [];
  for (const [index, kg] of weights.entries()) {
    weighIns.push(
      await approveWeight(server, field.athlete(index + 1), kg, options.byGym ? field.gymId : null),
    );
  }
  server.clock.advance({ hours: 1 });
  return { ...field, weighIn: (seat: number) => byId({ id: weighIns[seat - 1]?.id ?? '' }) };
}

describe('the score', () => {
  it('is 4.00 for 320 W at 80.0 kg', async () => {
    const field = await fieldOf(server, 1, { type: 'ptw', event: ROW_2000 });
    await approveWeight(server, field.athlete(1), 80);
    server.clock.advance({ hours: 1 });
    const result = await field.race(1, null, { elapsedSec: 412.1 });
    expect(result).toMatchObject({ avgWatts: 320.1, score: 4 });
    expect((await field.athlete(1).call(readOwnResult, byId(result))).weightKg).toBe(80);
    expect((await field.athlete(1).send(listOwnResults)).body).not.toContain('weight');
  });

  it.each([
    [30, 11.67],
    [250, 1.4],
    [80, 4.38],
    [112, 3.13],
  ])('for 350 W at %d kg is %d', async (kg, score) => {
    const field = await weighedField([kg]);
    expect(await field.race(1, null, AT_350_WATTS)).toMatchObject({ avgWatts: 350, score });
  });

  it('lets a slower but lighter athlete win', async () => {
    const field = await weighedField([100, 60]);
    await field.duel(2, 1, [110, 100]);
    expect(await field.order()).toEqual([2, 1]);
  });

  it('uses the newest weigh-in valid at the start, and keeps it', async () => {
    const field = await weighedField([100]);
    await approveWeight(server, field.athlete(1), 70);
    server.clock.advance({ hours: 1 });
    await approveWeight(server, field.athlete(1), 50);
    await field.race(1, null, AT_350_WATTS);
    server.clock.advance({ days: 40 });
    expect((await field.entry(1))?.bestScore).toBe(5);
  });
});

describe('a weigh-in', () => {
  it('counts for a start one second before it expires, however late the upload', async () => {
    const field = await fieldOf(server, 1, { type: 'ptw' });
    const { expiresAt } = await approveWeight(server, field.athlete(1), 70);
    server.clock.advance({ days: 33 });
    const startedAt = (start: Date) => {
      const { params, body } = uploadOf(field.ladder, null, AT_350_WATTS);
      const clock = { startedAtMs: start.getTime(), sentAtMs: server.clock.now().getTime() };
      return field.athlete(1).call(uploadResult, { params, body: { ...body, ...clock } });
    };
    expect(await startedAt(expiresAt)).toMatchObject(UNSCORED);
    expect(await field.entry(1)).toMatchObject({ isPlaced: false, bestScore: null });
    expect((await startedAt(subSeconds(expiresAt, 1))).score).toBe(5);
  });

  it('that is missing does not use up the attempt', async () => {
    const field = await fieldOf(server, 2, { type: 'ptw' });
    const made = await field.accepted(2, 1);
    expect(await field.race(2, made)).toMatchObject(UNSCORED);
    expect((await field.read(1, made)).challenger.hasRaced).toBe(false);
    await approveWeight(server, field.athlete(2), 70);
    server.clock.advance({ hours: 1 });
    expect((await field.race(2, made, AT_350_WATTS)).score).toBe(5);
  });

  it('approved by a gym counts there and not on a public ladder', async () => {
    const inGym = await weighedField([70], { inGym: true, byGym: true });
    expect((await inGym.race(1, null, AT_350_WATTS)).score).toBe(5);
    const inPublic = await fieldOf(server, 1, { type: 'ptw' });
    const gym = await inPublic.athlete(1).call(createGym, { body: { name: 'Shed' } });
    await approveWeight(server, inPublic.athlete(1), 70, gym.id);
    server.clock.advance({ hours: 1 });
    expect(await inPublic.race(1, null)).toMatchObject(UNSCORED);
  });

  it('that is revoked takes its scores and their wins with it', async () => {
    const field = await weighedField([70, 70, 70]);
    const duel = await field.duel(3, 1);
    await field.race(3, null);
    await (await newReviewer(server)).call(revokeWeighIn, { ...field.weighIn(3), ...withReason });
    expect(await field.order()).toEqual([1, 2, 3]);
    expect((await field.entry(3))?.bestScore).toBeNull();
    expect((await field.read(1, duel)).winner).toBe('target');
    const list = await field.athlete(3).call(listOwnResults);
    expect(list.items.map((each) => each.invalidReason)).toEqual([
      'weighInRevoked',
      'weighInRevoked',
    ]);
    expect(JSON.stringify(list)).not.toContain('88.8 kg');
  });

  it('cannot be revoked by an admin who lost to it', async () => {
    const field = await weighedField([70, 70], { inGym: true, byGym: true });
    await field.duel(2, 1);
    const refusal = await field
      .athlete(1)
      .refusal(revokeWeighIn, { ...field.weighIn(2), ...withReason });
    expect(refusal.status).toBe(403);
    expect(await field.order()).toEqual([2, 1]);
  });
});

describe('the figures of a piece', () => {
  it('never reach the opponent', async () => {
    const field = await weighedField([70, 70]);
    const { challenger } = await field.read(1, await field.duel(2, 1));
    expect(challenger.result).toEqual({ score: 5, figures: null, checks: expect.any(Array) });
    expect(new Set(challenger.result?.checks.flatMap(Object.keys))).toEqual(
      new Set(['id', 'passed']),
    );
  });

  it.each([
    ['reach a judge who may read the weigh-in', true],
    ['reach no other judge, not even as a flag or a place in the list', false],
  ])('%s', async (_, byGym) => {
    const field = await weighedField([70, 70, 70], { inGym: true, byGym });
    const duel = await field.duel(3, 2, [65, 110]);
    await field.athlete(2).call(raiseDispute, { ...byId(duel), body: { reason: 'Too fast.' } });
    const query = { gymId: field.gymId };
    const { items } = await field.athlete(1).call(listResultsForReview, { query });
    expect(items.map(({ name }) => name)).toEqual(
      byGym ? ['Rower 3', 'Rower 2'] : ['Rower 2', 'Rower 3'],
    );

    const { disputes } = await field.athlete(1).call(listDisputes, { query });
    const judged = disputes[0]?.challenger.result;
    expect(items.map(({ result }) => result)).toContainEqual(judged);
    expect(judged).toMatchObject(
      byGym
        ? { figures: { elapsedSec: 65 }, flags: ['record'], stream: { droppedPct: 0 } }
        : { figures: null, flags: [], stream: null },
    );
  });
});
