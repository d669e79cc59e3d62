import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { memberships } from '../../db/schema/gyms';
import type { Viewer } from '../../http/viewer';
import { countDisputesFor } from '../disputes/queue';
import { countWeighInsFor } from '../weighIns/queue';

/** The queues that hold work for this viewer. Most viewers judge nothing, and cost one look-up. */
export async function queuesToJudge(db: Database, viewer: Viewer) {
  const asAdmin = and(eq(memberships.userId, viewer.userId), eq(memberships.role, 'admin'));
  if (!viewer.isReviewer && (await db.$count(memberships, asAdmin)) === 0) return [];
  const weighIns = await countWeighInsFor(db, viewer);
  const disputes = await countDisputesFor(db, viewer);
  return [
    ...weighIns.map((queue) => ({ ...queue, kind: 'weighIns' as const })),
    ...disputes.map((queue) => ({ ...queue, kind: 'disputes' as const })),
  ];
}
