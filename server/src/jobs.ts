import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { deleteExpiredCredentials } from './auth/expiry';
import type { Context } from './context';
import { forgetOldTries } from './features/gyms/codeTries';
import { createPublicLadders } from './features/ladders/catalogue';
import { settleLadders } from './features/ladders/lock';
import { forgetOldNotifications } from './features/notifications/notify';
import { tidyWeighIns } from './features/weighIns/tidy';

const TIDYING = [tidyWeighIns, forgetOldTries, forgetOldNotifications, deleteExpiredCredentials];

/** Skips a ladder that is locked, because whoever holds the lock has settled it. */
export const settleDeadlines = (context: Context) =>
  settleLadders(context, undefined, { skipLocked: true });

/** Deletes what has served its time. It scans whole tables, and no answer waits for it. */
export async function tidy(context: Context) {
  for (const job of TIDYING) await job(context);
}

/** Does all that has fallen due. */
export async function runSweeps(context: Context) {
  await settleDeadlines(context);
  await tidy(context);
}

export async function runStartUpJobs(context: Context) {
  await createPublicLadders(context);
  await runSweeps(context);
}

/** Repeats a job, outliving its failures. Returns what stops it once the current run is over. */
export function repeat(everyMs: number, job: () => Promise<unknown>, log: FastifyBaseLogger) {
  const stopping = new AbortController();
  const isDue = () => sleep(everyMs, true, { signal: stopping.signal }).catch(() => false);
  const running = (async () => {
    while (await isDue()) await job().catch((err: unknown) => log.error({ err }, 'A job failed'));
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
