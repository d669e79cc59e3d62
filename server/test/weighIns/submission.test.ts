import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { leaveGym } from '../../src/features/gyms/endpoints';
import {
  approveWeighIn,
  deleteWeighIn,
  issueDayCode,
  listOwnWeighIns,
  listWeighInScopes,
  readWeighInPhoto,
  rejectWeighIn,
  submitWeighIn,
} from '../../src/features/weighIns/endpoints';
import { byId, fieldOf, newCompetitor, newReviewer } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';
import { gymOf, sendWeighIn, weighInOf } from '../support/gyms';

const server = await serverWithFreshLadders();
const reviewer = await newReviewer(server);

async function memberOfGym() {
  const admin = await newCompetitor(server, { displayName: 'Coach' });
  const athlete = await newCompetitor(server);
  return { admin, athlete, gym: await gymOf(admin, [athlete]) };
}

describe('the code of the day', () => {
  it('stays the same until it is spent or 24 hours old', async () => {
    const athlete = await newCompetitor(server);
    const [first, second] = await Promise.all([1, 2].map(() => athlete.call(issueDayCode)));
    expect(first).toEqual({
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{4}$/),
      expiresAt: '2027-03-02T09:00:00.000Z',
    });
    expect(second).toEqual(first);
    server.clock.advance({ hours: 24, seconds: -1 });
    expect(await athlete.call(issueDayCode)).toEqual(first);

    const body = await weighInOf(athlete);
    server.clock.advance({ seconds: 1 });
    expect(await athlete.refusal(submitWeighIn, { body })).toMatchObject({ code: 'staleCode' });
    expect((await athlete.call(issueDayCode)).expiresAt).toBe('2027-03-03T09:00:00.000Z');
  });

  it('is read whatever its case and spaces', async () => {
    const athlete = await newCompetitor(server);
    const body = await weighInOf(athlete);
    const dayCode = Array.from(body.dayCode.toLowerCase()).join(' ');
    const sent = await athlete.call(submitWeighIn, { body: { ...body, dayCode } });
    expect(sent.state).toBe('submitted');
  });

  it('is no good to another athlete', async () => {
    const body = await weighInOf(await newCompetitor(server));
    const other = await newCompetitor(server);
    expect(await other.refusal(submitWeighIn, { body })).toMatchObject({ code: 'staleCode' });
  });

  it('serves one submission, also when two are sent at once', async () => {
    const { athlete, gym } = await memberOfGym();
    const body = await weighInOf(athlete);
    const answers = await Promise.all(
      [null, gym.id, null, gym.id].map((gymId) =>
        athlete.send(submitWeighIn, { body: { ...body, gymId } }),
      ),
    );
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409]);
    expect((await athlete.call(listOwnWeighIns)).weighIns).toHaveLength(1);
  });
});

