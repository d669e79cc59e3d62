import { RULINGS, TIMELINE_STEPS } from '@erg/core/ladder/vocabulary';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ladderEntries } from '../../src/db/schema/ladders';
import { challenges } from '../../src/db/schema/challenges';
import { listDisputes, ruleOnDispute } from '../../src/features/disputes/endpoints';
import { listResultsForReview, voidResult } from '../../src/features/results/endpoints';
import { byId, fieldOf, newReviewer } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';
import { expectSoundLadder } from '../support/ladderInvariants';
import { MOVES, pick, play } from '../support/randomPlay';

const server = await serverWithFreshLadders();
const reviewer = await newReviewer(server);

const ATHLETES = 6;
const reason = 'Checked.';

const OTHER_EVENTS = {
  async wait(choice: number) {
    server.clock.advance({ hours: pick([1, 12, 24, 48, 168], choice) });
    if (choice % 2) await server.sweep();
  },
  async rule(choice: number) {
    for (const { challengeId } of (await reviewer.call(listDisputes)).disputes) {
      const body = { ruling: pick(RULINGS, choice), reason };
      const response = await reviewer.send(ruleOnDispute, { params: { id: challengeId }, body });
      expect([200, 409]).toContain(response.statusCode);
    }
  },
  async voidOne(choice: number) {
    const item = pick((await reviewer.call(listResultsForReview)).items, choice);
    if (item) await reviewer.call(voidResult, { ...byId(item.result), body: { reason } });
  },
};

const choice = fc.noBias(fc.nat(9999));
const event = fc.oneof(
  {
    weight: 7,
    arbitrary: fc.record({ move: fc.noBias(fc.constantFrom(...MOVES)), seat: choice, choice }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ other: fc.constantFrom('wait', 'rule', 'voidOne'), choice }),
  },
);

it('keeps ranks 1..N and every limit through random seasons', { timeout: 240_000 }, async () => {
  const stepsSeen = new Set<string>();
  const season = fc.asyncProperty(
    fc.array(event, { minLength: 150, maxLength: 150 }),
    async (events) => {
      await server.db.delete(challenges);
      await server.db.delete(ladderEntries);
      const field = await fieldOf(server, ATHLETES);
      for (const each of events) {
        if ('other' in each) await OTHER_EVENTS[each.other](each.choice);
        else
          await play(
            field.athlete(1 + (each.seat % ATHLETES)),
            field.ladder,
            each.move,
            each.choice,
          );
        const { steps } = await expectSoundLadder(server.db);
        for (const { step } of steps) stepsSeen.add(step);
      }
    },
  );
  await fc.assert(season, { seed: 2, numRuns: 6, endOnFailure: true });
  expect([...stepsSeen].sort()).toEqual([...TIMELINE_STEPS].sort());
});
