// Installs the loader of lazy bundles, which import() and the job worker need.
import 'expo';
import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

/** Skia reads the CanvasKit global when it is imported, so the app is imported afterwards. */
async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { mountApp } = await import('./mountApp');
  mountApp();
}

startPreview();
