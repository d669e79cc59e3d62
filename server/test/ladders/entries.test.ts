import { describe, expect, it } from 'vitest';
import { createChallenge } from '../../src/features/challenges/endpoints';
import { createPublicLadders } from '../../src/features/ladders/catalogue';
import {
  joinLadder,
  leaveLadder,
  listLadders,
  readStandings,
} from '../../src/features/ladders/endpoints';
import { byId, fieldOf, newCompetitor, newReviewer } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();

describe('the list of ladders', () => {
  it('has each standard event in both types, once, and no entry for a new athlete', async () => {
    await createPublicLadders(server.context);
    const { ladders } = await (await newCompetitor(server)).call(listLadders);
    const events = ['row 500', 'row 2000', 'row 5000', 'row 1800', 'ski 1000', 'bike 4000'];
    expect(ladders.map((each) => `${each.machine} ${each.eventValue} ${each.type}`)).toEqual(
      events.flatMap((event) => [`${event} open`, `${event} ptw`]),
    );
    expect(ladders.filter((each) => each.myEntry)).toEqual([]);
  });

  it("shows a gym's ladder to its members, and answers everyone else with 404", async () => {
    const field = await fieldOf(server, 2, { inGym: true });
    expect((await field.athlete(2).call(listLadders)).ladders[0]).toMatchObject({
      id: field.ladder.id,
      gym: { name: 'Boathouse' },
      entryCount: 2,
      myEntry: { rank: 2 },
    });
    for (const outsider of [await newCompetitor(server), await newReviewer(server)]) {
      expect((await outsider.call(listLadders)).ladders.some((each) => each.gym)).toBe(false);
      for (const endpoint of [readStandings, joinLadder, leaveLadder]) {
        expect(await outsider.refusal(endpoint, byId(field.ladder))).toMatchObject({ status: 404 });
      }
      expect(await outsider.refusal(createChallenge, field.against(1))).toMatchObject({
        status: 404,
      });
    }
  });
});

describe('joining and leaving', () => {
  it('puts an entrant at the bottom, once', async () => {
    const field = await fieldOf(server, 3);
    await field.join(2);
    expect(await field.order()).toEqual([1, 2, 3]);
  });

  it('closes the ranks up, and takes a returning athlete back at the bottom', async () => {
    const field = await fieldOf(server, 4);
    await field.race(2, null, { elapsedSec: 100 });
    await field.athlete(2).call(leaveLadder, byId(field.ladder));
    const left = await field.athlete(2).call(leaveLadder, byId(field.ladder));
    expect(left).toMatchObject({ entryCount: 3, myEntry: null });
    expect((await field.standings()).rows.map((row) => row.rank)).toEqual([1, 2, 3]);
    expect(await field.join(2)).toMatchObject({ rank: 4, bestScore: 100, isPlaced: true });
  });
});

describe('placement', () => {
  it('lifts the first valid time trial no higher than the bottom quarter', async () => {
    const field = await fieldOf(server, 12);
    await field.race(12, null, { elapsedSec: 90, dropShare: 0.2 });
    expect(await field.entry(12)).toMatchObject({ rank: 12, isPlaced: false, bestScore: null });
    await field.race(12, null, { elapsedSec: 90 });
    expect((await field.order()).slice(8)).toEqual([9, 12, 10, 11]);
  });

  it('stops below an equal or better score, and never moves anyone down', async () => {
    const field = await fieldOf(server, 12);
    await field.race(2, null, { elapsedSec: 200 });
    await field.race(10, null, { elapsedSec: 100 });
    await field.race(12, null, { elapsedSec: 100 });
    expect(await field.order()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 11]);
  });

  it('happens once, also after rejoining, while the best score goes on improving', async () => {
    const field = await fieldOf(server, 8);
    await field.race(7, null, { elapsedSec: 100 });
    await field.race(8, null, { elapsedSec: 120 });
    await field.race(8, null, { elapsedSec: 95 });
    await field.athlete(8).call(leaveLadder, byId(field.ladder));
    await field.join(8);
    await field.race(8, null, { elapsedSec: 97 });
    expect(await field.entry(8)).toMatchObject({ rank: 8, bestScore: 95 });
  });
});
