import type { Context } from '../context';
import type { FeatureRoutes } from '../http/endpoint';

export type Job = (context: Context) => Promise<unknown>;

export const featureRoutes: FeatureRoutes[] = [];

/** Run once, before the server listens. */
export const startUpJobs: Job[] = [];

/** Run before the server listens and then every few seconds, on every instance. */
export const sweeps: Job[] = [];
