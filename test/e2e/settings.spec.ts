import { chooseMode } from '../../dev/browser/createMap';
import { causeRenderError } from '../../dev/browser/library';
import { expect, shareScenario, test } from './fixtures';

async function openSettings(page, query = '') {
  await page.goto(`/?${query}`);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

function getChoice(page, groupName: string, name: string) {
  return page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name });
}

test.describe('a new interface language', () => {
  const scenario = shareScenario(async (page) => {
    await openSettings(page);
    await getChoice(page, 'Interface language', '日本語').click();
  });

  test('shows at once', async () => {
    await expect(scenario.page.getByRole('heading', { name: '設定' })).toBeVisible();
  });

  test('survives a restart', async () => {
    await scenario.page.reload();
    await expect(scenario.page.getByText('まだ地図がありません')).toBeVisible();
  });
});

test('the default place-name language is preselected for a new map', async ({ page }) => {
  await openSettings(page);
  await getChoice(page, 'Place names', '한국어').click();
  await chooseMode(page, 'random');
  await expect(page.getByTestId('name-language-ko')).toBeChecked();
});

test('a render error shows the recovery screen, which leads back to the Library', async ({
  page,
}) => {
  await page.goto('/');
  await causeRenderError(page);
  await page.getByRole('button', { name: 'Back to Library' }).click();
  await expect(page.getByText('No maps yet')).toBeVisible();
});

test('a crash report is kept when there is no mail account', async ({ page }) => {
  await page.goto('/');
  await causeRenderError(page);
  await page.getByRole('button', { name: 'Back to Library' }).waitFor();
  await openSettings(page, 'mail=noAccount');
  await page.getByRole('button', { name: 'Email last crash report' }).click();
  await page.getByRole('button', { name: 'Email report' }).click();
  await expect(page.getByRole('alert')).toContainText('No mail account');
  await expect(page.getByTestId('crash-report-text')).toContainText('Source: render');
});
