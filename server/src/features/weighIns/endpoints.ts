import { dayCodeSchema } from '@erg/core/people/codes';
import { reasonSchema } from '@erg/core/people/text';
import { WEIGH_IN_STATES, weightKgSchema } from '@erg/core/weight/weight';
import { z } from 'zod';
import { done, endpoint, idParams, instant, scopeQuerySchema } from '../../http/endpoint';
import { pageOf, pageQuerySchema } from '../../http/paging';

const ownWeighInSchema = z
  .object({
    id: z.uuid(),
    /** Null when sent to the platform. */
    gym: z.object({ id: z.uuid(), name: z.string() }).nullable(),
    weightKg: z.number(),
    state: z.enum(WEIGH_IN_STATES),
    submittedAt: instant,
    reviewedAt: instant.nullable(),
    expiresAt: instant.nullable(),
    reason: z.string().nullable(),
    hasPhoto: z.boolean(),
    openings: z.array(z.object({ by: z.string(), at: instant })),
  })
  .meta({ id: 'OwnWeighIn' });

/** Holds no weight, so the app may cache it. */
const weighInScopeSchema = z
  .object({
    gym: ownWeighInSchema.shape.gym,
    /** The admins who would read it; empty for the platform, and for a gym with no other admin. */
    readers: z.array(z.string()),
    validUntil: instant.nullable(),
    isWaiting: z.boolean(),
  })
  .meta({ id: 'WeighInScope' });

/** Holds no evidence, so listing the queue is not an opening. */
const queuedWeighInSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    state: z.enum(WEIGH_IN_STATES),
    submittedAt: instant,
    expiresAt: instant.nullable(),
    nextRaceBy: instant.nullable(),
  })
  .meta({ id: 'QueuedWeighIn' });

export const listWeighInScopes = endpoint('GET', '/weigh-ins/scopes', {
  summary: 'Where the caller can send a weigh-in, and how they stand there',
  response: { 200: z.object({ scopes: z.array(weighInScopeSchema) }) },
});

export const issueDayCode = endpoint('POST', '/weigh-ins/code', {
  summary: "The caller's unspent code of the day, issued if there is none",
  response: { 200: z.object({ code: z.string(), expiresAt: instant }).meta({ id: 'DayCode' }) },
});

export const submitWeighIn = endpoint('POST', '/weigh-ins', {
  summary: 'Send a weigh-in for review',
  body: z.object({
    gymId: z.uuid().nullable(),
    weightKg: weightKgSchema,
    dayCode: dayCodeSchema,
    photoBase64: z.string(),
  }),
  response: { 200: ownWeighInSchema },
});

export const listOwnWeighIns = endpoint('GET', '/weigh-ins', {
  summary: "The caller's weigh-ins, newest first",
  response: { 200: z.object({ weighIns: z.array(ownWeighInSchema) }) },
});

export const deleteWeighIn = endpoint('DELETE', '/weigh-ins/:id', {
  summary: "Delete one of the caller's weigh-ins with its photo",
  params: idParams,
  response: { 200: done },
});

export const readWeighInPhoto = endpoint('GET', '/weigh-ins/:id/photo', {
  summary: 'The photo, for its owner or a reviewer in its scope',
  params: idParams,
  response: { 200: z.object({ jpegBase64: z.string() }) },
});

export const listWeighInsForReview = endpoint('GET', '/review/weigh-ins', {
  summary: 'Waiting weigh-ins, nearest race deadline first, or current approvals, newest first',
  querystring: scopeQuerySchema.extend({
    ...pageQuerySchema.shape,
    state: z.enum(['submitted', 'approved']).default('submitted'),
  }),
  response: { 200: pageOf(queuedWeighInSchema) },
});

export const openEvidence = endpoint('GET', '/review/weigh-ins/:id', {
  summary: 'The claim to check. The owner sees that it was opened',
  params: idParams,
  response: {
    200: queuedWeighInSchema
      .extend({
        weightKg: z.number(),
        dayCode: z.string(),
        /** Against the last approved weight in this scope. */
        changeKg: z.number().nullable(),
      })
      .meta({ id: 'Evidence' }),
  },
});

const withReason = {
  params: idParams,
  body: z.object({ reason: reasonSchema }),
  response: { 200: done },
};

export const approveWeighIn = endpoint('POST', '/review/weigh-ins/:id/approve', {
  summary: 'Approve for 30 days',
  params: idParams,
  response: { 200: done },
});

export const rejectWeighIn = endpoint('POST', '/review/weigh-ins/:id/reject', {
  summary: 'Reject with a reason',
  ...withReason,
});

export const revokeWeighIn = endpoint('POST', '/review/weigh-ins/:id/revoke', {
  summary: 'Take back an approval, voiding the scores that used it',
  ...withReason,
});
