import { obstacleTo } from '@erg/core/ladder/reach';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context';
import { batches } from '../../db/batching';
import { ladders, type LadderRow } from '../../db/schema/ladders';
import { invalid, notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { ladderOf } from './catalogue';
import type { standingsPageSchema, standingsQuerySchema } from './endpoints';
import { settleLadders } from './lock';
import { nameOnLadder } from './names';
import { prepareStandings, type StoredEntry, type StoredRow } from './standingsQuery';

type Query = z.infer<typeof standingsQuerySchema>;
type Page = z.infer<typeof standingsPageSchema>;
type Ask = { ladderId: string; query: Query };

/** Asks for one row beyond each end of the page, which tells whether there is more that way. */
function windowOf({ afterRank, beforeRank, limit }: Query) {
  if (beforeRank === undefined) {
    return { boundary: afterRank ?? 0, countAbove: 1, countBelow: limit + 1 };
  }
  if (afterRank !== undefined) throw invalid('Give afterRank or beforeRank, not both.');
  return { boundary: beforeRank - 1, countAbove: limit + 1, countBelow: 1 };
}

function pageAround(found: Page['rows'], query: Query) {
  const { boundary } = windowOf(query);
  const above = found.filter(({ rank }) => rank <= boundary).length;
  const isUpward = query.beforeRank !== undefined;
  const start = isUpward ? Math.max(0, above - query.limit) : above;
  const end = isUpward ? above : above + query.limit;
  const rows = found.slice(start, end);
  return {
    rows,
    previous: start > 0 ? (rows[0]?.rank ?? boundary + 1) : null,
    next: end < found.length ? (rows.at(-1)?.rank ?? Math.max(0, boundary)) : null,
  };
}

function rowOf(ladder: LadderRow, stored: StoredRow) {
  const [entryId, rank, ageGroup, score, displayName, alias, ptwAlias, showPublicName] = stored;
  // Leaving a gym takes an athlete off its ladders, so everyone ranked there is a member.
  const name = nameOnLadder(ladder, { displayName, alias, ptwAlias, showPublicName }, true);
  return { entryId, rank, name, ageGroup, score };
}

const dateOf = (stored: string | null) => (stored === null ? null : new Date(stored));

function inReachOf({ lockedUntil, outgoing, rivals }: StoredEntry, now: Date) {
  const own = { lockedUntil: dateOf(lockedUntil), outgoing };
  return (rivals ?? []).map(([entryId, until, incoming]) => {
    const obstacle = obstacleTo(own, { lockedUntil: dateOf(until), incoming }, now);
    const blockedUntil = obstacle?.until?.toISOString() ?? null;
    return { entryId, block: obstacle?.block ?? null, blockedUntil };
  });
}

/** Those who ask for the same page at the same moment share one query. */
export function standingsReader(context: Context) {
  const everyone = prepareStandings(context.db, false);
  const filtered = prepareStandings(context.db, true);

  async function readShared(
    { ladderId, query }: Ask,
    userIds: string[],
  ): Promise<(userId: string) => Page | null> {
    const { ageGroup, sexCategory } = query;
    const now = context.clock.now();
    const [found] = await (ageGroup || sexCategory ? filtered : everyone).execute({
      ...windowOf(query),
      ladderId,
      userIds: JSON.stringify(userIds),
      now: now.toISOString(),
      ageGroup: ageGroup ?? null,
      sexCategory: sexCategory ?? null,
    });
    if (!found?.viewers) return () => null;
    if (found.isUnsettled) {
      await settleLadders(context, eq(ladders.id, ladderId));
      return readShared({ ladderId, query }, userIds);
    }

    const rows = (found.rows ?? []).map((stored) => rowOf(found.ladder, stored));
    const page = pageAround(rows, query);
    return (userId) => {
      const stored = found.viewers?.[userId]?.mine;
      if (stored === undefined) return null;
      const mine = stored && { ...stored, lockedUntil: dateOf(stored.lockedUntil) };
      const inReach = stored ? inReachOf(stored, now) : [];
      return { ladder: ladderOf({ ...found, mine }, now), inReach, ...page };
    };
  }

  const shared = batches<Awaited<ReturnType<typeof readShared>>>();
  return async ({ userId }: Viewer, ladderId: string, query: Query) => {
    const samePage = JSON.stringify([ladderId, query]);
    const pageFor = await shared(samePage, userId, (all) => readShared({ ladderId, query }, all));
    const page = pageFor(userId);
    if (!page) throw notFound('ladder');
    return page;
  };
}
