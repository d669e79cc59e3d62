import type { Page } from '@playwright/test';
import type { Demo } from './demo';
import { button, ladderOf, openChallenge, ROW_2000 } from './ladders';

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

/** Opens Connect monitor for a practice piece. */
export const openPractice = (page: Page, machine: string, eventKind: string, eventValue: number) =>
  page.goto(`/connect?machine=${machine}&eventKind=${eventKind}&eventValue=${eventValue}`);

/** Opens Connect monitor for a time trial by the demo's athlete. */
export async function openTimeTrial(page: Page, demo: Demo, kind = ROW_2000) {
  const { id } = await ladderOf(demo, 'athlete', kind);
  await page.goto(`/connect?ladderId=${id}`);
}

/** Opens Connect monitor for the accepted challenge that the demo's athlete has yet to race. */
export async function openSkiChallenge(page: Page) {
  await openChallenge(page, 'Outgoing', 'Ski 1000 m');
  await button(page, 'Race').click();
  await button(page, 'Find monitor').waitFor();
}

/** All but stops the page's clock during `work`, so that a slow machine cannot lose a countdown. */
export async function withClockHeld(page: Page, work: () => Promise<unknown>) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  let isWorking = true;
  const worked = work().finally(() => (isWorking = false));
  // Layout and axe both wait on timers, so the clock still creeps.
  const crept = (async () => {
    while (isWorking) {
      await page.clock.runFor(1);
      await page.waitForTimeout(20);
    }
  })();
  await Promise.all([worked, crept]);
  await page.clock.resume();
}
