import { describe, expect, it } from 'vitest';
import { declineChallenge } from '../../src/features/challenges/endpoints';
import { readStandings } from '../../src/features/ladders/endpoints';
import { standingsReader } from '../../src/features/ladders/standings';
import { updateProfile } from '../../src/features/profile/endpoints';
import { byId, fieldOf, newCompetitor, type Field } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();

async function pageOf(field: Field, query: object) {
  const { rows, previous, next } = await field.standings(1, query);
  return [previous, rows.map((row) => row.rank), next];
}

describe('paging', () => {
  it('goes down by afterRank and up by beforeRank', async () => {
    const field = await fieldOf(server, 7);
    expect(await pageOf(field, { limit: 3 })).toEqual([null, [1, 2, 3], 3]);
    expect(await pageOf(field, { limit: 3, afterRank: 3 })).toEqual([4, [4, 5, 6], 6]);
    expect(await pageOf(field, { limit: 3, afterRank: 4 })).toEqual([5, [5, 6, 7], null]);
    expect(await pageOf(field, { limit: 3, beforeRank: 5 })).toEqual([2, [2, 3, 4], 4]);
    expect(await pageOf(field, { limit: 3, beforeRank: 4 })).toEqual([null, [1, 2, 3], 3]);
  });

  it('leads back from beyond either end, and refuses both directions at once', async () => {
    const field = await fieldOf(server, 3);
    expect(await pageOf(field, { afterRank: 50 })).toEqual([51, [], null]);
    expect(await pageOf(field, { beforeRank: 51, limit: 2 })).toEqual([2, [2, 3], null]);
    expect(await pageOf(field, { beforeRank: 0 })).toEqual([null, [], 0]);
    const both = { ...byId(field.ladder), query: { afterRank: 1, beforeRank: 3 } };
    expect(await field.athlete(1).refusal(readStandings, both)).toMatchObject({ status: 400 });
  });
});

describe('filters', () => {
  const birthYears = [1977, 1978, 1987, 1988, 1980, 1981];
  const sexes = ['men', 'women', 'open', 'women', 'men', 'women'] as const;
  const mixedField = () =>
    fieldOf(server, 6, {
      profileOf: (rank) => ({ birthYear: birthYears[rank - 1], sexCategory: sexes[rank - 1] }),
    });

  it('keep only the matching birth years and category, at their true ranks', async () => {
    const field = await mixedField();
    expect(await pageOf(field, { ageGroup: '40-49' })).toEqual([null, [2, 3, 5, 6], null]);
    expect(await pageOf(field, { sexCategory: 'open' })).toEqual([null, [3], null]);
    expect(await pageOf(field, { ageGroup: '70+' })).toEqual([null, [], null]);
    const women = { ageGroup: '40-49', sexCategory: 'women', limit: 1 };
    expect(await pageOf(field, women)).toEqual([null, [2], 2]);
    expect(await pageOf(field, { ...women, afterRank: 2 })).toEqual([6, [6], null]);
    expect(await pageOf(field, { ...women, beforeRank: 6 })).toEqual([null, [2], 2]);
  });

  it('follow a change of profile at once', async () => {
    const field = await mixedField();
    const query = { ageGroup: '70+', sexCategory: 'open' };
    expect(await pageOf(field, query)).toEqual([null, [], null]);
    await field.athlete(4).call(updateProfile, { body: { birthYear: 1950, sexCategory: 'open' } });
    expect(await pageOf(field, query)).toEqual([null, [4], null]);
  });

  it('follow the new year from its first second', async () => {
    const field = await mixedField();
    server.clock.set(new Date('2027-12-31T23:59:59Z'));
    expect(await pageOf(field, { ageGroup: '40-49' })).toEqual([null, [2, 3, 5, 6], null]);
    server.clock.advance({ seconds: 1 });
    expect(await pageOf(field, { ageGroup: '40-49' })).toEqual([null, [3, 4, 5, 6], null]);
  });
});

describe('names', () => {
  it.each([
    ['open', 'alias'],
    ['ptw', 'ptwAlias'],
  ] as const)('on a public %s ladder follow the switch on the next read', async (type, alias) => {
    const field = await fieldOf(server, 2, { type });
    const athlete = field.athlete(1);
    const shown = async () => (await field.standings(2)).rows[0]?.name;
    expect(await shown()).toBe(athlete.profile[alias]);
    await athlete.call(updateProfile, { body: { showPublicName: true } });
    expect(await shown()).toBe('Rower 1');
    await athlete.call(updateProfile, { body: { displayName: 'Renamed "<b>"' } });
    expect(await shown()).toBe('Renamed "<b>"');
    await athlete.call(updateProfile, { body: { showPublicName: false } });
    expect(await shown()).toBe(athlete.profile[alias]);
  });

  it("on a gym's ladder are display names, with the switch off", async () => {
    const field = await fieldOf(server, 2, { inGym: true });
    expect((await field.standings(2)).rows.map((row) => row.name)).toEqual(['Rower 1', 'Rower 2']);
  });
});

describe('readers of one page at the same moment', () => {
  it('each get their own entry, and a non-member among them gets 404', async () => {
    const field = await fieldOf(server, 3, { inGym: true });
    const outsider = await newCompetitor(server);
    const read = standingsReader(server.context);
    const userIds = [outsider, ...[1, 3, 3].map(field.athlete)].map(({ profile }) => profile.id);
    const answers = await Promise.allSettled(
      userIds.map((userId) => read({ userId, isReviewer: false }, field.ladder.id, { limit: 50 })),
    );
    const atRank = (rank: number) => ({ value: { ladder: { myEntry: { rank } } } });
    expect(answers).toMatchObject([{ reason: { status: 404 } }, ...[1, 3, 3].map(atRank)]);
  });
});

describe('who is in reach', () => {
  const reachOf = async (field: Field, seat: number, query = {}) =>
    (await field.standings(seat, query)).inReach.map((each) => [
      field.seatOf(each.entryId),
      each.block,
    ]);

  it('is the three true ranks above, whatever the filter', async () => {
    const field = await fieldOf(server, 8);
    const free = [5, 6, 7].map((seat) => [seat, null]);
    expect(await reachOf(field, 8)).toEqual(free);
    expect(await reachOf(field, 8, { sexCategory: 'men' })).toEqual(free);
    expect(await reachOf(field, 1)).toEqual([]);
  });

  it('says why a challenge is unavailable, and until when', async () => {
    const field = await fieldOf(server, 5);
    await field.challenge(3, 2);
    await field.challenge(4, 2);
    await field.athlete(1).call(declineChallenge, byId(await field.challenge(2, 1)));
    expect(await reachOf(field, 4)).toEqual([2, 1, 3].map((seat) => [seat, 'alreadyOpen']));
    expect(await reachOf(field, 1)).toEqual([[2, 'selfLocked']]);
    expect((await field.standings(5)).inReach[0]).toMatchObject({
      block: 'targetLocked',
      blockedUntil: '2027-03-02T09:00:00.000Z',
    });
    server.clock.advance({ hours: 24 });
    expect(await reachOf(field, 5)).toEqual([1, 3, 4].map((seat) => [seat, null]));
    expect(await reachOf(field, 1)).toEqual([[2, 'targetFull']]);
  });
});
