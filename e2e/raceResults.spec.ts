import { runCommand } from '../server/test/support/command';
import { raceFor, racePiece, startPiece, withMonitor } from './support/bluetooth';
import { dataOf, expect, openTab, reviewScreen, test } from './support/fixtures';
import { button, ladderOf } from './support/ladders';
import { heading, openSkiChallenge, openTimeTrial } from './support/racing';

async function replay(file: string, machine: string, event: string) {
  const options = ['--machine', machine, '--event', event, '--json'];
  return JSON.parse((await runCommand(['replay', file, ...options])).stdout);
}

test('practice gives full diagnostics, uploads nothing, and can be deleted', async ({ openAs }) => {
  const page = await openAs('athlete', withMonitor);
  const uploads: string[] = [];
  page.on('request', (request) => request.method() === 'PUT' && uploads.push(request.url()));
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Practice' }).click();
  await page.getByRole('radio', { name: '500 m', exact: true }).click();
  await reviewScreen(page, 'practice');
  await button(page, 'Connect monitor').click();
  await racePiece(page, { elapsedSec: 98.6, heartRate: true });

  await expect(heading(page, 'Passed checks')).toBeVisible();
  await expect(page.getByText('1:38.6').first()).toBeVisible();
  await expect(heading(page, '7 of 7 checks passed')).toBeVisible();
  await reviewScreen(page, 'diagnostics-practice');
  await page.getByRole('tab', { name: 'Watts' }).click();
  await expect(page.getByRole('img', { name: /^Watts over the piece, between/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Metres \d00, Time/ })).toHaveCount(5);
  await heading(page, 'The piece').evaluate((title) => title.scrollIntoView());
  await reviewScreen(page, 'diagnostics-chart');
  await button(page, 'Delete this race').scrollIntoViewIfNeeded();
  await reviewScreen(page, 'diagnostics-end');

  await page.goto('/results');
  const row = page.getByRole('button', { name: 'Row 500 m Practice' });
  await expect(row).toBeVisible();
  await reviewScreen(page, 'my-results');
  await row.click();
  await button(page, 'Delete this race').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Uploaded')).toBeVisible();
  await expect(row).toBeHidden();
  expect(uploads.filter((url) => url.includes('/results/'))).toEqual([]);
});

for (const [status, options] of [
  ['valid', { dropShare: 0.01, linkLosses: [{ atSec: 40, forSec: 3 }] }],
  ['invalid', { dropShare: 0.08, quitAtSec: 90 }],
] as const) {
  test(`a shared recording replays to the server's verdict: ${status}`, async ({
    demo,
    openAs,
  }) => {
    const page = await openAs('athlete', withMonitor);
    await openSkiChallenge(page);
    await racePiece(page, { machine: 'ski', ...options });
    await expect(page.getByText('Pending upload')).toBeHidden();
    // Only a challenge that is still open can be raced again.
    await expect(button(page, 'Race again')).toBeVisible({ visible: status === 'invalid' });

    const downloading = page.waitForEvent('download');
    await button(page, 'Share recording').click();
    const replayed = await replay(await (await downloading).path(), 'ski', '1000m');
    const [stored] = (await dataOf(demo.api('athlete').GET('/api/results'))).items;
    expect(stored).toMatchObject({ status, ladder: { machine: 'ski' } });
    expect(replayed).toMatchObject({
      status,
      failed: stored?.checks.filter((check) => !check.passed).map((check) => check.id),
      elapsedSec: stored?.elapsedSec,
      distanceM: stored?.distanceM,
      avgWatts: stored?.avgWatts,
      sampleCount: stored?.sampleCount,
      droppedPct: stored?.droppedPct,
    });
  });
}

test('a piece that passed on the phone is overruled when it arrives late', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('athlete', withMonitor);
  await openSkiChallenge(page);
  await page.context().setOffline(true);
  await racePiece(page, { machine: 'ski' });
  await expect(heading(page, 'Passed checks')).toBeVisible();
  await expect(page.getByText(/Saved on this device.* It must reach the server by/)).toBeVisible();
  await expect(button(page, 'Race again')).toBeHidden();
  await reviewScreen(page, 'diagnostics-pending');

  await button(page, 'Done').click();
  await expect(heading(page, '1 race is waiting to upload')).toBeVisible();
  await reviewScreen(page, 'pending-uploads');
  await page.getByRole('button', { name: 'Pending upload' }).click();
  await demo.advanceHours(8 * 24);
  await page.context().setOffline(false);
  await expect(heading(page, 'Uploaded too late')).toBeVisible();
  await expect(button(page, 'Race again')).toBeHidden();
});

test('a refused upload is kept, and counts once it is sent again', async ({ demo, openAs }) => {
  const page = await openAs('athlete', withMonitor);
  const json = { code: 'httpsNeeded', reason: 'Beyond its own network this server needs HTTPS.' };
  await page.context().route('**/api/results/*', (route) => route.fulfill({ status: 403, json }));
  await openTimeTrial(page, demo, { machine: 'row', eventValue: 500, type: 'open' });
  await racePiece(page);
  await expect(page.getByText('Upload refused')).toBeVisible();
  await reviewScreen(page, 'diagnostics-refused');

  await page.context().unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('this piece counts')).toBeVisible();
});

test('a race that the app died in is pointed out at the next launch, once', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('athlete', withMonitor);
  await openTimeTrial(page, demo);
  await startPiece(page);
  await raceFor(page, 40);
  await page.goto('/');
  await expect(page.getByText('A race was cut short')).toBeVisible();
  await reviewScreen(page, 'race-recovered');
  await button(page, 'See diagnostics').click();
  await expect(page.getByText('The app closed during the piece.')).toBeVisible();
  await button(page, 'Done').click();
  await expect(heading(page, 'Ladders')).toBeVisible();
  await expect(page.getByText('A race was cut short')).toBeHidden();
});

test('a reviewer voids a flagged result, and the athlete is told why', async ({ demo, openAs }) => {
  const before = await ladderOf(demo, 'athlete');
  const athlete = await openAs('athlete', withMonitor);
  await openTimeTrial(athlete, demo);
  await racePiece(athlete, { elapsedSec: 320 });
  await expect(athlete.getByText('this piece counts')).toBeVisible();
  await expect(athlete.getByText('Flagged for review')).toBeVisible();

  const reviewer = await openAs('reviewer');
  await openTab(reviewer, 'Profile');
  await reviewer.getByRole('button', { name: 'Review results' }).click();
  await expect(reviewer.getByText('5:20.0').first()).toBeVisible();
  await expect(reviewer.getByText('Alex Morgan').filter({ visible: true })).toBeHidden();
  await reviewScreen(reviewer, 'results-review');
  await reviewer.getByRole('button', { name: 'Void the result of' }).first().click();
  await button(reviewer, 'Void result').click();
  await expect(reviewer.getByRole('dialog').getByRole('alert')).toBeVisible();
  await reviewer.getByLabel('Reason').fill('Faster than the <world> record');
  await reviewScreen(reviewer, 'results-void');
  await button(reviewer, 'Void result').click();
  await expect(reviewer.getByText('5:20.0')).toHaveCount(0);
  expect((await ladderOf(demo, 'athlete')).myEntry).toEqual(before.myEntry);

  await athlete.reload();
  await expect(athlete.getByText('Reason: Faster than the <world> record')).toBeVisible();
  await reviewScreen(athlete, 'diagnostics-voided');
  await demo.setNetwork({ failureRate: 1 });
  await athlete.reload();
  await expect(heading(athlete, 'Voided')).toBeVisible();
});
