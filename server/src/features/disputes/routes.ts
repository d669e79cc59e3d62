import type { FeatureRoutes } from '../../http/endpoint';
import { viewerOf } from '../../http/viewer';
import { whenDone } from '../../http/whenDone';
import { challengeFor } from '../challenges/queries';
import { listDisputes, raiseDispute, ruleOnDispute } from './endpoints';
import { disputesFor } from './queue';
import { disputeChallenge } from './raise';
import { settleDispute } from './ruling';

export const disputesRoutes: FeatureRoutes = (app, { context }, ready) => {
  app.route({
    ...raiseDispute,
    handler: async (request) => {
      await disputeChallenge(context, viewerOf(request), request.params.id, request.body.reason);
      return challengeFor(context, viewerOf(request), request.params.id);
    },
  });
  app.route({
    ...listDisputes,
    handler: async (request) => ({
      disputes: await disputesFor(context.db, viewerOf(request), request.query.gymId),
    }),
  });
  app.route({
    ...ruleOnDispute,
    handler: (request) =>
      whenDone(settleDispute(context, viewerOf(request), request.params.id, request.body)),
  });
  ready();
};
