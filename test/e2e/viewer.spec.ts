import type { Page } from '@playwright/test';
import { maxBy } from 'es-toolkit';

import { pinchFingers, type ScreenPoint } from '../../dev/browser/gestures';
import {
  chooseStyle,
  closeSheet,
  findSelection,
  goToSettlement,
  waitForCamera,
} from '../../dev/browser/viewer';
import { generateTestMap } from '../fixtures/generateTestMap';
import { expect, shareScenario, test } from './fixtures';
import { openTestMap } from './storedLibrary';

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

test.describe('acceptance 6: in Geology', () => {
  const scenario = shareScenario(async (page) => {
    const { settlements } = generateTestMap().politics;
    const town = settlements.find(
      ({ kind, depositIds }) => kind === 'town' && depositIds.length > 0,
    );
    await openTestMap(page);
    await chooseStyle(page, 'geology');
    const townPoint = await goToSettlement(page, town.name);
    await closeSheet(page);
    await tapAndWait(page, townPoint);
    await page.getByTestId('card-title').getByText(town.name).waitFor();
    return { town };
  });

  test('a tapped mine town lists its linked deposits', async () => {
    const { page, town } = scenario;
    await expect(page.getByTestId('deposit-row')).toHaveCount(town.depositIds.length);
  });

  test('a deposit is shown, so that it can be tapped', async () => {
    const { page } = scenario;
    await page.getByTestId('deposit-row').first().click();
    const depositPoint = await findSelection(page);
    await closeSheet(page);
    await tapAndWait(page, depositPoint);
    await expect(page.getByTestId('card-title')).toHaveText(/^(Gold|Silver|Iron|Gems)$/);
  });
});

test('acceptance 7: a village is named only at the detail and village levels', async ({ page }) => {
  await openTestMap(page);
  const villages = generateTestMap().politics.settlements.filter(({ kind }) => kind === 'village');
  const village = maxBy(villages, ({ population }) => population);
  const point = await goToSettlement(page, village.name);
  await closeSheet(page);

  const readLevel = () => page.getByTestId('zoom-level').innerText();
  const isNamedByLevel = { [await readLevel()]: await isLabelBeside(page, point, village.name) };
  while (!('Overview' in isNamedByLevel)) {
    await pinchFingers(page, point, ZOOM_OUT_FACTOR);
    await waitForCamera(page);
    isNamedByLevel[await readLevel()] ??= await isLabelBeside(page, point, village.name);
  }
  expect(isNamedByLevel).toEqual({ Village: true, Detail: true, Regional: false, Overview: false });
});
