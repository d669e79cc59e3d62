import { z } from 'zod';
import { serverUrl } from '@/lib/serverUrl';

const demoSchema = z.object({
  personas: z.array(
    z.object({
      key: z.enum(['athlete', 'rival', 'stranger', 'newcomer', 'gymAdmin', 'reviewer']),
      token: z.string(),
    }),
  ),
});

/** Only the demo server has this route. */
export async function fetchPersonas() {
  const response = await fetch(`${serverUrl}/demo`);
  return response.ok ? demoSchema.parse(await response.json()).personas : [];
}
