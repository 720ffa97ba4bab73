import { evaluateCurve, type Curve } from '../interpolation';
import { createFractalNoise } from '../noise';
import { createRandom } from '../random';
import type { StageContext } from '../types';

/** Annual mean at sea level in degrees Celsius, by latitude in degrees. */
const TEMPERATURE_BY_LATITUDE: Curve = [
  [0, 27],
  [20, 25],
  [35, 17],
  [50, 8],
  [62, 0],
  [72, -11],
  [90, -26],
];
const ANOMALY_NOISE = { wavelengthCells: 16, persistence: 0.65 };
const ANOMALY_DEVIATION_C = 1.1;

/** Sea-level temperature on the coarse grid: latitude, with small regional anomalies. */
export function computeTemperature({
  coarseGrid,
  getClimateBand,
  request,
}: StageContext): Float32Array {
  const { width, height } = coarseGrid;
  const random = createRandom(request.params.seed, 'temperature');
  const temperature = createFractalNoise(coarseGrid, random, ANOMALY_NOISE);
  for (let row = 0; row < height; row++) {
    const { latitudeDeg } = getClimateBand((row + 0.5) / height);
    const zonalMean = evaluateCurve(TEMPERATURE_BY_LATITUDE, Math.abs(latitudeDeg));
    for (let index = row * width; index < (row + 1) * width; index++) {
      temperature[index] = zonalMean + ANOMALY_DEVIATION_C * temperature[index];
    }
  }
  return temperature;
}
