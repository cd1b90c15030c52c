import { range } from 'es-toolkit';
import { fitFontSize, type Drawing, type Rasterizer, type Shape, type TextDirection, type TextStyle } from './drawing';
import { buildSymbolShapes, encodeBarcode, encodeQrCode, fitModuleWidth } from './symbols';

const COLUMN_GAP = 12;
const RULE_THICKNESS = 2;
const MAX_VALUE_WIDTH_RATIO = 0.64;
const MAX_LOGO_SIZE = { width: 280, height: 160 };

/** Lays out the horizontal bands of a receipt. Each is as wide as the paper. */
export class BandBuilder {
  constructor(
    private readonly rasterizer: Rasterizer,
    private readonly width: number,
    private readonly direction: TextDirection,
  ) {}

  buildText(text: string, style: TextStyle): Drawing {
    const { width, direction } = this;
    const block = { ...style, text, direction, width };
    return {
      width,
      height: this.rasterizer.measureText(block).height,
      shapes: [{ kind: 'text', x: 0, y: 0, ...block }],
    };
  }

  /** `label` at the start and `value` at the end. Both wrap. */
  buildPair(label: string, value: string, labelStyle: TextStyle, valueStyle = labelStyle): Drawing {
    const { rasterizer, width, direction } = this;
    const valueBlock = { ...this.buildValueBlock(value, valueStyle), align: 'end' as const };
    const valueSize = rasterizer.measureText(valueBlock);
    const labelBlock = { ...labelStyle, text: label, direction, width: width - valueSize.width - COLUMN_GAP };
    const isRightToLeft = direction === 'rtl';
    return {
      width,
      height: Math.max(valueSize.height, rasterizer.measureText(labelBlock).height),
      shapes: [
        { kind: 'text', x: isRightToLeft ? width - labelBlock.width : 0, y: 0, ...labelBlock },
        { kind: 'text', x: isRightToLeft ? 0 : width - valueBlock.width, y: 0, ...valueBlock },
      ],
    };
  }

  /** Like `buildPair`, but reduces the font size until `amount` fits on one line. */
  buildAmount(label: string, amount: string, labelStyle: TextStyle, amountStyle = labelStyle): Drawing {
    const fontSize = fitFontSize(this.rasterizer, this.buildValueBlock(amount, amountStyle));
    return this.buildPair(label, amount, { ...labelStyle, fontSize }, { ...amountStyle, fontSize });
  }

  buildRule(pattern: 'solid' | 'dashed'): Drawing {
    const { width } = this;
    const buildSegment = (x: number, segmentWidth: number): Shape => ({
      kind: 'rectangle',
      x,
      y: 8,
      width: segmentWidth,
      height: RULE_THICKNESS,
    });
    const shapes = pattern === 'solid' ? [buildSegment(0, width)] : range(2, width, 12).map((x) => buildSegment(x, 8));
    return { width, height: 18, shapes };
  }

  buildSpace(height: number): Drawing {
    return { width: this.width, height, shapes: [] };
  }

  /** Returns null if the image cannot be decoded, so that the receipt still prints. */
  buildLogo(dataUri: string): Drawing | null {
    const base64 = dataUri.slice(dataUri.indexOf(',') + 1);
    const size = this.rasterizer.measureImage(base64);
    if (!size) return null;
    const scale = Math.min(MAX_LOGO_SIZE.width / size.width, MAX_LOGO_SIZE.height / size.height);
    const [width, height] = [Math.ceil(size.width * scale), Math.ceil(size.height * scale)];
    const x = Math.floor((this.width - width) / 2);
    return { width: this.width, height: height + 8, shapes: [{ kind: 'image', base64, x, y: 0, width, height }] };
  }

  buildBarcode(text: string): Drawing {
    const { width } = this;
    const symbol = encodeBarcode(text);
    const moduleSize = { width: fitModuleWidth(symbol, width, 3), height: 64 };
    return { width, height: 84, shapes: buildSymbolShapes(symbol, moduleSize, { y: 12, width }) };
  }

  buildQrCode(text: string): Drawing {
    const { width } = this;
    const symbol = encodeQrCode(text);
    const moduleWidth = fitModuleWidth(symbol, width, 5);
    const shapes = buildSymbolShapes(symbol, { width: moduleWidth, height: moduleWidth }, { y: 0, width });
    return { width, height: symbol.height * moduleWidth, shapes };
  }

  private buildValueBlock(text: string, style: TextStyle) {
    return { ...style, text, direction: this.direction, width: Math.floor(this.width * MAX_VALUE_WIDTH_RATIO) };
  }
}
