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
import { exportJson } from './downloads';
import { expect, shareScenario, test } from './fixtures';

// These tests follow one user, so each starts where the one before it ends.
test.describe('a planet with one region', () => {
  const scenario = shareScenario(async (page) => {
    await page.goto('/');
    await createPlanet(page);
    await pressCameraControl(page, 'planet-newRegion');
    await submitFrame(page);
    const first = await exportJson(page);
    await returnToPlanet(page);
    // The second region goes on the side, west or east, where the first one has most of its towns.
    return { first, side: Math.sign(meanBy(first.cities, ({ x }) => x) - first.map.gridWidth / 2) };
  });

  test('a tap beside the region snaps a frame to its edge', async () => {
    const { page, side } = scenario;
    await tapPlanet(page, 0.8 * side * NEW_FRAME_WIDTH);
    await expect(page.getByTestId('frame-status-snapped')).toBeVisible();
  });

  test('a frame whose corner is pulled over the region names it as overlapping', async () => {
    const { page, side, first } = scenario;
    const corner = { x: (-side * NEW_FRAME_WIDTH) / 2, y: (3 * NEW_FRAME_WIDTH) / 8 };
    await dragOnPlanet(page, corner, { x: corner.x - 40 * side, y: corner.y + 30 });
    await expect(page.getByTestId('frame-status-overlapping')).toContainText(first.map.name);
  });

  test("a frame that is dragged on the flat map snaps back to the region's size", async () => {
    const { page, side } = scenario;
    await pressCameraControl(page, 'planet-projection');
    await dragOnPlanet(page, { x: -20 * side, y: 15 }, { x: 20 * side, y: 0 });
    await expect(page.getByTestId('frame-size')).toHaveText('2,400 × 1,800 km');
  });

  test('the adjacent region shares a nation, with its name and colour', async () => {
    const { page, first } = scenario;
    await submitFrame(page);
    const second = await exportJson(page);
    const getKey = ({ id, name, color }) => [id, name, color].join();
    expect(intersectionBy(first.nations, second.nations, getKey)).not.toHaveLength(0);
  });

  test('a tap on the first region opens it', async () => {
    const { page, side, first } = scenario;
    await returnToPlanet(page);
    await tapPlanet(page, -0.8 * side * NEW_FRAME_WIDTH);
    await expect(page.getByTestId('status-card').filter({ visible: true })).toContainText(
      first.map.name,
    );
  });
});
