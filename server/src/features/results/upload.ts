import { createHash } from 'node:crypto';
import { correctedStart, rejectionOf } from '@erg/core/ladder/admission';
import { judgePiece } from '@erg/core/race/judge';
import { unpackPiece } from '@erg/core/race/packedPiece';
import { streamFingerprint } from '@erg/core/race/piece';
import { openScoreOf } from '@erg/core/race/score';
import type { Verdict } from '@erg/core/race/verdict';
import { wattsPerKg } from '@erg/core/weight/weight';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { challenges, type ChallengeRow } from '../../db/schema/challenges';
import { ladderEntries, ladders } from '../../db/schema/ladders';
import { raceResults, raceSamples } from '../../db/schema/results';
import { notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { requireChallenge } from '../challenges/change';
import { closeChallenge, countingPieces, outcomeOnPieces, sideOf } from '../challenges/closing';
import { involves } from '../challenges/conditions';
import { changeLadder, type LockedLadder } from '../ladders/lock';
import { activeEntryOf, place, type ActiveEntry } from '../ladders/ranks';
import { refreshRecord } from '../ladders/records';
import { weighInAt } from '../weighIns/validity';
import type { uploadResult } from './endpoints';
import { ownResult } from './own';
import { compressPiece } from './samples';

type Upload = z.infer<typeof uploadResult.schema.body>;

/** Who uploaded what, and how they stand on the locked ladder. */
interface Submission {
  id: string;
  userId: string;
  upload: Upload;
  entry: ActiveEntry | null;
  challenge: (ChallengeRow & { hasRaced: boolean }) | null;
}

/** Having left since, or been removed, is no reason to lose a piece. */
async function requireOnceEntered(db: Database, userId: string, ladderId: string) {
  const [found] = await db
    .select({ ladder: ladders })
    .from(ladderEntries)
    .innerJoin(ladders, eq(ladders.id, ladderEntries.ladderId))
    .where(and(eq(ladderEntries.userId, userId), eq(ladderEntries.ladderId, ladderId)));
  if (!found) throw notFound('ladder');
  return found.ladder;
}

async function challengeRaced({ tx, ladder }: LockedLadder, userId: string, id: string | null) {
  if (id === null) return null;
  const allowed = and(involves(userId), eq(challenges.ladderId, ladder.id));
  const challenge = await requireChallenge(tx, id, allowed);
  const pieces = await countingPieces(tx, challenge);
  return { ...challenge, hasRaced: pieces[sideOf(challenge, userId)] !== undefined };
}

async function scoreOf({ tx, ladder }: LockedLadder, userId: string, verdict: Verdict, at: Date) {
  if (ladder.type === 'open') return { score: openScoreOf(verdict, ladder) };
  const weighIn = await weighInAt(tx, userId, ladder.gymId, at);
  return (
    weighIn && { score: wattsPerKg(verdict.avgWatts, weighIn.weightKg), weighInId: weighIn.id }
  );
}

/** Undefined when the id or the stream is already stored. */
async function insertResult(
  locked: LockedLadder,
  { id, userId, upload, entry, challenge }: Submission,
  verdict: Verdict,
  streamHash: string | null,
) {
  const receivedAt = locked.now;
  const acceptedAt = challenge?.acceptedAt ?? null;
  const startedAt = correctedStart({ ...upload, ...verdict, receivedAt, acceptedAt });
  const passedChecks = verdict.status === 'valid';
  const rejection = rejectionOf({ passedChecks, isOnLadder: !!entry, challenge, receivedAt });
  const [inserted] = await locked.tx
    .insert(raceResults)
    .values({
      ...verdict,
      ...(rejection ? null : await scoreOf(locked, userId, verdict, startedAt)),
      id,
      userId,
      ladderId: locked.ladder.id,
      challengeId: challenge?.id,
      monitorSerial: upload.piece.serial,
      startedAt,
      receivedAt,
      isFlagged: verdict.flags.length > 0,
      status: rejection ? 'invalid' : 'valid',
      invalidReason: rejection,
      streamHash,
    })
    .onConflictDoNothing()
    .returning({ score: raceResults.score });
  return inserted;
}

async function applyScore(locked: LockedLadder, submission: Submission, score: number) {
  const { id, userId, entry, challenge } = submission;
  if (challenge) {
    const { challenger, target } = await countingPieces(locked.tx, challenge);
    if (!challenger || !target) return;
    return closeChallenge(locked, challenge, await outcomeOnPieces(locked, challenge));
  }
  if (entry && !entry.isPlaced) {
    const passedEntryIds = await place(locked, entry, score);
    await locked.tx.update(raceResults).set({ passedEntryIds }).where(eq(raceResults.id, id));
  }
  await refreshRecord(locked, userId);
}

/** Judges and stores a piece once, however often and however concurrently it is sent. */
export async function storeResult(context: Context, viewer: Viewer, id: string, upload: Upload) {
  const { userId } = viewer;
  const ladder = await requireOnceEntered(context.db, userId, upload.ladderId);
  // What grows with the length of the piece is done before the ladder is locked.
  const piece = unpackPiece(upload.piece);
  const verdict = judgePiece(piece, ladder);
  const fingerprint = streamFingerprint(piece);
  const streamHash = fingerprint && createHash('sha256').update(fingerprint).digest('base64url');
  const compressed = await compressPiece(upload.piece);

  await changeLadder(context, ladder.id, async (locked) => {
    const entry = await activeEntryOf(locked, userId);
    const challenge = await challengeRaced(locked, userId, upload.challengeId);
    const submission = { id, userId, upload, entry, challenge };
    const asReuse = () => judgePiece(piece, ladder, { streamReused: true });
    const stored =
      (await insertResult(locked, submission, verdict, streamHash)) ??
      (await insertResult(locked, submission, asReuse(), null));
    if (!stored) return;
    await locked.tx.insert(raceSamples).values({ resultId: id, piece: compressed });
    if (stored.score !== null) await applyScore(locked, submission, stored.score);
  });
  return ownResult(context.db, viewer, id);
}
