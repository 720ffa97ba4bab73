import { chooseMode } from '../../browser/createMap';
import { getCenter } from '../../browser/elements';
import { dragFinger, pinchFingers } from '../../browser/gestures';
import { convertToSharp, drawBlob, pickImageFile, waitForUsableMask } from '../../browser/input';
import { drawSampleMap, drawSampleSketch } from '../../sampleImages';
import type { Scenario } from '../scenario';

export const INPUT_SCENARIOS: Scenario[] = [
  {
    name: 'input-draw',
    query: 'camera=blocked',
    async run(page, capture) {
      await chooseMode(page, 'outline');
      await capture('source');
      await page.getByTestId('source-camera').click();
      await capture('permission-denied');
      await page.getByTestId('source-draw').click();
      await capture('empty');
      await page.getByTestId('hint-dismiss').click();
      await drawBlob(page);
      const { x, y } = await getCenter(page, 'mask-canvas');
      await page.getByTestId('mask-tool-mountain').click();
      await dragFinger(page, [
        { x: x - 50, y: y - 50 },
        { x: x - 30, y },
        { x: x + 20, y: y + 20 },
        { x: x + 90, y },
      ]);
      await waitForUsableMask(page);
      await capture('island');
      await pinchFingers(page, { x: x + 60, y }, 3.5);
      await capture('zoomed');
      await page.reload();
      await chooseMode(page, 'outline');
      await capture('resume');
      await page.getByTestId('source-resume').click();
      await capture('restored');
      await page.getByTestId('back').click();
      await pickImageFile(page, await convertToSharp(drawSampleSketch()).png().toBuffer());
      await page.getByRole('alertdialog').waitFor();
      await capture('start-over');
    },
  },
  {
    name: 'input-photo',
    async run(page, capture) {
      await chooseMode(page, 'outline');
      await pickImageFile(
        page,
        await convertToSharp(drawSampleSketch()).rotate(-90).png().toBuffer(),
      );
      await page.getByTestId('crop-next').waitFor();
      await capture('crop');
      await page.getByTestId('crop-shape-mapShaped').click();
      await capture('crop-map-shaped');
      await page.getByTestId('crop-shape-whole').click();
      await page.getByTestId('crop-rotate').click();
      await capture('crop-rotated');
      await page.getByTestId('crop-next').click();
      await waitForUsableMask(page);
      await capture('threshold');
      await page.getByTestId('open-editor').click();
      await capture('touch-up');
      await page.getByTestId('mask-clear').click();
      await capture('no-land');
      await page.getByTestId('back').click();
      await page.getByTestId('back').click();
      await page.getByTestId('crop-rotate').click();
      await page.getByTestId('crop-next').click();
      await capture('replace-crop');
      await page.getByTestId('dialog-choice-0').click();
      await waitForUsableMask(page);
      await page.getByTestId('input-continue').click();
      await page.getByTestId('generate').waitFor();
      await capture('parameters');
    },
  },
  {
    name: 'input-map',
    async run(page, capture) {
      await chooseMode(page, 'fromMap');
      await pickImageFile(page, Buffer.from('not an image'));
      await page.getByRole('alert').waitFor();
      await capture('not-an-image');
      await pickImageFile(page, await convertToSharp(drawSampleMap()).png().toBuffer());
      await page.getByTestId('crop-next').click();
      await waitForUsableMask(page);
      await capture('legend');
      await page.getByTestId('hint-dismiss').click();
      await page.getByTestId('legend-class-mountain').click();
      await page.getByTestId('legend-swatch').click();
      await waitForUsableMask(page);
      await capture('no-mountains');
      const { x, y } = await getCenter(page, 'mask-canvas');
      await page.mouse.move(x + 30, y + 20);
      await page.mouse.down();
      await capture('magnifier');
      await page.mouse.up();
    },
  },
];
