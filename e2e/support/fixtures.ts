import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { runCommand, runServer } from '../../server/test/support/command';
import { startDemo, type Demo, type Persona } from './demo';

export { expect };
export { dataOf } from './demo';
export { reviewScreen } from './reviewScreen';

/** Runs before the app loads, to add a script or a clock to the page. */
type Prepare = (page: Page) => Promise<unknown>;

interface Fixtures {
  /** A demo server of this test's own. */
  demo: Demo;
  /** The real server on an empty data directory. */
  server: {
    url: string;
    restart: () => Promise<void>;
    resetLink: (email: string) => Promise<string>;
  };
  /** Opens the app in a browser profile of its own, as on another phone. */
  openPhone: (url: string, prepare?: Prepare) => Promise<Page>;
  /** Opens the demo on a new phone and signs in as a persona. */
  openAs: (persona: Persona, prepare?: Prepare) => Promise<Page>;
}

export const openTab = (page: Page, name: 'Ladders' | 'Challenges' | 'Profile') =>
  page.getByRole('tab', { name }).click();

export async function pickPersona(page: Page, persona: Persona) {
  const name = new RegExp(`^${persona.replace(/[A-Z]/, ' $&')}$`, 'i');
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}

export const test = base.extend<Fixtures>({
  async demo({}, use) {
    const demo = await startDemo();
    await use(demo);
    await demo.stop();
  },

  async server({}, use) {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'erg-ladder-'));
    let running = await runServer('serve', { DATA_DIR });
    const { url } = running;
    async function restart() {
      await running.stop();
      running = await runServer('serve', { DATA_DIR, PORT: new URL(url).port });
    }
    const resetLink = async (email: string) =>
      (await runCommand(['reset-link', email], { DATA_DIR })).stdout;
    await use({ url, restart, resetLink });
    await running.stop();
    await rm(DATA_DIR, { recursive: true });
  },

  async openPhone({ browser }, use) {
    const phones: BrowserContext[] = [];
    const crashes: Error[] = [];
    await use(async (url, prepare) => {
      const phone = await browser.newContext({ baseURL: url });
      phones.push(phone);
      const page = await phone.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await prepare?.(page);
      await page.goto(url);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },

  async openAs({ demo, openPhone }, use) {
    await use(async (persona, prepare) => {
      const page = await openPhone(demo.url, prepare);
      await pickPersona(page, persona);
      return page;
    });
  },
});
