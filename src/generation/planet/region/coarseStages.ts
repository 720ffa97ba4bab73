import { once } from 'es-toolkit';

import { drawPlateFrame } from '@generation/frames/plateFrame';
import { drawReliefFrame } from '@generation/frames/reliefFrame';
import { ROCK_PROPERTIES } from '@generation/geology/rocks';
import { TECTONIC_SETTING, type PhysicalStages } from '@generation/types';
import { scaleGrid } from '@grid/resample';
import type { GridSize } from '@model/geometry';
import { ROCK_TYPE } from '@model/terrain';

import { computePlanetTemperature } from '../climate';
import { createPlanetMode } from '../planetMode';
import { clipPlanetLine } from './inheritFeatures';
import { getDetailScale, refineKeyedField, refineKeyedLabels } from './keyedDetail';
import { cropLayer, resampleField, scaleRect, type PlanetWindow } from './planetWindow';
import { shapeInterior, type Relief } from './relief';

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
  window: PlanetWindow,
  relief: Relief,
): Pick<PhysicalStages, 'plates' | 'collision' | 'geology' | 'climate'> {
  const { planet, grid, regionRect, originX, originY } = window;
  const { layers, plates, plateBoundaries } = planet.terrain;
  const refineLayer = (layer: ArrayLike<number>, size: GridSize): Uint16Array =>
    refineKeyedLabels(window, new Uint16Array(cropLayer(window, layer)), size);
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
      const { elevation, uplift } = shapeInterior(context, window, relief);
      context.reportProgress(1, drawReliefFrame(context.coarseGrid, elevation));
      return {
        elevation,
        uplift,
        setting: getRockTypes(context.coarseGrid).map(
          (rock) => SETTING_BY_ROCK[rock] ?? TECTONIC_SETTING.platform,
        ),
        plateBoundaries: plateBoundaries.flatMap(({ kind, points }) =>
          clipPlanetLine(window, points).map((part) => ({ kind, points: part })),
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
      const { coarseGrid, getClimateBand } = createPlanetMode();
      const request = {
        ...context.request,
        params: { ...context.request.params, seed: planet.seed },
      };
      const temperature = computePlanetTemperature({
        ...context,
        coarseGrid,
        getClimateBand,
        request,
      });
      const planetRect = { ...regionRect, x: originX + regionRect.x, y: originY + regionRect.y };
      const coarseRect = scaleRect(planetRect, coarseGrid.width / planet.grid.width);
      return {
        rainfall: refineRainfall(window, context.coarseGrid),
        temperature: resampleField(coarseGrid, temperature, coarseRect, context.coarseGrid),
      };
    },
  };
}

function refineRainfall(window: PlanetWindow, size: GridSize): Float32Array {
  const scale = getDetailScale(window, size);
  const planetRainfall = cropLayer(window, window.planet.terrain.layers.rainfall);
  const rainfall = refineKeyedField(window, planetRainfall, scale, {
    ...RAIN_NOISE,
    getWeight: (rainMm) => rainMm,
  });
  return resampleField(
    scaleGrid(window.grid, scale),
    rainfall,
    scaleRect(window.regionRect, scale),
    size,
  );
}
