import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { racePiece, withMonitor } from './support/bluetooth';
import { expect, reviewScreen, test } from './support/fixtures';
import { button, openLadder, ownRow, toastOf } from './support/ladders';
import { storedText } from './support/storage';
import {
  answerCamera,
  ownWeighIns,
  photographScale,
  scalePhoto,
  weightField,
} from './support/weighIns';

const JPEG_IN_BASE64 = '/9j/';
const isUpload = ({ pathname }: URL) => pathname === '/api/weigh-ins';

async function fillWeighIn(page: Page, typed = '64.3') {
  await page.goto('/weigh-in');
  await photographScale(page, 64.3);
  await weightField(page).fill(typed);
}

test('a weigh-in goes from photo through review and race to standings', async ({
  demo,
  openAs,
}) => {
  const athlete = await openAs('newcomer', withMonitor);
  await openLadder(athlete, 'Row 500 m Power-to-Weight');
  await button(athlete, 'Join ladder').click();
  await expect(ownRow(athlete)).toBeVisible();
  await button(athlete, 'Weigh in').click();
  await expect(athlete.getByText('You and the platform’s reviewers.')).toBeVisible();
  const code = await photographScale(athlete, 64);
  await weightField(athlete).fill(' 64,0 kg');
  await button(athlete, 'Send for review').click();
  await expect(athlete.getByRole('button', { name: /^64.0 kg.*Waiting/ })).toBeVisible();
  await reviewScreen(athlete, 'weigh-in-waiting');

  const reviewer = await openAs('reviewer');
  await reviewer.goto('/review/weigh-ins');
  const waiting = reviewer.getByRole('button', { name: /Sent / });
  await expect(waiting).toHaveCount(2);
  await waiting.last().click();
  await expect(reviewer.getByText('64.0 kg')).toBeVisible();
  await expect(reviewer.getByText(code, { exact: true })).toBeVisible();
  await button(reviewer, 'Approve').click();
  await expect(waiting).toHaveCount(1);

  // The piece is wound on in the browser only, and must start after the approval.
  await demo.advanceHours(1);
  await athlete.goBack();
  await button(athlete, 'Time trial').click();
  await racePiece(athlete, { elapsedSec: 120 });
  await expect(athlete.getByText('202.5 W ÷ 64.0 kg = 3.16 W/kg')).toBeVisible();
  await button(athlete, 'Done').click();
  await expect(ownRow(athlete)).toContainText('3.16 W/kg');
  expect(await storedText(athlete)).not.toMatch(/weightKg|\/9j\//);
});

test('pounds go to a gym as kilograms, and nothing of it stays in the browser', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('athlete', (opening) =>
    opening.addInitScript(() => {
      const create = URL.createObjectURL;
      URL.createObjectURL = (blob) => {
        const address = create(blob);
        console.debug(address);
        return address;
      };
    }),
  );
  const written: string[] = [];
  page.on('console', (message) => written.push(message.text()));
  page.on('request', (request) => written.push(request.url().replace(/^data:.*/, '')));
  await page.goto('/weigh-in');
  await expect(page.getByText(/^Counts on every ladder until/)).toBeVisible();
  await expect(button(page, 'Take photo')).toBeVisible();
  await reviewScreen(page, 'weigh-in');

  await page.getByRole('radio', { name: 'Harbour Rowing Club' }).click();
  await expect(page.getByText('the gym’s admins, now Siobhán Kelly')).toBeVisible();
  await photographScale(page, 179.9);
  await page.getByRole('radio', { name: 'lb' }).click();
  await weightField(page).fill('179,9');
  await expect(page.getByText('Will be sent as 81.6 kg.')).toBeVisible();
  await expect(page.getByText('To the admins of Harbour Rowing Club')).toBeInViewport();
  await reviewScreen(page, 'weigh-in-filled');
  await button(page, 'Send for review').click();
  await expect(toastOf(page, /^Weigh-in sent for review\.$/)).toBeVisible();
  expect((await ownWeighIns(demo, 'athlete'))[0]).toMatchObject({
    weightKg: 81.6,
    gym: { name: 'Harbour Rowing Club' },
  });

  await page.getByRole('button', { name: /^81.6 kg/ }).click();
  await button(page, 'Show photo').click();
  await expect(scalePhoto(page)).toBeVisible();
  await expect.poll(() => storedText(page)).toMatch(/isWaiting\W+true/);
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return JSON.stringify([requests.flat().map(({ url }) => url), await indexedDB.databases()]);
  });
  expect(cached).not.toContain('/api/');
  const traces = [await storedText(page), cached, page.url(), ...written].join('\n');
  for (const secret of ['81.6', '179.9', '179,9', 'weightKg', JPEG_IN_BASE64]) {
    expect(traces).not.toContain(secret);
  }

  const blobs = [...new Set(written.filter((line) => line.startsWith('blob:')))];
  const reads = await page.evaluate(
    async (addresses) =>
      (await Promise.allSettled(addresses.map((blob) => fetch(blob)))).map(({ status }) => status),
    blobs,
  );
  expect(reads).toEqual(['rejected', 'rejected', 'rejected']);
});

