import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { FeatureRoutes } from './endpoint';

export const healthRoutes: FeatureRoutes = (app, { context }, ready) => {
  app.route({
    method: 'GET',
    url: '/health',
    config: { access: 'public' },
    schema: {
      summary: 'Whether this instance can reach its database',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    async handler() {
      await context.db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  });
  ready();
};
