import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

import { useSettingsStore } from './settingsStore';

const HAPTIC_EFFECTS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Does nothing if the user turned haptics off or the device has none. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  if (useSettingsStore.getState().isHapticsEnabled) HAPTIC_EFFECTS[effect]().catch(noop);
}
