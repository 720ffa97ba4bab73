import { File } from 'expo-file-system';

import { resetCacheDirectory } from './cacheDirectory';

/** Where expo-image-picker and expo-image-manipulator write their copies. */
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** Deletes the copies that remain if the app was closed while it read a photo. */
export function clearPhotoCache(): void {
  PHOTO_DIRECTORY_NAMES.forEach(resetCacheDirectory);
}

/** Deletes a temporary copy. A file outside the cache is the user's own, and stays. */
export function deleteCachedPhoto(uri: string): void {
  const file = new File(uri);
  if (PHOTO_DIRECTORY_NAMES.includes(file.parentDirectory.name) && file.exists) file.delete();
}
