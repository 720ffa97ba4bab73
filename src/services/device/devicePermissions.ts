import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import type { Permissions } from '../imageTypes';

export const devicePermissions: Permissions = {
  async requestCamera() {
    const { granted, canAskAgain } = await requestCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },
  // The system picker hands over only the chosen photo, and needs no access to the library.
  requestPhotos: async () => 'granted',
  openSystemSettings: openSettings,
};
