import { requestCameraPermissionsAsync } from 'expo-image-picker';

import { devicePermissions } from './devicePermissions';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the camera response %j is %s', async (response, expected) => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(response);
  expect(await devicePermissions.requestCamera()).toBe(expected);
});
