import { range } from 'es-toolkit';

import { blurField } from '@grid/blur';
import { doubleField, halveField, scaleGrid } from '@grid/resample';

import { createColorRamp } from '../frames/colors';
import { drawReliefFrame } from '../frames/reliefFrame';
import { createFractalNoise } from '../noise';
import { createRandom } from '../random';
import type { Climate, StageContext, Tectonics } from '../types';
import { advectMoisture } from './moisture';
import { computeTemperature } from './temperature';

/** The wind blows this far to either side of its mean, which softens the edges of rain shadows. */
const WIND_SPREAD_DEG = 18;
const RAIN_NOISE = { wavelengthCells: 16, persistence: 0.7 };
/** Relative deviation of rainfall that the terrain does not explain. */
const RAIN_DEVIATION = 0.11;

const getRainColor = createColorRamp([
  [100, 0xe8cf96],
  [450, 0xc5c684],
  [900, 0x74ab6c],
  [1600, 0x348a70],
  [2800, 0x2a7590],
]);

/** The Climate stage: rainfall from the wind and the relief, and temperature from latitude. */
export function simulateClimate(context: StageContext, { elevation }: Tectonics): Climate {
  const { coarseGrid, getClimateBand, landformScale, request } = context;
  const windGrid = scaleGrid(coarseGrid, 1 / 2);
  const ground = halveField(coarseGrid, elevation).map((height) => Math.max(0, height));
  const [backingRain, veeringRain] = [-WIND_SPREAD_DEG, WIND_SPREAD_DEG].map((spreadDeg) => {
    const bands = range(windGrid.height).map((row) => {
      const band = getClimateBand((row + 0.5) / windGrid.height);
      return { ...band, windDirDeg: band.windDirDeg + spreadDeg };
    });
    return advectMoisture(windGrid, ground, bands, landformScale);
  });
  context.throwIfCancelled();
  const meanRain = backingRain.map((rain, index) => (rain + veeringRain[index]) / 2);
  const noise = createFractalNoise(
    coarseGrid,
    createRandom(request.params.seed, 'rain'),
    RAIN_NOISE,
  );
  context.throwIfCancelled();
  const rainfall = doubleField(windGrid, blurField(windGrid, meanRain, 1)).map(
    (rain, index) => rain * (1 + RAIN_DEVIATION * noise[index]),
  );
  context.throwIfCancelled();
  context.reportProgress(
    1,
    drawReliefFrame(coarseGrid, elevation, (index) => getRainColor(rainfall[index])),
  );
  return { rainfall, temperature: computeTemperature(context) };
}
