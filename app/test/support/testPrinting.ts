import type { Files } from '@retail/core/platform';
import { createFakePrinting } from '@retail/core/test/fakePrinting';

/** Only the tests that print load CanvasKit. */
export function createTestPrinting(files: Files) {
  return createFakePrinting(files, () => require('@retail/core/test/canvasKit').loadCanvasKitSkia());
}
