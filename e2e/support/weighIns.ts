import { expect, type Page } from '@playwright/test';
import { drawScalePhoto } from '../../server/src/demo/scalePhoto';
import { dataOf, type Demo, type Persona } from './demo';
import { button } from './ladders';

export const ROW_2000_PTW = { machine: 'row', eventValue: 2000, type: 'ptw' } as const;

export const ownWeighIns = async (demo: Demo, persona: Persona) =>
  (await dataOf(demo.api(persona).GET('/api/weigh-ins'))).weighIns;

/** Through the API, to the platform unless a gym is given. */
export async function sendWeighIn(
  demo: Demo,
  persona: Persona,
  weightKg: number,
  gymId: string | null = null,
) {
  const { code: dayCode } = await dataOf(demo.api(persona).POST('/api/weigh-ins/code'));
  const body = { gymId, weightKg, dayCode, photoBase64: await drawScalePhoto(weightKg, dayCode) };
  return dataOf(demo.api(persona).POST('/api/weigh-ins', { body }));
}

/** Reads a large code from its spoken label, such as "Invite code: H A R B 2 R". */
export async function shownCode(page: Page, label: 'Code of the day' | 'Invite code') {
  const spoken = await page.getByRole('img', { name: `${label}:` }).getAttribute('aria-label');
  return String(spoken).replace(`${label}:`, '').replaceAll(' ', '');
}

export const scalePhoto = (page: Page) => page.getByRole('img', { name: 'Photo of the scale' });
export const weightField = (page: Page) => page.getByLabel('Weight on the display');

/** In a browser, the camera is a file chooser. */
export async function answerCamera(page: Page, buffer: Buffer) {
  const [camera] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^(Take|Retake) photo$/ }).click(),
  ]);
  await camera.setFiles({ name: 'scale.jpg', mimeType: 'image/jpeg', buffer });
}

/** Photographs a scale beside the code that Weigh-in shows, and returns that code. */
export async function photographScale(page: Page, weightKg: number) {
  const code = await shownCode(page, 'Code of the day');
  await answerCamera(page, Buffer.from(await drawScalePhoto(weightKg, code), 'base64'));
  await expect(button(page, 'Retake photo')).toBeEnabled();
  return code;
}
