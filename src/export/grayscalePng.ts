import CRC32 from 'crc-32';
import { sumBy } from 'es-toolkit';
import { strToU8, Zlib } from 'fflate';

import type { GridSize } from '@model/geometry';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** Bit depth 16, then 0 for grayscale, deflate, the only filter method and no interlacing. */
const IMAGE_FORMAT = Uint8Array.of(16, 0, 0, 0, 0);
/** The low bytes of terrain are noise: deflating them takes Hermes many seconds and saves little. */
const COMPRESSION_LEVEL = 0;

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >> 24, value >> 16, value >> 8, value);
}

function encodeChunk(type: string, ...data: Uint8Array[]): Uint8Array[] {
  const body = concatenateBytes([strToU8(type), ...data]);
  return [encodeUint32(body.length - type.length), body, encodeUint32(CRC32.buf(body))];
}

/** Filter type 0, then the samples in big-endian order. */
function encodeScanline(samples: Uint16Array): Uint8Array {
  const sampleCount = samples.length;
  const bytes = new Uint8Array(1 + 2 * sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    bytes[2 * index + 1] = samples[index] >> 8;
    bytes[2 * index + 2] = samples[index];
  }
  return bytes;
}

/**
 * A 16-bit grayscale PNG. It is encoded row by row, so that `getRow` can report progress and throw
 * to cancel. fast-png encodes a continent in one call of 34 baseline passes, even uncompressed,
 * where Cancel must take effect within 3; this takes 12 in all.
 */
export function encodeGrayscalePng(
  { width, height }: GridSize,
  getRow: (row: number) => Uint16Array,
): Uint8Array {
  const header = encodeChunk('IHDR', encodeUint32(width), encodeUint32(height), IMAGE_FORMAT);
  const parts = [SIGNATURE, ...header];
  const stream = new Zlib({ level: COMPRESSION_LEVEL }, (data) => {
    parts.push(...encodeChunk('IDAT', data));
  });
  for (let row = 0; row < height; row++) {
    stream.push(encodeScanline(getRow(row)), row === height - 1);
  }
  return concatenateBytes(parts.concat(encodeChunk('IEND')));
}
