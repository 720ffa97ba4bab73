import type { Page } from '@playwright/test';
import { differenceCiede2000 } from 'culori';
import { differenceBy, sumBy } from 'es-toolkit';
import sharp from 'sharp';

import { getSignedArea, isInsideRing } from '@grid/polyline';

import { createRandomMap, waitForViewer } from '../../dev/browser/createMap';
import {
  dragSeaLevel,
  openCountryRename,
  openEditRegions,
  openSeaLevel,
  selectUnit,
  tapMap,
} from '../../dev/browser/editMap';
import { dragFinger, pinchFingers, type ScreenPoint } from '../../dev/browser/gestures';
import { closeSheet } from '../../dev/browser/viewer';
import { exportJson } from './exportJson';
import { expect, test } from './fixtures';

async function restartAndOpenMap(page: Page) {
  await page.reload();
  await page.getByTestId('map-card').click();
}

async function getMeanColor(page: Page, { x, y }: ScreenPoint) {
  const patch = await page.screenshot({ clip: { x: x - 4, y: y - 4, width: 8, height: 8 } });
  const [r, g, b] = (await sharp(patch).stats()).channels.map(({ mean }) => mean / 255);
  return { mode: 'rgb', r, g, b } as const;
}

const listProvinces = ({ nations }) => nations.flatMap(({ provinces }) => provinces);
const listPolygons = ({ nations }) => nations.flatMap(({ polygons }) => polygons);
const getLandArea = (data) => Math.abs(sumBy(listPolygons(data).flat(), getSignedArea));
const listCountyIds = (data) =>
  listProvinces(data)
    .flatMap(({ commanderies }) => commanderies.flatMap(({ countyIds }) => countyIds))
    .sort();

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createRandomMap(page);
});

test('+100 m with Re-place shrinks the coast, leaves no settlement at sea and keeps a renamed nation', async ({
  page,
}) => {
  await openCountryRename(page);
  await page.getByTestId('rename-name').fill('Eldmere');
  await page.getByTestId('rename-save').click();
  await expect(page.getByTestId('card-title')).toHaveText('Eldmere');
  await closeSheet(page);
  const before = await exportJson(page);

  await openSeaLevel(page);
  await dragSeaLevel(page, 100);
  await expect(page.getByTestId('sea-level-change')).toHaveText('+100 m');
  await page.getByTestId('sea-level-regenerate').click();
  await page.getByTestId('sea-level-apply').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    'The one place you renamed or edited is kept.',
  );
  await page.getByTestId('dialog-choice-0').click();
  await expect(page.getByText('The sea rose 100 m')).toBeVisible();

  const after = await exportJson(page);
  const isOnLand = ({ x, y }) =>
    listPolygons(after).some(([exterior]) => isInsideRing([x, y], exterior));
  expect(after.map.seaLevel).toBe(100);
  expect(getLandArea(after)).toBeLessThan(getLandArea(before));
  expect(after.cities.filter((city) => city.isFlooded || !isOnLand(city))).toEqual([]);
  expect(after.nations.map(({ name }) => name)).toContain('Eldmere');
});

test('a removed province’s counties join its neighbours; Undo restores it, and Done survives a restart', async ({
  page,
}) => {
  const before = await exportJson(page);
  await openEditRegions(page);
  const point = await selectUnit(page, 'province', 'remove');
  const hint = await page.getByTestId('regions-hint').innerText();
  const [, name] = /^Tap (.+) again/.exec(hint);
  await tapMap(page, point);
  await expect(page.getByTestId('regions-feedback')).toContainText(`Removed ${name}.`);

  await page.getByTestId('regions-undo').click();
  await tapMap(page, point);
  await expect(page.getByTestId('regions-hint')).toHaveText(hint);

  await tapMap(page, point);
  await page.getByTestId('regions-done').click();
  await expect(page.getByText('Edits saved')).toBeVisible();
  await restartAndOpenMap(page);
  await waitForViewer(page);
  const after = await exportJson(page);
  expect(differenceBy(listProvinces(before), listProvinces(after), ({ id }) => id)).toMatchObject([
    { name },
  ]);
  expect(listCountyIds(after)).toEqual(listCountyIds(before));
});

test('a province that splits off appears in the Political style with its own colour', async ({
  page,
}) => {
  await openEditRegions(page);
  const point = await selectUnit(page, 'province', 'split');
  await tapMap(page, point);
  const [, name] = /split off as (.+?)\./.exec(
    await page.getByTestId('regions-feedback').innerText(),
  );
  await page.getByTestId('regions-done').click();
  const { nations } = await exportJson(page);
  const { color } = nations.find((nation) => nation.name === name);
  expect(nations.filter((nation) => nation.color === color)).toHaveLength(1);

  const getColorError = async () => differenceCiede2000()(await getMeanColor(page, point), color);
  const errorAfterSplit = await getColorError();
  await page.getByTestId('toolbar-info').click();
  await page.getByTestId('undo-last-change').click();
  await closeSheet(page);
  await expect.poll(getColorError).toBeGreaterThan(errorAfterSplit + 5);
});

test('a brush stroke is one edit, which survives a kill and is offered for saving on Back', async ({
  page,
}) => {
  await openEditRegions(page);
  const point = await selectUnit(page, 'commandery', 'paint');
  await dragFinger(
    page,
    [0, 30, 60, 90].map((offset) => ({ x: point.x + offset, y: point.y })),
  );
  await expect(page.getByTestId('regions-undo')).toBeEnabled();
  // Two fingers move the view and paint nothing.
  await pinchFingers(page, point, 2);

  await restartAndOpenMap(page);
  await expect(page.getByText('Restored 1 unfinished edit')).toBeVisible();
  await page.getByTestId('regions-back').click();
  await page.getByRole('button', { name: 'Finish and save' }).click();
  await expect(page.getByText('Edits saved')).toBeVisible();
  await expect(page.getByTestId('regions-map')).toBeHidden();
});
