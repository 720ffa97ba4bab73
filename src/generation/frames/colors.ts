import { evaluateCurve } from '../interpolation';

/** Frames hold colours as 0xRRGGBB numbers. */
export type ColorStops = readonly (readonly [value: number, color: number])[];

const CHANNEL_SHIFTS = [16, 8, 0];
const RAMP_LENGTH = 128;

/** Returns a fast look-up of the colour that `stops`, in ascending order, give to a value. */
export function createColorRamp(stops: ColorStops): (value: number) => number {
  const minValue = stops[0][0];
  const step = (stops[stops.length - 1][0] - minValue) / (RAMP_LENGTH - 1);
  const colors = new Int32Array(RAMP_LENGTH);
  for (const shift of CHANNEL_SHIFTS) {
    const curve = stops.map(([value, color]) => [value, (color >> shift) & 0xff] as const);
    for (let index = 0; index < RAMP_LENGTH; index++) {
      colors[index] |= evaluateCurve(curve, minValue + index * step) << shift;
    }
  }
  return (value) => {
    const index = ((value - minValue) / step) | 0;
    return colors[index < 0 ? 0 : index < RAMP_LENGTH ? index : RAMP_LENGTH - 1];
  };
}

/** Writes `color`, multiplied by `brightness`, and leaves the alpha channel as it is. */
export function writePixel(
  pixels: Uint8Array | Uint8ClampedArray,
  pixelIndex: number,
  color: number,
  brightness: number,
): void {
  const offset = pixelIndex * 4;
  pixels[offset] = (color >> 16) * brightness;
  pixels[offset + 1] = ((color >> 8) & 0xff) * brightness;
  pixels[offset + 2] = (color & 0xff) * brightness;
}

export function createOpaquePixels(pixelCount: number): Uint8ClampedArray {
  return new Uint8ClampedArray(pixelCount * 4).fill(0xff);
}
