import type { Page } from '@playwright/test';
import { intersectionBy } from 'es-toolkit';

import {
  createPlanet,
  dragOnPlanet,
  NEW_FRAME_WIDTH,
  pressCameraControl,
  returnToPlanet,
  submitFrame,
  tapPlanet,
} from '../../dev/browser/createPlanet';
import { closeSheet } from '../../dev/browser/viewer';
import { downloadExport, expect, test } from './fixtures';

async function exportJson(page: Page) {
  await page.getByTestId('toolbar-export').click();
  await page.getByTestId('export-format-json').click();
  const { bytes } = await downloadExport(page.getByTestId('export-share'));
  await closeSheet(page);
  return JSON.parse(bytes.toString());
}

test('two adjacent regions of a planet share their nations', async ({ page }) => {
  test.slow();
  await page.goto('/');
  await createPlanet(page);
  await pressCameraControl(page, 'planet-newRegion');
  await expect(page.getByTestId('frame-size')).toHaveText('2,400 × 1,800 km');
  await submitFrame(page);
  const first = await exportJson(page);
  await returnToPlanet(page);

  await test.step('a tap beside the region snaps the frame to its edge', async () => {
    await tapPlanet(page, -0.8 * NEW_FRAME_WIDTH);
    await expect(page.getByTestId('frame-status-snapped')).toBeVisible();
  });

  await test.step('a corner pulled over the region makes a larger frame that overlaps', async () => {
    const corner = { x: NEW_FRAME_WIDTH / 2, y: (3 * NEW_FRAME_WIDTH) / 8 };
    await dragOnPlanet(page, corner, { x: corner.x + 40, y: corner.y + 30 });
    await expect(page.getByTestId('frame-size')).toHaveText(/^(2,9|3,[01])\d\d × /);
    await expect(page.getByTestId('frame-status-overlapping')).toContainText(first.map.name);
  });

  await test.step("on the flat map, a dragged frame snaps back to the region's size", async () => {
    await pressCameraControl(page, 'planet-projection');
    await dragOnPlanet(page, { x: 20, y: 15 }, { x: -20, y: 0 });
    await expect(page.getByTestId('frame-size')).toHaveText('2,400 × 1,800 km');
  });

  await submitFrame(page);
  const second = await exportJson(page);
  const [nation] = intersectionBy(first.nations, second.nations, ({ id }) => id);
  expect(second.nations).toContainEqual(
    expect.objectContaining({ name: nation.name, color: nation.color }),
  );

  await test.step('a nation renamed in one region is renamed in the other', async () => {
    await page.getByTestId('open-search').click();
    await page.getByTestId('search-field').fill(nation.name);
    await page.getByTestId('country-row').first().click();
    await page.getByTestId('card-rename').click();
    await page.getByTestId('rename-name').fill('Vessary');
    await page.getByTestId('rename-save').click();
    await expect(page.getByTestId('card-title')).toHaveText('Vessary');
    await returnToPlanet(page);
    await expect(page.getByText('2 regions')).toBeVisible();

    await tapPlanet(page);
    const reopened = await exportJson(page);
    expect(reopened.map.name).toBe(first.map.name);
    expect(reopened.nations).toContainEqual(
      expect.objectContaining({ id: nation.id, name: 'Vessary' }),
    );
  });
});
