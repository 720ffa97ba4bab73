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

/** Lands on a settlement's name, beyond the reach of its symbol. In points. */
const LABEL_OFFSET = 26;
/** Less than the span of any zoom level, so that none is skipped. */
const ZOOM_OUT_FACTOR = 0.4;

async function tapAndWait(page: Page, { x, y }: ScreenPoint) {
  await page.touchscreen.tap(x, y);
  await waitForCamera(page);
}

/** The name that is drawn beside `point`, read from the rename sheet that a tap on it opens. */
async function readLabelBeside(page: Page, { x, y }: ScreenPoint) {
  for (const offset of [LABEL_OFFSET, -LABEL_OFFSET]) {
    await tapAndWait(page, { x: x + offset, y });
    const [field] = await page.getByRole('dialog').getByRole('textbox').all();
    const name = await field?.inputValue();
    if (await page.getByRole('dialog').isVisible()) await closeSheet(page);
    if (name) return name;
  }
  return undefined;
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
    isNamedByLevel[level] ??= (await readLabelBeside(page, point)) === village.name;
    await pinchFingers(page, point, ZOOM_OUT_FACTOR);
    await waitForCamera(page);
  }
  expect(isNamedByLevel).toEqual({ Village: true, Detail: true, Regional: false, Overview: false });
});
