import type { FeatureRoutes } from '../../http/endpoint';
import { viewerOf } from '../../http/viewer';
import { whenDone } from '../../http/whenDone';
import { createLadder, readLadder } from '../ladders/catalogue';
import * as api from './endpoints';
import { asAdmin, foundGym, gymsOf, joinByCode, replaceInviteCode } from './gyms';
import { leave } from './leaving';
import { changeRole, liftRemoval, remove, rosterOf } from './roster';

export const gymsRoutes: FeatureRoutes = (app, { context }, ready) => {
  app.route({
    ...api.listGyms,
    handler: async (request) => ({ gyms: await gymsOf(context.db, viewerOf(request)) }),
  });
  app.route({
    ...api.createGym,
    handler: (request) => foundGym(context, viewerOf(request), request.body.name),
  });
  app.route({
    ...api.joinGym,
    handler: (request) => joinByCode(context, viewerOf(request), request.body.code),
  });
  app.route({
    ...api.leaveGym,
    handler: (request) => whenDone(leave(context, viewerOf(request), request.params.id)),
  });
  app.route({
    ...api.rotateInviteCode,
    handler: (request) => replaceInviteCode(context, viewerOf(request), request.params.id),
  });
  app.route({
    ...api.createGymLadder,
    handler: async (request) => {
      const viewer = viewerOf(request);
      const ladderId = await asAdmin(context.db, viewer, request.params.id, (tx, gym) =>
        createLadder({ ...context, db: tx }, gym.id, request.body),
      );
      return readLadder(context, viewer, ladderId);
    },
  });
  app.route({
    ...api.readRoster,
    handler: (request) => rosterOf(context, viewerOf(request), request.params.id),
  });
  app.route({
    ...api.setMemberRole,
    handler: (request) =>
      whenDone(changeRole(context, viewerOf(request), request.params, request.body.role)),
  });
  app.route({
    ...api.removeMember,
    handler: (request) => whenDone(remove(context, viewerOf(request), request.params)),
  });
  app.route({
    ...api.allowRejoin,
    handler: (request) => whenDone(liftRemoval(context, viewerOf(request), request.params)),
  });
  ready();
};
