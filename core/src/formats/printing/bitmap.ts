/** One bit per dot, row by row. The most significant bit is leftmost, and 1 is black. `width` is a multiple of 8. */
export interface Bitmap {
  width: number;
  height: number;
  bytes: Uint8Array;
}

// Above mid-grey, because thin anti-aliased strokes would otherwise break up.
const TEXT_THRESHOLDS = new Uint8Array(16).fill(160);
const BAYER_THRESHOLDS = Uint8Array.of(0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5).map(
  (level) => level * 16 + 8,
);

/** Converts opaque RGBA `pixels` to a bitmap. `isDithered` renders the shades of a logo as dot patterns. */
export function packBitmap(
  pixels: ArrayLike<number>,
  { width, height, isDithered }: { width: number; height: number; isDithered: boolean },
): Bitmap {
  const thresholds = isDithered ? BAYER_THRESHOLDS : TEXT_THRESHOLDS;
  const bytes = new Uint8Array((width / 8) * height);
  let offset = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x += 8) {
      let byte = 0;
      for (let bit = 0; bit < 8; bit++, offset += 4) {
        const luminance = (2 * (pixels[offset] ?? 0) + 5 * (pixels[offset + 1] ?? 0) + (pixels[offset + 2] ?? 0)) >> 3;
        byte = (byte << 1) | (luminance < (thresholds[(y % 4) * 4 + (bit % 4)] ?? 0) ? 1 : 0);
      }
      bytes[(y * width + x) / 8] = byte;
    }
  }
  return { width, height, bytes };
}
