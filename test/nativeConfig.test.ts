import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import appConfig from '../app.json';
import englishPrompts from '../assets/locales/en.json';
import japanesePrompts from '../assets/locales/ja.json';
import koreanPrompts from '../assets/locales/ko.json';
import withOfflineRelease from '../plugins/withOfflineRelease';

describe('the offline release plugin', () => {
  let platformProjectRoot;

  beforeAll(async () => {
    platformProjectRoot = await mkdtemp(join(tmpdir(), 'landfold-android-'));
    const config = withOfflineRelease({ name: 'Landfold', slug: 'landfold' });
    await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
  });
  afterAll(() => rm(platformProjectRoot, { recursive: true }));

  test('is part of the app configuration', () => {
    expect(appConfig.expo.plugins).toContain('./plugins/withOfflineRelease');
  });

  test.each(['INTERNET', 'RECORD_AUDIO', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])(
    'removes %s from release builds',
    async (permission) => {
      const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
        join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
      );
      expect(manifest['uses-permission']).toContainEqual({
        $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
      });
    },
  );

  test('leaves debug builds alone', async () => {
    expect(await readdir(join(platformProjectRoot, 'app/src'))).toEqual(['release']);
  });
});

test.each([
  ['Korean', koreanPrompts, /[가-힣]/],
  ['Japanese', japanesePrompts, /[ぁ-ヶ]/],
])('every system prompt has a %s text', (_language, prompts, script) => {
  for (const key of Object.keys(englishPrompts.ios)) expect(prompts.ios[key]).toMatch(script);
});
