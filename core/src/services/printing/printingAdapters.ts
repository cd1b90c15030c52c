import { createSkiaRasterizer, type Fonts, type Rasterizer, type SkiaApi } from '../../formats/printing';

export interface DiscoveredDevice {
  id: string;
  name: string;
  /** True if the device advertises a printer's service. Many printers advertise none, so false is inconclusive. */
  isKnownPrinter: boolean;
}

/** Both methods ask for permission if needed, and reject with a `BusinessRuleError` that tells the user what to do. */
export interface PrinterTransport {
  /** Reports nearby devices, possibly repeatedly, until the scan times out or `signal` aborts. */
  scanDevices(onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void>;
  /** Jobs run one at a time. A part is requested only after the previous one has been sent. */
  sendJob(printerId: string, parts: Iterable<Uint8Array>): Promise<void>;
}

export interface PrintingAdapters {
  transport: PrinterTransport;
  loadSkia(): Promise<SkiaApi>;
  loadFonts(): Promise<Fonts>;
  /** Writes A4 pages to `path`. */
  convertHtmlToPdf(html: string, path: string): Promise<void>;
}

const rasterizerByAdapters = new WeakMap<PrintingAdapters, Rasterizer>();

/** Loads Skia and the fonts on first use. */
export async function loadRasterizer(adapters: PrintingAdapters): Promise<Rasterizer> {
  const rasterizer =
    rasterizerByAdapters.get(adapters) ?? createSkiaRasterizer(await adapters.loadSkia(), await adapters.loadFonts());
  rasterizerByAdapters.set(adapters, rasterizer);
  return rasterizer;
}
