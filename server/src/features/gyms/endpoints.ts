import { LADDER_TYPES } from '@erg/core/ladder/vocabulary';
import { inviteCodeSchema } from '@erg/core/people/codes';
import { GYM_ROLES, gymNameSchema } from '@erg/core/people/gym';
import { raceEventSchema } from '@erg/core/race/event';
import { z } from 'zod';
import { done, endpoint, idParams, instant } from '../../http/endpoint';
import { ladderSchema } from '../ladders/endpoints';

const gymSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    myRole: z.enum(GYM_ROLES),
    isOwner: z.boolean(),
    /** Shown to admins only. */
    inviteCode: z.string().nullable(),
    memberCount: z.int(),
  })
  .meta({ id: 'Gym' });

const rosterSchema = z
  .object({
    members: z.array(
      z.object({
        memberId: z.uuid(),
        name: z.string(),
        role: z.enum(GYM_ROLES),
        isOwner: z.boolean(),
        isMe: z.boolean(),
        joinedAt: instant,
      }),
    ),
    removed: z.array(z.object({ memberId: z.uuid(), name: z.string(), removedAt: instant })),
  })
  .meta({ id: 'Roster' });

const memberParams = idParams.extend({ memberId: z.uuid() });

export const listGyms = endpoint('GET', '/gyms', {
  summary: "The caller's gyms",
  response: { 200: z.object({ gyms: z.array(gymSchema) }) },
});

export const createGym = endpoint('POST', '/gyms', {
  summary: 'Create a gym, with the caller as owner',
  body: z.object({ name: gymNameSchema }),
  response: { 200: gymSchema },
});

export const joinGym = endpoint('POST', '/gyms/join', {
  summary: 'Become a member by code',
  body: z.object({ code: inviteCodeSchema }),
  response: { 200: gymSchema },
});

export const leaveGym = endpoint('DELETE', '/gyms/:id/membership', {
  summary: 'Leave the gym and its ladders',
  params: idParams,
  response: { 200: done },
});

export const rotateInviteCode = endpoint('POST', '/gyms/:id/code', {
  summary: 'Replace the invite code',
  params: idParams,
  response: { 200: gymSchema },
});

export const createGymLadder = endpoint('POST', '/gyms/:id/ladders', {
  summary: 'Create a private ladder',
  params: idParams,
  body: raceEventSchema.safeExtend({ type: z.enum(LADDER_TYPES) }),
  response: { 200: ladderSchema },
});

export const readRoster = endpoint('GET', '/gyms/:id/members', {
  summary: 'Members and removed members, for admins',
  params: idParams,
  response: { 200: rosterSchema },
});

export const setMemberRole = endpoint('PUT', '/gyms/:id/members/:memberId/role', {
  summary: 'Make or unmake an admin, for the owner',
  params: memberParams,
  body: z.object({ role: z.enum(GYM_ROLES) }),
  response: { 200: done },
});

export const removeMember = endpoint('DELETE', '/gyms/:id/members/:memberId', {
  summary: 'Remove a member, voiding their open challenges in the gym',
  params: memberParams,
  response: { 200: done },
});

export const allowRejoin = endpoint('DELETE', '/gyms/:id/removals/:memberId', {
  summary: 'Let a removed member use the code again',
  params: memberParams,
  response: { 200: done },
});
