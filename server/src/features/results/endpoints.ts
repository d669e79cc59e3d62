import { RESULT_REJECTIONS } from '@erg/core/ladder/vocabulary';
import { reasonSchema } from '@erg/core/people/text';
import { packedPieceSchema } from '@erg/core/race/packedPiece';
import { checkOutcomeSchema, figuresSchema, verdictSchema } from '@erg/core/race/verdict';
import { z } from 'zod';
import { done, endpoint, idParams, instant, scopeQuerySchema } from '../../http/endpoint';
import { idCursorSchema, pageOf } from '../../http/paging';
import { ladderSummarySchema } from '../ladders/endpoints';

/** What an opponent may know of a piece. `figures` is null on a Power-to-Weight ladder. */
export const sharedResultSchema = z
  .object({
    score: z.number().nullable(),
    checks: z.array(checkOutcomeSchema),
    figures: figuresSchema.nullable(),
  })
  .meta({ id: 'SharedResult' });

/** What a judge may know. `figures` and `stream` are null where they would give away a weight. */
export const judgedResultSchema = sharedResultSchema
  .extend({
    id: z.uuid(),
    status: verdictSchema.shape.status,
    invalidReason: z.enum(RESULT_REJECTIONS).nullable(),
    flags: verdictSchema.shape.flags,
    stream: verdictSchema
      .pick({ sampleCount: true, droppedPct: true })
      .extend({ longestGapSec: z.number().nullable() })
      .nullable(),
  })
  .meta({ id: 'JudgedResult' });

export const ownResultSchema = verdictSchema
  .extend({
    id: z.uuid(),
    ladder: ladderSummarySchema,
    challengeId: z.uuid().nullable(),
    startedAt: instant,
    invalidReason: z.enum(RESULT_REJECTIONS).nullable(),
    voidReason: z.string().nullable(),
    /** Null on a valid result means "Weigh-in needed." */
    score: z.number().nullable(),
  })
  .meta({ id: 'OwnResult' });

export const uploadResult = endpoint('PUT', '/results/:id', {
  summary: 'Upload a piece. Repeating it returns the same result',
  params: idParams,
  body: z.object({
    ladderId: z.uuid(),
    /** Null for a time trial. */
    challengeId: z.uuid().nullable(),
    /** Both by the phone's clock, in epoch milliseconds. */
    startedAtMs: z.number(),
    sentAtMs: z.number(),
    piece: packedPieceSchema,
  }),
  response: { 200: ownResultSchema },
});

export const listOwnResults = endpoint('GET', '/results', {
  summary: "The caller's results, newest first",
  querystring: idCursorSchema,
  response: { 200: pageOf(ownResultSchema) },
});

export const readOwnResult = endpoint('GET', '/results/:id', {
  summary: "One of the caller's results, with its samples and the weight behind its score",
  params: idParams,
  response: {
    200: ownResultSchema
      .extend({ piece: packedPieceSchema, weightKg: z.number().nullable() })
      .meta({ id: 'OwnResultDetail' }),
  },
});

export const listResultsForReview = endpoint('GET', '/review/results', {
  summary: "Valid results on a gym's ladders or the public ones, flagged first",
  querystring: idCursorSchema.extend(scopeQuerySchema.shape),
  response: {
    200: pageOf(
      z
        .object({ ladder: ladderSummarySchema, name: z.string(), result: judgedResultSchema })
        .meta({ id: 'ResultForReview' }),
    ),
  },
});

export const voidResult = endpoint('POST', '/review/results/:id/void', {
  summary: 'Void a result and undo what it won',
  params: idParams,
  body: z.object({ reason: reasonSchema }),
  response: { 200: done },
});
