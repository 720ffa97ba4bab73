import { evaluateCurve, limitSoftly, smoothStep, type Curve } from '../interpolation';
import { createFractalNoise, createSmoothNoise } from '../noise';
import { createRandom } from '../random';
import { TECTONIC_SETTING, type StageContext, type Tectonics } from '../types';
import { ABYSS_CRUST, INLAND_CRUST, shapeCrust } from './crust';
import type { Landforms } from './landforms';
import { classifySetting } from './setting';

/** Isostasy: metres of elevation by buoyancy, from the abyss over slope and shelf to the interior. */
const ELEVATION_BY_CRUST: Curve = [
  [-1, -4300],
  [-0.5, -3000],
  [-0.28, -1300],
  [-0.16, -150],
  [0, 0],
  [0.045, 160],
  [0.3, 260],
  [1, 380],
];

const SHELF_EDGE_CRUST = -0.19;

/** Local noise shapes bays and single summits; regional noise shapes uplands and cratons. */
const LOCAL_NOISE = { wavelengthCells: 8, persistence: 0.66 };
const REGIONAL_NOISE = { wavelengthCells: 32, persistence: 0.55 };

/** Relative deviation of the height of every landform. */
const HEIGHT_DEVIATION = 0.2;

/** A range spreads under its own weight above the first height, and never reaches the second. */
const SPREADING_RANGE_HEIGHT_M = 2200;
const MAX_RANGE_HEIGHT_M = 5600;

/** Uplands grow to their full height between these values of the regional noise. */
const UPLAND_START = 0.4;
const UPLAND_END = 1.8;
const UPLAND_HEIGHT_M = 220;
/** A plateau's escarpment rises between these values of its field. */
const ESCARPMENT_FOOT_M = 300;
const ESCARPMENT_TOP_M = 400;
const PLATEAU_HEIGHT_M = 1000;
/** A rift of this depth has swallowed all hills and plateaus. */
const RIFT_FLOOR_DEPTH_M = 600;
const PLAIN_UPLIFT_M = 22;

/** Combines the crust and the landforms into the surface that erosion starts from. */
export function composeSurface(
  { coarseGrid, constrainCrust, request, throwIfCancelled }: StageContext,
  fields: Landforms['fields'],
  plateCrust: Float32Array,
): Omit<Tectonics, 'plateBoundaries'> {
  const random = createRandom(request.params.seed, 'surface');
  const localNoise = createFractalNoise(coarseGrid, random, LOCAL_NOISE);
  throwIfCancelled();
  const regionalNoise = createSmoothNoise(coarseGrid, random, REGIONAL_NOISE);
  throwIfCancelled();
  const rangeHeights = combineRanges(fields, localNoise);
  const crust = shapeCrust(coarseGrid, plateCrust, rangeHeights, localNoise);
  constrainCrust?.(coarseGrid, crust);
  throwIfCancelled();

  const uplift = new Float32Array(crust.length).fill(PLAIN_UPLIFT_M);
  const setting = new Uint8Array(crust.length).fill(TECTONIC_SETTING.oceanFloor);
  const elevation = crust.map((buoyancy, index) => {
    const baseM = evaluateCurve(ELEVATION_BY_CRUST, buoyancy);
    const variation = 1 + HEIGHT_DEVIATION * localNoise[index];
    if (buoyancy < SHELF_EDGE_CRUST) {
      const seaFloorM = variation * (fields.oceanRidge[index] - fields.trench[index]);
      return baseM + smoothStep(SHELF_EDGE_CRUST, ABYSS_CRUST, buoyancy) * seaFloorM;
    }
    const unriftedShare = smoothStep(RIFT_FLOOR_DEPTH_M, 0, fields.rift[index]);
    const plateauShare = smoothStep(
      ESCARPMENT_FOOT_M,
      ESCARPMENT_TOP_M,
      variation * fields.plateau[index],
    );
    const uplandM =
      UPLAND_HEIGHT_M * smoothStep(UPLAND_START, UPLAND_END, regionalNoise[index]) -
      fields.basin[index];
    const hillsM = variation * Math.max(fields.foothills[index], fields.oldOrogen[index], uplandM);
    const reliefM = rangeHeights[index] + (unriftedShare * hillsM) / (1 + plateauShare);
    uplift[index] += reliefM;
    setting[index] = classifySetting(
      fields,
      index,
      rangeHeights[index],
      regionalNoise[index] + buoyancy,
    );
    return (
      baseM +
      smoothStep(0, INLAND_CRUST, buoyancy) *
        (reliefM + unriftedShare * plateauShare * PLATEAU_HEIGHT_M)
    );
  });
  return { elevation, uplift, setting };
}

function combineRanges(
  { massif, foldBelt, arc, volcano }: Landforms['fields'],
  localNoise: Float32Array,
): Float32Array {
  return localNoise.map((noise, index) =>
    limitSoftly(
      Math.max(massif[index] + foldBelt[index], arc[index], volcano[index]) *
        (1 + HEIGHT_DEVIATION * noise),
      SPREADING_RANGE_HEIGHT_M,
      MAX_RANGE_HEIGHT_M,
    ),
  );
}
