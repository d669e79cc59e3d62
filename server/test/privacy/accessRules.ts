import type { World } from './world';

export type ViewerKind = keyof World['people'] | 'withoutProfile' | 'signedOut';

export interface AccessRule {
  /** Those for whom the route succeeds with at least one of the world's ids. */
  openTo: ViewerKind[];
  /**
   * Exactly the owner's marks that each viewer gets from it. For the owner only weights and photos
   * are listed, since the app caches the routes that have neither.
   */
  shows?: Partial<Record<ViewerKind, string[]>>;
}

const GYM: ViewerKind[] = ['owner', 'gymMate', 'admin'];
const ADMINS: ViewerKind[] = ['admin', 'secondGymAdmin', 'otherGymAdmin'];
const OUTSIDERS: ViewerKind[] = [
  'opponent',
  'stranger',
  'formerAdmin',
  'secondGymAdmin',
  'otherGymAdmin',
  'reviewer',
];
const ATHLETES = [...GYM, ...OUTSIDERS];
const ACCOUNTS: ViewerKind[] = [...ATHLETES, 'withoutProfile'];
const JUDGES: ViewerKind[] = ['admin', 'reviewer'];
const WEIGHTS = ['platformWeight', 'gymWeight'];
const PHOTOS = ['platformPhoto', 'gymPhoto'];

/** Every route of the OpenAPI document needs a line here. */
export function accessRules(isNameOn: boolean): Record<string, AccessRule> {
  const onOpen = isNameOn ? 'name@open' : 'alias@open';
  const onPtw = isNameOn ? 'name@ptw' : 'ptwAlias@ptw';
  const inPublic = [onOpen, onPtw];
  const inGym = ['name@gym'];
  const toReviewer = isNameOn ? 'name' : 'ptwAlias';
  const asOpponent = { opponent: inPublic, gymMate: inGym, admin: inGym };
  const asJudge = {
    admin: [...inGym, 'gymPtwFigures'],
    reviewer: [...inPublic, 'publicPtwFigures'],
  };

  return {
    'GET /health': { openTo: [...ACCOUNTS, 'signedOut'] },
    'POST /api/sign-out': { openTo: ACCOUNTS },

    'GET /api/me': { openTo: ACCOUNTS },
    'DELETE /api/me': { openTo: ACCOUNTS },
    'POST /api/me/profile': { openTo: ['withoutProfile'] },
    'PATCH /api/me/profile': { openTo: ATHLETES },
    'POST /api/me/aliases': { openTo: ATHLETES },
    'GET /api/me/export': { openTo: ATHLETES, shows: { owner: [...WEIGHTS, ...PHOTOS] } },

    'GET /api/ladders': { openTo: ATHLETES },
    'GET /api/ladders/{id}/standings': {
      openTo: ATHLETES,
      shows: {
        ...Object.fromEntries(OUTSIDERS.map((viewer) => [viewer, inPublic])),
        gymMate: [...inPublic, ...inGym],
        admin: [...inPublic, ...inGym],
      },
    },
    'PUT /api/ladders/{id}/entry': { openTo: ATHLETES },
    'DELETE /api/ladders/{id}/entry': { openTo: ATHLETES },

    'GET /api/challenges': { openTo: ATHLETES, shows: asOpponent },
    'POST /api/challenges': { openTo: ['stranger'], shows: { stranger: [onPtw] } },
    'GET /api/challenges/{id}': { openTo: [...GYM, 'opponent'], shows: asOpponent },
    'POST /api/challenges/{id}/accept': { openTo: ['owner'] },
    'POST /api/challenges/{id}/decline': { openTo: ['owner'] },
    'POST /api/challenges/{id}/dispute': {
      openTo: ['owner', 'gymMate'],
      shows: { gymMate: inGym },
    },

    'GET /api/results': { openTo: ATHLETES },
    'GET /api/results/{id}': { openTo: ['owner'], shows: { owner: WEIGHTS } },
    'PUT /api/results/{id}': { openTo: ['owner', 'opponent', 'gymMate', 'stranger'] },
    'GET /api/review/results': { openTo: [...ADMINS, 'reviewer'], shows: asJudge },
    'POST /api/review/results/{id}/void': { openTo: JUDGES },
    'GET /api/review/disputes': { openTo: [...ADMINS, 'reviewer'], shows: asJudge },
    'POST /api/review/disputes/{id}/ruling': { openTo: JUDGES },

    'GET /api/weigh-ins': { openTo: ATHLETES, shows: { owner: WEIGHTS } },
    'POST /api/weigh-ins': { openTo: [] },
    'GET /api/weigh-ins/scopes': { openTo: ATHLETES },
    'POST /api/weigh-ins/code': { openTo: ATHLETES },
    'DELETE /api/weigh-ins/{id}': { openTo: ['owner'] },
    'GET /api/weigh-ins/{id}/photo': {
      openTo: ['owner', ...JUDGES],
      shows: { owner: PHOTOS, admin: ['gymPhoto'], reviewer: ['platformPhoto'] },
    },
    'GET /api/review/weigh-ins': {
      openTo: [...ADMINS, 'reviewer'],
      shows: { admin: ['name'], reviewer: [toReviewer] },
    },
    'GET /api/review/weigh-ins/{id}': {
      openTo: JUDGES,
      shows: { admin: ['name', 'gymWeight'], reviewer: [toReviewer, 'platformWeight'] },
    },
    'POST /api/review/weigh-ins/{id}/approve': { openTo: JUDGES },
    'POST /api/review/weigh-ins/{id}/reject': { openTo: JUDGES },
    'POST /api/review/weigh-ins/{id}/revoke': { openTo: JUDGES },

    'GET /api/gyms': { openTo: ATHLETES },
    'POST /api/gyms': { openTo: ATHLETES },
    'POST /api/gyms/join': { openTo: ATHLETES.filter((viewer) => viewer !== 'formerAdmin') },
    'DELETE /api/gyms/{id}/membership': { openTo: ['owner', 'gymMate', ...ADMINS] },
    'POST /api/gyms/{id}/code': { openTo: ADMINS },
    'POST /api/gyms/{id}/ladders': { openTo: ADMINS },
    'GET /api/gyms/{id}/members': {
      openTo: ADMINS,
      shows: { admin: ['name'], secondGymAdmin: ['name'] },
    },
    'PUT /api/gyms/{id}/members/{memberId}/role': { openTo: ['admin'] },
    'DELETE /api/gyms/{id}/members/{memberId}': { openTo: ['admin'] },
    'DELETE /api/gyms/{id}/removals/{memberId}': { openTo: ['admin'] },

    'PUT /api/devices': { openTo: ATHLETES },
    'GET /api/notifications': { openTo: ATHLETES, shows: asOpponent },
    'POST /api/notifications/acknowledge': { openTo: ATHLETES },
  };
}
