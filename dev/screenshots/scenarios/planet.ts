import { submitParameters } from '../../browser/createMap';
import {
  createPlanet,
  dragOnPlanet,
  getViewPoint,
  NEW_FRAME_WIDTH,
  pressCameraControl,
  returnToPlanet,
  tapPlanet,
} from '../../browser/createPlanet';
import { openEditRegions } from '../../browser/editMap';
import { pinchFingers } from '../../browser/gestures';
import { closeSheet } from '../../browser/viewer';
import type { Scenario } from '../scenario';

export const PLANET_SCENARIOS: Scenario[] = [
  {
    name: 'planet',
    async run(page, capture) {
      await createPlanet(page);
      await capture('globe-terrain');
      await page.getByTestId('hint-dismiss').filter({ visible: true }).click();
      for (const sheetName of ['regions', 'info', 'export']) {
        await page.getByTestId(`planet-${sheetName}`).click();
        if (sheetName === 'export') await page.getByTestId('export-preview').waitFor();
        await capture(sheetName);
        await closeSheet(page);
      }
      await page.getByTestId('planet-look').click();
      await capture('globe-political');
      await page.getByTestId('planet-projection').click();
      await capture('flat-political');
      await pinchFingers(page, getViewPoint(page), 4);
      await capture('flat-close');

      await pressCameraControl(page, 'planet-fit');
      await capture('flat-whole');
      // The whole map is as wide as the screen and half as tall.
      const nearPoleOffset = -0.45 * getViewPoint(page).x;
      await tapPlanet(page, 0, nearPoleOffset);
      await capture('frame-near-pole');
      await page.getByTestId('frame-close').click();
      await pressCameraControl(page, 'planet-fit');
      await tapPlanet(page, -0.97 * getViewPoint(page).x, 20);
      await capture('frame-at-sea');
      await pressCameraControl(page, 'planet-fit');
      // Seed 42 has land on both sides of the antimeridian at this latitude.
      await tapPlanet(page, -0.88 * getViewPoint(page).x, -0.3 * getViewPoint(page).x);
      await dragOnPlanet(page, { x: 0, y: 0 }, { x: -NEW_FRAME_WIDTH / 2, y: 0 });
      await capture('frame-on-antimeridian');
      await page.getByTestId('planet-projection').click();
      await capture('globe-antimeridian');
    },
  },
  {
    name: 'region',
    async run(page, capture) {
      await createPlanet(page);
      await pressCameraControl(page, 'planet-newRegion');
      await capture('frame');
      await page.getByTestId('frame-submit').click();
      await page.getByTestId('generate').waitFor();
      await capture('parameters');
      await submitParameters(page);
      await capture('map');
      await openEditRegions(page);
      await capture('edit');
      await page.getByTestId('regions-back').click();
      await returnToPlanet(page);
      await tapPlanet(page, -0.8 * NEW_FRAME_WIDTH, -30);
      await capture('frame-snapped');
      await dragOnPlanet(page, { x: 0, y: 0 }, { x: NEW_FRAME_WIDTH / 2, y: 0 });
      await capture('frame-overlapping');
      await page.getByTestId('frame-close').click();
      await page.getByTestId('planet-regions').click();
      await capture('list');
      await page.reload();
      await page.getByTestId('map-card').first().waitFor();
      await capture('in-library');
      await page.getByTestId('map-options').last().click();
      await page.getByTestId('delete-map').click();
      await capture('delete-planet');
    },
  },
];
