import type { FeatureRoutes } from '../http/endpoint';
import { challengesRoutes } from './challenges/routes';
import { disputesRoutes } from './disputes/routes';
import { gymsRoutes } from './gyms/routes';
import { laddersRoutes } from './ladders/routes';
import { notificationsRoutes } from './notifications/routes';
import { profileRoutes } from './profile/routes';
import { resultsRoutes } from './results/routes';
import { weighInsRoutes } from './weighIns/routes';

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
