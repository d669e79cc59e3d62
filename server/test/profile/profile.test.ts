import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { aliases } from '../../src/db/schema/users';
import {
  createProfile,
  exportMyData,
  readMe,
  redrawAliases,
  updateProfile,
} from '../../src/features/profile/endpoints';
import { byId, fieldOf, newCompetitor } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';
import { sendWeighIn } from '../support/gyms';
import { readWeighInPhoto } from '../../src/features/weighIns/endpoints';

const server = await serverWithFreshLadders();
const body = { displayName: '<b>Zoë</b> 🚣', birthYear: 1984, sexCategory: 'women' } as const;

describe('Profile setup', () => {
  it('keeps the name as typed, with the public name off and no special role', async () => {
    const account = await server.signUp('zoe@example.com');
    expect(await account.call(readMe)).toMatchObject({ email: 'zoe@example.com', profile: null });
    await account.send(createProfile, { body: { ...body, role: 'reviewer', alias: 'Athlete-1' } });
    expect((await account.call(readMe)).profile).toMatchObject({
      ...body,
      ageGroup: '40-49',
      showPublicName: false,
      role: 'athlete',
      alias: expect.stringMatching(/^Athlete-\d{4}$/),
      ptwAlias: expect.stringMatching(/^Athlete-\d{4}$/),
    });
  });

  it('happens once, also when sent twice at once', async () => {
    const account = await server.signUp();
    const answers = await Promise.all([1, 2].map(() => account.send(createProfile, { body })));
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it.each([
    [{ birthYear: 2015 }, 'Enter a birth year from 1917 to 2014.'],
    [{ birthYear: 10 ** 12 }, 'Enter a birth year from 1917 to 2014.'],
    [{ displayName: ' ' }, 'A display name cannot be blank.'],
    [{ displayName: 'a\u0000' }, expect.stringMatching(/control/)],
    [{ displayName: 'Аthlete-4821' }, expect.stringMatching(/looks like an alias/)],
  ])('and editing both refuse %j', async (changes, reason) => {
    const input = { body: { ...body, ...changes } };
    const [account, athlete] = await Promise.all([server.signUp(), newCompetitor(server)]);
    expect(await account.refusal(createProfile, input)).toMatchObject({ status: 400, reason });
    expect(await athlete.refusal(updateProfile, input)).toMatchObject({ status: 400, reason });
  });
});

describe('an edit', () => {
  it('changes only what it names', async () => {
    const athlete = await newCompetitor(server, { showPublicName: true });
    expect(await athlete.call(updateProfile, { body: {} })).toEqual(athlete.profile);
    await athlete.send(updateProfile, { body: { displayName: 'Samira', role: 'reviewer' } });
    expect((await athlete.call(readMe)).profile).toEqual({
      ...athlete.profile,
      displayName: 'Samira',
    });
  });

  it('of the switch shows at the next read, in the past too', async () => {
    const field = await fieldOf(server, 2);
    const duel = await field.duel(2, 1);
    const athlete = field.athlete(2);
    for (const showPublicName of [true, false]) {
      await athlete.call(updateProfile, { body: { showPublicName } });
      const name = showPublicName ? 'Rower 2' : athlete.profile.alias;
      expect((await field.standings(1)).rows[0]?.name).toBe(name);
      expect((await field.read(1, duel)).challenger.name).toBe(name);
    }
  });

  it('of the birth year or category moves the athlete to other filters', async () => {
    const field = await fieldOf(server, 2);
    await field.athlete(2).call(updateProfile, { body: { birthYear: 1950, sexCategory: 'men' } });
    const { rows } = await field.standings(1, { ageGroup: '70+', sexCategory: 'men' });
    expect(rows).toMatchObject([{ rank: 2 }]);
  });
});

describe('aliases', () => {
  it('are drawn anew at most once in 30 days', async () => {
    const athlete = await newCompetitor(server);
    const answers = await Promise.all([1, 2].map(() => athlete.send(redrawAliases)));
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
    const { profile } = await athlete.call(readMe);
    expect(profile?.nextAliasDrawAt).toBe('2027-03-31T09:00:00.000Z');
    const drawn = [athlete.profile, profile].flatMap((each) => [each?.alias, each?.ptwAlias]);
    expect(new Set(drawn).size).toBe(4);

    server.clock.advance({ hours: 30 * 24, seconds: -1 });
    expect((await athlete.refusal(redrawAliases)).code).toBe('aliasesTooRecent');
    server.clock.advance({ seconds: 1 });
    expect((await athlete.call(redrawAliases)).alias).not.toBe(profile?.alias);
  });

  it('get another digit when the short ones are taken', async () => {
    const hoarderId = (await newCompetitor(server)).profile.id;
    await server.db.execute(sql`insert into ${aliases} select 'Athlete-' || n, ${hoarderId}::uuid
      from generate_series(1000, 9999) n on conflict do nothing`);
    const { alias, ptwAlias } = (await newCompetitor(server)).profile;
    await server.db.delete(aliases).where(eq(aliases.userId, hoarderId));
    expect(`${alias} ${ptwAlias}`).toMatch(/^Athlete-\d{5} Athlete-\d{5}$/);
  });
});

it("exports the athlete's own data, with samples and photos, and nothing of an opponent", async () => {
  const field = await fieldOf(server, 2, { inGym: true });
  const [opponent, athlete] = [field.athlete(1), field.athlete(2)];
  const duel = await field.duel(2, 1);
  const weighIn = await sendWeighIn(athlete, 71.2);
  const exported = await athlete.call(exportMyData);
  expect(exported).toMatchObject({
    formatVersion: 1,
    email: athlete.email,
    profile: { displayName: 'Rower 2', birthYear: 1990 },
    aliases: { length: 2 },
    gyms: [{ name: 'Boathouse', role: 'member' }],
    entries: [{ rank: 1, bestScore: 100 }],
    challenges: [{ id: duel.id, mySide: 'challenger', winner: 'challenger' }],
    results: [
      {
        elapsedSec: 100,
        piece: { samples: { elapsedCs: { length: duel.challengerPiece.sampleCount } } },
      },
    ],
    weighIns: [{ weightKg: 71.2, ...(await athlete.call(readWeighInPhoto, byId(weighIn))) }],
    notifications: [{ kind: 'challengeAccepted' }, { kind: 'challengeResolved' }],
  });
  for (const theirs of [opponent.profile.id, opponent.email, 'Rower 1', duel.targetPiece.id]) {
    expect(JSON.stringify(exported)).not.toContain(theirs);
  }
});
