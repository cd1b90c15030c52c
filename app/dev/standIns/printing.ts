import { BusinessRuleError } from '@retail/core/domain';
import { concatenateBytes } from '@retail/core/formats/printing';
import type { PrinterTransport, PrintingAdapters } from '@retail/core/services/printing';
import { decodePrintJob, type DecodedJob, type Printout } from '@retail/core/test/printerDecoder';
import { base64 } from '@scure/base';
import regularFontUrl from '../../assets/fonts/IBMPlexSansArabic-Regular.ttf?url';
import boldFontUrl from '../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf?url';
import { queryParameters } from '../queryParameters';

const OUTPUT_ELEMENT_ID = 'printer-output';

function createPrintoutImage({ width, height, pixels }: Printout): HTMLImageElement {
  const imageData = new ImageData(width, height);
  imageData.data.fill(255);
  pixels.forEach((level, index) => imageData.data.fill(level, index * 4, index * 4 + 3));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.putImageData(imageData, 0, 0);
  const image = Object.assign(new Image(width / 2), { src: canvas.toDataURL(), alt: 'Printout' });
  image.style.cssText = 'display: block; margin-top: 8px; padding: 10px; background: white';
  return image;
}

function showJob({ printouts, drawerPulseCount }: DecodedJob): void {
  document.getElementById(OUTPUT_ELEMENT_ID)?.remove();
  const panel = Object.assign(document.createElement('aside'), { id: OUTPUT_ELEMENT_ID, dir: 'ltr' });
  panel.style.cssText = `position: fixed; top: 8px; left: 8px; z-index: 1000; max-height: 75vh; overflow: auto;
    padding: 8px; border-radius: 8px; background: #333; color: white; font: 12px sans-serif; cursor: pointer`;
  panel.append(drawerPulseCount > 0 ? 'Cash drawer opened. Click to close.' : 'Preview printer. Click to close.');
  for (const printout of printouts) panel.append(createPrintoutImage(printout), `× ${printout.copyCount}`);
  document.body.append(panel);
  document.addEventListener('click', () => panel.remove(), { once: true, capture: true });
}

function requireBluetooth(): void {
  if (queryParameters.get('bluetooth') === 'denied') throw new BusinessRuleError('bluetoothDenied');
}

/** Shows what a printer would output. `?bluetooth=denied` refuses the permission. */
const previewTransport: PrinterTransport = {
  async scanDevices(onDevice) {
    requireBluetooth();
    onDevice({ id: 'preview', name: 'Preview printer', isKnownPrinter: true });
    onDevice({ id: 'unreachable', name: 'Unreachable printer', isKnownPrinter: true });
  },
  async sendJob(printerId, parts) {
    requireBluetooth();
    if (printerId !== 'preview') throw new BusinessRuleError('printerUnreachable');
    showJob(decodePrintJob(concatenateBytes([...parts])));
  },
};

async function fetchBase64(url: string): Promise<string> {
  return base64.encode(new Uint8Array(await (await fetch(url)).arrayBuffer()));
}

export function createPreviewPrinting(convertHtmlToPdf: PrintingAdapters['convertHtmlToPdf']): PrintingAdapters {
  return {
    transport: previewTransport,
    loadSkia: async () => (await import('./canvasKit')).skia,
    loadFonts: async () => ({ regular: await fetchBase64(regularFontUrl), bold: await fetchBase64(boldFontUrl) }),
    convertHtmlToPdf,
  };
}
