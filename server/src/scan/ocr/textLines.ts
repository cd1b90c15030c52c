import { meanBy, minBy, range, sortBy, sumBy } from 'es-toolkit';
import { mergeSpans, splitBetween, type Span } from '../textLayer/geometry';
import type { Detection, Strip } from './detectStrips';
import type { PageWarp } from './fitPageWarp';
import type { Point } from './grayImage';

// In letter heights.
/** The detector's strip is centred this far above the baseline. */
const CENTER_HEIGHT = 0.45;
const MAX_ROW_OFFSET = 0.55;
const MAX_WORD_GAP = 0.75;
const MARGIN = 0.7;
const MIN_MARGIN = 0.3;
const SMOOTHING_RADIUS = 3;

/** The text of one cell in one row. Coordinates are those of the page. */
export interface TextLine extends Span {
  baselinePoints: Point[];
  baseline: number;
  letterHeight: number;
  isInverted: boolean;
  /** The line with its margins, which exclude the adjacent cells. */
  cropSpan: Span;
}

/** Returns the rows of the page, each with its lines from left to right. */
export function findTextRows(detection: Detection, warp: PageWarp): TextLine[][] {
  const isSeparate = (previous: TextLine, next: TextLine): boolean =>
    next.left - previous.right > MAX_WORD_GAP * Math.min(previous.letterHeight, next.letterHeight) ||
    range(Math.floor(previous.right) - 1, next.left + 1).some((x) =>
      detection.isOnVerticalRule(warp.toImage({ x, y: next.baseline - CENTER_HEIGHT * next.letterHeight })),
    );
  return groupIntoRows(detection.strips.map((strip) => convertStrip(strip, warp))).map((row) =>
    splitBetween(row, isSeparate).map(mergeLines).map(addMargins),
  );
}

/** Follows a line that bends more than the page's warp does. */
export function getBaselineAt({ baselinePoints, baseline, letterHeight }: TextLine, x: number): number {
  const points = baselinePoints.filter((point) => Math.abs(point.x - x) < SMOOTHING_RADIUS * letterHeight);
  return points.length > 0 ? meanBy(points, ({ y }) => y) : baseline;
}

function convertStrip({ centers, stepWidth, letterHeight, isInverted }: Strip, warp: PageWarp): TextLine {
  const baselinePoints = centers.map(warp.toPage).map(({ x, y }) => ({ x, y: y + CENTER_HEIGHT * letterHeight }));
  const span = mergeSpans(baselinePoints.map(({ x }) => ({ left: x - stepWidth / 2, right: x + stepWidth / 2 })));
  const baseline = meanBy(baselinePoints, ({ y }) => y);
  return { ...span, baselinePoints, baseline, letterHeight, isInverted, cropSpan: span };
}

/** Compares each line with the end of a row and not with its mean, so a row can follow creased paper. */
function groupIntoRows(lines: TextLine[]): TextLine[][] {
  const rows: TextLine[][] = [];
  for (const line of sortBy(lines, ['left'])) {
    const measureOffset = (row: TextLine[]): number => {
      const last = row.at(-1);
      if (!last || last.right > line.left + line.letterHeight) return Infinity;
      const offset = getBaselineAt(last, last.right) - getBaselineAt(line, line.left);
      return Math.abs(offset) / Math.max(last.letterHeight, line.letterHeight);
    };
    const nearestRow = minBy(rows, measureOffset);
    if (nearestRow && measureOffset(nearestRow) < MAX_ROW_OFFSET) nearestRow.push(line);
    else rows.push([line]);
  }
  return rows;
}

function mergeLines(lines: TextLine[]): TextLine {
  const baselinePoints = lines.flatMap((line) => line.baselinePoints);
  const getMean = (getValue: (line: TextLine) => number): number =>
    sumBy(lines, (line) => getValue(line) * line.baselinePoints.length) / baselinePoints.length;
  return {
    ...mergeSpans(lines),
    baselinePoints,
    baseline: getMean((line) => line.baseline),
    letterHeight: getMean((line) => line.letterHeight),
    isInverted: getMean((line) => Number(line.isInverted)) > 0.5,
    cropSpan: mergeSpans(lines),
  };
}

function addMargins(line: TextLine, index: number, row: TextLine[]): TextLine {
  const getMargin = (gap: number): number =>
    Math.max(MIN_MARGIN * line.letterHeight, Math.min(MARGIN * line.letterHeight, 0.7 * gap));
  const left = line.left - getMargin(line.left - (row[index - 1]?.right ?? -Infinity));
  const right = line.right + getMargin((row[index + 1]?.left ?? Infinity) - line.right);
  return { ...line, cropSpan: { left, right } };
}
