import type { Ruling } from '@erg/core/ladder/vocabulary';
import { describe, expect, it } from 'vitest';
import { listDisputes, raiseDispute, ruleOnDispute } from '../../src/features/disputes/endpoints';
import { joinLadder } from '../../src/features/ladders/endpoints';
import { createChallenge, acceptChallenge } from '../../src/features/challenges/endpoints';
import { byId, fieldOf, newReviewer, toJudge, type Field } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();
const reviewer = await newReviewer(server);

const objection = (made: { id: string }) => ({
  ...byId(made),
  body: { reason: 'Two people rowed.' },
});
const verdict = (made: { id: string }, ruling: Ruling) => ({
  ...byId(made),
  body: { ruling, reason: 'Checked.' },
});

async function disputedDuel(field: Field, from: number, to: number, times?: [number, number]) {
  const duel = await field.duel(from, to, times);
  await field.athlete(to).call(raiseDispute, objection(duel));
  return duel;
}

describe('raising a dispute', () => {
  it('is open to either side, once, and the result stands meanwhile', async () => {
    const field = await fieldOf(server, 3);
    const duel = await field.duel(2, 1);
    expect((await field.athlete(3).refusal(raiseDispute, objection(duel))).status).toBe(404);
    server.clock.advance({ hours: 24, seconds: -1 });
    expect(await field.athlete(2).call(raiseDispute, objection(duel))).toMatchObject({
      state: 'disputed',
      winner: 'challenger',
      disputeBy: null,
      dispute: { raisedBy: 'challenger', reason: 'Two people rowed.', ruling: null },
    });
    expect(await field.order()).toEqual([2, 1, 3]);
    await reviewer.call(ruleOnDispute, verdict(duel, 'uphold'));
    expect((await field.athlete(1).refusal(raiseDispute, objection(duel))).code).toBe(
      'alreadyDisputed',
    );
  });

  it('needs a challenge resolved less than 24 hours ago', async () => {
    const field = await fieldOf(server, 3);
    const [open, duel] = [await field.accepted(3, 1), await field.duel(2, 1)];
    server.clock.advance({ hours: 24 });
    for (const made of [open, duel]) {
      expect((await field.athlete(1).refusal(raiseDispute, objection(made))).code).toBe(
        'notDisputable',
      );
    }
  });
});

describe('a ruling', () => {
  it.each([
    ['uphold', 100, 'resolved', 'challenger', [3, 1, 2], ['upheld']],
    [
      'invalidateChallenger',
      100,
      'resolved',
      'target',
      [1, 2, 3],
      ['pieceInvalidated', 'resolved'],
    ],
    [
      'invalidateTarget',
      100,
      'resolved',
      'challenger',
      [3, 1, 2],
      ['pieceInvalidated', 'resolved'],
    ],
    [
      'invalidateTarget',
      110,
      'resolved',
      'challenger',
      [3, 1, 2],
      ['pieceInvalidated', 'resolved'],
    ],
    [
      'invalidateTarget',
      120,
      'resolved',
      'challenger',
      [3, 1, 2],
      ['pieceInvalidated', 'resolved'],
    ],
    ['void', 100, 'void', null, [1, 2, 3], ['void']],
  ] as const)(
    'to %s, on %i s against 110 s, leaves it %s for %s',
    async (ruling, seconds, state, winner, order, steps) => {
      const field = await fieldOf(server, 3);
      const duel = await disputedDuel(field, 3, 1, [seconds, 110]);
      await reviewer.call(ruleOnDispute, verdict(duel, ruling));
      const seen = await field.read(1, duel);
      expect(seen).toMatchObject({
        state,
        winner,
        disputeBy: null,
        dispute: { ruling, rulingReason: 'Checked.' },
      });
      expect(seen.timeline.slice(3).map(({ step }) => step)).toEqual(['disputed', ...steps]);
      expect(await field.order()).toEqual(order);
      expect((await field.entry(1))?.lockedUntil === null).toBe(state === 'void');
    },
  );

  it('is given once, also by two judges at the same moment', async () => {
    const duel = await disputedDuel(await fieldOf(server, 2), 2, 1);
    const judges = [reviewer, await newReviewer(server)];
    const answers = await Promise.all(
      judges.map((judge) => judge.send(ruleOnDispute, verdict(duel, 'void'))),
    );
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('against a piece that does not exist is refused, and the dispute stays open', async () => {
    const field = await fieldOf(server, 2);
    const made = await field.accepted(2, 1);
    await field.race(2, made);
    server.clock.advance({ hours: 7 * 24 });
    await field.athlete(1).call(raiseDispute, objection(made));
    expect((await reviewer.refusal(ruleOnDispute, verdict(made, 'invalidateTarget'))).code).toBe(
      'noPiece',
    );
    expect(await field.read(1, made)).toMatchObject({
      state: 'disputed',
      dispute: { ruling: null },
    });
  });
});

describe('the judge', () => {
  it("of a gym's dispute is its admin, who sees names and both pieces", async () => {
    const field = await fieldOf(server, 3, { inGym: true });
    const duel = await disputedDuel(field, 3, 2);
    const { disputes } = await field
      .athlete(1)
      .call(listDisputes, { query: { gymId: field.gymId } });
    expect(disputes).toMatchObject([
      {
        challenger: { name: 'Rower 3', result: { figures: { elapsedSec: 100 } } },
        target: { name: 'Rower 2', result: { figures: { elapsedSec: 110 } } },
      },
    ]);
    expect(await toJudge(field.athlete(1))).toEqual([
      { kind: 'disputes', gymId: field.gymId, count: 1 },
    ]);
    expect((await reviewer.call(listDisputes)).disputes).toEqual([]);
    expect(await toJudge(reviewer)).toEqual([]);
    expect((await reviewer.refusal(ruleOnDispute, verdict(duel, 'void'))).status).toBe(404);
  });

  it('is a platform reviewer, told no names, when the only admin is a party', async () => {
    const field = await fieldOf(server, 2, { inGym: true });
    const duel = await disputedDuel(field, 2, 1);
    const admin = field.athlete(1);
    expect((await admin.call(listDisputes, { query: { gymId: field.gymId } })).disputes).toEqual(
      [],
    );
    expect((await admin.refusal(ruleOnDispute, verdict(duel, 'void'))).status).toBe(404);
    expect((await reviewer.call(listDisputes)).disputes).toMatchObject([
      { ladder: { gym: null }, challenger: { name: 'Challenger' }, target: { name: 'Target' } },
    ]);
    expect(await toJudge(admin)).toEqual([]);
    expect(await toJudge(reviewer)).toEqual([{ kind: 'disputes', gymId: null, count: 1 }]);
    await reviewer.call(ruleOnDispute, verdict(duel, 'void'));
    expect(await toJudge(reviewer)).toEqual([]);
    expect(await field.order()).toEqual([1, 2]);
  });

  it('is never a reviewer who took part', async () => {
    const field = await fieldOf(server, 1);
    await reviewer.call(joinLadder, byId(field.ladder));
    const made = await reviewer.call(createChallenge, field.against(1));
    await field.athlete(1).call(acceptChallenge, byId(made));
    await field.race(1, made);
    server.clock.advance({ hours: 7 * 24 });
    await reviewer.call(raiseDispute, objection(made));
    expect((await reviewer.call(listDisputes)).disputes).toEqual([]);
    expect((await reviewer.refusal(ruleOnDispute, verdict(made, 'void'))).status).toBe(404);
  });
});
