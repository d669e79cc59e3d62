import { expect, it } from 'vitest';
import { raceResults, raceSamples } from '../../src/db/schema/results';
import { spawnServer } from '../support/spawnServer';
import { fieldOf, uploadOf } from '../support/competitors';
import { expectSoundLadder } from '../support/ladderInvariants';
import { startTestServer } from '../support/server';
import { lastingStorage } from '../support/storage';

const ROUNDS = 20;
const SEATS = [1, 2, 3, 4];

it('loses no acknowledged result in 20 rounds of kill -9 under uploads', async () => {
  const storage = await lastingStorage();
  const setup = await startTestServer({ database: await storage.open() });
  const field = await fieldOf(setup, SEATS.length);
  await setup.close();

  const acknowledged: string[] = [];
  // As in the app, a piece whose answer never came is sent again.
  const unanswered = new Map<number, ReturnType<typeof uploadOf>>();

  for (let round = 0; round < ROUNDS; round++) {
    const server = await spawnServer(storage.environment);
    const killAt = acknowledged.length + 3 + (round % 7);

    async function uploadUntilKilled(seat: number) {
      for (;;) {
        const upload = unanswered.get(seat) ?? uploadOf(field.ladder, null);
        unanswered.set(seat, upload);
        const answer: unknown = await server
          .send(field.athlete(seat).token, 'PUT', `/api/results/${upload.params.id}`, upload.body)
          .then((response) => response.json())
          .catch(() => null);
        if (answer === null) return;
        expect(answer).toMatchObject({ id: upload.params.id, status: 'valid' });
        unanswered.delete(seat);
        if (acknowledged.push(upload.params.id) === killAt) await server.stop('SIGKILL');
      }
    }
    await Promise.all(SEATS.map(uploadUntilKilled));
    expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
  }

  const { db, close } = await storage.open();
  const stored = await db.select({ id: raceResults.id }).from(raceResults);
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  expect(await db.$count(raceSamples)).toBe(stored.length);
  await expectSoundLadder(db);
  await close();
}, 900_000);
