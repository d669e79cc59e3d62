import { racePiece, withMonitor } from '../support/bluetooth';
import { expect, test } from '../support/fixtures';
import { button, openLadder, ownRow } from '../support/ladders';

test('6. W/kg formula', async ({ openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await openLadder(page, 'Row 2000 m Power-to-Weight');
  await expect(ownRow(page)).not.toContainText('4.00');
  await button(page, 'Time trial').click();

  await racePiece(page, { watts: 320 });

  // The monitor times to a tenth of a second, and 6:52.1 is the nearest time to 320 W.
  await expect(page.getByText('320.1 W ÷ 80.0 kg = 4.00 W/kg')).toBeVisible();
  await button(page, 'Done').click();
  await expect(ownRow(page)).toContainText('4.00 W/kg');
});
