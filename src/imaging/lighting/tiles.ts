import { range } from 'es-toolkit';

import { blurField } from '@grid/blur';
import type { RgbaImage } from '@model/generationRequest';
import type { GridSize, Rect } from '@model/geometry';

import type { Channels } from './brightness';

/** The light is estimated in tiles of this many pixels a side. */
export const TILE_SIZE = 16;
/** A tile is sampled at 3×3 pixels this far apart. */
export const SAMPLE_SPACING = 3;
/** In tiles. */
const BLUR_RADIUS = 2;

type SelectLevel = (first: number, second: number, third: number) => number;

export interface Tiles extends GridSize {
  /** Index of each tile's central pixel. */
  centers: number[];
  colors: Channels[];
}

export function blurTiles({ width, height }: GridSize, field: Float32Array): Float32Array {
  return blurField({ width, height, kmPerCell: 1 }, field, BLUR_RADIUS);
}

function readTileColor(
  { width, pixels }: RgbaImage,
  center: number,
  selectLevel: SelectLevel,
): Channels {
  const columnStep = SAMPLE_SPACING * 4;
  const rowStep = columnStep * width;
  const readRow = (offset: number): number =>
    selectLevel(pixels[offset - columnStep], pixels[offset], pixels[offset + columnStep]);
  const readChannel = (offset: number): number =>
    selectLevel(readRow(offset - rowStep), readRow(offset), readRow(offset + rowStep));
  return [readChannel(center * 4), readChannel(center * 4 + 1), readChannel(center * 4 + 2)];
}

/** `selectLevel` picks a level from each row of samples, and then from the three results. */
export function readTiles(image: RgbaImage, selectLevel: SelectLevel): Tiles {
  const width = Math.floor(image.width / TILE_SIZE);
  const height = Math.floor(image.height / TILE_SIZE);
  const centers = range(width * height).map(
    (tile) => ((Math.floor(tile / width) + 0.5) * image.width + (tile % width) + 0.5) * TILE_SIZE,
  );
  return {
    width,
    height,
    centers,
    colors: centers.map((center) => readTileColor(image, center, selectLevel)),
  };
}

/** The last tile of a row or column also takes the pixels that fill no whole tile. */
export function getTileRect(image: GridSize, tiles: GridSize, tile: number): Rect {
  const [column, row] = [tile % tiles.width, Math.floor(tile / tiles.width)];
  const [x, y] = [column * TILE_SIZE, row * TILE_SIZE];
  return {
    x,
    y,
    width: column === tiles.width - 1 ? image.width - x : TILE_SIZE,
    height: row === tiles.height - 1 ? image.height - y : TILE_SIZE,
  };
}
