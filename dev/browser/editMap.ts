import type { Page } from '@playwright/test';

import type { RegionTool } from '@editing/tools';
import type { UnitLevel } from '@model/politics';

import { getBoundingRect } from './elements';
import { dragFinger, type ScreenPoint } from './gestures';
import { waitForCamera } from './viewer';

/** Half the width of a slider's thumb, in points. */
const THUMB_RADIUS = 13;
/** Offsets from the middle of the screen, in points, at which a unit is looked for. */
const PROBE_OFFSETS = [
  [0, 0],
  [-60, -30],
  [60, 30],
  [60, -50],
  [-60, 50],
  [110, 0],
  [-110, 0],
];

/** Opens the Sea Level sheet and waits until it stands still. */
export async function openSeaLevel(page: Page): Promise<void> {
  await page.getByTestId('toolbar-seaLevel').click();
  await waitForCamera(page);
  await page.getByTestId('sea-level-slider').click({ trial: true });
}

/** Drags the slider to `seaLevel`, in metres from the original level. */
export async function dragSeaLevel(page: Page, seaLevel: number): Promise<void> {
  const slider = page.getByTestId('sea-level-slider');
  const box = await getBoundingRect(slider);
  const min = Number(await slider.getAttribute('aria-valuemin'));
  const max = Number(await slider.getAttribute('aria-valuemax'));
  const path = [min, (min + max) / 2, seaLevel].map((level) => ({
    x: box.x + THUMB_RADIUS + ((level - min) / (max - min)) * (box.width - 2 * THUMB_RADIUS),
    y: box.y + box.height / 2,
  }));
  await dragFinger(page, path);
}

export async function openEditRegions(page: Page): Promise<void> {
  await page.getByTestId('toolbar-editRegions').click();
  await page.getByTestId('regions-map').waitFor();
  await page.getByTestId('regions-hint').waitFor();
}

export function tapMap(page: Page, { x, y }: ScreenPoint): Promise<void> {
  return page.touchscreen.tap(x, y);
}

/** Chooses the tool, then selects a unit near the middle of the screen. Returns where it tapped. */
export async function selectUnit(
  page: Page,
  level: UnitLevel,
  tool: RegionTool,
): Promise<ScreenPoint> {
  await page.getByTestId(`regions-level-${level}`).click();
  await page.getByTestId(`regions-tool-${tool}`).click();
  const box = await getBoundingRect(page.getByTestId('regions-map'));
  const selectionButton = page.getByTestId(/^regions-(rename|clear-selection)$/);
  // In landscape, the editor's controls take the left of the screen.
  const centerX = box.width * (box.width > box.height ? 0.75 : 0.5);
  for (const [offsetX, offsetY] of PROBE_OFFSETS) {
    const point = { x: centerX + offsetX, y: box.height / 2 + offsetY };
    await tapMap(page, point);
    await waitForCamera(page);
    if (await selectionButton.isVisible()) return point;
  }
  throw new Error(`No ${level} near the middle of the screen accepts the ${tool} tool`);
}

/** Presses Done once an edit is pending, and waits until the editor has saved and closed. */
export async function finishEdits(page: Page): Promise<void> {
  await page.getByTestId('regions-undo').click({ trial: true });
  await page.getByTestId('regions-done').click();
  await page.getByTestId('regions-map').waitFor({ state: 'hidden' });
}

/** Opens the rename sheet from the card of the largest nation. */
export async function openCountryRename(page: Page): Promise<void> {
  await page.getByTestId('toolbar-info').click();
  await page.getByTestId('nation-row').first().click();
  await page.getByTestId('card-rename').click();
  await page.getByTestId('rename-name').waitFor();
}
