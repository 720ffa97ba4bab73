import type { Page } from '@playwright/test';
import { maxBy } from 'es-toolkit';

import { createRandomMap } from '../../dev/browser/createMap';
import { pinchFingers, type ScreenPoint } from '../../dev/browser/gestures';
import {
  chooseStyle,
  closeSheet,
  findSelection,
  goToSettlement,
  waitForCamera,
} from '../../dev/browser/viewer';
import { exportJson } from './exportJson';
import { expect, test } from './fixtures';

/** The four places where a settlement's name can lie, beyond the reach of its symbol. In points. */
const LABEL_OFFSETS = [
  [26, 0],
  [-26, 0],
  [18, -12],
  [18, 12],
];
/** Each step enters the next zoom level at its near end, where names have the most room. */
const ZOOM_OUT_FACTOR = 0.6;

async function tapAndWait(page: Page, { x, y }: ScreenPoint) {
  await page.touchscreen.tap(x, y);
  await waitForCamera(page);
}

/** Whether `name` is drawn beside the point, judged by the rename sheet that a tap on it opens. */
async function isLabelBeside(page: Page, { x, y }: ScreenPoint, name: string) {
  for (const [offsetX, offsetY] of LABEL_OFFSETS) {
    await tapAndWait(page, { x: x + offsetX, y: y + offsetY });
    const [field] = await page.getByRole('dialog').getByRole('textbox').all();
    const tappedName = await field?.inputValue();
    if (await page.getByRole('dialog').isVisible()) await closeSheet(page);
    if (tappedName === name) return true;
  }
  return false;
}

test('acceptance 6: Geology shows deposits, and a tapped mine town lists its own', async ({
  page,
}) => {
  await page.goto('/');
  await createRandomMap(page);
  const { cities } = await exportJson(page);
  const town = cities.find(({ kind, depositIds }) => kind === 'town' && depositIds.length > 0);
  await chooseStyle(page, 'geology');
  const townPoint = await goToSettlement(page, town.name);
  await closeSheet(page);

  await tapAndWait(page, townPoint);
  await expect(page.getByTestId('card-title')).toHaveText(town.name);
  await expect(page.getByText('Linked deposits')).toBeVisible();
  await expect(page.getByTestId('deposit-row')).toHaveCount(town.depositIds.length);

  // Only a symbol that is drawn can be tapped.
  await page.getByTestId('deposit-row').first().click();
  const depositPoint = await findSelection(page);
  await closeSheet(page);
  await tapAndWait(page, depositPoint);
  await expect(page.getByTestId('card-title')).toHaveText(/^(Gold|Silver|Iron|Gems)$/);
});

test('acceptance 7: a village is named only at the detail and village levels', async ({ page }) => {
  await page.goto('/');
  await createRandomMap(page);
  const { cities } = await exportJson(page);
  const villages = cities.filter(({ kind }) => kind === 'village');
  const village = maxBy(villages, ({ population }) => population);
  const point = await goToSettlement(page, village.name);
  await closeSheet(page);

  const isNamedByLevel: Record<string, boolean> = {};
  while (!('Overview' in isNamedByLevel)) {
    const level = await page.getByTestId('zoom-level').innerText();
    isNamedByLevel[level] ??= await isLabelBeside(page, point, village.name);
    await pinchFingers(page, point, ZOOM_OUT_FACTOR);
    await waitForCamera(page);
  }
  expect(isNamedByLevel).toEqual({ Village: true, Detail: true, Regional: false, Overview: false });
});
