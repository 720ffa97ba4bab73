import { Skia } from '@shopify/react-native-skia';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { WHOLE_CROP, WHOLE_PHOTO } from '@imaging/framing';

import { createImageSource } from './imageSource';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const PICKED_URI = 'file:///cache/ImagePicker/photo.heic';
const SAVED_URI = 'file:///cache/ImageManipulator/crop.png';

const deleteFile = jest.fn();
const imageSource = createImageSource(deleteFile);

/** Saves a transparent PNG, which the next `Skia.Data.fromURI` returns. */
async function saveImage({ width, height }) {
  const bytes = Skia.Surface.Make(width, height).makeImageSnapshot().encodeToBytes();
  jest.spyOn(Skia.Data, 'fromURI').mockResolvedValue(Skia.Data.fromBytes(bytes));
  return { uri: SAVED_URI, width, height };
}

/** A manipulator context that tracks only the size of its image. */
function createContext({ width, height }) {
  return {
    crop: createContext,
    resize: createContext,
    rotate: (degrees) =>
      createContext(degrees % 180 === 0 ? { width, height } : { width: height, height: width }),
    renderAsync: async () => ({
      width,
      height,
      saveAsync: () => saveImage({ width, height }),
      release: jest.fn(),
    }),
    release: jest.fn(),
  };
}

function setPickedFile(size, reportedSize = size) {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, ...reportedSize }] });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockImplementation((source) => createContext(source === PICKED_URI ? size : source));
}

beforeEach(() => {
  jest.clearAllMocks();
  setPickedFile({ width: 4000, height: 1000 });
});

test('a cancelled picker gives no photo', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await imageSource.pickPhoto()).toBeUndefined();
});

test('a 50-megapixel photo is accepted and downscaled', async () => {
  setPickedFile({ width: 8160, height: 6120 });
  expect(await imageSource.pickPhoto()).toMatchObject({ width: 2048, height: 1536 });
});

test('an image over 52 megapixels is refused before it is decoded', async () => {
  setPickedFile({ width: 9000, height: 6000 });
  await expect(imageSource.pickPhoto()).rejects.toMatchObject({ code: 'imageTooLarge' });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('the limit also holds when the picker reports no size', async () => {
  setPickedFile({ width: 9000, height: 6000 }, { width: 0, height: 0 });
  await expect(imageSource.pickPhoto()).rejects.toMatchObject({ code: 'imageTooLarge' });
});

test('a file that the platform cannot decode is not an image', async () => {
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    renderAsync: () => Promise.reject(new Error('Could not load the image')),
    release: jest.fn(),
  });
  await expect(imageSource.pickPhoto()).rejects.toMatchObject({ code: 'notAnImage' });
});

test('a device without a camera app reports the camera as unavailable', async () => {
  jest.mocked(launchCameraAsync).mockRejectedValue(new Error('Failed to resolve activity'));
  await expect(imageSource.takePhoto()).rejects.toMatchObject({ code: 'cameraUnavailable' });
});

test('a rotated crop fits the mask grid without distortion', async () => {
  const photo = await imageSource.pickPhoto();
  const { width, height } = await photo.readPixels({
    quarterTurns: 1,
    crop: { ...WHOLE_CROP, bottom: 0.5 },
  });
  expect({ width, height }).toEqual({ width: 384, height: 768 });
});

test('transparent pixels are read as white', async () => {
  const { pixels } = await (await imageSource.pickPhoto()).readPixels(WHOLE_PHOTO);
  expect(Array.from(pixels.subarray(0, 4))).toEqual([255, 255, 255, 255]);
});

test('no copy of the photo remains after its pixels are read', async () => {
  await (await imageSource.pickPhoto()).readPixels(WHOLE_PHOTO);
  expect(deleteFile.mock.calls).toEqual([[PICKED_URI], [SAVED_URI]]);
});

test('the copy of a refused file is deleted', async () => {
  setPickedFile({ width: 9000, height: 6000 });
  await imageSource.pickPhoto().catch(() => undefined);
  expect(deleteFile).toHaveBeenCalledWith(PICKED_URI);
});
