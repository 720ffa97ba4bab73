import { once } from 'es-toolkit';

import { drawPlateFrame } from '@generation/frames/plateFrame';
import { drawReliefFrame } from '@generation/frames/reliefFrame';
import { ROCK_PROPERTIES } from '@generation/geology/rocks';
import { TECTONIC_SETTING, type PhysicalStages } from '@generation/types';
import { scaleGrid } from '@grid/resample';
import type { GridSize } from '@model/geometry';
import type { PlanetExcerpt } from '@model/planetExcerpt';
import { ROCK_TYPE } from '@model/terrain';

import { computePlanetTemperature } from '../climate';
import { clipPlanetLine } from './inheritFeatures';
import { getDetailScale, refineKeyedField, refineKeyedLabels } from './keyedDetail';
import { shapeInterior, type Relief } from './relief';
import { resampleField, scaleRect } from './sampling';

/** The elevation that stands for a crust of buoyancy 1. */
const FULL_CRUST_ELEVATION_M = 5000;

/** Relative to the rainfall. It gives forests and deserts ragged edges. */
const RAIN_NOISE = { streamName: 'rain', amplitude: 0.11, persistence: 0.6 };

/** A map stores rocks but not their history. Deposits and lakes need only these settings. */
const SETTING_BY_ROCK: Partial<Record<number, number>> = {
  [ROCK_TYPE.granite]: TECTONIC_SETTING.craton,
  [ROCK_TYPE.gneiss]: TECTONIC_SETTING.craton,
  [ROCK_TYPE.schist]: TECTONIC_SETTING.collisionZone,
  [ROCK_TYPE.floodBasalt]: TECTONIC_SETTING.rift,
};

/** The first four stages of a region, which read their results from the planet. */
export function createCoarseStages(
  excerpt: PlanetExcerpt,
  relief: Relief,
): Pick<PhysicalStages, 'plates' | 'collision' | 'geology' | 'climate'> {
  const { grid, regionRect, originX, originY, layers, plates, plateBoundaries } = excerpt;
  const refineLayer = (layer: Float32Array, size: GridSize): Uint16Array =>
    refineKeyedLabels(excerpt, new Uint16Array(layer), size);
  const getRockTypes = once((size: GridSize) => new Uint8Array(refineLayer(layers.rockType, size)));
  return {
    plates: ({ coarseGrid, reportProgress }) => {
      const crust = relief.elevation.map((elevationM) => elevationM / FULL_CRUST_ELEVATION_M);
      const state = {
        plateId: refineLayer(layers.plateId, coarseGrid),
        crust: resampleField(grid, crust, regionRect, coarseGrid),
        overlapCount: new Float32Array(coarseGrid.width * coarseGrid.height),
      };
      reportProgress(1, drawPlateFrame(coarseGrid, state));
      return { ...state, plates, getVelocity: (plateId) => plates[plateId].velocity };
    },
    collision: (context) => {
      const { elevation, uplift } = shapeInterior(context, excerpt, relief);
      context.reportProgress(1, drawReliefFrame(context.coarseGrid, elevation));
      return {
        elevation,
        uplift,
        setting: getRockTypes(context.coarseGrid).map(
          (rock) => SETTING_BY_ROCK[rock] ?? TECTONIC_SETTING.platform,
        ),
        plateBoundaries: plateBoundaries.flatMap(({ kind, points }) =>
          clipPlanetLine(excerpt, points).map((part) => ({ kind, points: part })),
        ),
      };
    },
    geology: ({ coarseGrid, reportProgress }, { elevation }) => {
      const rockType = getRockTypes(coarseGrid);
      reportProgress(
        1,
        drawReliefFrame(
          coarseGrid,
          elevation,
          (index) => ROCK_PROPERTIES[rockType[index]].frameColor,
        ),
      );
      return { rockType };
    },
    climate: (context) => {
      const { climateGrid, temperature } = computePlanetTemperature(context, excerpt.seed);
      context.throwIfCancelled();
      const planetRect = { ...regionRect, x: originX + regionRect.x, y: originY + regionRect.y };
      const climateRect = scaleRect(planetRect, climateGrid.width / excerpt.planetGrid.width);
      return {
        rainfall: refineRainfall(excerpt, context.coarseGrid),
        temperature: resampleField(climateGrid, temperature, climateRect, context.coarseGrid),
      };
    },
  };
}

function refineRainfall(excerpt: PlanetExcerpt, size: GridSize): Float32Array {
  const scale = getDetailScale(excerpt, size);
  const rainfall = refineKeyedField(excerpt, excerpt.layers.rainfall, scale, {
    ...RAIN_NOISE,
    getWeight: (rainMm) => rainMm,
  });
  return resampleField(
    scaleGrid(excerpt.grid, scale),
    rainfall,
    scaleRect(excerpt.regionRect, scale),
    size,
  );
}
