import type { FeatureRoutes } from '../../http/endpoint';
import { viewerOf } from '../../http/viewer';
import { whenDone } from '../../http/whenDone';
import {
  listOwnResults,
  listResultsForReview,
  readOwnResult,
  uploadResult,
  voidResult,
} from './endpoints';
import { ownResultInFull, ownResults } from './own';
import { resultsForReview } from './review';
import { storeResult } from './upload';
import { voidPiece } from './voiding';

const MAX_UNPACKED_BYTES = 10 * 1024 * 1024;

export const resultsRoutes: FeatureRoutes = (app, { context }, ready) => {
  const { db } = context;
  app.route({
    ...uploadResult,
    bodyLimit: MAX_UNPACKED_BYTES,
    handler: (request) => storeResult(context, viewerOf(request), request.params.id, request.body),
  });
  app.route({
    ...listOwnResults,
    handler: (request) => ownResults(db, viewerOf(request), request.query.cursor),
  });
  app.route({
    ...readOwnResult,
    handler: (request) => ownResultInFull(db, viewerOf(request), request.params.id),
  });
  app.route({
    ...listResultsForReview,
    handler: (request) => resultsForReview(db, viewerOf(request), request.query),
  });
  app.route({
    ...voidResult,
    handler: (request) =>
      whenDone(voidPiece(context, viewerOf(request), request.params.id, request.body.reason)),
  });
  ready();
};
