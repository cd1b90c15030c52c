import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web/index.js';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';
import { once } from 'es-toolkit';

/** react-native-skia's API on CanvasKit, the WebAssembly build of Skia. */
export const loadCanvasKitSkia = once(async () => JsiSkApi(await initializeCanvasKit()));
