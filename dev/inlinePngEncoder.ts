import { withDisposables } from '@rendering/disposables';
import type { PngEncoder } from '@services/types';

/** Encodes on the calling thread. */
export const inlinePngEncoder: PngEncoder = {
  encode: async (image) => withDisposables((track) => track(image).encodeToBytes()),
};
