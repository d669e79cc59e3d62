import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { rateCounts } from '../../src/db/schema/instance';
import { listChallenges } from '../../src/features/challenges/endpoints';
import { listDisputes, raiseDispute, ruleOnDispute } from '../../src/features/disputes/endpoints';
import { joinGym } from '../../src/features/gyms/endpoints';
import { readStandings } from '../../src/features/ladders/endpoints';
import { deleteAccount, readMe, redrawAliases } from '../../src/features/profile/endpoints';
import { uploadResult } from '../../src/features/results/endpoints';
import { approveWeighIn, issueDayCode } from '../../src/features/weighIns/endpoints';
import { networkOf } from '../../src/http/addresses';
import { forgetTries } from '../../src/http/rateLimit';
import { byId, fieldOf, newReviewer, uploadOf } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';
import { sendWeighIn } from '../support/gyms';
import { signInFlow } from '../support/signInFlow';
import { buildWorld, OWNER } from './world';

const server = await serverWithFreshLadders();

/** The tables in which any column of any row holds one of the texts. */
async function tablesHolding(texts: string[]) {
  const tables = await server.db
    .select({ name: sql<string>`tablename` })
    .from(sql`pg_tables`)
    .where(sql`schemaname = 'public'`);
  const holding = [];
  for (const { name } of tables) {
    const rows = await server.db
      .select({ text: sql<string>`each_row::text` })
      .from(sql`${sql.identifier(name)} each_row`);
    if (rows.some(({ text }) => texts.some((each) => text.includes(each)))) holding.push(name);
  }
  return holding;
}

describe('deleting an account', () => {
  it('leaves nothing of the person in any table', async () => {
    const world = await buildWorld(server, true);
    const { owner, opponent, admin, reviewer } = world.people;
    const [inPublic = '', , , , lastInGym = ''] = world.challengeIds;
    const naming = { reason: `${OWNER.displayName} was there.` };
    await owner.call(raiseDispute, { params: { id: lastInGym }, body: naming });
    await reviewer.call(ruleOnDispute, {
      params: { id: inPublic },
      body: { ruling: 'uphold', ...naming },
    });
    await owner.call(issueDayCode);
    await owner.refusal(joinGym, { body: { code: '222222' } });
    const redrawn = await owner.call(redrawAliases);
    const traces = [
      ...[owner.profile, redrawn].flatMap(({ id, alias, ptwAlias }) => [id, alias, ptwAlias]),
      ...[owner.authSubject, owner.email, OWNER.displayName, OWNER.serial],
      ...world.ownerEntries.map(({ targetEntryId }) => targetEntryId),
      ...Object.values(world.pieces).flatMap((pieces) => pieces.map(({ id }) => id)),
      ...[...world.platformWeighIns, ...world.gymWeighIns].map(({ id }) => id),
    ];
    expect(await tablesHolding(traces)).toEqual(
      expect.arrayContaining(['disputes', 'race_samples', 'weigh_in_photos', 'wrong_code_tries']),
    );

    await owner.call(deleteAccount);
    expect(await tablesHolding(traces)).toEqual([]);
    expect((await owner.refusal(readMe)).status).toBe(401);
    for (const ladder of Object.values(world.ladders)) {
      const ranks = (await admin.call(readStandings, byId(ladder))).rows.map(({ rank }) => rank);
      expect(ranks).toEqual(ranks.map((_, index) => index + 1));
    }
    const { items } = await opponent.call(listChallenges, { query: { segment: 'history' } });
    expect(items).toMatchObject([
      { state: 'void', target: { name: 'Deleted athlete' } },
      { winner: 'target', challenger: { name: 'Deleted athlete', result: null } },
      { winner: 'challenger', challenger: { name: 'Deleted athlete', result: null } },
    ]);

    // Disputes that the person was a party to can still be settled.
    for (const { challengeId: id } of (await reviewer.call(listDisputes)).disputes) {
      await reviewer.call(ruleOnDispute, {
        params: { id },
        body: { ruling: 'void', reason: 'Gone.' },
      });
    }
    expect((await reviewer.call(listDisputes)).disputes).toEqual([]);
  });

  it("takes the person's entry out of the record of who passed it", async () => {
    const field = await fieldOf(server, 5);
    const entryId = (await field.entry(4))?.id ?? '';
    await field.race(5, null);
    expect(await tablesHolding([entryId])).toContain('race_results');
    await field.athlete(4).call(deleteAccount);
    expect(await tablesHolding([entryId])).toEqual([]);
    expect(await field.order()).toEqual([1, 2, 3, 5]);
  });

  it('removes a challenge once both its sides are gone', async () => {
    const field = await fieldOf(server, 2);
    const { id } = await field.duel(2, 1);
    await Promise.all([1, 2].map((seat) => field.athlete(seat).call(deleteAccount)));
    expect(await tablesHolding([id])).toEqual([]);
  });

  it('works before Profile setup, and takes the password, links and counts of tries', async () => {
    const flow = signInFlow(server.app);
    const email = 'leaving@example.com';
    await flow.signUp(email);
    await server.db.delete(rateCounts);
    const tokens = await flow.signIn(email);
    await flow.submit('forgot', email);
    await vi.waitFor(() => expect(server.mails.at(-1)?.to).toBe(email), { timeout: 30_000 });
    const { accountId } = await flow.as(tokens).call(readMe);

    await flow.as(tokens).call(deleteAccount);
    expect(await tablesHolding([email, accountId])).toEqual([]);
    for (const limit of ['formsByNetwork', 'tokensByNetwork'] as const) {
      await forgetTries(server.db, limit, networkOf('127.0.0.1'));
    }
    expect(await server.db.$count(rateCounts)).toBe(0);
    expect(await flow.isSignedIn(tokens)).toBe(false);
    expect((await flow.refresh(tokens)).statusCode).toBe(400);
    expect((await flow.submit('sign-in', email)).statusCode).toBe(400);
  });

  it('is not blocked by what others do with the person at that moment', async () => {
    const field = await fieldOf(server, 4);
    const [leaver, reviewer] = [field.athlete(2), await newReviewer(server)];
    const made = await field.accepted(3, 2);
    await field.race(2, made);
    const weighIn = await sendWeighIn(leaver);
    const [upload, approval] = await Promise.all([
      field.athlete(3).send(uploadResult, uploadOf(field.ladder, made)),
      reviewer.send(approveWeighIn, byId(weighIn)),
      leaver.call(deleteAccount),
    ]);
    expect(upload.statusCode).toBe(200);
    expect([200, 404]).toContain(approval.statusCode);
    expect(await tablesHolding([leaver.profile.id])).toEqual([]);
    expect((await field.standings()).rows.map(({ rank }) => rank)).toEqual([1, 2, 3]);
  });
});
