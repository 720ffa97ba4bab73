import { chooseMode, startGenerating } from '../../browser/createMap';
import type { Scenario } from '../scenario';

export const CREATE_SCENARIOS: Scenario[] = [
  {
    name: 'create',
    async run(page, capture) {
      await page.getByTestId('tab-Create').click();
      await capture('modes');
      await chooseMode(page, 'random');
      await capture('parameters');
      await page.getByTestId('seed').fill('-4');
      await capture('invalid-seed');
      await page.getByTestId('seed').fill('42');
      await page.getByTestId('name-language-ko').click();
      await capture('wind');
      await page.getByTestId('back').click();
      await chooseMode(page, 'planet');
      await capture('planet-parameters');
    },
  },
  {
    name: 'create-progress',
    query: 'generator=slow',
    async run(page, capture) {
      await chooseMode(page, 'random');
      await startGenerating(page, { seed: 42, size: 'small' });
      await page.getByTestId('simulation-frame').waitFor();
      await capture('plates');
      await page.getByTestId('stage-climate-done').waitFor();
      await capture('erosion');
    },
  },
  {
    name: 'create-failure',
    query: 'generator=outOfMemory',
    async run(page, capture) {
      await chooseMode(page, 'random');
      await startGenerating(page, { size: 'continent' });
      await page.getByTestId('retry').waitFor();
      await capture('memory');
      await page.reload();
      await page.getByTestId('map-card').waitFor();
      await capture('card');
      await page.getByTestId('map-card').click();
      await capture('in-library');
    },
  },
  {
    name: 'create-disk-full',
    query: 'disk=full',
    async run(page, capture) {
      await chooseMode(page, 'random');
      await startGenerating(page, { size: 'small' });
      await page.getByTestId('retry').waitFor();
      await capture('error');
    },
  },
];
