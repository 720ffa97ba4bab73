import { hashCoordinates } from '@generation/random';
import { isInsideGrid, type Point } from '@model/geometry';
import type { PlanetExcerpt, PlanetStream } from '@model/planetExcerpt';

export interface CurveSample {
  point: Point;
  bedM: number;
  discharge: number;
}

/** Enough samples per cell of a chord that consecutive ones lie in adjacent cells. */
const SAMPLES_PER_CELL = 2;
/** The largest sideways swing between two nodes, as a share of their distance. */
const MEANDER_SHARE = 0.13;
/** Scales a bell times a slope to a peak of 1. */
const S_BEND_FACTOR = 3.5;

/** A smooth, meandering line through the stream's nodes, wherever it is near the region. */
export function sampleStream(
  { seed, regionGrid }: PlanetExcerpt,
  { nodes }: PlanetStream,
): CurveSample[] {
  const samples: CurveSample[] = [];
  nodes.slice(1).forEach((to, nodeIndex) => {
    const from = nodes[nodeIndex];
    const chordX = to.point[0] - from.point[0];
    const chordY = to.point[1] - from.point[1];
    const length = Math.sqrt(chordX * chordX + chordY * chordY);
    const isNear = isInsideGrid(regionGrid, from.point, 2 * length);
    const stepCount = isNear ? 1 + Math.floor(SAMPLES_PER_CELL * length) : 1;
    const controls = [nodes[nodeIndex - 1] ?? from, from, to, nodes[nodeIndex + 2] ?? to];
    const [xs, ys] = [0, 1].map((axis) => controls.map(({ point }) => point[axis]));
    const [bow, bend] = [0, 1].map((key) => 2 * hashCoordinates(seed, from.planetIndex, key) - 1);
    for (let step = nodeIndex === 0 ? 0 : 1; step <= stepCount; step++) {
      const share = step / stepCount;
      const arch = 4 * share * (1 - share);
      const swing = MEANDER_SHARE * arch * arch * (bow + S_BEND_FACTOR * bend * (1 - 2 * share));
      samples.push({
        point: [
          interpolateSpline(xs, share) - swing * chordY,
          interpolateSpline(ys, share) + swing * chordX,
        ],
        bedM: (1 - share) * from.bedM + share * to.bedM,
        discharge: (1 - share) * from.discharge + share * to.discharge,
      });
    }
  });
  return samples;
}

/** The Catmull-Rom spline between the middle two of four `values`. */
function interpolateSpline(values: number[], share: number): number {
  const span = values[2] - values[1];
  const startExcess = (values[2] - values[0]) / 2 - span;
  const endExcess = (values[3] - values[1]) / 2 - span;
  return values[1] + share * (span + (1 - share) * ((1 - share) * startExcess - share * endExcess));
}
