import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { loadCanvasKit } from './browser/loadCanvasKit';

// Each platform's module is evaluated only there, because it imports what the other lacks.
const DevApp = lazy(async () => {
  if (Platform.OS !== 'web') {
    return { default: (await import('./device/DeviceApp')).DeviceApp };
  }
  // Skia reads globalThis.CanvasKit when it is imported.
  await loadCanvasKit();
  return { default: (await import('./browser/BrowserApp')).BrowserApp };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
