import { AGE_GROUPS } from '@erg/core/ladder/ageGroup';
import { profileInputSchema, SEX_CATEGORIES } from '@erg/core/people/profile';
import { z } from 'zod';
import { done, endpoint, instant } from '../../http/endpoint';

export const profileSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    alias: z.string(),
    ptwAlias: z.string(),
    /** Null when new aliases can be drawn now. */
    nextAliasDrawAt: instant.nullable(),
    birthYear: z.int(),
    ageGroup: z.enum(AGE_GROUPS),
    sexCategory: z.enum(SEX_CATEGORIES),
    showPublicName: z.boolean(),
    role: z.enum(['athlete', 'reviewer']),
  })
  .meta({ id: 'Profile' });

const meSchema = z
  .object({ accountId: z.string(), email: z.string(), profile: profileSchema.nullable() })
  .meta({ id: 'Me' });

export const readMe = endpoint(
  'GET',
  '/me',
  { summary: 'The signed-in account and its profile', response: { 200: meSchema } },
  'account',
);

export const createProfile = endpoint(
  'POST',
  '/me/profile',
  {
    summary: 'Set up the profile',
    body: profileInputSchema.partial({ showPublicName: true }),
    response: { 200: profileSchema },
  },
  'account',
);

export const updateProfile = endpoint('PATCH', '/me/profile', {
  summary: 'Change the profile',
  body: profileInputSchema.partial(),
  response: { 200: profileSchema },
});

export const redrawAliases = endpoint('POST', '/me/aliases', {
  summary: 'Draw two new aliases, at most once in 30 days',
  response: { 200: profileSchema },
});

export const exportMyData = endpoint('GET', '/me/export', {
  summary: 'Everything stored about the caller',
  response: { 200: z.looseObject({ exportedAt: instant }) },
});

export const deleteAccount = endpoint(
  'DELETE',
  '/me',
  { summary: 'Delete the account and all that belongs to it', response: { 200: done } },
  'account',
);
