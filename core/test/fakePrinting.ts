import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { BusinessRuleError, type ErrorCode } from '../src/domain';
import { concatenateBytes } from '../src/formats/printing';
import type { Files } from '../src/platform';
import type { DiscoveredDevice, PrintingAdapters } from '../src/services/printing';
import { decodePrintJob, type DecodedJob } from './printerDecoder';

export const TEST_PRINTER = { id: 'printer-1', name: 'MTP-2' };

function readFont(weight: string) {
  return readFile(path.join(__dirname, `../../app/assets/fonts/IBMPlexSansArabic-${weight}.ttf`), 'base64');
}

/** `jobs` records what was printed. While `failureCode` is set, every call throws a `BusinessRuleError` with it. */
function createFakeTransport() {
  const transport = {
    jobs: [] as (DecodedJob & { printerId: string })[],
    failureCode: null as ErrorCode | null,
    async scanDevices(onDevice: (device: DiscoveredDevice) => void) {
      if (transport.failureCode) throw new BusinessRuleError(transport.failureCode);
      onDevice({ ...TEST_PRINTER, isKnownPrinter: true });
    },
    async sendJob(printerId: string, parts: Iterable<Uint8Array>) {
      if (transport.failureCode) throw new BusinessRuleError(transport.failureCode);
      transport.jobs.push({ printerId, ...decodePrintJob(concatenateBytes([...parts])) });
    },
  };
  return transport;
}

/** Draws with real Skia for a fake printer. A "PDF" file contains the HTML that it was made from. */
export function createFakePrinting(files: Files, loadSkia: PrintingAdapters['loadSkia']) {
  return {
    transport: createFakeTransport(),
    loadSkia,
    loadFonts: async () => ({ regular: await readFont('Regular'), bold: await readFont('SemiBold') }),
    convertHtmlToPdf: (html: string, filePath: string) => files.writeFile(filePath, new TextEncoder().encode(html)),
  };
}
