import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from './context';
import { startUpJobs, sweeps } from './features';

export async function runSweeps(context: Context) {
  for (const sweep of sweeps) await sweep(context);
}

export async function runStartUpJobs(context: Context) {
  for (const job of startUpJobs) await job(context);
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
