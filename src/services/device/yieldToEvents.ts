import { AppState } from 'react-native';

import { isInBackground } from '@utils/foreground';

/**
 * Ends the current task, so that the JavaScript thread can handle events. It does nothing in the
 * background, where Android runs no timers and a save must finish before the app is killed.
 */
export async function yieldToEvents(): Promise<void> {
  if (isInBackground()) return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', () => resolve());
    setTimeout(() => {
      subscription.remove();
      resolve();
    }, 0);
  });
}
