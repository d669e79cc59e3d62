import type { Context } from '../context';
import type { FeatureRoutes } from '../http/endpoint';
import { challengesRoutes } from './challenges/routes';
import { sweepChallenges } from './challenges/sweep';
import { disputesRoutes } from './disputes/routes';
import { gymsRoutes } from './gyms/routes';
import { createPublicLadders } from './ladders/catalogue';
import { laddersRoutes } from './ladders/routes';
import { notificationsRoutes } from './notifications/routes';
import { profileRoutes } from './profile/routes';
import { resultsRoutes } from './results/routes';
import { weighInsRoutes } from './weighIns/routes';
import { sweepWeighIns } from './weighIns/sweep';

export type Job = (context: Context) => Promise<unknown>;

export const featureRoutes: FeatureRoutes[] = [
  laddersRoutes,
  challengesRoutes,
  resultsRoutes,
  disputesRoutes,
  profileRoutes,
  gymsRoutes,
  weighInsRoutes,
  notificationsRoutes,
];

/** Run once, before the server listens. */
export const startUpJobs: Job[] = [createPublicLadders];

/** Run before the server listens and then every few seconds, on every instance. */
export const sweeps: Job[] = [sweepChallenges, sweepWeighIns];
