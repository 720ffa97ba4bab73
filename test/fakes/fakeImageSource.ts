import type { RgbaImage } from '@model/generationRequest';
import type { Photo } from '@services/imageTypes';

/** A photo that has the same pixels in every framing. */
export function createFakePhoto(image: RgbaImage) {
  const { width, height } = image;
  return {
    width,
    height,
    readPixels: jest.fn(async () => image),
    release: jest.fn(),
  } satisfies Photo;
}

/** Acts as if the user cancels, until a test sets another result. */
export function createFakeImageSource() {
  return {
    pickPhoto: jest.fn(async (): Promise<Photo | undefined> => undefined),
    takePhoto: jest.fn(async (): Promise<Photo | undefined> => undefined),
  };
}
