import type { FeatureRoutes } from '../../http/endpoint';
import { viewerOf } from '../../http/viewer';
import { whenDone } from '../../http/whenDone';
import * as api from './endpoints';
import { acknowledge, inboxOf, storeDeviceToken } from './inbox';

export const notificationsRoutes: FeatureRoutes = (app, { context }, ready) => {
  app.route({
    ...api.registerDevice,
    handler: (request) => whenDone(storeDeviceToken(context, viewerOf(request), request.body)),
  });
  app.route({
    ...api.listNotifications,
    handler: (request) => inboxOf(context, viewerOf(request)),
  });
  app.route({
    ...api.acknowledgeNotifications,
    handler: (request) => whenDone(acknowledge(context, viewerOf(request), request.body.ids)),
  });
  ready();
};
