import { clamp } from 'es-toolkit';

import type { HexGrid } from './hexGrid';
import { createBox } from './labels/boxes';
import type { Box } from './labels/types';
import { projectBox } from './lines/projection';
import { createClearanceMask } from './relief/clearanceMask';
import type { Viewport } from './viewport';

/** The centre and the size are in screen points. */
interface HexNumber {
  text: string;
  x: number;
  y: number;
  fontSize: number;
}

/** A share of the hex spacing, and its limits in screen points. */
const FONT_SIZE = { share: 0.2, min: 7, max: 13 };
/** In ems. */
const DIGIT_SIZE = { width: 0.5, height: 0.7 };
/** From the centre of a hex to its top and bottom positions, as shares of the hex spacing. */
const VERTICAL_OFFSETS = [-0.3, 0.3];
/** Resolution of the collision test, in screen points. */
const BUCKET_SIZE = 3;

/**
 * Puts each number at the top of its hex, or else at the bottom. A number is left out when both
 * positions meet `obstacles`, which are in cells.
 */
export function placeHexNumbers(
  { spacing, numbers }: HexGrid,
  viewport: Viewport,
  obstacles: Box[],
): HexNumber[] {
  if (numbers.length === 0) return [];
  const fontSize = Math.round(clamp(spacing * FONT_SIZE.share, FONT_SIZE.min, FONT_SIZE.max));
  const halfWidth = (numbers[0].text.length * DIGIT_SIZE.width * fontSize) / 2;
  const halfHeight = (DIGIT_SIZE.height * fontSize) / 2;
  const clearance = createClearanceMask(viewport, BUCKET_SIZE);
  obstacles.forEach((box) => clearance.blockBox(projectBox(viewport, box)));
  return numbers.flatMap(({ text, center: [x, centerY] }) => {
    const offset = VERTICAL_OFFSETS.find((share) =>
      clearance.isFree(createBox(x, centerY + share * spacing, halfWidth, halfHeight)),
    );
    return offset === undefined ? [] : { text, x, y: centerY + offset * spacing, fontSize };
  });
}
