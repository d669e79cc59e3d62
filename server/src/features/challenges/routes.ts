import type { FeatureRoutes } from '../../http/endpoint';
import { viewerOf, type Viewer } from '../../http/viewer';
import { answerChallenge, issueChallenge } from './actions';
import {
  acceptChallenge,
  createChallenge,
  declineChallenge,
  listChallenges,
  readChallenge,
} from './endpoints';
import { challengeFor, historyFor, openChallengesFor } from './queries';

export const challengesRoutes: FeatureRoutes = (app, { context }, ready) => {
  async function answer(viewer: Viewer, id: string, choice: 'accept' | 'decline') {
    await answerChallenge(context, viewer, id, choice);
    return challengeFor(context, viewer, id);
  }

  app.route({
    ...listChallenges,
    handler: (request) => {
      const { segment, cursor } = request.query;
      return segment === 'history'
        ? historyFor(context, viewerOf(request), cursor)
        : openChallengesFor(context, viewerOf(request), segment);
    },
  });
  app.route({
    ...createChallenge,
    handler: async (request) => {
      const id = await issueChallenge(context, viewerOf(request), request.body);
      return challengeFor(context, viewerOf(request), id);
    },
  });
  app.route({
    ...readChallenge,
    handler: (request) => challengeFor(context, viewerOf(request), request.params.id),
  });
  app.route({
    ...acceptChallenge,
    handler: (request) => answer(viewerOf(request), request.params.id, 'accept'),
  });
  app.route({
    ...declineChallenge,
    handler: (request) => answer(viewerOf(request), request.params.id, 'decline'),
  });
  ready();
};
