import type { RgbaImage } from '@model/generationRequest';
import type { JobContext } from '@model/jobContext';
import type { ColorLegend } from '@model/project';

import { correctLighting } from '../lighting/correctLighting';
import { detectLegend } from './detectLegend';

export interface ColorAnalysis {
  /** The picture in even light. Samples are taken from it, and it is the one to classify. */
  image: RgbaImage;
  detectedLegend: ColorLegend;
}

/** Does the work that the user's samples do not affect, and guesses the legend. */
export function analyzeColors(photo: RgbaImage, context: JobContext): ColorAnalysis {
  const image = correctLighting(photo);
  context.throwIfCancelled();
  return { image, detectedLegend: detectLegend(image) };
}
