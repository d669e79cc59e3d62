import type { NotificationKind } from '@erg/core/people/notifications';
import { subDays } from 'date-fns';
import { lte } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { notifications } from '../../db/schema/notifications';

const KEPT_DAYS = 30;

interface Notice {
  kind: NotificationKind;
  /** Null stands for a deleted account, and is skipped. */
  to: readonly (string | null)[];
  challengeId?: string;
  at: Date;
}

export async function notify(tx: Database, { kind, to, challengeId, at }: Notice) {
  const rows = to.flatMap((userId) => (userId ? { userId, kind, challengeId, createdAt: at } : []));
  if (rows.length > 0) await tx.insert(notifications).values(rows);
}

export async function forgetOldNotifications({ db, clock }: Context) {
  await db
    .delete(notifications)
    .where(lte(notifications.createdAt, subDays(clock.now(), KEPT_DAYS)));
}
