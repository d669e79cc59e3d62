import { afterAll, beforeEach } from 'vitest';
import { ladders } from '../../src/db/schema/ladders';
import { createPublicLadders } from '../../src/features/ladders/catalogue';
import { startTestServer } from './server';

/** One server for the file, with empty ladders and the same date before each test. */
export async function serverWithFreshLadders() {
  const server = await startTestServer();
  const start = server.clock.now();
  beforeEach(async () => {
    server.clock.set(start);
    await server.db.delete(ladders);
    await createPublicLadders(server.context);
  });
  afterAll(server.close);
  return server;
}
