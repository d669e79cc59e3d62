import { randomUUID } from 'node:crypto';
import { DAY_CODE_LENGTH } from '@erg/core/people/codes';
import { dayCodeExpiry } from '@erg/core/weight/periods';
import { and, eq, gt } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { dayCodes, weighInPhotos, weighIns } from '../../db/schema/weighIns';
import { conflict, notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { lockAthlete, lockGym } from '../access/locks';
import { randomCode } from '../access/randomCode';
import type { submitWeighIn } from './endpoints';
import { ownWeighIns } from './own';
import { cleanPhoto } from './photo';
import { scopesOf } from './scopes';

type Submission = z.infer<typeof submitWeighIn.schema.body>;

async function unspentCode(db: Database, userId: string, now: Date) {
  const [held] = await db
    .select({ code: dayCodes.code, expiresAt: dayCodes.expiresAt })
    .from(dayCodes)
    .where(and(eq(dayCodes.userId, userId), gt(dayCodes.expiresAt, now)));
  return held;
}

export function codeOfTheDay({ db, clock }: Context, { userId }: Viewer) {
  return db.transaction(async (tx) => {
    await lockAthlete(tx, userId);
    const now = clock.now();
    const held = await unspentCode(tx, userId, now);
    if (held) return held;
    const fresh = { code: randomCode(DAY_CODE_LENGTH), expiresAt: dayCodeExpiry(now) };
    await tx
      .insert(dayCodes)
      .values({ userId, ...fresh })
      .onConflictDoUpdate({ target: dayCodes.userId, set: fresh });
    return fresh;
  });
}

async function requireSendable(db: Database, viewer: Viewer, sent: Submission, now: Date) {
  const scopes = await scopesOf(db, viewer, now);
  const scope = scopes.find(({ gym }) => gym?.id === sent.gymId?.toLowerCase());
  if (!scope) throw notFound('gym');
  if (scope.gym && scope.readers.length === 0) {
    throw conflict('noReviewer', 'This gym has no other admin. Send it to the platform instead.');
  }
  if (scope.isWaiting) {
    throw conflict('alreadyWaiting', 'You already have a weigh-in waiting for review there.');
  }
  if ((await unspentCode(db, viewer.userId, now))?.code !== sent.dayCode) {
    throw conflict(
      'staleCode',
      'That code has been used or has expired. Take a new photo with your current code.',
    );
  }
}

export async function submit({ db, clock }: Context, viewer: Viewer, sent: Submission) {
  const { userId } = viewer;
  const { gymId, weightKg, dayCode } = sent;
  const now = clock.now();
  // Checked once before the costly decoding, and again under the lock.
  await requireSendable(db, viewer, sent, now);
  const jpeg = await cleanPhoto(sent.photoBase64);
  return db.transaction(async (tx) => {
    await lockAthlete(tx, userId);
    if (gymId) await lockGym(tx, gymId);
    await requireSendable(tx, viewer, sent, now);
    const id = randomUUID();
    await tx.delete(dayCodes).where(eq(dayCodes.userId, userId));
    await tx
      .insert(weighIns)
      .values({ id, userId, gymId, weightKg, dayCode, state: 'submitted', submittedAt: now });
    await tx.insert(weighInPhotos).values({ weighInId: id, jpeg });
    const [stored] = await ownWeighIns(tx, userId, now, eq(weighIns.id, id));
    if (!stored) throw notFound('weigh-in');
    return stored;
  });
}
