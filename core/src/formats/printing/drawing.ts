import type { Bitmap } from './bitmap';
import type { Rectangle } from './skiaApi';

// Lengths are printer dots.

/** 203 dpi. */
export const DOTS_PER_MM = 8;

export type TextDirection = 'rtl' | 'ltr';

export interface TextStyle {
  fontSize: number;
  isBold?: boolean;
  align?: 'start' | 'center' | 'end';
  /** Longer text ends in an ellipsis. */
  maxLineCount?: number;
}

export interface TextBlock extends TextStyle {
  text: string;
  direction: TextDirection;
  /** The text wraps at this width. */
  width: number;
}

export type Shape =
  | ({ kind: 'text'; x: number; y: number } & TextBlock)
  | ({ kind: 'rectangle' } & Rectangle)
  | ({ kind: 'image'; base64: string } & Rectangle);

export interface Size {
  width: number;
  height: number;
}

/** `width` is a multiple of 8. */
export interface Drawing extends Size {
  shapes: Shape[];
}

export interface Rasterizer {
  measureText(block: TextBlock): Size;
  /** Null if the image cannot be decoded. */
  measureImage(base64: string): Size | null;
  drawBitmap(drawing: Drawing): Bitmap;
  drawPngUri(drawing: Drawing): string;
}

/** The largest font size, up to the block's own, at which its text takes one line. */
export function fitFontSize(rasterizer: Rasterizer, block: TextBlock): number {
  const { width } = rasterizer.measureText({ ...block, width: 100_000 });
  return Math.min(block.fontSize, Math.floor((block.fontSize * block.width) / (width + 2)));
}
