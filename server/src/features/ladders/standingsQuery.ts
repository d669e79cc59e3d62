import type { AgeGroup } from '@erg/core/ladder/ageGroup';
import { and, eq, sql, type SQL } from 'drizzle-orm';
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

export type StoredRival = [entryId: string, lockedUntil: string | null, incoming: number];

const SIDES_OF_BOUNDARY = {
  above: { comparison: sql`<=`, direction: sql`desc`, count: placeholder('countAbove') },
  below: { comparison: sql`>`, direction: sql`asc`, count: placeholder('countBelow') },
};

/** The entries nearest to the boundary rank on one side of it, by one index walk a category. */
function nearest(side: 'above' | 'below', isFiltered: boolean) {
  const { comparison, direction, count } = SIDES_OF_BOUNDARY[side];
  // The constant limit lets PostgreSQL keep one plan instead of planning every request.
  const walk = (category: SQL) => sql`(select * from (
    select id, rank, age_group, best_score, user_id from ${ladderEntries} walked
    where ladder_id = ${ladders.id} and rank ${comparison} ${placeholder('boundary')} ${category}
    order by rank ${direction} limit ${sql.raw(String(MAX_STANDINGS_ROWS + 1))}
  ) bounded limit ${count})`;
  if (!isFiltered) return walk(sql``);
  return sql`(select found.*
    from jsonb_array_elements_text(${placeholder('ageGroups')}::text::jsonb) ages (wanted),
      jsonb_array_elements_text(${placeholder('sexCategories')}::text::jsonb) sexes (wanted),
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

const countOpen = (column: 'challenger_id' | 'target_id', userId: SQL) => sql<number>`(
  select count(*)::int from ${challenges} held
  where held.${sql.raw(column)} = ${userId} and held.ladder_id = ${ladders.id}
    and held.due_at is not null)`;

const rivals = sql<StoredRival[] | null>`(
  select json_agg(json_build_array(id, locked_until, ${countOpen('target_id', sql`rival.user_id`)})
    order by rank)
  from (select * from ${ladderEntries} higher
    where higher.ladder_id = ${ladders.id} and higher.rank < ${ladderEntries.rank}
    order by higher.rank desc limit ${ladders.challengeReach}) rival)`;

/** All that a page of standings shows, in one round trip and so from one snapshot. */
export function prepareStandings(db: Database, isFiltered: boolean) {
  const userId = placeholder('userId');
  return db
    .select({
      ladder: ladders,
      gym: gymLabel,
      entryCount,
      mine: ladderEntries,
      outgoing: countOpen('challenger_id', sql`${userId}`),
      rivals,
      rows: rowsAround(isFiltered),
      isUnsettled: isUnsettled(sql`${placeholder('now')}`),
    })
    .from(ladders)
    .leftJoin(gyms, eq(gyms.id, ladders.gymId))
    .leftJoin(
      ladderEntries,
      and(eq(ladderEntries.ladderId, ladders.id), eq(ladderEntries.userId, userId)),
    )
    .where(and(eq(ladders.id, placeholder('ladderId')), maySeeLadder({ userId })))
    .prepare(isFiltered ? 'filtered_standings' : 'standings');
}
