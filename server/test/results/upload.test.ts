import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { failedChecksOf } from '@erg/core/race/verdict';
import { describe, expect, it } from 'vitest';
import { leaveGym } from '../../src/features/gyms/endpoints';
import { leaveLadder } from '../../src/features/ladders/endpoints';
import { listOwnResults, readOwnResult, uploadResult } from '../../src/features/results/endpoints';
import { byId, fieldOf, newCompetitor, uploadOf } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();

describe('an upload', () => {
  it('is judged on the server, and an invalid piece can be raced again', async () => {
    const field = await fieldOf(server, 2);
    const made = await field.accepted(2, 1);
    const dropped = await field.race(2, made, { dropShare: 0.08 });
    expect(dropped).toMatchObject({
      status: 'invalid',
      invalidReason: 'failedChecks',
      score: null,
    });
    expect(failedChecksOf(dropped)).toEqual(['dropped']);
    const retry = await field.race(2, made, { elapsedSec: 100 });
    expect(retry).toMatchObject({ status: 'valid', score: 100 });
    expect((await field.read(2, made)).myResults).toEqual([retry, dropped]);
  });

  it("is held against the ladder's own event", async () => {
    const field = await fieldOf(server, 1);
    const shortPiece = uploadOf({ ...field.ladder, eventValue: 400 }, null);
    expect(failedChecksOf(await field.athlete(1).call(uploadResult, shortPiece))).toContain(
      'workout',
    );
  });

  it('gives the first answer again, also when sent several times at once', async () => {
    const field = await fieldOf(server, 2);
    const made = await field.accepted(2, 1);
    await field.race(1, made, { elapsedSec: 110 });
    const upload = uploadOf(field.ladder, made, { elapsedSec: 100 });
    const send = () => field.athlete(2).call(uploadResult, upload);
    const [first, ...others] = await Promise.all([send(), send(), send()]);
    server.clock.advance({ days: 30 });
    expect([...others, await send()]).toEqual([first, first, first]);
    expect(first.status).toBe('valid');
    expect((await field.athlete(2).call(listOwnResults)).items).toEqual([first]);
    expect((await field.read(2, made)).timeline).toHaveLength(3);
  });

  it("under someone else's id is answered like a result that does not exist", async () => {
    const field = await fieldOf(server, 2);
    const theirs = await field.race(1, null);
    const upload = { ...uploadOf(field.ladder, null), ...byId(theirs) };
    const absent = await field.athlete(2).refusal(readOwnResult, byId({ id: randomUUID() }));
    expect(await field.athlete(2).refusal(uploadResult, upload)).toEqual(absent);
    expect(await field.athlete(2).refusal(readOwnResult, byId(theirs))).toEqual(absent);
    expect((await field.athlete(1).call(listOwnResults)).items).toEqual([theirs]);
  });

  it('counts a stream once, whoever sends it and to whichever ladder', async () => {
    const open = await fieldOf(server, 1);
    const gym = await fieldOf(server, 1, { inGym: true });
    const results = await Promise.all([open, gym].map((field) => field.race(1, null, { seed: 0 })));
    const causes = results.map(({ checks }) => checks.find(({ id }) => id === 'live')?.cause);
    expect(new Set(causes)).toEqual(new Set([null, 'streamReused']));
  });

  it('is read back with the samples that were sent', async () => {
    const field = await fieldOf(server, 1);
    const upload = uploadOf(field.ladder, null, { heartRate: true });
    const result = await field.athlete(1).call(uploadResult, upload);
    const detail = await field.athlete(1).call(readOwnResult, byId(result));
    expect(detail).toEqual({ ...result, piece: upload.body.piece, weightKg: null });
  });

  it('is refused beyond 10 MB unpacked', async () => {
    const field = await fieldOf(server, 1);
    const sendPadded = (bytes: number) =>
      server.app.inject({
        method: 'PUT',
        url: `/api/results/${randomUUID()}`,
        headers: {
          authorization: `Bearer ${field.athlete(1).token}`,
          'content-type': 'application/json',
          'content-encoding': 'gzip',
        },
        payload: gzipSync(JSON.stringify(uploadOf(field.ladder, null).body).padEnd(bytes)),
      });
    expect((await sendPadded(10 * 2 ** 20)).statusCode).toBe(200);
    expect((await sendPadded(10 * 2 ** 20 + 1)).statusCode).toBe(413);
  });

  it('needs an entry, and a challenge of its own on that ladder', async () => {
    const field = await fieldOf(server, 3);
    const made = await field.accepted(2, 1);
    const outsider = await newCompetitor(server);
    expect((await outsider.refusal(uploadResult, uploadOf(field.ladder, null))).status).toBe(404);
    expect(
      (await field.athlete(3).refusal(uploadResult, uploadOf(field.ladder, made))).status,
    ).toBe(404);
  });
});

