import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

const LOOKS = [
  { colorScheme: 'light', width: 390 },
  { colorScheme: 'dark', width: 390 },
  { colorScheme: 'light', width: 320 },
  { colorScheme: 'dark', width: 320 },
] as const;
const HEIGHT = 844;
const GAP = 12;
const SETTLE_MS = 350;

/** Text that runs off the side, unless it sits in a row that scrolls, or that ends in "…". */
const clippedTexts = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
      .filter((text) => {
        const { left, right, width } = text.getBoundingClientRect();
        if (width === 0 || scrollsSideways(text)) return false;
        return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.innerText);
  });

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function saveSheet(shots: Buffer[], folder: string, name: string) {
  let left = 0;
  const placed = LOOKS.map(({ width }, index) => {
    left += width + GAP;
    return { input: shots[index], top: 0, left: left - width - GAP };
  });
  await mkdir(folder, { recursive: true });
  await sharp({ create: { width: left - GAP, height: HEIGHT, channels: 3, background: '#888' } })
    .composite(placed)
    .toFile(join(folder, `${name}.png`));
}

/**
 * Checks the screen for serious axe violations and clipped text, in light and dark, at 390 and 320
 * points wide. With SHOTS_DIR set it also saves the four looks side by side.
 */
export async function reviewScreen(page: Page, name: string) {
  const folder = process.env.SHOTS_DIR;
  const viewport = page.viewportSize();
  const shots: Buffer[] = [];
  for (const { colorScheme, width } of LOOKS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: HEIGHT });
    await page.waitForTimeout(SETTLE_MS);
    const look = `${name}, ${colorScheme}, ${width} wide`;
    // A long list takes its new width a few frames after the window.
    await expect.poll(() => clippedTexts(page), `clipped text in ${look}`).toEqual([]);
    if (folder) shots.push(await page.screenshot());
    if (width === 390) expect.soft(await seriousViolations(page), `axe on ${look}`).toEqual([]);
  }
  if (folder) await saveSheet(shots, folder, name);
  await page.emulateMedia({ colorScheme: 'light' });
  if (viewport) await page.setViewportSize(viewport);
}
