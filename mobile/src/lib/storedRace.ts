import { LADDER_TYPES, RESULT_REJECTIONS, SCORE_UNITS } from '@erg/core/ladder/vocabulary';
import { EVENT_KINDS, MACHINES } from '@erg/core/race/event';
import { ENDINGS } from '@erg/core/race/piece';
import { verdictSchema } from '@erg/core/race/verdict';
import { z } from 'zod';

const eventSchema = z.object({
  machine: z.enum(MACHINES),
  eventKind: z.enum(EVENT_KINDS),
  eventValue: z.int(),
});

const purposeSchema = z.object({
  event: eventSchema,
  /** Null for practice. */
  ladder: eventSchema
    .extend({
      id: z.string(),
      gym: z.object({ id: z.string(), name: z.string() }).nullable(),
      type: z.enum(LADDER_TYPES),
      scoreUnit: z.enum(SCORE_UNITS),
    })
    .nullable(),
  /** Null for a time trial and for practice. */
  challengeId: z.string().nullable(),
  raceBy: z.string().nullable(),
});

/** It leaves out the score: W/kg beside the watts would put the weight on the phone. */
export const answerSchema = verdictSchema.extend({
  invalidReason: z.enum(RESULT_REJECTIONS).nullable(),
  isScored: z.boolean(),
});

/** What is written before the piece. Without the rest, it marks a race that the app died in. */
export const begunRaceSchema = z.object({
  version: z.literal(1),
  /** Also the id of the result on the server. */
  id: z.string(),
  accountId: z.string(),
  purpose: purposeSchema,
  connectedAtMs: z.number(),
});

export const storedRaceSchema = begunRaceSchema.extend({
  startedAtMs: z.number(),
  ending: z.enum(ENDINGS),
  /** The phone's own. The server's is in `upload.answer`. */
  verdict: verdictSchema,
  upload: z.discriminatedUnion('status', [
    z.object({ status: z.enum(['practice', 'pending']) }),
    z.object({ status: z.literal('refused'), reason: z.string() }),
    z.object({ status: z.literal('uploaded'), answer: answerSchema }),
  ]),
  /** True from the end of a race until the athlete has been shown how it went. */
  isUnseen: z.boolean(),
});

export type RacePurpose = z.infer<typeof purposeSchema>;
export type BegunRace = z.infer<typeof begunRaceSchema>;
export type StoredRace = z.infer<typeof storedRaceSchema>;
