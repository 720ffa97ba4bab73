import { readFileSync } from 'node:fs';

import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import { mapValues, once } from 'es-toolkit';

import { createMapFonts, type MapFonts } from '@rendering/labels/mapFonts';
import type { SkiaApi } from '@rendering/skiaApi';

const FONT_FILES = {
  regular: '@expo-google-fonts/alegreya/500Medium/Alegreya_500Medium.ttf',
  bold: '@expo-google-fonts/alegreya/700Bold/Alegreya_700Bold.ttf',
  italic: '@expo-google-fonts/alegreya/500Medium_Italic/Alegreya_500Medium_Italic.ttf',
  hangul: '@expo-google-fonts/nanum-myeongjo/700Bold/NanumMyeongjo_700Bold.ttf',
  japanese: '@expo-google-fonts/sawarabi-mincho/400Regular/SawarabiMincho_400Regular.ttf',
};

/** The app's Skia API on CanvasKit, which draws on the CPU. */
export const loadNodeSkia = once(async (): Promise<SkiaApi> => {
  await LoadSkiaWeb();
  // The CommonJS build declares its own copy of each Skia type.
  return JsiSkApi(globalThis.CanvasKit) as unknown as SkiaApi;
});

export const loadNodeFonts = once(async (): Promise<MapFonts> => {
  const skia = await loadNodeSkia();
  return createMapFonts(
    skia,
    mapValues(FONT_FILES, (file) => skia.Data.fromBytes(readFileSync(require.resolve(file)))),
  );
});
