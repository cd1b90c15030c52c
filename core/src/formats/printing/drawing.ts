import type { Bitmap } from './bitmap';
import type { Rectangle } from './skiaApi';

// All lengths are in printer dots.

/** 203 dpi. */
export const DOTS_PER_MM = 8;
/** Wide enough that no text wraps. */
const UNWRAPPED_WIDTH = 100_000;
/** Allows for text whose width is not exactly proportional to its font size. */
const FIT_MARGIN = 2;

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

/** Returns the largest font size, at most `block.fontSize`, at which `block.text` fits in `block.width` on one line. */
export function fitFontSize(rasterizer: Rasterizer, block: TextBlock): number {
  const { width } = rasterizer.measureText({ ...block, width: UNWRAPPED_WIDTH });
  return Math.min(block.fontSize, Math.floor((block.fontSize * block.width) / (width + FIT_MARGIN)));
}
