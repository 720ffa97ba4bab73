import { sampleField } from '@grid/resample';
import type { GridSize, MapGrid } from '@model/geometry';
import type { JobContext } from '@model/jobContext';

import { getRawHeightmapSize, type EncodedExport, type HeightmapFormat } from './formats';
import { encodeGrayscalePng } from './grayscalePng';

const MAX_SAMPLE = 0xffff;
const ROWS_PER_REPORT = 32;

/** The whole metres that samples 0 and `MAX_SAMPLE` stand for. */
interface HeightRange {
  min: number;
  max: number;
}

interface HeightmapSource {
  grid: MapGrid;
  elevation: Float32Array;
}

function getHeightRange(
  { grid, elevation }: HeightmapSource,
  context: JobContext<number>,
): HeightRange {
  let min = Infinity;
  let max = -Infinity;
  for (let row = 0; row < grid.height; row++) {
    context.throwIfCancelled();
    const rowEnd = (row + 1) * grid.width;
    for (let index = row * grid.width; index < rowEnd; index++) {
      const height = elevation[index];
      if (height < min) min = height;
      if (height > max) max = height;
    }
  }
  return { min: Math.floor(min), max: Math.floor(max) + 1 };
}

/** The map lies at the top left, reduced only if it is wider than `width`. The padding is 0. */
function sampleRow(
  { grid, elevation }: HeightmapSource,
  { min, max }: HeightRange,
  width: number,
  row: number,
): Uint16Array {
  const samples = new Uint16Array(width);
  const columnCount = Math.min(grid.width, width);
  const cellsPerSample = grid.width / columnCount;
  if (row >= Math.round(grid.height / cellsPerSample)) return samples;

  const y = (row + 0.5) * cellsPerSample;
  const stepsPerMetre = MAX_SAMPLE / (max - min);
  for (let column = 0; column < columnCount; column++) {
    const height =
      cellsPerSample === 1
        ? elevation[row * columnCount + column]
        : sampleField(grid, elevation, (column + 0.5) * cellsPerSample, y);
    samples[column] = Math.round((height - min) * stepsPerMetre);
  }
  return samples;
}

function encodeRaw({ width, height }: GridSize, getRow: (row: number) => Uint16Array): Uint8Array {
  const samples = new Uint16Array(width * height);
  for (let row = 0; row < height; row++) samples.set(getRow(row), row * width);
  return new Uint8Array(samples.buffer);
}

export function exportHeightmap(
  source: HeightmapSource,
  format: HeightmapFormat,
  context: JobContext<number>,
): EncodedExport {
  const isPng = format === 'heightmapPng';
  const width = isPng ? source.grid.width : getRawHeightmapSize(source.grid, format);
  const height = isPng ? source.grid.height : width;
  const range = getHeightRange(source, context);

  function getRow(row: number): Uint16Array {
    context.throwIfCancelled();
    if (row % ROWS_PER_REPORT === 0) context.reportProgress(row / height);
    return sampleRow(source, range, width, row);
  }

  const description = `_${width}x${height}_${range.min}m_to_${range.max}m`;
  if (isPng) {
    const content = encodeGrayscalePng({ width, height }, getRow);
    return { nameSuffix: `${description}.png`, mimeType: 'image/png', content };
  }
  const content = encodeRaw({ width, height }, getRow);
  return { nameSuffix: `${description}.raw`, mimeType: 'application/octet-stream', content };
}
