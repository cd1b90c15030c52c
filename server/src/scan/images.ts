import { ApiError, SCAN_LIMITS } from '@retail/common/api';
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';
import { runWithPermit } from '../ai/concurrency';
import { PAGE_IMAGE_SIZE, type PageBitmap } from './pdf/renderPages';

const JPEG_OR_PNG_SIGNATURE = /^(ffd8ff|89504e47)/;
const JPEG_QUALITY = 85;
/** sharp shares libuv's four threads with Web Crypto, which verifies the token of every request. */
const MAX_CONCURRENT_ENCODINGS = 2;

const semaphore = new Semaphore(MAX_CONCURRENT_ENCODINGS);

/** Reads only the header, so an oversized image is never decoded. */
export async function validateImage(file: Buffer): Promise<void> {
  if (!JPEG_OR_PNG_SIGNATURE.test(file.toString('hex', 0, 4))) throw new ApiError('unsupportedFile');
  validateImageSize(await sharp(file, { limitInputPixels: false }).metadata().catch(throwUnreadableFile));
}

export function validateImageSize({ width, height }: { width: number; height: number }): void {
  if (width * height > SCAN_LIMITS.imageMegapixels * 1_000_000) {
    throw new ApiError('imageTooLarge', { limit: SCAN_LIMITS.imageMegapixels });
  }
}

/** Returns an upright JPEG without metadata, at most `PAGE_IMAGE_SIZE` pixels on each side. */
export function encodePageImage(page: Uint8Array | PageBitmap): Promise<Buffer> {
  const image =
    'rgbaPixels' in page
      ? sharp(page.rgbaPixels, { raw: { width: page.width, height: page.height, channels: 4 } })
      : sharp(page, { failOn: 'error' });
  const jpeg = image
    .autoOrient()
    .resize(PAGE_IMAGE_SIZE, PAGE_IMAGE_SIZE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY });
  return runWithPermit(semaphore, () => jpeg.toBuffer().catch(throwUnreadableFile));
}

function throwUnreadableFile(cause: unknown): never {
  throw new ApiError('unreadableFile', {}, { cause });
}
