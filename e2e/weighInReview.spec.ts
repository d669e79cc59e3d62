import type { Page } from '@playwright/test';
import { dataOf, expect, reviewScreen, test } from './support/fixtures';
import { acceptChallenge, button, ladderOf, sendChallenge, toastOf } from './support/ladders';
import { ownWeighIns, ROW_2000_PTW, scalePhoto, sendWeighIn } from './support/weighIns';

const queued = (page: Page) => page.getByRole('button', { name: /Sent / });

async function pictureBox(page: Page) {
  const box = await scalePhoto(page).locator('img').boundingBox();
  if (!box) throw new Error('The photo is not drawn.');
  return box;
}

test('the nearest race comes first, and a rejection needs a reason', async ({ demo, openAs }) => {
  const { id } = await sendChallenge(demo, 'athlete', 'stranger', ROW_2000_PTW);
  await acceptChallenge(demo, 'stranger', id);
  await sendWeighIn(demo, 'athlete', 77.4);
  const page = await openAs('reviewer');
  await page.goto('/review/weigh-ins');
  await expect(queued(page)).toHaveText([/Race due in 6 days/, /Sent 2 hours ago/]);
  await reviewScreen(page, 'review-queue');

  await queued(page).first().click();
  await expect(page.getByText('170.6 lb · −2.6 kg since the last approval here')).toBeVisible();
  await expect(scalePhoto(page)).toBeVisible();
  await reviewScreen(page, 'review-weigh-in');
  await button(page, 'Reject').click();
  await button(page, 'Reject weigh-in').click();
  await expect(page.getByText('A reason cannot be blank.')).toBeVisible();
  await page.getByLabel('Reason').fill('The code is out of the frame.');
  await reviewScreen(page, 'review-reject');
  await button(page, 'Reject weigh-in').click();

  await expect(queued(page)).toHaveCount(1);
  expect((await ownWeighIns(demo, 'athlete'))[0]).toMatchObject({
    state: 'rejected',
    reason: 'The code is out of the frame.',
  });
});

test('the photo zooms by button and by pinch, and moves by drag', async ({ openAs }) => {
  const page = await openAs('reviewer');
  await page.goto('/review/weigh-ins');
  await queued(page).click();
  await expect(button(page, 'Zoom out')).toBeDisabled();
  const whole = await pictureBox(page);
  const growth = async () => (await pictureBox(page)).width / whole.width;
  const [x, y] = [whole.x + whole.width / 2, whole.y + whole.height / 2];

  await button(page, 'Zoom in').click();
  await expect.poll(growth).toBeCloseTo(2);
  const centred = await pictureBox(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 120, { steps: 12 });
  await page.mouse.up();
  await expect.poll(async () => (await pictureBox(page)).y - centred.y).toBeGreaterThan(80);
  await button(page, 'Zoom out').click();
  await expect.poll(() => pictureBox(page)).toEqual(whole);

  const screen = await page.context().newCDPSession(page);
  const fingers = (apart: number) => [-apart, apart].map((dx, id) => ({ id, x: x + dx, y }));
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
  for (let apart = 25; apart <= 140; apart += 5) {
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(apart),
    });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(growth).toBeGreaterThan(2);
});

test('evidence is read once, however often the app refreshes', async ({ demo, openAs }) => {
  const { id } = await sendWeighIn(demo, 'athlete', 79);
  const page = await openAs('reviewer');
  await page.goto('/review/weigh-ins');
  const reads: string[] = [];
  page.on('request', (request) => request.url().includes(id) && reads.push(request.method()));
  await expect(queued(page)).toHaveCount(2);
  expect((await ownWeighIns(demo, 'athlete'))[0]?.openings).toEqual([]);
  await queued(page).last().click();
  await expect(scalePhoto(page)).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Approve').click();
  await expect(toastOf(page, 'The server cannot be reached.')).toBeVisible();
  await Promise.all([
    page.waitForResponse(/\/api\/review\/weigh-ins\?/),
    page.context().setOffline(false),
  ]);
  await button(page, 'Approve').click();
  await expect(queued(page)).toHaveCount(1);
  expect(reads).toEqual(['GET', 'GET', 'POST', 'POST']);
});

test('a reviewer is told when another decided first', async ({ demo, openAs }) => {
  const { id } = await sendWeighIn(demo, 'athlete', 79);
  const page = await openAs('reviewer');
  await page.goto(`/review/weigh-ins/${id}`);
  await button(page, 'Reject').click();
  await page.getByLabel('Reason').fill('Blurred.');
  await dataOf(
    demo.api('reviewer').POST('/api/review/weigh-ins/{id}/approve', { params: { path: { id } } }),
  );
  await button(page, 'Reject weigh-in').click();

  await expect(page.getByText('Another reviewer decided first')).toBeVisible();
  await expect(button(page, 'Revoke approval')).toBeVisible();
  await reviewScreen(page, 'review-too-late');
  expect((await ownWeighIns(demo, 'athlete'))[0]?.state).toBe('approved');
});

test('revoking an approval voids the scores that used it', async ({ demo, openAs }) => {
  const page = await openAs('reviewer');
  await page.goto('/review/weigh-ins');
  await page.getByRole('tab', { name: 'Approved' }).click();
  const approval = page.getByRole('button', { name: 'Jonas Weber Valid until' });
  await expect(approval).toBeVisible();
  await reviewScreen(page, 'review-approved');
  await approval.click();
  await button(page, 'Revoke approval').click();
  await page.getByLabel('Reason').fill('Approved by mistake.');
  await button(page, 'Revoke and void scores').click();

  await expect(queued(page)).toHaveCount(2);
  expect((await ladderOf(demo, 'rival', ROW_2000_PTW)).myEntry?.bestScore).toBeNull();
});

test('a gym admin reviews the gym’s weigh-ins on the same screens', async ({ openAs }) => {
  const page = await openAs('gymAdmin');
  await page.getByRole('tab', { name: 'Profile, 2 waiting for you' }).click();
  await button(page, 'Gyms 2 waiting').click();
  await expect(page.getByRole('img', { name: '2 waiting' })).toBeVisible();
  await button(page, 'Manage Harbour Rowing Club').click();
  await button(page, 'Review weigh-ins 1 waiting').click();
  await expect(queued(page)).toHaveText([/Ingrid Solheim/]);
  await queued(page).click();
  await expect(page.getByText('No earlier approval here')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await reviewScreen(page, 'review-queue-empty');
  await page.goBack();
  await expect(button(page, 'Review weigh-ins')).toBeVisible();
});
