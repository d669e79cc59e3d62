import { AGE_GROUPS, type AgeGroup } from '@erg/core/ladder/ageGroup';
import { SEX_CATEGORIES } from '@erg/core/people/profile';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { challenges } from '../../db/schema/challenges';
import { gyms } from '../../db/schema/gyms';
import { ladderEntries, ladders } from '../../db/schema/ladders';
import { users } from '../../db/schema/users';
import { maySeeLadder } from '../access/policy';
import { entryCount } from './catalogue';
import { MAX_STANDINGS_ROWS } from './endpoints';
import { isUnsettled } from './lock';
import { gymLabel } from './summary';

const { placeholder } = sql;

export type StoredRow = [
  entryId: string,
  rank: number,
  ageGroup: AgeGroup,
  score: number | null,
  displayName: string,
  alias: string,
  ptwAlias: string,
  showPublicName: boolean,
];

export interface StoredEntry {
  id: string;
  rank: number | null;
  bestScore: number | null;
  lockedUntil: string | null;
  isPlaced: boolean;
  outgoing: number;
  rivals: [entryId: string, lockedUntil: string | null, incoming: number][] | null;
}

/** A constant limit inside each variable one lets PostgreSQL keep a plan between requests. */
const MOST_ROWS = sql.raw(String(MAX_STANDINGS_ROWS + 1));

const SIDES_OF_BOUNDARY = {
  above: { comparison: sql`<=`, direction: sql`desc`, count: placeholder('countAbove') },
  below: { comparison: sql`>`, direction: sql`asc`, count: placeholder('countBelow') },
};

/** The filter's value, or all. Spelt out, since a list of unknown length makes PostgreSQL use JIT. */
const wanted = (all: readonly string[], filter: string) => sql`(
  select wanted from (values ${sql.raw(all.map((each) => `('${each}')`).join())}) known (wanted)
  where wanted = coalesce(${placeholder(filter)}, wanted))`;

/** The entries nearest to the boundary rank on one side of it, by one index walk a category. */
function nearest(side: 'above' | 'below', isFiltered: boolean) {
  const { comparison, direction, count } = SIDES_OF_BOUNDARY[side];
  const walk = (category: SQL) => sql`(select * from (
    select id, rank, age_group, best_score, user_id from ${ladderEntries} walked
    where ladder_id = ${ladders.id} and rank ${comparison} ${placeholder('boundary')} ${category}
    order by rank ${direction} limit ${MOST_ROWS}
  ) bounded limit ${count})`;
  if (!isFiltered) return walk(sql``);
  return sql`(select found.*
    from ${wanted(AGE_GROUPS, 'ageGroup')} ages, ${wanted(SEX_CATEGORIES, 'sexCategory')} sexes,
      lateral ${walk(sql`and age_group = ages.wanted and sex_category = sexes.wanted`)} found
    order by rank ${direction} limit ${count})`;
}

const rowsAround = (isFiltered: boolean) => sql<StoredRow[] | null>`(
  select json_agg((
    select json_build_array(near.id, near.rank, near.age_group, near.best_score,
      display_name, alias, ptw_alias, show_public_name)
    from ${users} where id = near.user_id
  ) order by near.rank)
  from (${nearest('above', isFiltered)} union all ${nearest('below', isFiltered)}) near)`;

const countOpen = (column: 'challenger_id' | 'target_id', userId: SQL) => sql`(
  select count(*) from ${challenges} held
  where held.${sql.raw(column)} = ${userId} and held.ladder_id = ${ladders.id}
    and held.due_at is not null)`;

const rivals = sql`(
  select json_agg(json_build_array(id, locked_until, ${countOpen('target_id', sql`rival.user_id`)})
    order by rank)
  from (select * from (
    select id, rank, user_id, locked_until from ${ladderEntries} higher
    where higher.ladder_id = ${ladders.id} and higher.rank < own.rank
    order by higher.rank desc limit ${MOST_ROWS}
  ) bounded limit ${ladders.challengeReach}) rival)`;

const viewerId = sql`asking.id::uuid`;

/** Keyed by user id. It leaves out anyone who may not see the ladder. */
const viewers = sql<Record<string, { mine: StoredEntry | null }> | null>`(
  select json_object_agg(asking.id, json_build_object('mine', (
    select json_build_object('id', id, 'rank', rank, 'bestScore', best_score,
      'lockedUntil', locked_until, 'isPlaced', is_placed,
      'outgoing', ${countOpen('challenger_id', viewerId)}, 'rivals', ${rivals})
    from ${ladderEntries} own where own.ladder_id = ${ladders.id} and own.user_id = ${viewerId})))
  from jsonb_array_elements_text(${placeholder('userIds')}::text::jsonb) asking (id)
  where ${maySeeLadder({ userId: viewerId })})`;

/** One page and how each of its viewers stands, in one round trip and so from one snapshot. */
export const prepareStandings = (db: Database, isFiltered: boolean) =>
  db
    .select({
      ladder: ladders,
      gym: gymLabel,
      entryCount,
      viewers,
      rows: rowsAround(isFiltered),
      isUnsettled: isUnsettled(sql`${placeholder('now')}`),
    })
    .from(ladders)
    .leftJoin(gyms, eq(gyms.id, ladders.gymId))
    .where(eq(ladders.id, placeholder('ladderId')))
    .prepare(isFiltered ? 'filtered_standings' : 'standings');
