import '@expo/metro-runtime';
import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { emulateNativeTouches } from './emulate-native-touches';
import { preserveHiddenScreenLayout } from './preserve-hidden-screen-layout';
import { rasterizeStaticCanvases } from './rasterize-static-canvases';

async function startPreview(): Promise<void> {
  // Skia binds to CanvasKit when it is imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { registerDevApp } = await import('./register-dev-app');
  emulateNativeTouches();
  preserveHiddenScreenLayout();
  rasterizeStaticCanvases();
  registerDevApp();
}

void startPreview();
