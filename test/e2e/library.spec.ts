import { range } from 'es-toolkit';

import { DEFAULT_PARAMS } from '@model/project';

import { createRandomMap, waitForViewer } from '../../dev/browser/createMap';
import { LONG_PRESS_MS } from '../../dev/browser/gestures';
import { importBackupFile, writeStoredFiles } from '../../dev/browser/library';
import { createProject } from '../../dev/createProject';
import { downloadExport, expect, test } from './fixtures';

/** A record without map content, which is all that the Library reads. */
function createRecordFile(name: string, overrides = {}) {
  const project = {
    ...createProject(name, 'random', { ...DEFAULT_PARAMS, seed: 1 }),
    ...overrides,
  };
  return { [`records/${name}.json`]: JSON.stringify({ formatVersion: 1, project, revisions: {} }) };
}

async function openLibrary(page, files: object[]) {
  await page.goto('/');
  await page.getByText('No maps yet').waitFor();
  await writeStoredFiles(page, Object.assign({}, ...files));
  // The Library lists the files again when it regains focus.
  await page.getByRole('tab', { name: 'Create' }).click();
  await page.getByRole('tab', { name: 'Library' }).click();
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

test('a fresh install shows the empty Library, whose button leads to Create', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No maps yet')).toBeVisible();
  await page.getByRole('button', { name: 'Create a map' }).click();
  await expect(page.getByText('How should your world begin?')).toBeVisible();
});

test('a renamed map keeps its trimmed name after a restart', async ({ page }) => {
  await openLibrary(page, [createRecordFile('Varn')]);
  await chooseMapAction(page, 'Rename');
  await expect(page.getByRole('textbox', { name: 'Map name' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Map name' }).clear();
  await page.keyboard.type('  Old  Varn ');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('dialog', { name: 'Rename' }).waitFor({ state: 'hidden' });
  await page.reload();
  await expect(page.getByTestId('map-card')).toHaveText(/Old VarnRandom/);
});

test("another map's name is refused inline", async ({ page }) => {
  await openLibrary(page, [createRecordFile('Ash'), createRecordFile('Varn')]);
  await chooseMapAction(page, 'Rename');
  await page.getByRole('textbox', { name: 'Map name' }).fill('varn');
  await expect(page.getByRole('alert')).toHaveText('That name is already in use.');
});

test('a duplicate appears before its original', async ({ page }) => {
  await openLibrary(page, [createRecordFile('Varn', { updatedAt: '2020-01-01T00:00:00.000Z' })]);
  await chooseMapAction(page, 'Duplicate');
  await expect.poll(() => isInFirstColumn(page, 'Varn copy')).toBe(true);
});

test('a map is deleted only after confirmation', async ({ page }) => {
  await openLibrary(page, [createRecordFile('Varn')]);
  await chooseMapAction(page, 'Delete');
  await answerDialog(page, 'Cancel');
  await chooseMapAction(page, 'Delete');
  await answerDialog(page, 'Delete');
  await expect(page.getByText('No maps yet')).toBeVisible();
});

test('a region that is kept when its planet is deleted stands alone', async ({ page }) => {
  const regionRect = { lon0: 0, lat0: 0, lon1: 20, lat1: 15 };
  await openLibrary(page, [
    createRecordFile('Oros', { mode: 'planet' }),
    createRecordFile('Varn', { mode: 'planetRegion', parentPlanetId: 'Oros', regionRect }),
  ]);
  await page.getByText('Region of Oros').waitFor();
  await chooseMapAction(page, 'Delete');
  await answerDialog(page, 'Delete planet only');
  await expect(page.getByTestId('map-card')).toHaveText([/VarnRegion ·/]);
});

test('a damaged map is listed beside the others', async ({ page }) => {
  await openLibrary(page, [createRecordFile('Varn'), { 'records/damaged.json': '{' }]);
  await expect(page.getByTestId('map-card')).toHaveText([/Damaged map/, /Varn/]);
});

test('sorting by name reorders the maps', async ({ page }) => {
  await openLibrary(page, [
    createRecordFile('Varn'),
    createRecordFile('Ash', { updatedAt: '2020-01-01T00:00:00.000Z' }),
  ]);
  await page.getByRole('button', { name: 'Sort and back up' }).click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await expect.poll(() => isInFirstColumn(page, 'Ash')).toBe(true);
});

test('search finds a map among 500, of which only a screenful is rendered', async ({ page }) => {
  await openLibrary(
    page,
    range(500).map((index) => createRecordFile(`Isle-${index}`)),
  );
  await page.getByTestId('map-card').first().waitFor();
  expect(await page.getByTestId('map-card').count()).toBeLessThan(40);
  await page.getByRole('button', { name: 'Search maps' }).click();
  await page.getByRole('textbox', { name: 'Search maps' }).fill('isle 499');
  await expect(page.getByTestId('map-card')).toHaveText([/Isle-499/]);
});

test('a deleted map opens again after its backup is imported', async ({ page }) => {
  await page.goto('/');
  await createRandomMap(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await chooseMapAction(page, 'Back up');
  const { bytes } = await downloadExport(page.getByRole('button', { name: 'Share' }));
  await chooseMapAction(page, 'Delete');
  await answerDialog(page, 'Delete');
  await importBackupFile(page, bytes);
  await page.getByTestId('map-card').click();
  await waitForViewer(page);
});
