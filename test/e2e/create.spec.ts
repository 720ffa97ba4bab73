import { chooseMode, startGenerating, waitForViewer } from '../../dev/browser/createMap';
import { dragFinger } from '../../dev/browser/gestures';
import { expect, shareScenario, test } from './fixtures';

async function generateWithFault(page, query: string, size = 'small') {
  await page.goto(`/?${query}`);
  await chooseMode(page, 'random');
  await startGenerating(page, { seed: 42, size });
}

test.describe('a seed above the limit', () => {
  const scenario = shareScenario(async (page) => {
    await page.goto('/');
    await chooseMode(page, 'random');
    await page.getByRole('textbox', { name: 'Seed' }).fill('4294967296');
  });

  test('shows its error', async () => {
    await expect(scenario.page.getByRole('alert')).toHaveText('The largest seed is 4,294,967,295.');
  });

  test('blocks Generate', async () => {
    await expect(scenario.page.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });
});

for (const [name, expectedValue] of [
  ['Massif strength', '100'],
  ['Wind direction', '90'],
]) {
  test(`${name} follows a finger to the right edge of its control`, async ({ page }) => {
    await page.goto('/');
    await chooseMode(page, 'random');
    const control = page.getByRole('slider', { name });
    await control.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await control.boundingBox();
    await dragFinger(
      page,
      [0.2, 0.4, 0.8, 1].map((share) => ({ x: x + width * share, y: y + height / 2 })),
    );
    await expect(control).toHaveAttribute('aria-valuenow', expectedValue);
  });
}

test('Cancel returns to Parameters with the same seed', async ({ page }) => {
  await generateWithFault(page, 'generator=slow');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('textbox', { name: 'Seed' })).toHaveValue('42');
});

test('running out of memory offers a smaller size, which succeeds', async ({ page }) => {
  await generateWithFault(page, 'generator=outOfMemory', 'medium');
  await expect(page.getByRole('alert')).toContainText('ran out of memory');
  await page.getByRole('button', { name: 'Try Small size' }).click();
  await waitForViewer(page);
});

test('a full disk is reported as not enough storage', async ({ page }) => {
  await generateWithFault(page, 'disk=full');
  await expect(page.getByRole('alert')).toContainText('not enough storage');
});

test('a generation that a restart interrupted can be retried from the Library', async ({
  page,
}) => {
  await generateWithFault(page, 'generator=slow');
  await page.getByTestId('simulation-frame').waitFor();
  await page.goto('/');
  await page.getByRole('button', { name: 'Interrupted' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();
  await waitForViewer(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('map-card')).toContainText('Random · Today');
});
