import {
  chooseJourneyEnd,
  goToFirstCapital,
  startAddingPlace,
  writeNote,
} from '../../dev/browser/campaign';
import { closeSheet } from '../../dev/browser/viewer';
import { exportText } from './downloads';
import { expect, shareScenario, test } from './fixtures';
import { openTestMap } from './storedLibrary';

test.describe('a secret landmark with a note', () => {
  const scenario = shareScenario(async (page) => {
    await openTestMap(page);
    await startAddingPlace(page, 'lair');
    await page.getByTestId('place-name').fill('Wyrm Hole');
    await page.getByTestId('place-secret').click();
    await page.getByTestId('form-submit').click();
    await writeNote(page, 'It sleeps until winter');
    await closeSheet(page);
  });

  test("is in the game master's export", async () => {
    expect(await exportText(scenario.page, 'gazetteer')).toMatch(
      /Wyrm Hole.*\n.*It sleeps until winter/,
    );
  });

  test("is not in the players' export", async () => {
    const { page } = scenario;
    await page.getByTestId('open-style').click();
    await page.getByTestId('player-view').click();
    await closeSheet(page);
    expect(await exportText(page, 'gazetteer')).not.toMatch(/Wyrm Hole|It sleeps/);
  });
});

test('a settlement that is deleted from its card leaves the map', async ({ page }) => {
  await openTestMap(page);
  await goToFirstCapital(page);
  const name = await page.getByTestId('card-title').innerText();
  await page.getByTestId('action-delete').click();
  await page.getByTestId('dialog-choice-0').click();
  await expect(page.getByTestId('card-title')).toBeHidden();
  expect(await exportText(page, 'gazetteer')).not.toContain(`**${name}**`);
});

test('a journey between two capitals states its road distance and days', async ({ page }) => {
  await openTestMap(page);
  await page.getByTestId('open-travel').click();
  await chooseJourneyEnd(page, 'from', 0);
  await chooseJourneyEnd(page, 'to', 1);
  await expect(page.getByTestId('journey-facts')).toContainText(/km by road.*km direct/);
  await expect(page.getByLabel(/On horseback, [\d.]+ day/)).toBeVisible();
});