describe('a submission', () => {
  it.each([
    [30, 30],
    [250, 250],
    [78.35, 78.4],
  ])('of %d kg is stored as %d', async (sent, kept) => {
    expect((await sendWeighIn(await newCompetitor(server), sent)).weightKg).toBe(kept);
  });

  it.each([29.9, 250.1])('of %d kg is refused without being quoted', async (weightKg) => {
    const athlete = await newCompetitor(server);
    expect(
      await athlete.refusal(submitWeighIn, { body: await weighInOf(athlete, weightKg) }),
    ).toEqual({ status: 400, code: 'invalid', reason: 'Weight must be from 30 to 250 kg.' });
  });

  it('waits alone in its scope', async () => {
    const { athlete, gym } = await memberOfGym();
    const first = await sendWeighIn(athlete);
    const body = await weighInOf(athlete);
    expect(await athlete.refusal(submitWeighIn, { body })).toMatchObject({
      code: 'alreadyWaiting',
    });
    await athlete.call(submitWeighIn, { body: { ...body, gymId: gym.id } });
    await athlete.call(deleteWeighIn, byId(first));
    expect((await sendWeighIn(athlete)).state).toBe('submitted');
  });

  it('goes only to a gym of the athlete, and only if someone else can review it', async () => {
    const { admin, gym } = await memberOfGym();
    const stranger = await newCompetitor(server);
    const toGym = async (who: typeof admin) =>
      who.refusal(submitWeighIn, { body: await weighInOf(who, 70, gym.id) });
    expect(await toGym(stranger)).toMatchObject({ status: 404 });
    expect(await toGym(admin)).toMatchObject({ status: 409, code: 'noReviewer' });
  });

  it('that the database fails to store leaves no weight or photo in the answer or the log', async () => {
    const athlete = await newCompetitor(server);
    const body = await weighInOf(athlete, 123.4);
    await server.db.execute(
      sql`alter table weigh_ins add constraint fault check (false) not valid`,
    );
    const answer = await athlete.send(submitWeighIn, { body });
    await server.db.execute(sql`alter table weigh_ins drop constraint fault`);

    expect(answer.statusCode).toBe(500);
    expect(server.logs.join()).toContain('weigh_ins');
    expect(answer.body + server.logs.join()).not.toMatch(/123\.4|\/9j\//);
    expect((await athlete.call(submitWeighIn, { body })).weightKg).toBe(123.4);
  });
});

it('tells the athlete who would read it, and where an approval counts', async () => {
  const { admin, athlete, gym } = await memberOfGym();
  const scopes = async () => (await athlete.call(listWeighInScopes)).scopes;
  const forGym = await sendWeighIn(athlete, 70, gym.id);
  expect(await scopes()).toEqual([
    { gym: null, readers: [], validUntil: null, isWaiting: false },
    {
      gym: { id: gym.id, name: 'Boathouse' },
      readers: ['Coach'],
      validUntil: null,
      isWaiting: true,
    },
  ]);

  const validity = async () => (await scopes()).map(({ validUntil }) => validUntil?.slice(0, 10));
  await admin.call(approveWeighIn, byId(forGym));
  expect(await validity()).toEqual([undefined, '2027-03-31']);
  server.clock.advance({ hours: 24 });
  await reviewer.call(approveWeighIn, byId(await sendWeighIn(athlete)));
  expect(await validity()).toEqual(['2027-04-01', '2027-04-01']);
});

describe('with time', () => {
  const latestOf = async (who: typeof reviewer) => (await who.call(listOwnWeighIns)).weighIns[0];

  it('an approval expires 30 days after it was given, to the second, with no sweep', async () => {
    const athlete = await newCompetitor(server);
    const sent = await sendWeighIn(athlete);
    server.clock.advance({ hours: 50 });
    await reviewer.call(approveWeighIn, byId(sent));
    server.clock.advance({ hours: 30 * 24, seconds: -1 });
    expect((await latestOf(athlete))?.state).toBe('approved');
    server.clock.advance({ seconds: 1 });
    expect((await latestOf(athlete))?.state).toBe('expired');
    expect((await athlete.call(listWeighInScopes)).scopes[0]?.validUntil).toBeNull();
  });

  type Ending = (
    weighIn: { id: string },
    people: Awaited<ReturnType<typeof memberOfGym>>,
  ) => unknown;
  it.each<[string, number, Ending]>([
    ['expired', 60, (sent, { admin }) => admin.call(approveWeighIn, byId(sent))],
    [
      'was rejected',
      30,
      (sent, { admin }) => admin.call(rejectWeighIn, { ...byId(sent), body: { reason: 'Dark.' } }),
    ],
    ['was left waiting in a gym', 30, (_, { athlete, gym }) => athlete.call(leaveGym, byId(gym))],
  ])('the photo goes 30 days after a weigh-in %s', async (_, days, end) => {
    const people = await memberOfGym();
    const { athlete, gym } = people;
    const sent = await sendWeighIn(athlete, 70, gym.id);
    await end(sent, people);
    server.clock.advance({ hours: days * 24, seconds: -1 });
    await server.sweep();
    expect((await latestOf(athlete))?.hasPhoto).toBe(true);
    server.clock.advance({ seconds: 1 });
    await server.sweep();
    expect(await latestOf(athlete)).toMatchObject({ hasPhoto: false, weightKg: 70 });
    expect(await athlete.refusal(readWeighInPhoto, byId(sent))).toMatchObject({ status: 404 });
  });
});

it('deleting a weigh-in removes its photo and keeps the score that it gave', async () => {
  const field = await fieldOf(server, 1, { type: 'ptw' });
  const athlete = field.athlete(1);
  const sent = await sendWeighIn(athlete, 80);
  await reviewer.call(approveWeighIn, byId(sent));
  server.clock.advance({ hours: 1 });
  await field.race(1, null, { elapsedSec: 100 });

  await athlete.call(deleteWeighIn, byId(sent));
  expect(await reviewer.refusal(readWeighInPhoto, byId(sent))).toMatchObject({ status: 404 });
  expect((await field.entry(1))?.bestScore).toBe(4.38);
  expect((await field.race(1, null)).score).toBeNull();
});
