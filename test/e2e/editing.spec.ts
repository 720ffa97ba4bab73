import type { Page } from '@playwright/test';
import { differenceCiede2000 } from 'culori';
import { range, sumBy } from 'es-toolkit';
import sharp from 'sharp';

import { getSignedArea, isInsideRing } from '@grid/polyline';
import { getUnitBorders } from '@model/adjacency';
import { getUnitCountyIds } from '@model/ownership';

import { waitForViewer } from '../../dev/browser/createMap';
import {
  dragSeaLevel,
  finishEdits,
  openCountryRename,
  openEditRegions,
  openSeaLevel,
  selectUnit,
  tapMap,
} from '../../dev/browser/editMap';
import { dragFinger, pinchFingers } from '../../dev/browser/gestures';
import { waitForStoredFile } from '../../dev/browser/library';
import { closeSheet, waitForCamera } from '../../dev/browser/viewer';
import { generateTestMap } from '../fixtures/generateTestMap';
import { exportJson } from './downloads';
import { expect, shareScenario, test } from './fixtures';
import { openTestMap } from './storedLibrary';

/** In CIEDE2000 units. Relief shading moves a nation's pixels by about this much. */
const MAX_COLOR_DIFFERENCE = 4;
/** Fewer pixels than any province covers on the screen. */
const MIN_PROVINCE_PIXEL_COUNT = 200;

async function restartAndOpenMap(page: Page) {
  await page.reload();
  await page.getByTestId('map-card').click();
}

async function countPixelsOfColor(screenshot: Buffer, color: string) {
  const pixels = await sharp(screenshot).removeAlpha().raw().toBuffer();
  const getDifference = differenceCiede2000();
  return range(0, pixels.length, 3).filter((offset) => {
    const [r, g, b] = Array.from(pixels.subarray(offset, offset + 3), (value) => value / 255);
    return getDifference({ mode: 'rgb', r, g, b }, color) < MAX_COLOR_DIFFERENCE;
  }).length;
}

const listProvinces = ({ nations }) => nations.flatMap(({ provinces }) => provinces);
const listPolygons = ({ nations }) => nations.flatMap(({ polygons }) => polygons);

test.describe('acceptance 8: sea level +100 m with Re-place', () => {
  const scenario = shareScenario(async (page) => {
    await openTestMap(page);
    await openCountryRename(page);
    await page.getByTestId('rename-name').fill('Eldmere');
    await page.getByTestId('rename-save').click();
    await page.getByTestId('card-title').getByText('Eldmere').waitFor();
    await closeSheet(page);

    await openSeaLevel(page);
    await dragSeaLevel(page, 100);
    await page.getByTestId('sea-level-change').getByText('+100 m').waitFor();
    await page.getByTestId('sea-level-regenerate').click();
    await page.getByTestId('sea-level-apply').click();
    await page.getByTestId('dialog-choice-0').click();
    await page.getByTestId('sea-level-apply').waitFor({ state: 'detached' });
    return { data: await exportJson(page) };
  });

  test('shrinks the land to the cells above 100 m', () => {
    const { elevation } = generateTestMap().terrain.layers;
    const expectedArea = elevation.filter((height) => height > 100).length;
    const landArea = sumBy(listPolygons(scenario.data).flat(), getSignedArea);
    expect(landArea / expectedArea).toBeCloseTo(1, 2);
  });

  test('leaves no settlement at sea', () => {
    const { data } = scenario;
    const isOnLand = ({ x, y }) =>
      listPolygons(data).some(([exterior]) => isInsideRing([x, y], exterior));
    expect(data.cities.filter((city) => city.isFlooded || !isOnLand(city))).toEqual([]);
  });

  test('keeps a nation that the user renamed', () => {
    expect(scenario.data.nations.map(({ name }) => name)).toContain('Eldmere');
  });
});

test.describe('acceptance 9: a removed province', () => {
  const scenario = shareScenario(async (page) => {
    const readSelectedName = async () =>
      /^Tap (.+) again/.exec(await page.getByText(/^Tap .+ again/).innerText())[1];
    await openTestMap(page);
    await openEditRegions(page);
    const point = await selectUnit(page, 'province', 'remove');
    const removedName = await readSelectedName();
    await tapMap(page, point);
    await page.getByTestId('regions-undo').click();
    await tapMap(page, point);
    const nameAfterUndo = await readSelectedName();

    await tapMap(page, point);
    await finishEdits(page);
    await restartAndOpenMap(page);
    await waitForViewer(page);
    const removed = generateTestMap().politics.provinces.find(({ name }) => name === removedName);
    return { removed, nameAfterUndo, savedProvinces: listProvinces(await exportJson(page)) };
  });

  test('is restored by Undo', () => {
    expect(scenario.nameAfterUndo).toBe(scenario.removed.name);
  });

  test('is still absent after Done and a restart', () => {
    expect(scenario.savedProvinces.map(({ id }) => id)).not.toContain(scenario.removed.id);
  });

  test('leaves its counties to its neighbours', () => {
    const map = generateTestMap();
    const neighborBorders = getUnitBorders(map, 'province', scenario.removed.id);
    const neighborCountyIds = scenario.savedProvinces
      .filter(({ id }) => neighborBorders.has(id))
      .flatMap(({ commanderies }) => commanderies.flatMap(({ countyIds }) => countyIds));
    expect(neighborCountyIds).toEqual(
      expect.arrayContaining(getUnitCountyIds(map.politics, 'province', scenario.removed.id)),
    );
  });
});

test.describe('acceptance 10: a province that splits off', () => {
  const scenario = shareScenario(async (page) => {
    await openTestMap(page);
    await waitForCamera(page);
    const screenshotBefore = await page.screenshot();
    await openEditRegions(page);
    await tapMap(page, await selectUnit(page, 'province', 'split'));
    await finishEdits(page);
    return { screenshotBefore, colors: (await exportJson(page)).nations.map(({ color }) => color) };
  });

  test('is a new country with a colour of its own', () => {
    const colorsBefore = generateTestMap().politics.countries.map(({ color }) => color);
    expect(scenario.colors.filter((color) => !colorsBefore.includes(color))).toHaveLength(1);
  });

  test('appears in that colour in the Political style', async () => {
    const { page, screenshotBefore, colors } = scenario;
    const countBefore = await countPixelsOfColor(screenshotBefore, colors.at(-1));
    await expect
      .poll(async () => countPixelsOfColor(await page.screenshot(), colors.at(-1)))
      .toBeGreaterThan(countBefore + MIN_PROVINCE_PIXEL_COUNT);
  });
});

test.describe('the brush', () => {
  const scenario = shareScenario(async (page) => {
    await openTestMap(page);
    await openEditRegions(page);
    return { point: await selectUnit(page, 'commandery', 'paint') };
  });

  test('paints nothing under two fingers', async () => {
    const { page, point } = scenario;
    await pinchFingers(page, point, 1.5);
    await waitForCamera(page);
    await expect(page.getByTestId('regions-undo')).toBeDisabled();
  });

  test('makes one edit of a stroke, which a restart restores', async () => {
    const { page, point } = scenario;
    await dragFinger(
      page,
      [-120, -60, 0, 60, 120].map((offset) => ({ x: point.x + offset, y: point.y })),
    );
    await waitForStoredFile(page, 'operations.json');
    await restartAndOpenMap(page);
    await expect(page.getByText('Restored 1 unfinished edit')).toBeVisible();
  });
});
