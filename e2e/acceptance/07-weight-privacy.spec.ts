import { dataOf, expect, test } from '../support/fixtures';
import { ladderOf, openChallenge, openLadder, rankRow } from '../support/ladders';
import { ownWeighIns, ROW_2000_PTW, scalePhoto } from '../support/weighIns';

const WEIGHT_OR_PHOTO = /weightKg|Base64/;

test('7. Weight privacy', async ({ demo, openAs }) => {
  const [weighIn] = await ownWeighIns(demo, 'athlete');
  const { id: ladderId, myEntry } = await ladderOf(demo, 'athlete', ROW_2000_PTW);
  if (!weighIn || !myEntry?.bestScore) throw new Error('The demo athlete has no W/kg score.');
  expect(weighIn).toMatchObject({ weightKg: 80, hasPhoto: true });
  const score = `${myEntry.bestScore.toFixed(2)} W/kg`;

  // The stranger has raced the athlete on this ladder, so sees as much as any athlete can.
  const page = await openAs('stranger');
  await openLadder(page, 'Row 2000 m Power-to-Weight');
  await expect(rankRow(page, myEntry.rank)).toContainText(score);
  await expect(page.getByText(/\d kg|\d W$|\d:\d\d\.\d/).filter({ visible: true })).toHaveCount(0);

  for (const [path, refusal] of [
    [`/weigh-in/${weighIn.id}`, 'This weigh-in is gone'],
    [`/review/weigh-ins/${weighIn.id}`, 'This could not be loaded'],
  ] as const) {
    await page.goto(path);
    await expect(page.getByText(refusal)).toBeVisible();
    await expect(page.getByText('80.0')).toHaveCount(0);
    await expect(scalePhoto(page)).toHaveCount(0);
  }

  await page.goto('/');
  await openChallenge(page, 'History', 'Power-to-Weight');
  const theirPiece = page.getByRole('heading', { name: 'Their piece' }).locator('..');
  await expect(theirPiece).toContainText('7 of 7 checks passed');
  await expect(theirPiece).not.toContainText(/\d[.:]\d/);
  await expect(page.getByText('80.0')).toHaveCount(0);

  const params = { path: { id: weighIn.id } };
  for (const persona of ['stranger', 'rival', 'gymAdmin'] as const) {
    const api = demo.api(persona);
    const photo = await api.GET('/api/weigh-ins/{id}/photo', { params });
    const claim = await api.GET('/api/review/weigh-ins/{id}', { params });
    expect([photo.response.status, claim.response.status]).toEqual([404, 404]);
    expect((await api.GET('/api/review/weigh-ins')).response.status).toBe(403);
    expect((await ownWeighIns(demo, persona)).map(({ id }) => id)).not.toContain(weighIn.id);

    const standings = await dataOf(
      api.GET('/api/ladders/{id}/standings', { params: { path: { id: ladderId } } }),
    );
    expect(JSON.stringify(standings)).not.toMatch(WEIGHT_OR_PHOTO);
    expect(standings.rows.find(({ entryId }) => entryId === myEntry.id)).toEqual({
      entryId: myEntry.id,
      rank: myEntry.rank,
      name: expect.stringMatching(/^Athlete-\d+$/),
      ageGroup: '40-49',
      score: myEntry.bestScore,
    });
  }
  expect((await fetch(`${demo.url}/api/weigh-ins/${weighIn.id}/photo`)).status).toBe(401);

  // A time gives watts, and watts over W/kg is the weight.
  const challengeId = new URL(page.url()).pathname.replace('/challenges/', '');
  const { target } = await dataOf(
    demo.api('stranger').GET('/api/challenges/{id}', { params: { path: { id: challengeId } } }),
  );
  expect(target.result).toMatchObject({ score: expect.any(Number), figures: null });
});
