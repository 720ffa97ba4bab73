import { AppState } from 'react-native';

import { waitForForeground } from './foreground';

test('waitForForeground stays pending while the app is in the background', async () => {
  AppState.currentState = 'background';
  await expect(Promise.race([waitForForeground(), 'pending'])).resolves.toBe('pending');
});

test('waitForForeground resolves when the app returns', async () => {
  AppState.currentState = 'background';
  const promise = waitForForeground();
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;
  handleStateChange('active');
  await expect(promise).resolves.toBeUndefined();
});
