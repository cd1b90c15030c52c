import type { Files } from '@retail/core/platform';
import type { PrintingAdapters } from '@retail/core/services/printing';
import { Skia } from '@shopify/react-native-skia';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { FONT_FAMILIES } from '../theme/tokens';
import { createBleTransport } from './printerTransport';

// A4 in points. Only iOS reads the other options: it takes its margins from `padding`, and its default page is grey.
const PDF_OPTIONS = { width: 595, height: 842, padding: 34, bgColor: '#FFFFFF', shouldPrintBackgrounds: true };

async function readFont(familyName: string): Promise<string> {
  const assetPath = Platform.OS === 'android' ? `fonts/${familyName}.ttf` : `${familyName}.ttf`;
  return (await BlobUtil.fs.readFile(BlobUtil.fs.asset(assetPath), 'base64')) as string;
}

export function createNativePrinting(files: Files): PrintingAdapters {
  // `generatePDF` keeps its state in a singleton, so conversions must not overlap.
  const pdfMutex = new Mutex();
  return {
    transport: createBleTransport(),
    // Metro's inline requires load the library at this call.
    loadSkia: async () => Skia,
    loadFonts: async () => ({
      regular: await readFont(FONT_FAMILIES.regular),
      bold: await readFont(FONT_FAMILIES.bold),
    }),
    async convertHtmlToPdf(html, path) {
      const { filePath } = await pdfMutex.runExclusive(() => generatePDF({ html, ...PDF_OPTIONS }));
      await files.moveFile(filePath, path);
    },
  };
}
