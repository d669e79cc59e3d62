import type { Page } from '@playwright/test';
import { sql } from 'drizzle-orm';
import { startDemo } from '../server/src/demo/server';
import { expect, pickPersona, reviewScreen, test as base } from './support/fixtures';
import { button, openLadder, ownRow, rankRow } from './support/ladders';

const ADDED = 10_000;
const OWN_RANK = ADDED + 8;

const test = base.extend<{ athlete: Page }>({
  /** The demo's athlete, on a row 2000 m ladder with 10,000 more people at its top. */
  async athlete({ openPhone }, use) {
    const demo = await startDemo({ PORT: '0', WEB_DIR: process.env.WEB_DIR }, { write() {} });
    const ladder = sql`(select id from ladders where event_value = 2000 and type = 'open')`;
    await demo.context.db.execute(
      sql`update ladder_entries set rank = rank + ${ADDED} where ladder_id = ${ladder}`,
    );
    await demo.context.db.execute(sql`
      with crowd as (select gen_random_uuid() id, n from generate_series(1, ${ADDED}::int) n),
      accounts as (insert into auth_users (id, name, email, created_at, updated_at)
        select id, '', n || '@example.org', now(), now() from crowd),
      people as (insert into users
          (id, auth_subject, display_name, alias, ptw_alias, birth_year, sex_category, created_at)
        select id, id, 'Rower', 'Athlete-1' || n, 'Athlete-2' || n, 1990, 'open', now() from crowd)
      insert into ladder_entries
        (ladder_id, user_id, rank, best_score, score_unit, status, age_group, sex_category)
      select ${ladder}, id, n, 340 + n / 500, 'seconds', 'active', '30-39', 'open' from crowd`);
    const page = await openPhone(demo.url);
    await pickPersona(page, 'athlete');
    await openLadder(page, 'Row 2000 m Open');
    await use(page);
    await page.close();
    await demo.close();
  },
});

/** The ranks on screen, from the top down. */
const ranksInView = (page: Page) =>
  page.getByRole('button', { name: /^Rank \d+,/ }).evaluateAll((rows) =>
    rows
      .map((row) => ({ row, box: row.getBoundingClientRect() }))
      .filter(({ row, box }) => row.contains(document.elementFromPoint(box.x + 20, box.y + 20)))
      .sort((a, b) => a.box.y - b.box.y)
      .map(({ row }) => Number(/\d+/.exec(row.ariaLabel ?? ''))),
  );

/** Scrolls until a rank is passed, and checks that the list neither skips rows nor jumps. */
async function scrollPast(page: Page, goal: number, direction: 1 | -1) {
  let [last = 0] = await ranksInView(page);
  await page.mouse.move(195, 550);
  while ((goal - last) * direction > 0) {
    await page.mouse.wheel(0, direction * 900);
    await page.waitForTimeout(150);
    const ranks = await ranksInView(page);
    const [first = last] = ranks;
    expect(ranks).toEqual(ranks.map((_, index) => first + index));
    expect(Math.abs(first - last), `the move from rank ${last} to ${first}`).toBeLessThan(50);
    last = first;
  }
}

test('a long ladder opens at the athlete’s own row, with a way to the top and back', async ({
  athlete,
}) => {
  await expect(ownRow(athlete)).toBeInViewport();
  await expect(rankRow(athlete, OWN_RANK - 3)).toBeInViewport();
  await reviewScreen(athlete, 'standings-long');

  await button(athlete, 'Top').click();
  await expect(rankRow(athlete, 1)).toBeInViewport();
  await button(athlete, 'My rank').click();
  await expect(ownRow(athlete)).toBeInViewport();

  await scrollPast(athlete, OWN_RANK - 450, -1);
  await athlete.goBack();
  await openLadder(athlete, 'Row 2000 m Open');
  await expect(ownRow(athlete)).toBeInViewport();
});

test('a refresh far down a long ladder reads three pages, and keeps the place', async ({
  athlete,
}) => {
  await button(athlete, 'Top').click();
  await expect(rankRow(athlete, 1)).toBeInViewport();
  await scrollPast(athlete, 540, 1);

  const before = await ranksInView(athlete);
  const pagesRead = new Set<string>();
  athlete.on('request', (request) => {
    if (request.url().includes('/standings?')) pagesRead.add(request.url());
  });
  await button(athlete, 'Refresh').click();
  await expect.poll(() => pagesRead.size).toBeGreaterThan(0);
  await expect(button(athlete, 'Refresh')).toBeEnabled();
  expect(pagesRead.size).toBe(3);
  expect(await ranksInView(athlete)).toEqual(before);
});
