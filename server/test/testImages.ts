import sharp from 'sharp';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } }).jpeg();
}

/** A JPEG that is padded to `sizeBytes`. Decoders ignore what follows the image. */
export async function createPhoto({ width = 40, height = 30, sizeBytes = 1024 * 1024 }): Promise<Buffer> {
  return Buffer.concat([await createImage(width, height).toBuffer()], sizeBytes);
}
