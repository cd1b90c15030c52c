// The part of react-native-skia that printing uses. The library's own types would load React Native's globals into
// core.

interface SkiaResource {
  dispose(): void;
}

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface SkiaImage extends SkiaResource {
  width(): number;
  height(): number;
  /** Encodes a PNG. */
  encodeToBase64(): string;
}

export interface SkiaCanvas {
  clear(color: Float32Array): void;
  drawRect(rectangle: Rectangle, paint: object): void;
  drawImageRect(image: SkiaImage, source: Rectangle, destination: Rectangle, paint: object): void;
  readPixels(
    x: number,
    y: number,
    info: { width: number; height: number; colorType: number; alphaType: number },
  ): Uint8Array | Float32Array | null;
}

export interface SkiaSurface extends SkiaResource {
  getCanvas(): SkiaCanvas;
  makeImageSnapshot(): SkiaImage;
}

export interface SkiaParagraph extends SkiaResource {
  layout(width: number): void;
  getHeight(): number;
  getLongestLine(): number;
  paint(canvas: SkiaCanvas, x: number, y: number): void;
}

export interface SkiaParagraphBuilder {
  reset(): void;
  pushStyle(style: { color?: Float32Array; fontFamilies?: string[]; fontSize?: number }): unknown;
  addText(text: string): unknown;
  build(): SkiaParagraph;
}

export interface SkiaParagraphStyle {
  textDirection?: number;
  textAlign?: number;
  maxLines?: number;
  ellipsis?: string;
}

export interface SkiaApi {
  Color(color: string): Float32Array;
  Paint(): object;
  Data: { fromBase64(base64: string): object };
  Image: { MakeImageFromEncoded(data: object): SkiaImage | null };
  Surface: { Make(width: number, height: number): SkiaSurface | null };
  Typeface: { MakeFreeTypeFaceFromData(data: object): object | null };
  TypefaceFontProvider: { Make(): { registerFont(typeface: object, familyName: string): void } };
  ParagraphBuilder: { Make(style?: SkiaParagraphStyle, fontProvider?: object): SkiaParagraphBuilder };
}

export const TEXT_DIRECTIONS = { rtl: 0, ltr: 1 };
export const TEXT_ALIGNMENTS = { center: 2, start: 4, end: 5 };
export const RGBA_PIXEL_FORMAT = { colorType: 4, alphaType: 2 };
