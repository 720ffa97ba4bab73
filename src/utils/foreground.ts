import { AppState } from 'react-native';

/** iOS refuses GPU work in the background, so a map that is drawn there comes back blank. */
export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

export function waitForForeground(): Promise<void> {
  if (!isInBackground()) return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') return;
      subscription.remove();
      resolve();
    });
  });
}
