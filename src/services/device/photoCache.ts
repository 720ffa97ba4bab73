import { File } from 'expo-file-system';

import { resetCacheDirectory } from './cacheDirectory';

/** Where expo-image-picker and expo-image-manipulator write their copies. */
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** Deletes the copies that remain if the app was closed while it read a photo. */
export function clearPhotoCache(): void {
  PHOTO_DIRECTORY_NAMES.forEach(resetCacheDirectory);
}

/** Both libraries return only the addresses of their own copies, never of the user's file. */
export function deleteCachedPhoto(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
