import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';
import type { Access } from './viewer';

export type FeatureRoutes = FastifyPluginCallbackZod<{ context: Context }>;

export const problemSchema = z
  .object({ code: z.string(), reason: z.string() })
  .meta({ id: 'Problem' });

export const instant = z.iso.datetime();
export const idParams = z.object({ id: z.uuid() });
/** Picks whose review work is meant: one gym's, or without `gymId` the platform's. */
export const scopeQuerySchema = z.object({ gymId: z.uuid().optional() });
export const done = z.object({ done: z.literal(true) }).meta({ id: 'Done' });

interface Schemas {
  summary: string;
  params?: z.ZodType;
  querystring?: z.ZodType;
  body?: z.ZodType;
  response: { 200: unknown };
}

/**
 * Declares a route apart from its handler: `app.route({ ...endpoint, handler })`.
 * The response schema is the list of what may leave; anything else is dropped.
 */
export function endpoint<const S extends Schemas>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  schema: S,
  access: Access = 'athlete',
) {
  return { method, url: `/api${path}`, config: { access }, schema };
}
