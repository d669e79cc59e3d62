import { describe, expect, it } from 'vitest';
import { buildApp } from '../../src/app';
import { wrongCodeTries } from '../../src/db/schema/gyms';
import {
  allowRejoin,
  createGym,
  createGymLadder,
  joinGym,
  leaveGym,
  listGyms,
  readRoster,
  removeMember,
  rotateInviteCode,
  setMemberRole,
} from '../../src/features/gyms/endpoints';
import { joinLadder, listLadders, readStandings } from '../../src/features/ladders/endpoints';
import { deleteAccount } from '../../src/features/profile/endpoints';
import { readSettings } from '../../src/settings';
import { clientFor } from '../support/client';
import { byId, fieldOf, newCompetitor, ROW_500, type Competitor } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';
import { gymOf } from '../support/gyms';

const server = await serverWithFreshLadders();
const named = (displayName: string) => newCompetitor(server, { displayName });
const gymsOf = async (who: Competitor) => (await who.call(listGyms)).gyms;
const OPEN_500 = { ...ROW_500, type: 'open' } as const;

async function staffedGym() {
  const owner = await named('Owner');
  const admin = await named('Admin');
  const member = await named('Member');
  const gym = await gymOf(owner, [admin, member]);
  await gym.setRole(admin, 'admin');
  return { owner, admin, member, gym };
}

describe('a gym code', () => {
  const wrong = { body: { code: '222222' } };

  it('makes a member, however it is typed, and enters no ladder', async () => {
    const owner = await named('Owner');
    const gym = await owner.call(createGym, { body: { name: ' Roeiclub <De Hoop> ' } });
    expect(gym).toMatchObject({ name: 'Roeiclub <De Hoop>', myRole: 'admin', isOwner: true });
    const ladder = await owner.call(createGymLadder, { ...byId(gym), body: OPEN_500 });

    const member = await named('Member');
    expect(await member.refusal(readStandings, byId(ladder))).toMatchObject({ status: 404 });
    const body = { code: ` ${gym.inviteCode?.toLowerCase().replace(/^.../, '$& ')}\n` };
    const joined = await member.call(joinGym, { body });
    expect(joined).toMatchObject({ myRole: 'member', inviteCode: null, memberCount: 2 });
    expect(await member.call(joinGym, { body })).toEqual(joined);
    expect((await member.call(listLadders)).ladders).toContainEqual(
      expect.objectContaining({ id: ladder.id, isPrivate: true, myEntry: null }),
    );
  });

  it('stops working once it is rotated', async () => {
    const { admin, gym } = await staffedGym();
    const { inviteCode } = await admin.call(rotateInviteCode, byId(gym));
    const late = await named('Late');
    expect(await late.refusal(joinGym, gym.withCode)).toMatchObject({ code: 'wrongCode' });
    expect((await late.call(joinGym, { body: { code: inviteCode ?? '' } })).id).toBe(gym.id);
  });

  it('allows 10 wrong tries an hour, also sent at once to two instances', async () => {
    const gym = await gymOf(await named('Owner'));
    const guesser = await named('Guesser');
    const second = await buildApp(server.context, { ...readSettings({}), logSink: { write() {} } });
    const instances = [guesser, clientFor(second, guesser.token)];
    const answers = await Promise.all(
      instances.flatMap((each) => Array.from({ length: 8 }, () => each.refusal(joinGym, wrong))),
    );
    await second.close();
    expect(answers.filter(({ status }) => status === 404)).toHaveLength(10);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(6);
    expect((await (await named('Other')).call(joinGym, gym.withCode)).id).toBe(gym.id);

    server.clock.advance({ minutes: 59, seconds: 59 });
    expect(await guesser.refusal(joinGym, gym.withCode)).toMatchObject({
      reason: 'Too many wrong codes. Try again in 1 min.',
    });
    server.clock.advance({ seconds: 1 });
    expect((await guesser.call(joinGym, gym.withCode)).id).toBe(gym.id);
    await server.sweep();
    expect(await server.db.$count(wrongCodeTries)).toBe(0);
  });
});

it('takes a ladder within the limits, once', async () => {
  const { admin, gym } = await staffedGym();
  const asking = (changes: object) => ({ ...byId(gym), body: { ...OPEN_500, ...changes } });
  await admin.call(createGymLadder, asking({ machine: 'bike', eventValue: 100_000 }));
  await admin.call(createGymLadder, asking({}));
  expect(await admin.refusal(createGymLadder, asking({}))).toMatchObject({ code: 'ladderExists' });
  expect(await admin.refusal(createGymLadder, asking({ eventValue: 42_196 }))).toMatchObject({
    reason: 'Choose a distance from 100 to 42195 metres.',
  });
});