describe("the phone's clock", () => {
  const HOUR = 3_600_000;

  it.each([
    ['years behind', 0, 2 * HOUR, '2027-03-01T07:00:00.000Z'],
    ['years ahead', 4e12, 4e12 + 2 * HOUR, '2027-03-01T07:00:00.000Z'],
    ['set back after the race', 9e12, 0, '2027-03-01T08:58:20.000Z'],
    ['set forward after the race', -1.7e308, 1.7e308, '2027-02-22T09:00:00.000Z'],
  ])('%s does no harm', async (_, startedAtMs, sentAtMs, startedAt) => {
    const field = await fieldOf(server, 1);
    const { params, body } = uploadOf(field.ladder, null, { elapsedSec: 100 });
    const upload = { params, body: { ...body, startedAtMs, sentAtMs } };
    expect(await field.athlete(1).call(uploadResult, upload)).toMatchObject({
      status: 'valid',
      startedAt,
    });
  });

  it('cannot put the start before the acceptance', async () => {
    const field = await fieldOf(server, 2);
    const { params, body } = uploadOf(field.ladder, await field.accepted(2, 1));
    server.clock.advance({ hours: 1 });
    const result = await field
      .athlete(2)
      .call(uploadResult, { params, body: { ...body, sentAtMs: 9 * HOUR } });
    expect(result.startedAt).toBe('2027-03-01T09:00:00.000Z');
  });
});

describe('an honest piece that cannot count is kept with its reason', () => {
  const kept = (invalidReason: string) => ({ status: 'invalid', invalidReason, score: null });

  it('when it arrives at the deadline', async () => {
    const field = await fieldOf(server, 2);
    const made = await field.accepted(2, 1);
    server.clock.advance({ hours: 7 * 24, seconds: -1 });
    expect((await field.race(1, made)).status).toBe('valid');
    server.clock.advance({ seconds: 1 });
    expect(await field.race(2, made, { elapsedSec: 90 })).toMatchObject(kept('late'));
    expect((await field.read(2, made)).winner).toBe('target');
  });

  it('when the first valid piece is already in', async () => {
    const field = await fieldOf(server, 2);
    const made = await field.accepted(2, 1);
    await field.race(2, made, { elapsedSec: 120 });
    expect(await field.race(2, made, { elapsedSec: 90 })).toMatchObject(kept('alreadyRaced'));
    await field.race(1, made, { elapsedSec: 110 });
    expect((await field.read(2, made)).winner).toBe('target');
  });

  it('when the challenge is closed, or not yet accepted', async () => {
    const field = await fieldOf(server, 3);
    const [closed, pending] = [await field.accepted(2, 1), await field.challenge(3, 2)];
    await field.athlete(1).call(leaveLadder, byId(field.ladder));
    expect(await field.race(2, closed)).toMatchObject(kept('challengeClosed'));
    expect(await field.race(3, pending)).toMatchObject(kept('challengeClosed'));
  });

  it('when the athlete has left the gym, which their results then no longer name', async () => {
    const field = await fieldOf(server, 2, { inGym: true });
    const made = await field.accepted(2, 1);
    await field.athlete(2).call(leaveGym, byId({ id: field.gymId }));
    expect(await field.race(2, null)).toMatchObject(kept('notOnLadder'));
    expect(await field.race(2, made)).toMatchObject(kept('challengeClosed'));
    const { items } = await field.athlete(2).call(listOwnResults);
    expect(items.map(({ ladder }) => ladder.gym)).toEqual([null, null]);
  });
});

describe("an athlete's own results", () => {
  it('are paged from the newest', async () => {
    const field = await fieldOf(server, 1);
    const ids: string[] = [];
    for (let count = 0; count < 21; count++) ids.unshift((await field.race(1, null)).id);
    const first = await field.athlete(1).call(listOwnResults);
    const second = await field
      .athlete(1)
      .call(listOwnResults, { query: { cursor: first.nextCursor ?? '' } });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect(second.nextCursor).toBeNull();
    expect(
      (await field.athlete(1).refusal(listOwnResults, { query: { cursor: 'x' } })).status,
    ).toBe(400);
  });
});
