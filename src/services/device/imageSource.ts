import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { assertImageSize } from '@imaging/imageLimits';
import { createAppError, type ErrorCode } from '@model/errors';

import type { ImageSource, Photo } from '../imageTypes';
import { decodePhoto, type DeleteFile } from './decodePhoto';

/** With these options the picker copies the file without decoding it. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** `deleteFile` removes the temporary copies that the picker and the manipulator write. */
export function createImageSource(deleteFile: DeleteFile): ImageSource {
  async function loadPhoto(
    picking: Promise<ImagePickerResult>,
    failureCode: ErrorCode,
  ): Promise<Photo | undefined> {
    const result = await picking.catch((cause: unknown) => {
      throw createAppError(failureCode, 'The image picker failed', cause);
    });
    if (result.canceled) return undefined;
    const [asset] = result.assets;
    try {
      // The decoder allocates the full size. It checks again, because the picker may report 0×0.
      assertImageSize(asset);
      return await decodePhoto(asset.uri, deleteFile);
    } finally {
      deleteFile(asset.uri);
    }
  }

  return {
    pickPhoto: () => loadPhoto(launchImageLibraryAsync(PICKER_OPTIONS), 'notAnImage'),
    takePhoto: () => loadPhoto(launchCameraAsync(PICKER_OPTIONS), 'cameraUnavailable'),
  };
}
