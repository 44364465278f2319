// The entry of the browser preview.
import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { createBrowserServices } from './preview/createBrowserServices';

async function startPreview(): Promise<void> {
  setWasmUrl('/dotlottie-player.wasm');
  const [services] = await Promise.all([
    createBrowserServices(),
    LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }),
    loadAsync({
      'Mukta-Regular': require('../assets/fonts/Mukta-Regular.ttf'),
      'Mukta-SemiBold': require('../assets/fonts/Mukta-SemiBold.ttf'),
      'Mukta-Bold': require('../assets/fonts/Mukta-Bold.ttf'),
      'Mukta-ExtraBold': require('../assets/fonts/Mukta-ExtraBold.ttf'),
      'TiroDevaHindi-Regular': require('../assets/fonts/TiroDevaHindi-Regular.ttf'),
    }),
  ]);
  // Skia reads CanvasKit when it is evaluated, so the app is required after LoadSkiaWeb.
  const { App } = require('../src/App') as typeof import('../src/App');
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
