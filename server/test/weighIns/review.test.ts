import { addHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { weighIns } from '../../src/db/schema/weighIns';
import { leaveGym, removeMember } from '../../src/features/gyms/endpoints';
import { joinLadder } from '../../src/features/ladders/endpoints';
import { listNotifications } from '../../src/features/notifications/endpoints';
import {
  approveWeighIn,
  listOwnWeighIns,
  listWeighInsForReview,
  openEvidence,
  readWeighInPhoto,
  rejectWeighIn,
  revokeWeighIn,
  submitWeighIn,
} from '../../src/features/weighIns/endpoints';
import { weighInAt } from '../../src/features/weighIns/validity';
import {
  byId,
  fieldOf,
  newCompetitor,
  newReviewer,
  type Competitor,
  toJudge,
} from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';
import { gymOf, sendWeighIn, weighInOf } from '../support/gyms';

const server = await serverWithFreshLadders();
const reviewer = await newReviewer(server);
beforeEach(async () => void (await server.db.delete(weighIns)));

const because = (weighIn: { id: string }) => ({ ...byId(weighIn), body: { reason: 'Blurred.' } });
const latestOf = async (who: Competitor) => (await who.call(listOwnWeighIns)).weighIns[0];
const noticesOf = async (who: Competitor) =>
  (await who.call(listNotifications)).notifications.map(({ kind }) => kind);
const queueOf = async (who: Competitor, query = {}) =>
  (await who.call(listWeighInsForReview, { query })).items;

async function gymWithWeighIn() {
  const owner = await newCompetitor(server, { displayName: 'Owner' });
  const admin = await newCompetitor(server, { displayName: 'Coach' });
  const athlete = await newCompetitor(server, { displayName: 'Ana' });
  const gym = await gymOf(owner, [admin, athlete]);
  await gym.setRole(admin, 'admin');
  return { owner, admin, athlete, gym, sent: await sendWeighIn(athlete, 70, gym.id) };
}

describe('a decision', () => {
  it('to reject reaches the athlete with its reason', async () => {
    const athlete = await newCompetitor(server);
    await reviewer.call(rejectWeighIn, because(await sendWeighIn(athlete)));
    expect(await latestOf(athlete)).toMatchObject({ state: 'rejected', reason: 'Blurred.' });
    expect(await noticesOf(athlete)).toEqual(['weighInRejected']);
    expect(await queueOf(reviewer)).toEqual([]);
  });

  it('is made once when two reviewers act together', async () => {
    const athlete = await newCompetitor(server);
    const second = await newReviewer(server);
    const sent = await sendWeighIn(athlete);
    const [approval, rejection] = await Promise.all([
      reviewer.send(approveWeighIn, byId(sent)),
      second.send(rejectWeighIn, because(sent)),
    ]);
    expect([approval.statusCode, rejection.statusCode].sort()).toEqual([200, 409]);
    const state = approval.statusCode === 200 ? 'approved' : 'rejected';
    expect((await latestOf(athlete))?.state).toBe(state);
    expect(await noticesOf(athlete)).toHaveLength(1);
  });

  it("is never on one's own weigh-in", async () => {
    const { admin, gym } = await gymWithWeighIn();
    for (const [who, gymId] of [[reviewer, undefined] as const, [admin, gym.id] as const]) {
      const own = await sendWeighIn(who, 70, gymId);
      expect((await queueOf(who, { gymId })).map(({ id }) => id)).not.toContain(own.id);
      for (const action of [approveWeighIn, rejectWeighIn, revokeWeighIn]) {
        expect(await who.refusal(action, because(own))).toMatchObject({ status: 403 });
      }
    }
  });

  it('can be revoked, which voids the scores that used it', async () => {
    const field = await fieldOf(server, 1, { type: 'ptw' });
    const sent = await sendWeighIn(field.athlete(1), 80);
    expect(await reviewer.refusal(revokeWeighIn, because(sent))).toMatchObject({ status: 409 });
    await reviewer.call(approveWeighIn, byId(sent));
    expect(await queueOf(reviewer, { state: 'approved' })).toMatchObject([{ id: sent.id }]);
    server.clock.advance({ hours: 1 });
    expect((await field.race(1, null, { elapsedSec: 100 })).score).toBe(4.38);

    await reviewer.call(revokeWeighIn, because(sent));
    expect((await field.entry(1))?.bestScore).toBeNull();
    expect((await field.race(1, null)).score).toBeNull();
    expect(await latestOf(field.athlete(1))).toMatchObject({ state: 'rejected', expiresAt: null });
    expect(await reviewer.refusal(approveWeighIn, byId(sent))).toMatchObject({ status: 409 });
  });
});

it("counts the newest valid weigh-in, a gym's only in that gym, also after it expired", async () => {
  const { admin, athlete, gym, sent } = await gymWithWeighIn();
  const kgAt = async (gymId: string | null, at: string) =>
    (await weighInAt(server.db, athlete.profile.id, gymId, new Date(at)))?.weightKg;
  await admin.call(approveWeighIn, byId(sent));
  server.clock.set(new Date('2027-03-10T09:00:00Z'));
  await reviewer.call(approveWeighIn, byId(await sendWeighIn(athlete, 72)));
  server.clock.set(new Date('2027-06-01T09:00:00Z'));
  await server.sweep();

  expect(await kgAt(gym.id, '2027-03-01T08:59:59Z')).toBeUndefined();
  expect(await kgAt(gym.id, '2027-03-05T09:00:00Z')).toBe(70);
  expect(await kgAt(null, '2027-03-05T09:00:00Z')).toBeUndefined();
  expect(await kgAt(gym.id, '2027-03-10T09:00:00Z')).toBe(72);
  expect(await kgAt(null, '2027-04-09T08:59:59Z')).toBe(72);
  expect(await kgAt(null, '2027-04-09T09:00:00Z')).toBeUndefined();
});

describe('the queue', () => {
  it('is counted in the inbox of each who may review it, and of nobody else', async () => {
    const { owner, admin, athlete, gym, sent } = await gymWithWeighIn();
    await sendWeighIn(admin, 70, gym.id);
    await sendWeighIn(athlete);
    const kind = 'weighIns';
    expect(await toJudge(owner)).toEqual([{ kind, gymId: gym.id, count: 2 }]);
    expect(await toJudge(admin)).toEqual([{ kind, gymId: gym.id, count: 1 }]);
    expect(await toJudge(reviewer)).toEqual([{ kind, gymId: null, count: 1 }]);
    expect(await toJudge(athlete)).toEqual([]);
    await admin.call(approveWeighIn, byId(sent));
    expect(await toJudge(admin)).toEqual([]);
  });

  it('puts the nearest Power-to-Weight race first, and shows nothing of Open ones', async () => {
    const open = await fieldOf(server, 2);
    const ptw = await fieldOf(server, 2, { type: 'ptw' });
    const inGym = await fieldOf(server, 2, { type: 'ptw', inGym: true });
    await open.athlete(2).call(joinLadder, byId(ptw.ladder));
    for (const field of [open, inGym, ptw]) {
      await field.accepted(2, 1);
      await sendWeighIn(field.athlete(2));
      server.clock.advance({ hours: 1 });
    }
    expect(await queueOf(reviewer)).toMatchObject([
      { name: ptw.athlete(2).profile.ptwAlias, nextRaceBy: '2027-03-08T11:00:00.000Z' },
      { name: open.athlete(2).profile.ptwAlias, nextRaceBy: null },
      { name: inGym.athlete(2).profile.ptwAlias, nextRaceBy: null },
    ]);
  });

  it('skips nobody when earlier pages are decided in the meantime', async () => {
    const userId = (await newCompetitor(server)).profile.id;
    const row = { userId, weightKg: 70, dayCode: 'AB23', submittedAt: server.clock.now() };
    const rows = Array.from({ length: 23 }, () => ({ ...row, state: 'submitted' as const }));
    await server.db.insert(weighIns).values(rows);
    const first = await reviewer.call(listWeighInsForReview);
    for (const each of first.items.slice(0, 2)) await reviewer.call(approveWeighIn, byId(each));
    const second = await reviewer.call(listWeighInsForReview, {
      query: { cursor: first.nextCursor ?? '' },
    });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(23);
    expect(second).toMatchObject({ items: { length: 3 }, nextCursor: null });
    expect(
      await reviewer.refusal(listWeighInsForReview, { query: { cursor: 'page2' } }),
    ).toMatchObject({ status: 400 });
  });

  it('lists current approvals newest first, across pages', async () => {
    const userId = (await newCompetitor(server)).profile.id;
    const now = server.clock.now();
    const row = { userId, weightKg: 70, dayCode: 'AB23', submittedAt: now };
    // In pairs that expire together, of which the first pair is already over.
    const expiries = Array.from({ length: 25 }, (_, index) => addHours(now, index >> 1));
    await server.db
      .insert(weighIns)
      .values(expiries.map((expiresAt) => ({ ...row, state: 'approved' as const, expiresAt })));
    const query = { state: 'approved' };
    const first = await reviewer.call(listWeighInsForReview, { query });
    const second = await reviewer.call(listWeighInsForReview, {
      query: { ...query, cursor: first.nextCursor ?? '' },
    });
    const items = [...first.items, ...second.items];
    expect(items.map(({ expiresAt }) => expiresAt)).toEqual(
      expiries
        .slice(2)
        .reverse()
        .map((expiry) => expiry.toISOString()),
    );
    expect(new Set(items.map(({ id }) => id)).size).toBe(23);
  });
});

describe('the evidence', () => {
  it('shows the change since the last approval in that scope only', async () => {
    const { admin, athlete, gym, sent } = await gymWithWeighIn();
    await admin.call(approveWeighIn, byId(sent));
    server.clock.advance({ hours: 1 });
    const toPlatform = await sendWeighIn(athlete, 75);
    expect((await reviewer.call(openEvidence, byId(toPlatform))).changeKg).toBeNull();
    await reviewer.call(approveWeighIn, byId(toPlatform));
    server.clock.advance({ hours: 1 });
    const body = await weighInOf(athlete, 69.7, gym.id);
    const again = await athlete.call(submitWeighIn, { body });
    expect(await admin.call(openEvidence, byId(again))).toMatchObject({
      name: 'Ana',
      weightKg: 69.7,
      changeKg: -0.3,
      dayCode: body.dayCode,
    });
  });

  it("logs one opening for each visit, and none for the queue or the owner's own look", async () => {
    const athlete = await newCompetitor(server);
    const sent = await sendWeighIn(athlete);
    await queueOf(reviewer);
    await athlete.call(readWeighInPhoto, byId(sent));
    expect((await latestOf(athlete))?.openings).toEqual([]);

    await Promise.all([
      reviewer.call(openEvidence, byId(sent)),
      reviewer.call(readWeighInPhoto, byId(sent)),
    ]);
    server.clock.advance({ hours: 1 });
    await reviewer.call(readWeighInPhoto, byId(sent));
    expect((await latestOf(athlete))?.openings).toEqual([
      { by: 'A platform reviewer', at: '2027-03-01T10:00:00.000Z' },
      { by: 'A platform reviewer', at: '2027-03-01T09:00:00.000Z' },
    ]);
  });

  type Parting = (people: Awaited<ReturnType<typeof gymWithWeighIn>>) => Promise<unknown>;
  it.each<[string, string, Parting]>([
    ['the admin leaves', 'Former member', ({ admin, gym }) => admin.call(leaveGym, byId(gym))],
    ['the admin is unmade', 'Coach', ({ admin, gym }) => gym.setRole(admin, 'member')],
    ['the athlete leaves', 'A gym admin', ({ athlete, gym }) => athlete.call(leaveGym, byId(gym))],
    [
      'the athlete is removed',
      'A gym admin',
      async ({ admin, athlete, gym }) => admin.call(removeMember, await gym.addressOf(athlete)),
    ],
  ])('closes to an admin once %s, and then names them "%s"', async (_, name, part) => {
    const people = await gymWithWeighIn();
    const { admin, athlete, sent } = people;
    await admin.call(openEvidence, byId(sent));
    await part(people);
    for (const action of [openEvidence, readWeighInPhoto, approveWeighIn]) {
      expect(await admin.refusal(action, byId(sent))).toMatchObject({ status: 404 });
    }
    expect((await latestOf(athlete))?.openings).toMatchObject([{ by: name }]);
  });
});
