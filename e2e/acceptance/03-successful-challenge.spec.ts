import type { Page } from '@playwright/test';
import { racePiece, withMonitor } from '../support/bluetooth';
import { dataOf, expect, test } from '../support/fixtures';
import { button, ladderOf, openChallenge, openLadder, ownRow, rankRow } from '../support/ladders';

const DAY_MS = 24 * 3_600_000;

async function race(page: Page, elapsedSec: number) {
  await button(page, 'Race').click();
  await racePiece(page, { elapsedSec });
  await expect(page.getByText(/this piece counts/i)).toBeVisible();
  await button(page, 'Done').click();
}

test('3. Successful challenge', async ({ demo, openAs }) => {
  const { id: ladderId } = await ladderOf(demo, 'athlete');
  const order = async () => {
    const params = { path: { id: ladderId } };
    const { rows } = await dataOf(
      demo.api('athlete').GET('/api/ladders/{id}/standings', { params }),
    );
    return rows.map(({ entryId }) => entryId);
  };
  const before = await order();

  const challenger = await openAs('athlete', withMonitor);
  await openLadder(challenger, 'Row 2000 m Open');
  await expect(ownRow(challenger)).toHaveAccessibleName(/^Rank 8,/);
  await rankRow(challenger, 5).click();
  await button(challenger, 'Challenge').click();
  await button(challenger, 'Send challenge').click();
  await expect(challenger.getByRole('heading', { name: 'Waiting for an answer' })).toBeVisible();

  const target = await openAs('rival', withMonitor);
  await openChallenge(target, 'Incoming', 'Answer by');
  await button(target, 'Accept').click();
  await race(target, 404.6);
  await expect(target.getByRole('heading', { name: 'Waiting for their piece' })).toBeVisible();

  await expect(challenger.getByText('Has raced')).toBeVisible();
  await expect(challenger.getByText('6:44.6')).toHaveCount(0);
  await race(challenger, 398.2);
  await expect(challenger.getByRole('heading', { name: 'You won' })).toBeVisible();
  await expect(challenger.getByRole('group')).toContainText(['6:38.2', '6:44.6']);

  for (const [page, rank] of [
    [challenger, 5],
    [target, 6],
  ] as const) {
    await button(page, 'View standings').click();
    await expect(ownRow(page)).toHaveAccessibleName(new RegExp(`^Rank ${rank},`));
    await expect(page.getByText(/^Locked until/)).toBeVisible();
  }
  expect(await order()).toEqual([
    ...before.slice(0, 4),
    before[7],
    ...before.slice(4, 7),
    ...before.slice(8),
  ]);

  const query = { segment: 'history' } as const;
  const { items } = await dataOf(demo.api('rival').GET('/api/challenges', { params: { query } }));
  const resolvedAt = Date.parse(items[0]?.timeline.at(-1)?.at ?? '');
  for (const persona of ['athlete', 'rival'] as const) {
    const { myEntry } = await ladderOf(demo, persona);
    expect(myEntry?.lockedUntil).toBe(new Date(resolvedAt + DAY_MS).toISOString());
  }
});
