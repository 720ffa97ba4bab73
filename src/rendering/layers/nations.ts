import { formatHex, oklch } from 'culori';
import { memoize } from 'es-toolkit';

import { getCountryOutlines } from '@cartography/lines/outlines';

import type { DrawContext } from '../drawContext';
import { withOpacity } from '../painter';
import { ClipOp } from '../skiaApi';

const BAND_LIGHTNESS_FACTOR = 0.8;
const BAND_CHROMA_FACTOR = 1.9;

const getBandColor = memoize((countryColor: string): string => {
  const color = oklch(countryColor);
  if (!color) throw new Error(`countryColor ${countryColor} is not a colour`);
  return formatHex({
    ...color,
    l: color.l * BAND_LIGHTNESS_FACTOR,
    c: color.c * BAND_CHROMA_FACTOR,
  });
});

/** Each nation's fill, if the style colours its land by nation, and the band inside its border. */
export function drawNations(context: DrawContext): void {
  const { painter, map, style, viewSettings, arcProjector, lineWeight } = context;
  const band = viewSettings.overlays.borders ? style.borderBand : undefined;
  for (const { color, rings, borderArcs } of getCountryOutlines(map)) {
    const visibleRings = arcProjector.projectRings(rings);
    if (visibleRings.length === 0) continue;
    const area = painter.createArea(visibleRings);
    if (style.land.kind === 'nations') painter.fillPath(area, color);
    const borderLines = arcProjector.projectArcs(borderArcs);
    if (!band || borderLines.length === 0) continue;
    const border = painter.createCurves(borderLines);
    const bandColor = withOpacity(getBandColor(color), band.opacity);
    painter.isolateState(() => {
      painter.canvas.clipPath(area, ClipOp.Intersect, true);
      for (const width of band.widths) {
        painter.strokePath(border, { color: bandColor, width }, lineWeight);
      }
    });
  }
}
