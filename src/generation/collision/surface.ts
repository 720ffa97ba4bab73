import { evaluateCurve, smoothStep, type Curve } from '../interpolation';
import { createFractalNoise } from '../noise';
import { TECTONIC_SETTING, type ModeSetup, type Tectonics } from '../types';
import type { Landforms } from './landforms';

/** Isostasy: metres of elevation by buoyancy, from the abyss over slope and shelf to the interior. */
const ELEVATION_BY_CRUST: Curve = [
  [-1, -4300],
  [-0.5, -3000],
  [-0.24, -600],
  [-0.14, -150],
  [0, 0],
  [0.08, 110],
  [0.3, 220],
  [1, 420],
];

export function composeSurface(
  { constrainCrust }: ModeSetup,
  { grid, random, fields }: Landforms,
  crust: Float32Array,
): Omit<Tectonics, 'plateBoundaries'> {
  const {
    massif,
    foldBelt,
    arc,
    volcano,
    oldOrogen,
    foothills,
    plateau,
    rift,
    trench,
    oceanRidge,
  } = fields;
  const cellCount = crust.length;
  const localNoise = createFractalNoise(grid, random, { wavelengthCells: 8, persistence: 0.62 });
  const regionalNoise = createFractalNoise(grid, random, { wavelengthCells: 32, persistence: 0.6 });
  const elevation = new Float32Array(cellCount);
  const uplift = new Float32Array(cellCount);
  const setting = new Uint8Array(cellCount);
  const thickened = crust.map((value, index) => {
    const local = localNoise[index];
    const root = smoothStep(
      0,
      1300,
      Math.max(foldBelt[index] + massif[index], arc[index], volcano[index]) * (1 + 0.25 * local),
    );
    const bare = value + 0.045 * local;
    return bare < 0.1 ? bare + (0.07 + 0.04 * local - bare) * root : bare;
  });
  constrainCrust?.(grid, thickened);
  for (let index = 0; index < cellCount; index++) {
    const local = localNoise[index];
    const regional = regionalNoise[index];
    const young =
      Math.max(foldBelt[index] + massif[index], arc[index], 0.5 * volcano[index]) *
      (1 + 0.2 * local);
    const hills =
      Math.max(foothills[index], oldOrogen[index], 220 * smoothStep(0.4, 1.8, regional)) *
      (1 + 0.25 * local);
    const buoyancy = thickened[index];
    const inland = smoothStep(0, 0.1, buoyancy);
    const floor = 1 - 0.85 * smoothStep(100, 500, rift[index]);
    const table = smoothStep(300, 420, plateau[index] * (1 + 0.2 * regional + 0.1 * local));
    const deep = smoothStep(-0.2, -0.5, buoyancy);
    elevation[index] =
      evaluateCurve(ELEVATION_BY_CRUST, buoyancy) +
      inland * (young + floor * (hills + 900 * table)) +
      deep * (oceanRidge[index] - trench[index]) * (1 + 0.2 * local);
    uplift[index] = 28 + young + floor * hills * (1 - 0.6 * table);
    setting[index] =
      buoyancy < -0.2
        ? TECTONIC_SETTING.oceanFloor
        : arc[index] + volcano[index] > 400
          ? TECTONIC_SETTING.volcanicArc
          : young > 1200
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
