import { finishPiece, raceFor, startPiece, withMonitor } from '../support/bluetooth';
import { dataOf, expect, test } from '../support/fixtures';
import { button, openChallenge } from '../support/ladders';
import { storedText } from '../support/storage';

test('12. Offline race upload', async ({ demo, openAs }) => {
  const challenges = async (segment: 'outgoing' | 'history') =>
    (await dataOf(demo.api('athlete').GET('/api/challenges', { params: { query: { segment } } })))
      .items;
  const [raced] = await challenges('outgoing');
  const page = await openAs('athlete', withMonitor);
  await openChallenge(page, 'Outgoing', 'Race by');
  await button(page, 'Race').click();
  await expect.poll(() => storedText(page)).toContain(raced?.id);
  await page.evaluate(() => navigator.serviceWorker.ready);

  const pending = page.getByText('Pending upload').filter({ visible: true }).first();
  await startPiece(page, { machine: 'ski', elapsedSec: 201.4 });
  await raceFor(page, 30);
  await page.context().setOffline(true);
  await finishPiece(page);
  await expect(pending).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Passed checks' })).toBeVisible();
  await expect(pending).toBeVisible();
  expect(await challenges('outgoing')).toMatchObject([{ state: 'accepted', myResults: [] }]);

  await page.context().setOffline(false);
  await expect(page.getByText(/this piece counts/i)).toBeVisible();
  expect((await challenges('history')).find(({ id }) => id === raced?.id)).toMatchObject({
    state: 'resolved',
    winner: 'challenger',
    myResults: [{ status: 'valid', elapsedSec: 201.4 }],
  });
  await page.goto(`/challenges/${raced?.id}`);
  await expect(page.getByRole('heading', { name: 'You won' })).toBeVisible();
});
