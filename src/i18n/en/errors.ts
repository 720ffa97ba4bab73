import { MAX_NAME_LENGTH } from '@model/limits';

export const errors = {
  title: 'Something went wrong',
  unknown: 'That didn’t work. Try again.',
  cancelled: 'Canceled.',
  outOfMemory: 'This device ran out of memory. Close other apps or try a smaller size.',
  storageFull: 'There is not enough storage on this device. Free some space and try again.',
  damagedMap: 'This map’s files are damaged. If you have a backup, import it from the Library.',
  newerVersion: 'This was saved by a newer version of Landfold. Update the app to open it.',
  notABackup: 'This file isn’t a Landfold backup. Choose a file that ends in .landfold.',
  zippedBackup:
    'This is a ZIP archive. Unzip it in your Files app, then choose the .landfold file inside.',
  damagedBackup:
    'This backup is incomplete or damaged. Copy the file again, or use another backup.',
  backupTooLarge:
    'This backup is too large. One file can hold up to {{maxMapCount, number}} maps and {{maxGigabytes}} GB.',
  notAnImage: 'This file can’t be read as an image. Choose a photo or a screenshot.',
  imageTooLarge: 'This image is too large. Choose a smaller copy or a screenshot of it.',
  cameraUnavailable: 'The camera isn’t available. Pick a saved photo instead.',
  exportFailed: 'The file couldn’t be exported. Try again.',
  name: {
    empty: 'Enter a name.',
    tooLong: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
    duplicate: 'That name is already in use.',
  },
};
