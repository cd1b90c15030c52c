import sharp, { type Sharp } from 'sharp';

/** Enough for the small print of an A4 page that fills half of a photo. */
const MAX_PIXEL_COUNT = 12_000_000;

// No invoice is narrower, and none has less contrast.
const MAX_ASPECT_RATIO = 40;
const MIN_CONTRAST = 8;
/** A strip is treated as straight within this many pixels, which saves most calls of `locateColumn`. */
const SEGMENT_WIDTH = 16;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** One byte a pixel, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

export function openImage({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

export async function convertToGray(image: Sharp): Promise<GrayImage> {
  const { data, info } = await image.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function resizeImage(image: GrayImage, scale: number): Promise<GrayImage> {
  return convertToGray(openImage(image).resize(Math.ceil(image.width * scale)));
}

/** Decodes a JPEG or PNG file as it is displayed, with at most `MAX_PIXEL_COUNT` pixels. */
export async function decodeImage(file: Uint8Array): Promise<GrayImage> {
  const image = sharp(file, { failOn: 'error' });
  const size = (await image.metadata()).autoOrient;
  const scale = Math.min(1, getScaleForPixelCount(size, MAX_PIXEL_COUNT));
  const [width, height] = [size.width, size.height].map((length) => Math.ceil(length * scale));
  return convertToGray(image.autoOrient().resize(width, height, { fit: 'fill' }).flatten({ background: 'white' }));
}

export function isBlankImage({ pixels, width, height }: GrayImage): boolean {
  const [firstValue = 0] = pixels;
  const aspectRatio = Math.max(width / height, height / width);
  return aspectRatio > MAX_ASPECT_RATIO || pixels.every((value) => Math.abs(value - firstValue) < MIN_CONTRAST);
}

export function getScaleForPixelCount({ width, height }: Size, pixelCount: number): number {
  return Math.sqrt(pixelCount / (width * height));
}

/** Interpolates between the four nearest pixels, whose centres are at halves. The edges extend outwards. */
function samplePixel({ pixels, width, height }: GrayImage, { x, y }: Point): number {
  const column = Math.max(0, Math.min(width - 1, x - 0.5));
  const row = Math.max(0, Math.min(height - 1, y - 0.5));
  const [upperOffset, lowerOffset] = [Math.floor(row) * width, Math.ceil(row) * width];
  const upper = interpolate(column, pixels[upperOffset + Math.floor(column)], pixels[upperOffset + Math.ceil(column)]);
  const lower = interpolate(column, pixels[lowerOffset + Math.floor(column)], pixels[lowerOffset + Math.ceil(column)]);
  return interpolate(row, upper, lower);
}

function interpolate(position: number, first = 0, second = 0): number {
  return first + (second - first) * (position - Math.floor(position));
}

/** Resamples a strip of `image`. `locateColumn` returns both ends of the result's column at `x`, in `image`. */
export function sampleStrip(
  image: GrayImage,
  { width, height }: Size,
  locateColumn: (x: number) => [top: Point, bottom: Point],
): GrayImage {
  const pixels = new Uint8Array(width * height);
  for (let start = 0; start < width; start += SEGMENT_WIDTH) {
    const [topLeft, bottomLeft] = locateColumn(start);
    const [topRight, bottomRight] = locateColumn(start + SEGMENT_WIDTH);
    for (let column = start; column < Math.min(width, start + SEGMENT_WIDTH); column += 1) {
      const top = interpolatePoint((column - start + 0.5) / SEGMENT_WIDTH, topLeft, topRight);
      const bottom = interpolatePoint((column - start + 0.5) / SEGMENT_WIDTH, bottomLeft, bottomRight);
      for (let row = 0; row < height; row += 1) {
        pixels[row * width + column] = Math.round(
          samplePixel(image, interpolatePoint((row + 0.5) / height, top, bottom)),
        );
      }
    }
  }
  return { pixels, width, height };
}

function interpolatePoint(fraction: number, first: Point, second: Point): Point {
  return { x: interpolate(fraction, first.x, second.x), y: interpolate(fraction, first.y, second.y) };
}
