import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A message that follows a slider or typing is read out once it has stopped changing. */
const DEBOUNCE_MS = 500;

/** Has a screen reader read out `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
