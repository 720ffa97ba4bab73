import { encode } from 'fast-png';

import { sampleField } from '@grid/resample';
import type { GridSize, MapGrid } from '@model/geometry';
import type { JobContext } from '@model/jobContext';

import { getRawHeightmapSize, type EncodedExport, type HeightmapFormat } from './formats';

const MAX_SAMPLE = 0xffff;
/** The low bytes of terrain are noise: deflating them takes Hermes many seconds and saves little. */
const PNG_COMPRESSION_LEVEL = 0;
/** The share of a PNG export's time that passes before encoding starts. */
const PNG_SAMPLING_SHARE = 0.2;
const ROWS_PER_REPORT = 128;

/** The whole metres that samples 0 and `MAX_SAMPLE` stand for. */
interface HeightRange {
  min: number;
  max: number;
}

interface HeightmapSource {
  grid: MapGrid;
  elevation: Float32Array;
}

function getHeightRange(elevation: Float32Array): HeightRange {
  const cellCount = elevation.length;
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < cellCount; index++) {
    if (elevation[index] < min) min = elevation[index];
    if (elevation[index] > max) max = elevation[index];
  }
  return { min: Math.floor(min), max: Math.floor(max) + 1 };
}

/** The map lies at the top left of `size`, reduced only if it is wider. The padding is 0. */
function sampleHeights(
  { grid, elevation }: HeightmapSource,
  { min, max }: HeightRange,
  size: GridSize,
  onProgress: (fraction: number) => void,
): Uint16Array {
  const samples = new Uint16Array(size.width * size.height);
  const columnCount = Math.min(grid.width, size.width);
  const cellsPerSample = grid.width / columnCount;
  const rowCount = Math.round(grid.height / cellsPerSample);
  const stepsPerMetre = MAX_SAMPLE / (max - min);
  for (let row = 0; row < rowCount; row++) {
    if (row % ROWS_PER_REPORT === 0) onProgress(row / rowCount);
    for (let column = 0; column < columnCount; column++) {
      const height =
        cellsPerSample === 1
          ? elevation[row * columnCount + column]
          : sampleField(
              grid,
              elevation,
              (column + 0.5) * cellsPerSample,
              (row + 0.5) * cellsPerSample,
            );
      samples[row * size.width + column] = Math.round((height - min) * stepsPerMetre);
    }
  }
  return samples;
}

export function exportHeightmap(
  source: HeightmapSource,
  format: HeightmapFormat,
  context: JobContext<number>,
): EncodedExport {
  const isPng = format === 'heightmapPng';
  const width = isPng ? source.grid.width : getRawHeightmapSize(source.grid, format);
  const height = isPng ? source.grid.height : width;
  const range = getHeightRange(source.elevation);
  const samples = sampleHeights(source, range, { width, height }, (fraction) => {
    context.throwIfCancelled();
    context.reportProgress(isPng ? fraction * PNG_SAMPLING_SHARE : fraction);
  });

  const description = `_${width}x${height}_${range.min}m_to_${range.max}m`;
  if (!isPng) {
    return {
      nameSuffix: `${description}.raw`,
      mimeType: 'application/octet-stream',
      content: new Uint8Array(samples.buffer),
    };
  }
  const content = encode(
    { width, height, data: samples, depth: 16, channels: 1 },
    { zlib: { level: PNG_COMPRESSION_LEVEL } },
  );
  return { nameSuffix: `${description}.png`, mimeType: 'image/png', content };
}
