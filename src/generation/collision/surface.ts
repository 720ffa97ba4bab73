import { evaluateCurve, smoothStep, type Curve } from '../interpolation';
import { createFractalNoise } from '../noise';
import { TECTONIC_SETTING, type ModeSetup, type Tectonics } from '../types';
import type { Landforms } from './landforms';

/** Isostasy: metres of elevation by buoyancy, from the abyss over slope and shelf to the interior. */
const ELEVATION_BY_CRUST: Curve = [
  [-1, -4300],
  [-0.45, -3000],
  [-0.22, -700],
  [-0.14, -150],
  [0, 0],
  [0.08, 100],
  [0.3, 230],
  [1, 480],
];

export function composeSurface(
  { constrainCrust }: ModeSetup,
  { grid, random, fields }: Landforms,
  crust: Float32Array,
  massif: Float32Array,
): Omit<Tectonics, 'plateBoundaries'> {
  const { foldBelt, arc, oldOrogen, foothills, plateau, rift, trench, oceanRidge } = fields;
  const cellCount = crust.length;
  const localNoise = createFractalNoise(grid, random, { wavelengthCells: 8, persistence: 0.62 });
  const regionalNoise = createFractalNoise(grid, random, { wavelengthCells: 16, persistence: 0.5 });
  const elevation = new Float32Array(cellCount);
  const uplift = new Float32Array(cellCount);
  const setting = new Uint8Array(cellCount);
  const thickened = crust.map((value, index) => {
    const local = localNoise[index];
    const root = smoothStep(
      0,
      1300,
      Math.max(foldBelt[index] + massif[index], arc[index]) * (1 + 0.2 * local),
    );
    const bare = value + 0.035 * local;
    return bare < 0.1 ? bare + (0.1 - bare) * root : bare;
  });
  constrainCrust?.(grid, thickened);
  for (let index = 0; index < cellCount; index++) {
    const local = localNoise[index];
    const regional = regionalNoise[index];
    const young = Math.max(foldBelt[index] + massif[index], arc[index]) * (1 + 0.2 * local);
    const hills =
      Math.max(foothills[index], oldOrogen[index], 300 * smoothStep(0.3, 1.8, regional)) *
      (1 + 0.25 * local);
    const buoyancy = thickened[index];
    const inland = smoothStep(-0.02, 0.1, buoyancy);
    const table = smoothStep(330, 480, plateau[index] * (1 + 0.2 * regional + 0.1 * local));
    const deep = smoothStep(-0.15, -0.4, buoyancy);
    elevation[index] =
      evaluateCurve(ELEVATION_BY_CRUST, buoyancy) +
      inland * (young + hills + 800 * table) +
      deep * (oceanRidge[index] - trench[index]);
    uplift[index] = 60 + young + hills;
    setting[index] =
      buoyancy < -0.2
        ? TECTONIC_SETTING.oceanFloor
        : arc[index] > 400
          ? TECTONIC_SETTING.volcanicArc
          : young > 1500
            ? TECTONIC_SETTING.collisionZone
            : young > 300
              ? TECTONIC_SETTING.foldBelt
              : rift[index] > 200
                ? TECTONIC_SETTING.rift
                : table > 0.5
                  ? TECTONIC_SETTING.plateau
                  : oldOrogen[index] > 200
                    ? TECTONIC_SETTING.oldOrogen
                    : regional > 0.4
                      ? TECTONIC_SETTING.craton
                      : TECTONIC_SETTING.platform;
  }
  return { elevation, uplift, setting };
}
