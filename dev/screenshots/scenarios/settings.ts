import { causeRenderError } from '../../browser/library';
import type { Scenario } from '../scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    query: 'mail=noAccount',
    async run(page, capture) {
      await causeRenderError(page);
      await page.getByTestId('restart-app').waitFor();
      await capture('recovery');
      await page.reload();
      await page.getByTestId('tab-Settings').click();
      await capture('top');
      await page.getByTestId('distance-unit-mi').click();
      await page.getByTestId('theme-dark').click();
      await capture('dark-miles');
      await page.getByTestId('theme-system').click();
      await page.getByTestId('about').scrollIntoViewIfNeeded();
      await capture('bottom');
      await page.getByTestId('crash-report').click();
      await page.getByTestId('email-report').click();
      await capture('crash-report');
      await page.getByTestId('back').click();
      await page.getByTestId('about').click();
      await capture('about');
      await page.getByTestId('library-licenses').click();
      await capture('licenses');
      await page.getByTestId('library-license').first().click();
      await capture('license');
    },
  },
];
