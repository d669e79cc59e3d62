import type { OpenDatabase } from '../../src/db/database';
import { shiftableClock } from '../../src/demo/clock';
import { seedDemo } from '../../src/demo/script';
import { startTestServer } from './server';

/** A test server holding the demo's two weeks of play. A persona's token is `demo-<key>`. */
export async function startSeededServer(database?: OpenDatabase) {
  const server = await startTestServer({ database });
  const clock = shiftableClock();
  await seedDemo({ ...server.context, clock }, clock);
  server.clock.set(clock.now());
  return server;
}
