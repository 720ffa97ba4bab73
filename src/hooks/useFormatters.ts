import { useMemo } from 'react';

import { createFormatters, type Formatters } from '@i18n/formatters';
import { useSettingsStore } from '@store/settingsStore';

/** Formatters for the current interface language and distance unit. */
export function useFormatters(): Formatters {
  const language = useSettingsStore((state) => state.uiLanguage);
  const distanceUnit = useSettingsStore((state) => state.distanceUnit);
  return useMemo(() => createFormatters(language, distanceUnit), [language, distanceUnit]);
}
