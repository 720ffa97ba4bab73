import type { MapGrid } from '@model/geometry';

/** Width of the margin as a share of the grid's height. */
const MARGIN_SHARE = 0.15;
const EDGE_CRUST = -0.6;

/** Fades `crust` into deep ocean toward the edges, so that the frame cuts no coast. */
export function sinkOceanMargin({ width, height }: MapGrid, crust: Float32Array): void {
  const getWeight = (position: number, length: number): number => {
    const edgeShare = Math.max(
      0,
      1 - Math.min(position, length - 1 - position) / (MARGIN_SHARE * height),
    );
    return 1 - edgeShare * edgeShare;
  };
  const columnWeights = new Float32Array(width).map((_, column) => getWeight(column, width));
  for (let row = 0; row < height; row++) {
    const rowWeight = getWeight(row, height);
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      crust[index] = EDGE_CRUST + (crust[index] - EDGE_CRUST) * rowWeight * columnWeights[column];
    }
  }
}
