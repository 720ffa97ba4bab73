import { evaluateCurve } from '../interpolation';

/** Colours are 0xRRGGBB numbers. The stops are in ascending order of value. */
type ColorStops = readonly (readonly [value: number, color: number])[];

const CHANNEL_SHIFTS = [16, 8, 0];
const RAMP_LENGTH = 128;

/** Returns a fast look-up of the colour that `stops` give to a value, passed through `convertColor`. */
export function createColorRamp(
  stops: ColorStops,
  convertColor = (color: number): number => color,
): (value: number) => number {
  const minValue = stops[0][0];
  const step = (stops[stops.length - 1][0] - minValue) / (RAMP_LENGTH - 1);
  const colors = new Int32Array(RAMP_LENGTH);
  for (const shift of CHANNEL_SHIFTS) {
    const curve = stops.map(([value, color]) => [value, (color >> shift) & 0xff] as const);
    for (let index = 0; index < RAMP_LENGTH; index++) {
      colors[index] |= evaluateCurve(curve, minValue + index * step) << shift;
    }
  }
  const results = colors.map((color) => convertColor(color));
  return (value) => {
    const index = ((value - minValue) / step) | 0;
    return results[index < 0 ? 0 : index < RAMP_LENGTH ? index : RAMP_LENGTH - 1];
  };
}

/**
 * The little-endian word whose bytes are the opaque RGBA pixel of `color`. A `shade` of -1 turns
 * it black, and one of 1 white.
 */
export function packPixel(color: number, shade = 0): number {
  const gain = shade < 0 ? 1 + shade : 1 - shade;
  const lift = shade < 0 ? 0 : 0xff * shade;
  const red = (color >> 16) * gain + lift;
  const green = ((color >> 8) & 0xff) * gain + lift;
  const blue = (color & 0xff) * gain + lift;
  return red | (green << 8) | (blue << 16) | (0xff << 24);
}
