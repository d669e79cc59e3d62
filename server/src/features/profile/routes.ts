import type { FeatureRoutes } from '../../http/endpoint';
import { accountOf, viewerOf } from '../../http/viewer';
import { whenDone } from '../../http/whenDone';
import { eraseAccount } from './deletion';
import * as api from './endpoints';
import { collectOwnData } from './ownData';
import { accountWithProfile, changeProfile, drawNewAliases, setUpProfile } from './profile';

export const profileRoutes: FeatureRoutes = (app, { context }, ready) => {
  app.route({
    ...api.readMe,
    handler: (request) => accountWithProfile(context, accountOf(request).authSubject),
  });
  app.route({
    ...api.createProfile,
    handler: (request) => setUpProfile(context, accountOf(request).authSubject, request.body),
  });
  app.route({
    ...api.updateProfile,
    handler: (request) => changeProfile(context, viewerOf(request).userId, request.body),
  });
  app.route({
    ...api.redrawAliases,
    handler: (request) => drawNewAliases(context, viewerOf(request).userId),
  });
  app.route({
    ...api.exportMyData,
    handler: (request) => collectOwnData(context, viewerOf(request)),
  });
  app.route({
    ...api.deleteAccount,
    handler: (request) => whenDone(eraseAccount(context, accountOf(request).authSubject)),
  });
  ready();
};
