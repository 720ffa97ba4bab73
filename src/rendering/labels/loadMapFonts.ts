import { Alegreya_500Medium } from '@expo-google-fonts/alegreya/500Medium';
import { Alegreya_500Medium_Italic } from '@expo-google-fonts/alegreya/500Medium_Italic';
import { Alegreya_700Bold } from '@expo-google-fonts/alegreya/700Bold';
import { NanumMyeongjo_700Bold } from '@expo-google-fonts/nanum-myeongjo/700Bold';
import { SawarabiMincho_400Regular } from '@expo-google-fonts/sawarabi-mincho/400Regular';
import { Skia, type SkData } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { createMapFonts, type MapFonts } from './mapFonts';

let fontsPromise: Promise<MapFonts> | undefined;

async function readFontData(assetId: number): Promise<SkData> {
  const [asset] = await Asset.loadAsync(assetId);
  return Skia.Data.fromURI(asset.localUri ?? asset.uri);
}

async function readMapFonts(): Promise<MapFonts> {
  const [regular, bold, italic, hangul, japanese] = await Promise.all(
    [
      Alegreya_500Medium,
      Alegreya_700Bold,
      Alegreya_500Medium_Italic,
      NanumMyeongjo_700Bold,
      SawarabiMincho_400Regular,
    ].map(readFontData),
  );
  return createMapFonts(Skia, { regular, bold, italic, hangul, japanese });
}

/** Reads the bundled fonts once. After a failure, the next call tries again. */
export function loadMapFonts(): Promise<MapFonts> {
  fontsPromise ??= readMapFonts().catch((error: unknown) => {
    fontsPromise = undefined;
    throw error;
  });
  return fontsPromise;
}
