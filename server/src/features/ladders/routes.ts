import type { FeatureRoutes } from '../../http/endpoint';
import { viewerOf } from '../../http/viewer';
import { laddersFor } from './catalogue';
import { joinLadder, leaveLadder, listLadders, readStandings } from './endpoints';
import { enterLadder, exitLadder } from './entries';
import { standingsReader } from './standings';

export const laddersRoutes: FeatureRoutes = (app, { context }, ready) => {
  const standingsFor = standingsReader(context);
  app.route({
    ...listLadders,
    handler: async (request) => ({ ladders: await laddersFor(context, viewerOf(request)) }),
  });
  app.route({
    ...readStandings,
    handler: (request) => standingsFor(viewerOf(request), request.params.id, request.query),
  });
  app.route({
    ...joinLadder,
    handler: (request) => enterLadder(context, viewerOf(request), request.params.id),
  });
  app.route({
    ...leaveLadder,
    handler: (request) => exitLadder(context, viewerOf(request), request.params.id),
  });
  ready();
};
