import { meanBy, partition } from 'es-toolkit';

import type { RgbaImage } from '@model/generationRequest';

import { getBrightness, isNeutralStep } from './brightness';
import type { Step } from './integrateSteps';
import { measureEdge, measureFocus } from './sharpness';
import { blurTiles, SAMPLE_SPACING, TILE_SIZE, type Tiles } from './tiles';

/** An edge between two tiles is looked for up to this many pixels beyond their centres. */
const EDGE_REACH = 2;
/** A smaller step in log brightness cannot be told from grain, so its edge is not examined. */
const MIN_EDGE_STEP = 0.1;
/** An edge with a greater reversal has a line or a symbol on it. */
const MAX_PENUMBRA_REVERSAL = 0.25;

/** A step of log brightness between neighbouring tiles. */
interface TileStep extends Step {
  isNeutral: boolean;
}

interface Edge extends TileStep {
  sharpness: number;
  isMarked: boolean;
}

/** The steps of log brightness between neighbouring tiles, by cause. */
interface ClassifiedSteps {
  /** Small and neutral. */
  gradients: Step[];
  /** Large, neutral and soft. */
  penumbras: Step[];
  /** Large, and sharp or between two hues. */
  paintedEdges: Step[];
  /** Large and neutral, but hidden by ink or texture, or neither soft nor sharp. */
  unclearEdges: Step[];
}

function listSteps({ width, colors }: Tiles): TileStep[] {
  const brightnesses = colors.map(getBrightness);
  const steps: TileStep[] = [];
  function addStep(from: number, to: number): void {
    const value = Math.log(brightnesses[to] / brightnesses[from]);
    steps.push({ from, to, value, isNeutral: isNeutralStep(colors[from], colors[to]) });
  }
  for (let tile = 1; tile < colors.length; tile++) {
    if (tile % width > 0) addStep(tile - 1, tile);
    if (tile >= width) addStep(tile - width, tile);
  }
  return steps;
}

/** Reads three parallel runs of pixels between the step's tiles. */
function examineEdge(image: RgbaImage, { centers, colors }: Tiles, step: TileStep): Edge {
  const { from, to } = step;
  const stride = (centers[to] - centers[from]) / TILE_SIZE;
  const sideStride = SAMPLE_SPACING * (stride === 1 ? image.width : 1);
  const brightnessStep = getBrightness(colors[to]) - getBrightness(colors[from]);
  const profiles = [-sideStride, 0, sideStride].map((shift) => {
    const firstIndex = centers[from] + shift - EDGE_REACH * stride;
    const lastIndex = centers[to] + shift + EDGE_REACH * stride;
    return measureEdge(image, { firstIndex, lastIndex, stride }, brightnessStep);
  });
  return {
    ...step,
    sharpness: meanBy(profiles, ({ sharpness }) => sharpness),
    isMarked: profiles.some(({ reversal }) => reversal > MAX_PENUMBRA_REVERSAL),
  };
}

/** A penumbra has at most `maxSharpnessShare` of the sharpness of the image's sharpest details. */
export function classifySteps(
  image: RgbaImage,
  tiles: Tiles,
  maxSharpnessShare: number,
): ClassifiedSteps {
  const [smallSteps, largeSteps] = partition(
    listSteps(tiles),
    ({ value }) => Math.abs(value) < MIN_EDGE_STEP,
  );
  const [neutralSteps, hueSteps] = partition(largeSteps, ({ isNeutral }) => isNeutral);
  const edges = neutralSteps.map((step) => examineEdge(image, tiles, step));
  const maxSharpness = measureFocus(image) * maxSharpnessShare;

  // A soft spot on a sharp edge is no penumbra. Texture makes small steps sharp, so they count less.
  const excess = new Float32Array(tiles.colors.length);
  for (const { to, value, sharpness } of edges)
    excess[to] += (sharpness - maxSharpness) * value ** 2;
  const nearbyExcess = blurTiles(tiles, excess);
  const [penumbras, otherEdges] = partition(
    edges,
    (edge) => !edge.isMarked && edge.sharpness < maxSharpness && nearbyExcess[edge.to] < 0,
  );
  const [sharpEdges, unclearEdges] = partition(
    otherEdges,
    (edge) => !edge.isMarked && edge.sharpness >= maxSharpness && nearbyExcess[edge.to] > 0,
  );
  return {
    gradients: smallSteps.filter(({ isNeutral }) => isNeutral),
    penumbras,
    paintedEdges: hueSteps.concat(sharpEdges),
    unclearEdges,
  };
}
