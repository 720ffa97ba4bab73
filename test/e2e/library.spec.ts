import { range } from 'es-toolkit';

import { DEFAULT_PARAMS } from '@model/project';

import { waitForViewer } from '../../dev/browser/createMap';
import { LONG_PRESS_MS } from '../../dev/browser/gestures';
import { importBackupFile } from '../../dev/browser/library';
import { createProject } from '../../dev/createProject';
import { downloadExport } from './downloads';
import { expect, shareScenario, test } from './fixtures';
import { getTestMapFiles, openLibrary } from './storedLibrary';

/** A record without map content, which is all that the Library reads. */
function createRecordFile(name: string, overrides = {}) {
  const project = {
    ...createProject(name, 'random', { ...DEFAULT_PARAMS, seed: 1 }),
    ...overrides,
  };
  return { [`records/${name}.json`]: JSON.stringify({ formatVersion: 1, project, revisions: {} }) };
}

function openRecords(page, recordFiles: object[]) {
  return openLibrary(page, Object.assign({}, ...recordFiles));
}

async function chooseMapAction(page, name: string) {
  await page.getByTestId('map-card').first().click({ delay: LONG_PRESS_MS });
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** The list recycles its cells, so their order in the DOM is not their order on the screen. */
async function isInFirstColumn(page, name: string) {
  const { x } = await page.getByTestId('map-card').filter({ hasText: name }).boundingBox();
  return x < page.viewportSize().width / 2;
}

function answerDialog(page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

test.describe('acceptance 1: the Library of a fresh install', () => {
  const scenario = shareScenario(async (page) => {
    await page.goto('/');
  });

  test('shows its empty state', async () => {
    await expect(scenario.page.getByText('No maps yet')).toBeVisible();
  });

  test('has a button that leads to Create', async () => {
    await scenario.page.getByRole('button', { name: 'Create a map' }).click();
    await expect(scenario.page.getByText('How should your world begin?')).toBeVisible();
  });
});

test.describe('Rename', () => {
  const scenario = shareScenario(async (page) => {
    await openRecords(page, [createRecordFile('Ash'), createRecordFile('Varn')]);
    await chooseMapAction(page, 'Rename');
    return { field: page.getByRole('textbox', { name: 'Map name' }) };
  });

  test('focuses its field', async () => {
    await expect(scenario.field).toBeFocused();
  });

  test("refuses another map's name inline", async () => {
    await scenario.field.fill('varn');
    await expect(scenario.page.getByRole('alert')).toHaveText('That name is already in use.');
  });

  test('stores the trimmed name', async () => {
    const { page, field } = scenario;
    await field.fill('  Old  Ash ');
    await page.getByRole('button', { name: 'Save' }).click();
    await field.waitFor({ state: 'hidden' });
    await page.reload();
    await expect(page.getByTestId('map-card').filter({ hasText: 'Ash' })).toHaveText(
      /Old AshRandom/,
    );
  });
});

test('a duplicate appears before its original', async ({ page }) => {
  await openRecords(page, [createRecordFile('Varn', { updatedAt: '2020-01-01T00:00:00.000Z' })]);
  await chooseMapAction(page, 'Duplicate');
  await expect.poll(() => isInFirstColumn(page, 'Varn copy')).toBe(true);
});

test.describe('Delete', () => {
  const scenario = shareScenario((page) => openRecords(page, [createRecordFile('Varn')]));

  test('keeps the map on Cancel', async () => {
    await chooseMapAction(scenario.page, 'Delete');
    await answerDialog(scenario.page, 'Cancel');
    await expect(scenario.page.getByTestId('map-card')).toHaveCount(1);
  });

  test('removes the map once confirmed', async () => {
    await chooseMapAction(scenario.page, 'Delete');
    await answerDialog(scenario.page, 'Delete');
    await expect(scenario.page.getByText('No maps yet')).toBeVisible();
  });
});

test('a region that is kept when its planet is deleted stands alone', async ({ page }) => {
  const regionRect = { lon0: 0, lat0: 0, lon1: 20, lat1: 15 };
  await openRecords(page, [
    createRecordFile('Oros', { mode: 'planet' }),
    createRecordFile('Varn', { mode: 'planetRegion', parentPlanetId: 'Oros', regionRect }),
  ]);
  await page.getByText('Region of Oros').waitFor();
  await chooseMapAction(page, 'Delete');
  await answerDialog(page, 'Delete planet only');
  await expect(page.getByTestId('map-card')).toHaveText([/VarnRegion ·/]);
});

test('a damaged map is listed beside the others', async ({ page }) => {
  await openRecords(page, [createRecordFile('Varn'), { 'records/damaged.json': '{' }]);
  await expect(page.getByTestId('map-card')).toHaveText([/Damaged map/, /Varn/]);
});

test('sorting by name reorders the maps', async ({ page }) => {
  await openRecords(page, [
    createRecordFile('Varn'),
    createRecordFile('Ash', { updatedAt: '2020-01-01T00:00:00.000Z' }),
  ]);
  await page.getByRole('button', { name: 'Sort and back up' }).click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await expect.poll(() => isInFirstColumn(page, 'Ash')).toBe(true);
});

test.describe('among 500 maps', () => {
  const scenario = shareScenario(async (page) => {
    await openRecords(
      page,
      range(500).map((index) => createRecordFile(`Isle-${index}`)),
    );
    await page.getByTestId('map-card').first().waitFor();
  });

  test('only a screenful is rendered', async () => {
    expect(await scenario.page.getByTestId('map-card').count()).toBeLessThan(40);
  });

  test('search finds one', async () => {
    const { page } = scenario;
    await page.getByRole('button', { name: 'Search maps' }).click();
    await page.getByRole('textbox', { name: 'Search maps' }).fill('isle 499');
    await expect(page.getByTestId('map-card')).toHaveText([/Isle-499/]);
  });
});

test('a deleted map opens again after its backup is imported', async ({ page }) => {
  await openLibrary(page, await getTestMapFiles());
  await chooseMapAction(page, 'Back up');
  const bytes = await downloadExport(page.getByRole('button', { name: 'Share' }));
  await chooseMapAction(page, 'Delete');
  await answerDialog(page, 'Delete');
  await importBackupFile(page, bytes);
  await page.getByTestId('map-card').click();
  await waitForViewer(page);
});
