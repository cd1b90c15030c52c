import type { Language } from '@retail/common/api';
import { isolateLeftToRight } from '@retail/common/text';
import { getTranslator } from '../i18n';
import { detectTextDirection, isolateUserText } from '../userText';
import {
  DOTS_PER_MM,
  fitFontSize,
  type Drawing,
  type Rasterizer,
  type Shape,
  type Size,
  type TextDirection,
  type TextStyle,
} from './drawing';
import { encodeRaster, ESC_POS_COMMANDS } from './escPos';
import { getTextDirection } from './printFormat';
import { buildSymbolShapes, encodeBarcode, fitModuleWidth, isEncodableBarcode } from './symbols';
import { encodeTsplLabel } from './tspl';

/** Width × height in millimetres. */
export const LABEL_SIZES = ['30x20', '38x25', '40x30', '50x25', '50x30', '58x40'] as const;
export const LABEL_COMMAND_SETS = ['tspl', 'escPos'] as const;

export interface LabelMedia {
  size: (typeof LABEL_SIZES)[number];
  commandSet: (typeof LABEL_COMMAND_SETS)[number];
}

export interface ItemLabel {
  language: Language;
  name: string;
  /** Null for the base unit. */
  unitName: string | null;
  /** Formatted, with its currency. */
  price: string;
  barcode: string | null;
  expiryDate: string | null;
}

export interface LabelOrder {
  label: ItemLabel;
  count: number;
}

const MARGIN = 10;
// Bars of one dot merge on thermal paper.
const MIN_MODULE_WIDTH = 2;
const MAX_MODULE_WIDTH = 3;
// The width of a 58 mm ESC/POS printer's print head.
const MAX_ESC_POS_WIDTH = 384;
const MIN_TWO_LINE_NAME_HEIGHT = 30 * DOTS_PER_MM;

export function getLabelDots({ size, commandSet }: LabelMedia): Size {
  const [width = 0, height = 0] = size.split('x').map((lengthMm) => Number(lengthMm) * DOTS_PER_MM);
  return { width: commandSet === 'escPos' ? Math.min(width, MAX_ESC_POS_WIDTH) : width, height };
}

/** The first barcode that can be printed on `media` with bars wide enough to scan. */
export function findPrintableBarcode(barcodes: readonly string[], media: LabelMedia): string | null {
  const { width } = getLabelDots(media);
  const isPrintable = (barcode: string) =>
    isEncodableBarcode(barcode) && encodeBarcode(barcode).width * MIN_MODULE_WIDTH <= width;
  return barcodes.find(isPrintable) ?? null;
}

/** Puts the name at the top, the price and expiry date at the bottom, and the barcode in the remaining height. */
export function layOutLabel(label: ItemLabel, media: LabelMedia, rasterizer: Rasterizer): Drawing {
  const { language, barcode, expiryDate } = label;
  const { width, height } = getLabelDots(media);
  const direction = getTextDirection(language);
  const contentWidth = width - 2 * MARGIN;
  const fontSize = Math.round(8 + height / 16);

  function buildText(text: string, style: TextStyle & { direction?: TextDirection }) {
    const shape = { kind: 'text' as const, x: MARGIN, width: contentWidth, text, direction, ...style };
    return { ...shape, height: rasterizer.measureText(shape).height };
  }

  function buildSingleLine(text: string, widthRatio: number, style: TextStyle) {
    const block = { ...style, text, direction, width: contentWidth * widthRatio };
    return buildText(text, { ...style, fontSize: fitFontSize(rasterizer, block) });
  }

  // The unit comes first, since the end of a long name is cut off.
  const unitPrefix = label.unitName === null ? '' : `${isolateUserText(label.unitName)} · `;
  const nameShape = buildText(unitPrefix + label.name, {
    fontSize: barcode ? fontSize : Math.round(fontSize * 1.4),
    isBold: true,
    align: 'center',
    direction: detectTextDirection(label.name),
    maxLineCount: barcode && height < MIN_TWO_LINE_NAME_HEIGHT ? 1 : 2,
  });
  const priceStyle = { fontSize: Math.round(fontSize * (barcode ? 1.4 : 2)), isBold: true };
  const price = expiryDate
    ? buildSingleLine(label.price, 0.5, priceStyle)
    : buildSingleLine(label.price, 1, { ...priceStyle, align: 'center' });
  const verticalMargin = barcode ? MARGIN / 2 : Math.floor((height - nameShape.height - price.height) / 2);
  const name = { ...nameShape, y: verticalMargin };
  const priceY = height - verticalMargin - price.height;
  const shapes: Shape[] = [name, { ...price, y: priceY }];

  if (expiryDate) {
    const text = `${getTranslator(language, 'printText')('expiry')} ${isolateLeftToRight(expiryDate)}`;
    const expiry = buildSingleLine(text, 0.48, { fontSize: fontSize - 3, align: 'end' });
    shapes.push({ ...expiry, y: priceY + Math.round((price.height - expiry.height) / 2) });
  }
  if (barcode) {
    const caption = buildSingleLine(isolateLeftToRight(barcode), 1, { fontSize: fontSize - 4, align: 'center' });
    const [barsY, captionY] = [name.y + name.height + 2, priceY - caption.height + 4];
    const symbol = encodeBarcode(barcode);
    const moduleSize = { width: fitModuleWidth(symbol, width, MAX_MODULE_WIDTH), height: captionY - barsY };
    shapes.push(...buildSymbolShapes(symbol, moduleSize, { y: barsY, width }), { ...caption, y: captionY });
  }
  return { width, height, shapes };
}

/** Yields printer commands, drawing each label when it is requested. */
export function* encodeLabels(
  orders: readonly LabelOrder[],
  media: LabelMedia,
  rasterizer: Rasterizer,
): Generator<Uint8Array> {
  if (media.commandSet === 'escPos') yield ESC_POS_COMMANDS.initialize;
  for (const { label, count } of orders) {
    const bitmap = rasterizer.drawBitmap(layOutLabel(label, media, rasterizer));
    if (media.commandSet === 'tspl') {
      yield encodeTsplLabel(bitmap, count);
    } else {
      const raster = encodeRaster(bitmap);
      for (let index = 0; index < count; index++) yield* [raster, ESC_POS_COMMANDS.feedToNextLabel];
    }
  }
}
