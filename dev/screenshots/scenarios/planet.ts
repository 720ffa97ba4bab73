import {
  createPlanet,
  getViewPoint,
  NEW_FRAME_WIDTH,
  pressCameraControl,
  returnToPlanet,
  submitFrame,
  tapPlanet,
} from '../../browser/createPlanet';
import { dragFinger, pinchFingers } from '../../browser/gestures';
import type { Scenario } from '../scenario';

export const PLANET_SCENARIOS: Scenario[] = [
  {
    name: 'planet',
    async run(page, capture) {
      await createPlanet(page);
      await capture('globe-terrain');
      await page.getByTestId('hint-dismiss').filter({ visible: true }).click();
      await page.getByTestId('planet-look').click();
      await capture('globe-political');
      await pinchFingers(page, getViewPoint(page), 4);
      await capture('globe-close');
      await pressCameraControl(page, 'planet-fit');
      await page.getByTestId('planet-look').click();
      await page.getByTestId('planet-projection').click();
      await capture('flat-terrain');
      await page.getByTestId('planet-regions').click();
      await capture('no-regions');
      await page.getByTestId('sheet-close').click();
      await page.getByTestId('planet-info').click();
      await capture('info');
      await page.getByTestId('sheet-close').click();
      await page.getByTestId('planet-export').click();
      await capture('export');
      await pressCameraControl(page, 'sheet-close');
      await page.touchscreen.tap(getViewPoint(page).x, 95);
      await capture('frame-near-pole');
    },
  },
  {
    name: 'planet-regions',
    async run(page, capture) {
      await createPlanet(page);
      await pressCameraControl(page, 'planet-newRegion');
      await capture('frame');
      await submitFrame(page);
      await capture('region');
      await returnToPlanet(page);
      await tapPlanet(page, NEW_FRAME_WIDTH * 0.8);
      await capture('frame-snapped');
      await dragFinger(
        page,
        [1, 0.9, 0.7, 0.5].map((share) => getViewPoint(page, share * NEW_FRAME_WIDTH)),
      );
      await capture('frame-overlapping');
      await page.getByTestId('frame-close').click();
      await page.getByTestId('planet-regions').click();
      await capture('region-list');
    },
  },
];
