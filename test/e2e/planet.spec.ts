import { intersectionBy, meanBy } from 'es-toolkit';

import {
  createPlanet,
  dragOnPlanet,
  NEW_FRAME_WIDTH,
  pressCameraControl,
  returnToPlanet,
  submitFrame,
  tapPlanet,
} from '../../dev/browser/createPlanet';
import { exportJson } from './exportJson';
import { expect, test } from './fixtures';

test('two adjacent regions of a planet share their nations', async ({ page }) => {
  test.slow();
  await page.goto('/');
  await createPlanet(page);
  await pressCameraControl(page, 'planet-newRegion');
  await expect(page.getByTestId('frame-size')).toHaveText('2,400 × 1,800 km');
  await submitFrame(page);
  const first = await exportJson(page);
  await returnToPlanet(page);
  // The second region goes on the side, west or east, where the first one has most of its towns.
  const side = Math.sign(meanBy(first.cities, ({ x }) => x) - first.map.gridWidth / 2);

  await test.step('a tap beside the region snaps the frame to its edge', async () => {
    await tapPlanet(page, 0.8 * side * NEW_FRAME_WIDTH);
    await expect(page.getByTestId('frame-status-snapped')).toBeVisible();
  });

  await test.step('a corner pulled over the region makes a larger frame that overlaps', async () => {
    const corner = { x: (-side * NEW_FRAME_WIDTH) / 2, y: (3 * NEW_FRAME_WIDTH) / 8 };
    await dragOnPlanet(page, corner, { x: corner.x - 40 * side, y: corner.y + 30 });
    await expect(page.getByTestId('frame-size')).toHaveText(/^(2,9|3,[01])\d\d × /);
    await expect(page.getByTestId('frame-status-overlapping')).toContainText(first.map.name);
  });

  await test.step("on the flat map, a dragged frame snaps back to the region's size", async () => {
    await pressCameraControl(page, 'planet-projection');
    await dragOnPlanet(page, { x: -20 * side, y: 15 }, { x: 20 * side, y: 0 });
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

    await tapPlanet(page, -0.8 * side * NEW_FRAME_WIDTH);
    const reopened = await exportJson(page);
    expect(reopened.map.name).toBe(first.map.name);
    expect(reopened.nations).toContainEqual(
      expect.objectContaining({ id: nation.id, name: 'Vessary' }),
    );
  });
});
