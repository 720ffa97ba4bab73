import {
  chooseJourneyEnd,
  goToFirstCapital,
  startAddingPlace,
  writeNote,
} from '../../browser/campaign';
import { createRandomMap } from '../../browser/createMap';
import { holdFinger } from '../../browser/gestures';
import { closeSheet, findSelection, waitForCamera } from '../../browser/viewer';
import type { Scenario } from '../scenario';

const placesScenario: Scenario = {
  name: 'places',
  async run(page, capture) {
    await createRandomMap(page);
    await startAddingPlace(page, 'lair');
    await page.getByTestId('place-secret').click();
    await capture('add');
    await page.getByTestId('form-submit').click();
    await writeNote(page, 'The wyrm sleeps until the first frost.');
    await waitForCamera(page);
    await capture('landmark');
    await page.getByTestId('action-note').click();
    await capture('note');
    await page.getByTestId('note-text').fill('The wyrm sleeps. '.repeat(240));
    await capture('note-too-long');
    await page.getByTestId('form-cancel').click();
    await page.getByTestId('dialog-choice-0').click();
    await closeSheet(page);

    const { x, y } = await goToFirstCapital(page);
    await capture('settlement');
    await page.getByTestId('action-resize').click();
    await page.getByTestId('settlement-population').fill('12');
    await capture('resize-error');
    await page.getByTestId('form-cancel').click();
    await page.getByTestId('action-move').click();
    await page.touchscreen.tap(x - 40, y + 40);
    await waitForCamera(page);
    await capture('move');
    await page.getByTestId('form-cancel').click();
    await page.getByTestId('action-delete').click();
    await capture('delete');
    await page.getByTestId('dialog-cancel').click();
    await closeSheet(page);
    await page.getByTestId('toolbar-export').click();
    await page.getByTestId('player-view').click();
    await page.getByTestId('export-preview').waitFor();
    await capture('player-export');
    await closeSheet(page);
    await capture('player-view');
  },
};

const travelScenario: Scenario = {
  name: 'travel',
  async run(page, capture) {
    await createRandomMap(page, { nameLanguage: 'en' });
    await page.getByTestId('open-travel').click();
    await capture('empty');
    await chooseJourneyEnd(page, 'from', 0);
    await chooseJourneyEnd(page, 'to', 1);
    await waitForCamera(page);
    await capture('road');
    await page.getByTestId('travel-to').click();
    await page.getByTestId('search-field').fill('Sea');
    await page.getByTestId('sea-row').first().click();
    await waitForCamera(page);
    await capture('no-road');
  },
};

const siteScenario: Scenario = {
  name: 'site',
  async run(page, capture) {
    await createRandomMap(page, { nameLanguage: 'en' });
    await page.getByTestId('open-search').click();
    await page.getByTestId('search-field').fill('Sea');
    await page.getByTestId('sea-row').first().click();
    const seaPoint = await findSelection(page);
    await closeSheet(page);
    await holdFinger(page, seaPoint);
    await page.getByTestId('place-kind-town').click();
    await capture('in-water');
  },
};

export const CAMPAIGN_SCENARIOS: Scenario[] = [placesScenario, travelScenario, siteScenario];
