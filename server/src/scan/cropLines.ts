import { MAX_CROPPED_LINE_COUNT, type ScanLine, type ScanResponse } from '@retail/common/api';
import { groupBy } from 'es-toolkit';
import { openImage, sampleStrip, type GrayImage, type Point } from './ocr/grayImage';
import type { Box } from './textLayer/geometry';
import type { LocatedScan } from './textLayer/readTextLayer';

export const CROP_PIXELS_PER_POINT = 2;
const MAX_CROP_SIZE = { width: 1400, height: 400 };
const JPEG_QUALITY = 55;

export interface PageImage {
  image: GrayImage;
  /** Maps a point of the page's content to `image`. */
  toImage(point: Point): Point;
}

/** Gives each line its `cropImage`. Only one page's image is requested at a time. */
export async function addLineCrops(
  { boxesByLine, ...scan }: LocatedScan,
  getPageImage: (pageIndex: number) => Promise<PageImage> | PageImage | undefined,
): Promise<ScanResponse> {
  const cropsByLine = new Map<ScanLine, string>();
  const entriesByPage = groupBy([...boxesByLine].slice(0, MAX_CROPPED_LINE_COUNT), ([line]) => line.pageIndex ?? 0);
  for (const [pageIndex, entries] of Object.entries(entriesByPage)) {
    const pageImage = await getPageImage(Number(pageIndex));
    if (!pageImage) continue;
    for (const [line, box] of entries) cropsByLine.set(line, await encodeCrop(pageImage, box));
  }
  const addCrop = (line: ScanLine): ScanLine => ({ ...line, cropImage: cropsByLine.get(line) });
  return { ...scan, lines: scan.lines.map(addCrop), returnedLines: scan.returnedLines.map(addCrop) };
}

async function encodeCrop(pageImage: PageImage, { left, right, top, bottom }: Box): Promise<string> {
  const scale = Math.min(
    CROP_PIXELS_PER_POINT,
    MAX_CROP_SIZE.width / (right - left),
    MAX_CROP_SIZE.height / (bottom - top),
  );
  const size = { width: Math.ceil((right - left) * scale), height: Math.ceil((bottom - top) * scale) };
  const crop = sampleStrip(pageImage.image, size, (x) => [
    pageImage.toImage({ x: left + x / scale, y: top }),
    pageImage.toImage({ x: left + x / scale, y: bottom }),
  ]);
  const jpeg = await openImage(crop).normalise().jpeg({ quality: JPEG_QUALITY }).toBuffer();
  return jpeg.toString('base64');
}