test('a large photo taken sideways is sent upright, small and without metadata', async ({
  openAs,
}) => {
  const page = await openAs('newcomer');
  await page.goto('/weigh-in');
  const sideways = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .jpeg();
  await answerCamera(page, await sideways.toBuffer());
  await expect(scalePhoto(page)).toBeVisible();
  await weightField(page).fill('64');
  // Chromium reports the body of this request only while it is intercepted.
  await page.context().route(isUpload, (route) => route.continue());
  const [upload] = await Promise.all([
    page.waitForRequest(
      (request) => request.method() === 'POST' && isUpload(new URL(request.url())),
    ),
    button(page, 'Send for review').click(),
  ]);
  const sent = await sharp(Buffer.from(upload.postDataJSON().photoBase64, 'base64')).metadata();
  expect([sent.width, sent.height, sent.exif]).toEqual([1200, 1600, undefined]);
});

test('the form says what is missing or wrong, and asks before it is left', async ({ openAs }) => {
  const page = await openAs('newcomer');
  await openLadder(page, 'Row 500 m Power-to-Weight');
  await button(page, 'Join ladder').click();
  await button(page, 'Weigh in').click();
  await weightField(page).fill('29.9');
  await button(page, 'Send for review').click();
  await expect(page.getByText('Weight must be from 30 to 250 kg.')).toBeVisible();
  await expect(page.getByText('Take a photo of the scale with the code first.')).toBeVisible();
  await answerCamera(page, Buffer.from('not a picture'));
  await expect(page.getByText('No photo came back that could be read.')).toBeVisible();
  await reviewScreen(page, 'weigh-in-refused');

  const back = page.getByLabel(/back$/i).filter({ visible: true });
  await back.click();
  await button(page, 'Cancel').click();
  await expect(weightField(page)).toHaveValue('29.9');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expect(weightField(page)).toHaveValue('29.9');
  await back.click();
  await button(page, 'Discard').click();
  await expect(ownRow(page)).toBeVisible();
});

test('a failed upload keeps the form, and sending again works', async ({ demo, openAs }) => {
  const page = await openAs('newcomer');
  await fillWeighIn(page);
  await demo.setNetwork({ failureRate: 1 });
  await button(page, 'Send for review').click();
  await expect(page.getByText('The server did not confirm it.')).toBeVisible();
  await expect(weightField(page)).toHaveValue('64.3');
  await expect(scalePhoto(page)).toBeVisible();
  await reviewScreen(page, 'weigh-in-failed');

  await demo.setNetwork({});
  await button(page, 'Send for review').click();
  await expect(toastOf(page, 'Weigh-in sent for review.')).toBeVisible();
  expect(await ownWeighIns(demo, 'newcomer')).toMatchObject([{ weightKg: 64.3 }]);
});

test('a weigh-in whose reply was lost shows as sent', async ({ demo, openAs }) => {
  const page = await openAs('newcomer');
  await fillWeighIn(page);
  await page.context().route(isUpload, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Send for review').click();
  await expect(toastOf(page, 'Weigh-in sent for review.')).toBeVisible();
  await expect(page.getByText('The server did not confirm it.')).toHaveCount(0);
  expect(await ownWeighIns(demo, 'newcomer')).toHaveLength(1);
});

test('a photo is never sent under a newer code than its own', async ({ demo, openAs }) => {
  const page = await openAs('newcomer');
  await fillWeighIn(page);
  await demo.advanceHours(24);
  await button(page, 'Send for review').click();
  await expect(page.getByText('Your code has changed')).toBeVisible();
  await button(page, 'Send for review').click();
  await expect(page.getByText('That code has been used or has expired.')).toBeVisible();
  await reviewScreen(page, 'weigh-in-stale-code');
  expect(await ownWeighIns(demo, 'newcomer')).toEqual([]);

  await photographScale(page, 64.3);
  await expect(page.getByText('Your code has changed')).toHaveCount(0);
  await button(page, 'Send for review').click();
  await expect(page.getByRole('button', { name: /^64.3 kg.*Waiting/ })).toBeVisible();
});

test('the owner sees reasons and openings, and can delete a weigh-in', async ({ demo, openAs }) => {
  const page = await openAs('athlete');
  await page.goto('/weigh-in');
  await expect(page.getByRole('button', { name: /Rejected/ })).toContainText(
    'The display does not show the weight you entered.',
  );
  await page.getByRole('button', { name: /^80.0 kg.*Approved/ }).click();
  await expect(page.getByText(/reviewer$/i)).toBeVisible();
  await reviewScreen(page, 'weigh-in-detail');

  await button(page, 'Delete weigh-in').click();
  await expect(page.getByText('it will score no new piece')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByText('None yet')).toBeVisible();
  await reviewScreen(page, 'weigh-in-rejected');
  expect(await ownWeighIns(demo, 'athlete')).toMatchObject([{ state: 'rejected' }]);
});
