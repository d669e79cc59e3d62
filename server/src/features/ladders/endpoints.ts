import { AGE_GROUPS } from '@erg/core/ladder/ageGroup';
import { CHALLENGE_BLOCKS, LADDER_TYPES, SCORE_UNITS } from '@erg/core/ladder/vocabulary';
import { SEX_CATEGORIES } from '@erg/core/people/profile';
import { EVENT_KINDS, MACHINES } from '@erg/core/race/event';
import { z } from 'zod';
import { endpoint, idParams, instant } from '../../http/endpoint';

export const ladderSummarySchema = z
  .object({
    id: z.uuid(),
    gym: z.object({ id: z.uuid(), name: z.string() }).nullable(),
    machine: z.enum(MACHINES),
    eventKind: z.enum(EVENT_KINDS),
    eventValue: z.int(),
    type: z.enum(LADDER_TYPES),
    scoreUnit: z.enum(SCORE_UNITS),
    isPrivate: z.boolean(),
    challengeReach: z.int(),
  })
  .meta({ id: 'LadderSummary' });

export const ladderSchema = ladderSummarySchema
  .extend({
    entryCount: z.int(),
    myEntry: z
      .object({
        id: z.uuid(),
        rank: z.int(),
        bestScore: z.number().nullable(),
        lockedUntil: instant.nullable(),
        isPlaced: z.boolean(),
      })
      .nullable(),
  })
  .meta({ id: 'Ladder' });

const rankedEntrySchema = z
  .object({
    entryId: z.uuid(),
    rank: z.int(),
    name: z.string(),
    ageGroup: z.enum(AGE_GROUPS),
    score: z.number().nullable(),
  })
  .meta({ id: 'RankedEntry' });

const entryInReachSchema = z
  .object({
    entryId: z.uuid(),
    /** Null when it can be challenged now. */
    block: z.enum(CHALLENGE_BLOCKS).nullable(),
    blockedUntil: instant.nullable(),
  })
  .meta({ id: 'EntryInReach' });

export const MAX_STANDINGS_ROWS = 100;

const rankCursor = z.coerce.number().int().min(0).max(100_000_000).optional();

export const standingsQuerySchema = z.object({
  ageGroup: z.enum(AGE_GROUPS).optional(),
  sexCategory: z.enum(SEX_CATEGORIES).optional(),
  afterRank: rankCursor,
  beforeRank: rankCursor,
  limit: z.coerce.number().int().min(1).max(MAX_STANDINGS_ROWS).default(50),
});

export const standingsPageSchema = z
  .object({
    ladder: ladderSchema,
    rows: z.array(rankedEntrySchema),
    inReach: z.array(entryInReachSchema),
    /** Pass as `beforeRank` for the page above; null at the top. */
    previous: z.int().nullable(),
    /** Pass as `afterRank` for the page below; null at the bottom. */
    next: z.int().nullable(),
  })
  .meta({ id: 'StandingsPage' });

export const listLadders = endpoint('GET', '/ladders', {
  summary: "The public ladders and those of the caller's gyms",
  response: { 200: z.object({ ladders: z.array(ladderSchema) }) },
});

export const readStandings = endpoint('GET', '/ladders/:id/standings', {
  summary: 'One page of standings, in rank order',
  params: idParams,
  querystring: standingsQuerySchema,
  response: { 200: standingsPageSchema },
});

export const joinLadder = endpoint('PUT', '/ladders/:id/entry', {
  summary: 'Join at the bottom',
  params: idParams,
  response: { 200: ladderSchema },
});

export const leaveLadder = endpoint('DELETE', '/ladders/:id/entry', {
  summary: 'Leave, forfeiting open challenges',
  params: idParams,
  response: { 200: ladderSchema },
});
