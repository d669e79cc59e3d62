import type { Context } from '../context';
import type { FeatureRoutes } from '../http/endpoint';
import { challengesRoutes } from './challenges/routes';
import { sweepChallenges } from './challenges/sweep';
import { disputesRoutes } from './disputes/routes';
import { createPublicLadders } from './ladders/catalogue';
import { laddersRoutes } from './ladders/routes';
import { resultsRoutes } from './results/routes';

export type Job = (context: Context) => Promise<unknown>;

export const featureRoutes: FeatureRoutes[] = [
  laddersRoutes,
  challengesRoutes,
  resultsRoutes,
  disputesRoutes,
];

/** Run once, before the server listens. */
export const startUpJobs: Job[] = [createPublicLadders];

/** Run before the server listens and then every few seconds, on every instance. */
export const sweeps: Job[] = [sweepChallenges];
