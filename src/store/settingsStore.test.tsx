import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from '@i18n/i18n';

import { updateSettings, useSettingsStore } from './settingsStore';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

async function loadSettings(state: object, languageCodes = ['en']) {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  await AsyncStorage.setItem('settings', JSON.stringify({ state, version: 0 }));
  await useSettingsStore.persist.rehydrate();
  return useSettingsStore.getState();
}

test.each([
  [['ko'], 'ko', 'ko'],
  [['fr', 'ja', 'en'], 'ja', 'en'],
  [['fr'], 'en', 'en'],
])(
  'a device set to %j starts in %s with %s names',
  async (codes, uiLanguage, defaultNameLanguage) => {
    expect(await loadSettings({}, codes)).toMatchObject({ uiLanguage, defaultNameLanguage });
  },
);

test('an invalid stored value resets only itself', async () => {
  expect(await loadSettings({ themePreference: 'neon', distanceUnit: 'mi' })).toMatchObject({
    themePreference: 'system',
    distanceUnit: 'mi',
  });
});

test('changing the language changes the strings at once', () => {
  updateSettings({ uiLanguage: 'ja' });
  expect(i18n.t('library.title')).toBe('ライブラリ');
});