describe('roles', () => {
  it('are changed only by the owner, who stays an admin', async () => {
    const { owner, admin, member, gym } = await staffedGym();
    const change = async (who: Competitor, role: string) => ({
      ...(await gym.addressOf(who)),
      body: { role },
    });
    expect((await admin.refusal(setMemberRole, await change(member, 'admin'))).status).toBe(403);
    expect((await owner.refusal(setMemberRole, await change(owner, 'member'))).status).toBe(409);
    expect((await admin.call(readRoster, byId(gym))).members).toMatchObject([
      { name: 'Admin', role: 'admin', isMe: true, isOwner: false },
      { name: 'Owner', role: 'admin', isMe: false, isOwner: true },
      { name: 'Member', role: 'member' },
    ]);
  });

  it('let only the owner remove an admin, and nobody remove the owner', async () => {
    const { owner, admin, member, gym } = await staffedGym();
    await gym.setRole(member, 'admin');
    expect((await admin.refusal(removeMember, await gym.addressOf(owner))).status).toBe(403);
    expect((await admin.refusal(removeMember, await gym.addressOf(member))).status).toBe(403);
    expect((await owner.refusal(removeMember, await gym.addressOf(owner))).status).toBe(409);
    await owner.call(removeMember, await gym.addressOf(admin));
    expect(await gymsOf(admin)).toEqual([]);
  });
});

describe('a member with an open challenge', () => {
  async function challenged() {
    const field = await fieldOf(server, 3, { inGym: true });
    const gym = { id: field.gymId };
    const { members } = await field.athlete(1).call(readRoster, byId(gym));
    const memberId = members.find(({ name }) => name === 'Rower 2')?.memberId ?? '';
    return {
      field,
      gym,
      address: { params: { ...gym, memberId } },
      made: await field.accepted(3, 2),
    };
  }

  it('forfeits it by leaving', async () => {
    const { field, gym, made } = await challenged();
    await field.athlete(2).call(leaveGym, byId(gym));
    expect(await field.read(3, made)).toMatchObject({
      winner: 'challenger',
      target: { name: 'Former member' },
    });
    expect(await field.order()).toEqual([1, 3]);
  });

  it('has it voided by removal, loses the ladders, and rejoins only when allowed', async () => {
    const { field, gym, address, made } = await challenged();
    const [owner, removed] = [field.athlete(1), field.athlete(2)];
    const withCode = { body: { code: (await gymsOf(owner))[0]?.inviteCode ?? '' } };
    await owner.call(removeMember, address);
    expect((await field.read(3, made)).state).toBe('void');
    expect((await field.standings()).rows.map(({ rank }) => rank)).toEqual([1, 2]);
    expect((await removed.refusal(readStandings, byId(field.ladder))).status).toBe(404);
    expect(await removed.refusal(joinGym, withCode)).toEqual({
      status: 403,
      code: 'forbidden',
      reason: 'You were removed from this gym. Ask one of its admins to let you rejoin.',
    });

    expect((await owner.call(readRoster, byId(gym))).removed).toMatchObject([
      { memberId: address.params.memberId, name: 'Rower 2' },
    ]);
    await owner.call(allowRejoin, address);
    expect((await removed.call(joinGym, withCode)).myRole).toBe('member');
  });
});

it('leaves no entry behind when a member enters a ladder while being removed', async () => {
  const { owner, member, gym } = await staffedGym();
  const ladder = await owner.call(createGymLadder, { ...byId(gym), body: OPEN_500 });
  const address = await gym.addressOf(member);
  const [entering] = await Promise.all([
    member.send(joinLadder, byId(ladder)),
    owner.call(removeMember, address),
  ]);
  expect([200, 404]).toContain(entering.statusCode);
  expect((await owner.call(readStandings, byId(ladder))).rows).toEqual([]);
});

describe.each<[string, (who: Competitor, gym: { id: string }) => Promise<unknown>]>([
  ['leaves', (who, gym) => who.call(leaveGym, byId(gym))],
  ['deletes their account', (who) => who.call(deleteAccount)],
])('when the owner %s', (_, depart) => {
  it('the gym passes to the longest-serving other admin', async () => {
    const [owner, plain, senior, junior] = await Promise.all([
      named('Owner'),
      named('Plain'),
      named('Senior'),
      named('Junior'),
    ]);
    const gym = await gymOf(owner, [plain]);
    for (const who of [senior, junior]) {
      server.clock.advance({ hours: 1 });
      await who.call(joinGym, gym.withCode);
      await gym.setRole(who, 'admin');
    }
    await depart(owner, gym);
    expect(await gymsOf(senior)).toMatchObject([{ isOwner: true, memberCount: 3 }]);
  });

  it('a gym with no other admin closes with its ladders', async () => {
    const field = await fieldOf(server, 3, { inGym: true });
    await field.accepted(3, 2);
    await depart(field.athlete(1), { id: field.gymId });
    expect(await gymsOf(field.athlete(2))).toEqual([]);
    expect((await field.athlete(2).refusal(readStandings, byId(field.ladder))).status).toBe(404);
  });

  it('and so does the other admin at the same moment, the gym closes', async () => {
    const { owner, admin, member, gym } = await staffedGym();
    await Promise.all([depart(owner, gym), depart(admin, gym)]);
    expect(await gymsOf(member)).toEqual([]);
  });
});
