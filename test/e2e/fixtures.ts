import { test as baseTest, expect, type Page } from '@playwright/test';

import { disableHotReload } from '../../dev/browser/chromium';

export { expect };

/** Returns the list to which the app's uncaught errors are added. */
async function preparePage(page: Page) {
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  await disableHotReload(page);
  return pageErrors;
}

/** Fails any test during which the app throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = await preparePage(page);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/**
 * Runs the slow steps that the tests of a `describe` block have in common, once. The returned object
 * then holds their page and what `runSteps` returned.
 */
export function shareScenario<Results>(runSteps: (page: Page) => Promise<Results>) {
  const scenario = {} as Results & { page: Page };
  let pageErrors: string[] = [];
  test.describe.configure({ mode: 'serial' });
  test.beforeAll(async ({ browser }) => {
    scenario.page = await browser.newPage();
    pageErrors = await preparePage(scenario.page);
    Object.assign(scenario, await runSteps(scenario.page));
  });
  test.afterEach(() => expect(pageErrors).toEqual([]));
  test.afterAll(() => scenario.page.close());
  return scenario;
}
