import type { Page } from '@playwright/test';
import { setUpProfile, signIn, signUp } from './support/accounts';
import { racePiece, withMonitor } from './support/bluetooth';
import { expect, test } from './support/fixtures';
import { button, openChallenge, openLadder, ownRow, rankRow } from './support/ladders';

const LADDER = 'Row 500 m Open';

const expectRank = (page: Page, rank: number, score = '') =>
  expect(ownRow(page)).toHaveAccessibleName(new RegExp(`^Rank ${rank},.*${score}`));

async function race(page: Page, elapsedSec: number) {
  await button(page, 'Race').click();
  await expect(button(page, 'Find monitor')).toBeVisible();
  await expect(page.getByText('Simulated monitor')).toHaveCount(0);
  await racePiece(page, { elapsedSec });
  await expect(page.getByText(/this piece counts/i)).toBeVisible();
  await button(page, 'Done').click();
}

test('on the real server, two people sign up and race, and the climb outlasts a restart', async ({
  server,
  openPhone,
}) => {
  test.slow();
  async function enter(name: string, rank: number) {
    const page = await openPhone(server.url, withMonitor);
    await signUp(page, `${name}@example.test`);
    await setUpProfile(page, name);
    await openLadder(page, LADDER);
    await button(page, 'Join ladder').click();
    await expectRank(page, rank);
    return page;
  }
  const target = await enter('tess', 1);
  const challenger = await enter('cleo', 2);

  await rankRow(challenger, 1).click();
  await button(challenger, 'Challenge').click();
  await button(challenger, 'Send challenge').click();
  await expect(challenger.getByRole('heading', { name: 'Waiting for an answer' })).toBeVisible();

  await target.goto('/');
  await openChallenge(target, 'Incoming', 'Answer by');
  await button(target, 'Accept').click();
  await race(target, 101.3);
  await race(challenger, 97.8);
  await expect(challenger.getByRole('heading', { name: 'You won' })).toBeVisible();
  await button(challenger, 'View standings').click();
  await expectRank(challenger, 1, '1:37.8');

  await server.restart();

  // A phone that has cached nothing shows what the server kept.
  const fresh = await openPhone(server.url);
  await signIn(fresh, 'cleo@example.test');
  await openChallenge(fresh, 'History', 'Row 500 m');
  await expect(fresh.getByRole('heading', { name: 'You won' })).toBeVisible();
  await button(fresh, 'View standings').click();
  await expectRank(fresh, 1, '1:37.8');

  await button(target, 'View standings').click();
  await expectRank(target, 2, '1:41.3');
});
