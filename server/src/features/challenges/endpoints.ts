import { CHALLENGE_STATES, RULINGS, SIDES, TIMELINE_STEPS } from '@erg/core/ladder/vocabulary';
import { z } from 'zod';
import { endpoint, idParams, instant } from '../../http/endpoint';
import { idCursorSchema, pageOf } from '../../http/paging';
import { ladderSummarySchema } from '../ladders/endpoints';
import { ownResultSchema, sharedResultSchema } from '../results/endpoints';

const partySchema = z
  .object({
    name: z.string(),
    /** As it stood when the challenge was made. */
    rank: z.int(),
    hasRaced: z.boolean(),
    /** The opponent's stays null until the challenge is resolved. */
    result: sharedResultSchema.nullable(),
  })
  .meta({ id: 'Party' });

export const disputeSchema = z
  .object({
    raisedBy: z.enum(SIDES),
    reason: z.string().nullable(),
    raisedAt: instant,
    ruling: z.enum(RULINGS).nullable(),
    rulingReason: z.string().nullable(),
  })
  .meta({ id: 'Dispute' });

export const challengeSchema = z
  .object({
    id: z.uuid(),
    ladder: ladderSummarySchema,
    state: z.enum(CHALLENGE_STATES),
    mySide: z.enum(SIDES),
    challenger: partySchema,
    target: partySchema,
    acceptBy: instant,
    raceBy: instant.nullable(),
    /** Null on a resolved challenge means a tie. */
    winner: z.enum(SIDES).nullable(),
    timeline: z.array(z.object({ step: z.enum(TIMELINE_STEPS), at: instant })),
    /** Set while a dispute can still be raised. */
    disputeBy: instant.nullable(),
    dispute: disputeSchema.nullable(),
    /** Every piece the caller uploaded for it, newest first. */
    myResults: z.array(ownResultSchema),
  })
  .meta({ id: 'Challenge' });

const response = { 200: challengeSchema };

export const listChallenges = endpoint('GET', '/challenges', {
  summary: 'Open challenges to or from the caller, or their closed ones',
  querystring: idCursorSchema.extend({ segment: z.enum(['incoming', 'outgoing', 'history']) }),
  response: { 200: pageOf(challengeSchema) },
});

export const createChallenge = endpoint('POST', '/challenges', {
  summary: 'Challenge an entry within reach',
  body: z.object({ ladderId: z.uuid(), targetEntryId: z.uuid() }),
  response,
});

export const readChallenge = endpoint('GET', '/challenges/:id', {
  summary: "One of the caller's challenges",
  params: idParams,
  response,
});

export const acceptChallenge = endpoint('POST', '/challenges/:id/accept', {
  summary: 'Accept, which opens seven days to race',
  params: idParams,
  response,
});

export const declineChallenge = endpoint('POST', '/challenges/:id/decline', {
  summary: 'Decline, which gives the challenger the win',
  params: idParams,
  response,
});
