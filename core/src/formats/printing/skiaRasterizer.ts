import { packBitmap } from './bitmap';
import type { Drawing, Rasterizer, Shape, TextBlock } from './drawing';
import {
  RGBA_PIXEL_FORMAT,
  TEXT_ALIGNMENTS,
  TEXT_DIRECTIONS,
  type SkiaApi,
  type SkiaCanvas,
  type SkiaParagraph,
  type SkiaParagraphBuilder,
  type SkiaParagraphStyle,
  type SkiaSurface,
} from './skiaApi';

/** TrueType files in base64. */
export type Fonts = Record<'regular' | 'bold', string>;

/** Disposes `resource` after `callback`, since the garbage collector does not count a Skia object's native memory. */
function runAndDispose<Resource extends { dispose(): void }, Result>(
  resource: Resource,
  callback: (resource: Resource) => Result,
): Result {
  try {
    return callback(resource);
  } finally {
    resource.dispose();
  }
}

function createFontProvider(skia: SkiaApi, fonts: Fonts): object {
  const provider = skia.TypefaceFontProvider.Make();
  for (const [familyName, base64] of Object.entries(fonts)) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBase64(base64));
    if (!typeface) throw new Error(`Invalid font: familyName=${familyName}`);
    provider.registerFont(typeface, familyName);
  }
  return provider;
}

export function createSkiaRasterizer(skia: SkiaApi, fonts: Fonts): Rasterizer {
  const fontProvider = createFontProvider(skia, fonts);
  const blackPaint = skia.Paint();
  const builderByStyle = new Map<string, SkiaParagraphBuilder>();
  const decodeImage = (base64: string) => skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(base64));

  /**
   * Returns the cached builder of `style` after a reset. A new one would rebuild its font collection and shaping cache.
   */
  function acquireBuilder(style: SkiaParagraphStyle): SkiaParagraphBuilder {
    const key = JSON.stringify(style);
    const builder = builderByStyle.get(key) ?? skia.ParagraphBuilder.Make(style, fontProvider);
    builderByStyle.set(key, builder);
    builder.reset();
    return builder;
  }

  function buildParagraph(block: TextBlock): SkiaParagraph {
    const { fontSize, isBold, align = 'start', maxLineCount } = block;
    const builder = acquireBuilder({
      textDirection: TEXT_DIRECTIONS[block.direction],
      textAlign: TEXT_ALIGNMENTS[align],
      ...(maxLineCount !== undefined && { maxLines: maxLineCount, ellipsis: '…' }),
    });
    builder.pushStyle({ color: skia.Color('black'), fontFamilies: [isBold ? 'bold' : 'regular'], fontSize });
    builder.addText(block.text.replace(/(?!\n)\p{Cc}/gu, ' '));
    const paragraph = builder.build();
    paragraph.layout(block.width);
    return paragraph;
  }

  function drawShape(canvas: SkiaCanvas, shape: Shape): void {
    if (shape.kind === 'rectangle') return canvas.drawRect(shape, blackPaint);
    if (shape.kind === 'text') {
      return runAndDispose(buildParagraph(shape), (paragraph) => paragraph.paint(canvas, shape.x, shape.y));
    }
    const image = decodeImage(shape.base64);
    if (!image) throw new Error(`Invalid image: base64Length=${shape.base64.length}`);
    const source = { x: 0, y: 0, width: image.width(), height: image.height() };
    runAndDispose(image, () => canvas.drawImageRect(image, source, shape, blackPaint));
  }

  function renderDrawing<Result>(drawing: Drawing, readResult: (surface: SkiaSurface) => Result): Result {
    const surface = skia.Surface.Make(drawing.width, drawing.height);
    if (!surface) throw new Error(`Cannot create a surface: width=${drawing.width}, height=${drawing.height}`);
    return runAndDispose(surface, () => {
      const canvas = surface.getCanvas();
      canvas.clear(skia.Color('white'));
      for (const shape of drawing.shapes) drawShape(canvas, shape);
      return readResult(surface);
    });
  }

  return {
    measureText: (block) =>
      runAndDispose(buildParagraph(block), (paragraph) => ({
        width: Math.max(0, Math.ceil(paragraph.getLongestLine())),
        height: Math.max(1, Math.ceil(paragraph.getHeight())),
      })),
    measureImage(base64) {
      const image = decodeImage(base64);
      return image && runAndDispose(image, () => ({ width: image.width(), height: image.height() }));
    },
    drawBitmap(drawing) {
      const { width, height, shapes } = drawing;
      const pixels = renderDrawing(drawing, (surface) =>
        surface.getCanvas().readPixels(0, 0, { width, height, ...RGBA_PIXEL_FORMAT }),
      );
      if (!pixels) throw new Error(`Cannot read pixels: width=${width}, height=${height}`);
      return packBitmap(pixels, { width, height, isDithered: shapes.some(({ kind }) => kind === 'image') });
    },
    drawPngUri: (drawing) =>
      renderDrawing(drawing, (surface) =>
        runAndDispose(surface.makeImageSnapshot(), (image) => `data:image/png;base64,${image.encodeToBase64()}`),
      ),
  };
}
