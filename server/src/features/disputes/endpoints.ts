import { RULINGS, SIDES } from '@erg/core/ladder/vocabulary';
import { reasonSchema } from '@erg/core/people/text';
import { z } from 'zod';
import { done, endpoint, idParams, scopeQuerySchema } from '../../http/endpoint';
import { challengeSchema, disputeSchema } from '../challenges/endpoints';
import { ladderSummarySchema } from '../ladders/endpoints';
import { judgedResultSchema } from '../results/endpoints';

const judgedPartySchema = z.object({ name: z.string(), result: judgedResultSchema.nullable() });

export const disputeCaseSchema = z
  .object({
    challengeId: z.uuid(),
    /** `gym` is null for a judge from outside the gym. */
    ladder: ladderSummarySchema,
    challenger: judgedPartySchema,
    target: judgedPartySchema,
    winner: z.enum(SIDES).nullable(),
    dispute: disputeSchema,
  })
  .meta({ id: 'DisputeCase' });

export const raiseDispute = endpoint('POST', '/challenges/:id/dispute', {
  summary: 'Dispute a result within 24 hours',
  params: idParams,
  body: z.object({ reason: reasonSchema }),
  response: { 200: challengeSchema },
});

export const listDisputes = endpoint('GET', '/review/disputes', {
  summary: 'The disputes that the caller may judge, oldest first',
  querystring: scopeQuerySchema,
  response: { 200: z.object({ disputes: z.array(disputeCaseSchema) }) },
});

export const ruleOnDispute = endpoint('POST', '/review/disputes/:id/ruling', {
  summary: 'Settle the dispute on a challenge',
  params: idParams,
  body: z.object({ ruling: z.enum(RULINGS), reason: reasonSchema }),
  response: { 200: done },
});
