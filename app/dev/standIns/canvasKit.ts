import type { SkiaApi } from '@retail/core/formats/printing';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

export const skia: SkiaApi = JsiSkApi(await initializeCanvasKit({ locateFile: () => wasmUrl }));
