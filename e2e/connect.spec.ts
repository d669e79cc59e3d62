import { pickMonitor, racePiece, withMonitor } from './support/bluetooth';
import { expect, reviewScreen, test } from './support/fixtures';

const PRACTICE = '/connect?machine=row&eventKind=distance&eventValue=500';

test('a piece raced through Web Bluetooth passes every check', async ({ openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await page.goto(PRACTICE);
  await expect(page.getByRole('heading', { name: 'Row 500 m' })).toBeVisible();
  await reviewScreen(page, 'connect-practice');
  await racePiece(page, { elapsedSec: 98.4 });
  await expect(page.getByText('1:38.4').first()).toBeVisible();
  await expect(page.getByText(/passed checks/i).first()).toBeVisible();
});

test('a ski erg is refused for a rowing event', async ({ openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await page.goto(PRACTICE);
  await pickMonitor(page, { machine: 'ski' });
  await expect(page.getByText('This is the wrong machine')).toBeVisible();
});

test('a browser without Web Bluetooth says so', async ({ openAs }) => {
  const page = await openAs('athlete', (fresh) =>
    fresh.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'bluetooth')),
  );
  await page.goto(PRACTICE);
  await expect(page.getByText('This browser cannot use Bluetooth')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find monitor' })).toHaveCount(0);
});

test('an empty chooser, a refusal and full storage are explained before the start', async ({
  openAs,
}) => {
  const page = await openAs('athlete', withMonitor);
  await page.evaluate(() => localStorage.setItem('filler', 'x'.repeat(5_050_000)));
  await page.goto(PRACTICE);
  await expect(page.getByText('There is no room to save a race')).toBeVisible();
  for (const [refusal, text] of [
    ['SecurityError', 'Allow Bluetooth'],
    ['NotFoundError', 'No monitor found yet'],
  ] as const) {
    await page.evaluate((name) => void (standIn.refusal = name), refusal);
    await pickMonitor(page);
    await expect(page.getByText(text)).toBeVisible();
  }
  await reviewScreen(page, 'connect-problems');

  await pickMonitor(page);
  await page.getByRole('button', { name: 'Race anyway' }).click();
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
});
