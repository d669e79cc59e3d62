import type { FeatureRoutes } from '../../http/endpoint';
import { viewerOf } from '../../http/viewer';
import { whenDone } from '../../http/whenDone';
import { decide, revoke } from './decisions';
import * as api from './endpoints';
import { evidenceOf, photoOf } from './evidence';
import { discard, ownWeighIns } from './own';
import { photoTooLarge, SUBMISSION_BODY_LIMIT } from './photo';
import { reviewQueue } from './queue';
import { scopesOf } from './scopes';
import { codeOfTheDay, submit } from './submission';

export const weighInsRoutes: FeatureRoutes = (app, { context }, ready) => {
  const { db, clock } = context;
  app.route({
    ...api.listWeighInScopes,
    handler: async (request) => ({ scopes: await scopesOf(db, viewerOf(request), clock.now()) }),
  });
  app.route({
    ...api.issueDayCode,
    handler: async (request) => {
      const { code, expiresAt } = await codeOfTheDay(context, viewerOf(request));
      return { code, expiresAt: expiresAt.toISOString() };
    },
  });
  app.route({
    ...api.submitWeighIn,
    bodyLimit: SUBMISSION_BODY_LIMIT,
    errorHandler: (error) => {
      throw error.statusCode === 413 ? photoTooLarge() : error;
    },
    handler: (request) => submit(context, viewerOf(request), request.body),
  });
  app.route({
    ...api.listOwnWeighIns,
    handler: async (request) => ({
      weighIns: await ownWeighIns(db, viewerOf(request).userId, clock.now()),
    }),
  });
  app.route({
    ...api.deleteWeighIn,
    handler: (request) => whenDone(discard(context, viewerOf(request), request.params.id)),
  });
  app.route({
    ...api.readWeighInPhoto,
    handler: (request) => photoOf(context, viewerOf(request), request.params.id),
  });
  app.route({
    ...api.listWeighInsForReview,
    handler: (request) => reviewQueue(context, viewerOf(request), request.query),
  });
  app.route({
    ...api.openEvidence,
    handler: (request) => evidenceOf(context, viewerOf(request), request.params.id),
  });
  app.route({
    ...api.approveWeighIn,
    handler: (request) =>
      whenDone(decide(context, viewerOf(request), request.params.id, { state: 'approved' })),
  });
  app.route({
    ...api.rejectWeighIn,
    handler: (request) =>
      whenDone(
        decide(context, viewerOf(request), request.params.id, {
          state: 'rejected',
          ...request.body,
        }),
      ),
  });
  app.route({
    ...api.revokeWeighIn,
    handler: (request) =>
      whenDone(revoke(context, viewerOf(request), request.params.id, request.body.reason)),
  });
  ready();
};
