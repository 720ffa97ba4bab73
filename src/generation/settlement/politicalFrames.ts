import { drawMapFrame } from '@generation/frames/reliefFrame';
import type { RgbaImage } from '@model/generationRequest';
import { getById, memoizeByIdentity } from '@model/memoize';
import { getCountyOwnerIds } from '@model/ownership';
import type { WorldMap } from '@model/worldMap';

import type { GrownCountry } from './units/growUnits';

const GROWTH_FRAME_COUNT = 6;

/** The relief in the colours of the countries. Copy its pixels before drawing on it. */
export const getPoliticalFrame = memoizeByIdentity(
  ({ grid, terrain, politics }: WorldMap): RgbaImage => {
    const colors = getCountyOwnerIds(politics, 'country').map((countryId) =>
      parseInt(getById(politics.countries, countryId).color.slice(1), 16),
    );
    const countyIds = terrain.layers.countyId;
    return drawMapFrame(grid, terrain.layers, (cellIndex) => colors[countyIds[cellIndex]]);
  },
);

/** Frames in which each country takes its counties in the order in which it reached them. */
export function drawGrowthFrames(map: WorldMap, grownCountries: GrownCountry[]): RgbaImage[] {
  const { grid, terrain } = map;
  const frameIndices = new Uint8Array(map.politics.counties.length);
  for (const { countyIds } of grownCountries) {
    countyIds.forEach((countyId, order) => {
      frameIndices[countyId] = GROWTH_FRAME_COUNT * Math.sqrt(order / countyIds.length);
    });
  }

  const { width, height, pixels } = drawMapFrame(grid, terrain.layers);
  const stride = Math.floor(grid.width / width);
  const countyIds = terrain.layers.countyId;
  const pixelIndicesByFrame = Array.from({ length: GROWTH_FRAME_COUNT }, (): number[] => []);
  for (let row = 0; row < height; row++) {
    const rowStart = row * stride * grid.width;
    for (let column = 0; column < width; column++) {
      const countyId = countyIds[rowStart + column * stride];
      if (countyId >= 0) pixelIndicesByFrame[frameIndices[countyId]].push(row * width + column);
    }
  }

  const current = new Int32Array(pixels.buffer);
  const political = new Int32Array(getPoliticalFrame(map).pixels.buffer);
  return pixelIndicesByFrame.map((pixelIndices) => {
    pixelIndices.forEach((pixelIndex) => (current[pixelIndex] = political[pixelIndex]));
    return { width, height, pixels: pixels.slice() };
  });
}
