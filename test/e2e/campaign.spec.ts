import {
  chooseJourneyEnd,
  goToFirstCapital,
  startAddingPlace,
  writeNote,
} from '../../dev/browser/campaign';
import { createRandomMap } from '../../dev/browser/createMap';
import { closeSheet } from '../../dev/browser/viewer';
import { exportText } from './exportText';
import { expect, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createRandomMap(page);
});

test("a secret landmark and its note reach the game master's export only", async ({ page }) => {
  await startAddingPlace(page, 'lair');
  await page.getByTestId('place-name').fill('Wyrm Hole');
  await page.getByTestId('place-secret').click();
  await page.getByTestId('form-submit').click();
  await writeNote(page, 'It sleeps until winter');
  await closeSheet(page);
  expect(await exportText(page, 'gazetteer')).toMatch(/Wyrm Hole.*\n.*It sleeps until winter/);

  await page.getByTestId('open-style').click();
  await page.getByTestId('player-view').click();
  await closeSheet(page);
  expect(await exportText(page, 'gazetteer')).not.toMatch(/Wyrm Hole|It sleeps/);
});

test('a settlement that is deleted from its card leaves the map', async ({ page }) => {
  await goToFirstCapital(page);
  const name = await page.getByTestId('card-title').innerText();
  await page.getByTestId('action-delete').click();
  await page.getByTestId('dialog-choice-0').click();
  await expect(page.getByTestId('card-title')).toBeHidden();
  expect(await exportText(page, 'gazetteer')).not.toContain(`**${name}**`);
});

test('a journey between two capitals states its road distance and days', async ({ page }) => {
  await page.getByTestId('open-travel').click();
  await chooseJourneyEnd(page, 'from', 0);
  await chooseJourneyEnd(page, 'to', 1);
  await expect(page.getByTestId('journey-facts')).toContainText(/km by road.*km direct/);
  await expect(page.getByLabel(/On horseback, [\d.]+ day/)).toBeVisible();
});
