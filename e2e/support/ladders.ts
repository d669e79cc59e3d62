import { randomInt, randomUUID } from 'node:crypto';
import { simulatePiece } from '@erg/core/monitor/simulator/simulatePiece';
import { packPiece } from '@erg/core/race/packedPiece';
import type { Page } from '@playwright/test';
import type { components } from '../../mobile/src/types/api.generated';
import { dataOf, type Demo, type Persona } from './demo';
import { openTab } from './fixtures';

type Schemas = components['schemas'];
type LadderKind = Pick<Schemas['Ladder'], 'machine' | 'eventValue' | 'type'>;

export const ROW_2000: LadderKind = { machine: 'row', eventValue: 2000, type: 'open' };

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const rankRow = (page: Page, rank: number) =>
  page.getByRole('button', { name: `Rank ${rank}, ` });

export const ownRow = (page: Page) => page.getByRole('button', { name: /^Rank \d+, .*, You$/ });

export const toastOf = (page: Page, text: string | RegExp) =>
  page.getByRole('alert').filter({ hasText: text });

/** From the tabs. `name` opens the row's text, as in "Row 2000 m Open". */
export async function openLadder(page: Page, name: string) {
  await openTab(page, 'Ladders');
  await page.getByRole('button', { name }).click();
}

/** From the tabs. `text` is any part of the row, such as the event. */
export async function openChallenge(
  page: Page,
  segment: 'Incoming' | 'Outgoing' | 'History',
  text: string,
) {
  await openTab(page, 'Challenges');
  await page.getByRole('tab', { name: segment }).click();
  await page.getByRole('button', { name: text }).click();
}

export async function ladderOf(demo: Demo, persona: Persona, kind = ROW_2000) {
  const { ladders } = await dataOf(demo.api(persona).GET('/api/ladders'));
  const ladder = ladders.find(
    ({ machine, eventValue, type }) =>
      machine === kind.machine && eventValue === kind.eventValue && type === kind.type,
  );
  if (!ladder) throw new Error(`${persona} sees no ladder like ${JSON.stringify(kind)}.`);
  return ladder;
}

export async function sendChallenge(demo: Demo, from: Persona, to: Persona, kind = ROW_2000) {
  const { id, myEntry } = await ladderOf(demo, to, kind);
  if (!myEntry) throw new Error(`${to} is not on that ladder.`);
  const body = { ladderId: id, targetEntryId: myEntry.id };
  return dataOf(demo.api(from).POST('/api/challenges', { body }));
}

export const acceptChallenge = (demo: Demo, persona: Persona, id: string) =>
  dataOf(demo.api(persona).POST('/api/challenges/{id}/accept', { params: { path: { id } } }));

/** Races one side of a distance challenge through the API. */
export function uploadPiece(
  demo: Demo,
  persona: Persona,
  { id, ladder }: Schemas['Challenge'],
  elapsedSec: number,
) {
  const piece = simulatePiece(ladder, { seed: randomInt(2 ** 31), elapsedSec });
  const sentAtMs = Date.now();
  const times = { sentAtMs, startedAtMs: sentAtMs - piece.phoneMs };
  return dataOf(
    demo.api(persona).PUT('/api/results/{id}', {
      params: { path: { id: randomUUID() } },
      body: { ladderId: ladder.id, challengeId: id, ...times, piece: packPiece(piece) },
    }),
  );
}
