import { isOpen } from '@erg/core/ladder/states';
import fc from 'fast-check';
import type { FastifyInstance } from 'fastify';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildApp } from '../../src/app';
import type { Context } from '../../src/context';
import { openPostgres } from '../../src/db/postgres';
import { notifications } from '../../src/db/schema/notifications';
import { createChallenge } from '../../src/features/challenges/endpoints';
import { settleDeadlines } from '../../src/jobs';
import { joinLadder } from '../../src/features/ladders/endpoints';
import { deleteAccount, updateProfile } from '../../src/features/profile/endpoints';
import { readSettings } from '../../src/settings';
import { clientFor } from '../support/client';
import { byId, fieldOf, type Field } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';
import { isPostgres } from '../support/database';
import { expectSoundLadder } from '../support/ladderInvariants';
import { MOVES, play } from '../support/randomPlay';

const CLIENTS = 50;

const server = await serverWithFreshLadders();

describe.skipIf(!isPostgres)('two instances on one PostgreSQL', () => {
  let context: Context;
  let secondApp: FastifyInstance;
  beforeAll(async () => {
    const { db, close } = await openPostgres(server.databaseUrl ?? '');
    context = { ...server.context, db };
    secondApp = await buildApp(context, { ...readSettings({}), logSink: process.stderr });
    return () => secondApp.close().then(close);
  });

  const seats = Array.from({ length: CLIENTS }, (_, index) => index + 1);
  const sweepBoth = () => Promise.all([server.sweep(), settleDeadlines(context)]);
  const clientAt = (field: Field, seat: number) =>
    clientFor(seat % 2 ? server.app : secondApp, field.athlete(seat).token);

  it('keep the ladder sound under 50 clients, and fire each deadline once', async () => {
    const field = await fieldOf(server, CLIENTS);
    const moves = fc.noBias(fc.tuple(fc.constantFrom(...MOVES), fc.nat(9999)));
    for (const [round, hours] of [25, 48, 1, 168].entries()) {
      const clients = seats.map(async (seat) => {
        for (const [move, choice] of fc.sample(moves, { seed: round * 100 + seat, numRuns: 6 })) {
          await play(clientAt(field, seat), field.ladder, move, choice);
        }
      });
      await Promise.all([...clients, sweepBoth()]);
      await expectSoundLadder(server.db);
      server.clock.advance({ hours });
    }
    await Promise.all([sweepBoth(), sweepBoth()]);

    const { made, steps } = await expectSoundLadder(server.db);
    const news = await server.db.select().from(notifications);
    expect(made.filter(({ state }) => isOpen(state))).toEqual([]);
    expect(made.filter(({ state }) => state === 'expired').length).toBeGreaterThan(0);
    for (const { id, state } of made) {
      const closings = steps.filter(
        ({ challengeId, step }) =>
          challengeId === id && !['created', 'accepted', 'disputed'].includes(step),
      );
      expect(closings).toHaveLength(1);
      const expiries = news.filter(
        (each) => each.challengeId === id && each.kind === 'challengeExpired',
      );
      expect(expiries).toHaveLength(state === 'expired' ? 2 : 0);
    }
  }, 240_000);

  it('let two of three simultaneous challengers through to one target', async () => {
    const field = await fieldOf(server, 4);
    const answers = await Promise.all(
      [2, 3, 4].map((seat) => clientAt(field, seat).send(createChallenge, field.against(1))),
    );
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 409]);
  });

  it('close the ranks up when accounts are deleted amid joins, edits and challenges', async () => {
    const field = await fieldOf(server, 20);
    const other = await fieldOf(server, 1, { type: 'ptw' });
    const answers = await Promise.all(
      seats.slice(1, 20).flatMap((seat) => {
        const client = clientAt(field, seat);
        return [
          client.send(createChallenge, field.against(seat - 1)),
          client.send(joinLadder, byId(other.ladder)),
          seat % 3
            ? client.send(updateProfile, { body: { birthYear: 1950 } })
            : client.send(deleteAccount),
        ];
      }),
    );
    expect(answers.filter(({ statusCode }) => statusCode >= 500)).toEqual([]);
    const upTo = (count: number) => seats.slice(0, count);
    for (const each of [field, other]) {
      expect((await each.standings()).rows.map(({ rank }) => rank)).toEqual(upTo(14));
      expect((await each.standings(1, { ageGroup: '70+' })).rows).toHaveLength(13);
    }
  });
});
