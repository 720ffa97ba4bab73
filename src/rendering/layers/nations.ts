import { formatHex, interpolate, oklch } from 'culori';
import { memoize } from 'es-toolkit';

import { getCountryOutlines } from '@cartography/lines/outlines';

import type { DrawContext } from '../drawContext';
import { withOpacity } from '../painter';
import { createShader } from '../shaders/createShader';
import { ClipOp } from '../skiaApi';

/** A warm grey, because a neutral one turns yellow to olive. */
const SHADOW_COLOR = '#3f2f45';
const SHADOW_SHARE = 0.56;
/** Hand colouring has browned with age. */
const WASH_COLOR = '#8a6238';
const WASH_SHARE = 0.42;
const BAND_LIGHTNESS_FACTOR = 0.86;
const BAND_CHROMA_FACTOR = 1.45;

const getNationColors = memoize((countryColor: string) => {
  const color = oklch(countryColor);
  if (!color) throw new Error(`countryColor ${countryColor} is not a colour`);
  const band = { ...color, l: color.l * BAND_LIGHTNESS_FACTOR, c: color.c * BAND_CHROMA_FACTOR };
  return {
    shadow: formatHex(interpolate([formatHex(band), SHADOW_COLOR])(SHADOW_SHARE)),
    band: formatHex(band),
    wash: formatHex(interpolate([formatHex(band), WASH_COLOR])(WASH_SHARE)),
  };
});

export async function fillNations(context: DrawContext, reliefStrength: number): Promise<void> {
  const { painter, map, arcProjector, yieldIfDue } = context;
  const getRgb = (color: string): number[] => Array.from(painter.skia.Color(color)).slice(0, 3);
  for (const { color, rings } of getCountryOutlines(map)) {
    await yieldIfDue();
    const visibleRings = arcProjector.projectRings(rings);
    if (visibleRings.length === 0) continue;
    const { shadow } = getNationColors(color);
    const uniforms = { reliefStrength, levelColor: getRgb(color), shadowColor: getRgb(shadow) };
    painter.fillPath(
      painter.createArea(visibleRings),
      createShader(context, 'hillshade', { uniforms }),
    );
  }
}

/** A deeper shade of each nation's colour along the inside of its border. */
export async function drawBorderBands(context: DrawContext): Promise<void> {
  const { painter, map, style, viewSettings, arcProjector, lineWeight, yieldIfDue } = context;
  const { borderBand } = style;
  if (!borderBand || !viewSettings.overlays.borders) return;
  await yieldIfDue();
  for (const { color, rings, borderArcs } of getCountryOutlines(map)) {
    await yieldIfDue();
    const borderLines = arcProjector.projectArcs(borderArcs);
    if (borderLines.length === 0) continue;
    const border = painter.createCurves(borderLines);
    const area = painter.createArea(arcProjector.projectRings(rings));
    const bandColor = withOpacity(getNationColors(color)[borderBand.tone], borderBand.opacity);
    painter.isolateState(() => {
      painter.canvas.clipPath(area, ClipOp.Intersect, true);
      for (const width of borderBand.widths) {
        painter.strokePath(border, { color: bandColor, width }, lineWeight);
      }
    });
  }
}
