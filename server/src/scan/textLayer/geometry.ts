// Coordinates are PDF points on the page as displayed: x grows to the right, and y grows downwards.

export interface Span {
  left: number;
  right: number;
}

export interface Box extends Span {
  top: number;
  bottom: number;
}

export interface Alternative {
  text: string;
  probability: number;
}

/** How certain the image reader is of a text. */
export interface Recognition {
  confidence: number;
  /** What else the text could be. */
  alternatives: Alternative[];
}

export interface Glyph extends Span {
  /** Several characters for a ligature. */
  text: string;
  baseline: number;
  fontSize: number;
  /** Absent in the text layer of a PDF. */
  recognition?: Recognition;
}

export interface PageContent {
  glyphs: Glyph[];
  /** The bounds of drawn lines and shapes, which include table borders. */
  shapes: Box[];
}

/** Text without a wide gap or a border in it. */
export interface Cell extends Span {
  /** In reading order, with Western digits. */
  text: string;
  recognition?: Recognition;
}

export interface Row {
  /** From left to right. */
  cells: Cell[];
  pageIndex: number;
  baseline: number;
  fontSize: number;
}

/** A negative overlap is the distance between the spans. */
export function measureOverlap(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function mergeSpans(spans: Span[]): Span {
  return { left: Math.min(...spans.map(({ left }) => left)), right: Math.max(...spans.map(({ right }) => right)) };
}

/** Returns the distance between baselines in multiples of the font size, or Infinity across pages. */
export function measureRowGap(upper: Row, lower: Row): number {
  if (upper.pageIndex !== lower.pageIndex) return Infinity;
  return (lower.baseline - upper.baseline) / Math.max(upper.fontSize, lower.fontSize);
}

/** Groups the cells of `rows` that overlap horizontally: groups from left to right, and their cells from the top. */
export function groupCellsByColumn(rows: Row[]): Cell[][] {
  const cells = rows.flatMap((row) => row.cells);
  const spans: Span[] = [];
  for (const { left, right } of [...cells].sort((first, second) => first.left - second.left)) {
    const lastSpan = spans.at(-1);
    if (lastSpan && left < lastSpan.right) lastSpan.right = Math.max(lastSpan.right, right);
    else spans.push({ left, right });
  }
  return spans.map((span) => cells.filter((cell) => cell.left >= span.left && cell.right <= span.right));
}

/** Starts a new group between the adjacent items for which `isBoundary` is true. */
export function splitBetween<Item>(items: Item[], isBoundary: (previous: Item, next: Item) => boolean): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous !== undefined && !isBoundary(previous, item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
