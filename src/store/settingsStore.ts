import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { i18n } from '@i18n/i18n';
import { UI_LANGUAGES, type UiLanguage } from '@i18n/languages';
import { NAME_LANGUAGES } from '@model/project';
import { DISTANCE_UNITS } from '@model/viewSettings';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LIBRARY_SORTS = ['updatedAt', 'createdAt', 'name'] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

/** The first of the device's preferred languages that the app has, or English. */
function getDeviceLanguage(): UiLanguage {
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    UI_LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

/** A missing or invalid stored value falls back to its default for this device. */
const settingsSchema = z.object({
  uiLanguage: z.enum(UI_LANGUAGES).catch(getDeviceLanguage),
  defaultNameLanguage: z
    .enum(NAME_LANGUAGES)
    .catch(() => (getDeviceLanguage() === 'ko' ? 'ko' : 'en')),
  themePreference: z.enum(THEME_PREFERENCES).catch('system'),
  distanceUnit: z.enum(DISTANCE_UNITS).catch('km'),
  isHapticsEnabled: z.boolean().catch(true),
  librarySort: z.enum(LIBRARY_SORTS).catch('updatedAt'),
});

type AppSettings = z.infer<typeof settingsSchema>;

export const useSettingsStore = create<AppSettings>()(
  persist(() => settingsSchema.parse({}), {
    name: 'settings',
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, defaults) => settingsSchema.safeParse(stored).data ?? defaults,
  }),
);

export function updateSettings(changes: Partial<AppSettings>): void {
  useSettingsStore.setState(changes);
}

function applyLanguage({ uiLanguage }: AppSettings): void {
  if (uiLanguage !== i18n.language) void i18n.changeLanguage(uiLanguage);
}

applyLanguage(useSettingsStore.getState());
useSettingsStore.subscribe(applyLanguage);
