import { dropRightWhile, dropWhile, meanBy } from 'es-toolkit';
import type { Box, Glyph, PageContent } from '../textLayer/geometry';
import { preferDigits } from './preferDigits';
import type { RecognizedLine } from './recognizeLine';

/** The page is scaled so that its body text has this size in points. */
const FONT_SIZE = 10;
const LETTER_HEIGHT_PER_FONT_SIZE = 0.7;
/** Measured letter heights vary within this factor, so only a larger difference is another font size. */
const SAME_SIZE_FACTOR = 1.3;
/** Below this mean confidence, a line is a logo, handwriting or the background. */
const MIN_LINE_CONFIDENCE = 0.5;

/** Adjacent columns of numbers can be one space apart. A group of two or three digits continues the number before. */
const SPACE_BETWEEN_COLUMNS =
  /(?<=^[\p{N}., ]*\p{N}) (?=\p{N})(?!\p{N}{2,3}(?: |$))(?<!(?:^| )\p{N}{1,3} (?=\p{N}{3}[., ]))/gu;

export function getPointsPerPixel(letterHeight: number): number {
  return (FONT_SIZE * LETTER_HEIGHT_PER_FONT_SIZE) / letterHeight;
}

/** Lays out the recognized text like the text layer of a PDF. `letterHeight` is that of the body text. */
export function buildPageContent(rows: RecognizedLine[][], letterHeight: number): PageContent {
  const scale = getPointsPerPixel(letterHeight);
  const cells = rows.flatMap((row) => {
    const lines = row.filter(isText);
    const baseline = meanBy(lines, (line) => line.baseline) * scale;
    return lines.map((line) => {
      const sizeFactor = line.letterHeight / letterHeight;
      const isBodySize = Math.max(sizeFactor, 1 / sizeFactor) < SAME_SIZE_FACTOR;
      const fontSize = isBodySize ? FONT_SIZE : FONT_SIZE * sizeFactor;
      const glyphs = listGlyphs(line, scale).map((glyph): Glyph => ({ ...glyph, baseline, fontSize }));
      const spaceIndexes = [
        ...glyphs
          .map(({ text }) => text)
          .join('')
          .matchAll(SPACE_BETWEEN_COLUMNS),
      ].map(({ index }) => index);
      const edges = [line.right * scale, ...spaceIndexes.flatMap((index) => glyphs[index]?.right ?? [])];
      const borders = edges.map((x): Box => ({ left: x, right: x, top: baseline - fontSize, bottom: baseline + 1 }));
      return { glyphs, borders };
    });
  });
  return { glyphs: cells.flatMap(({ glyphs }) => glyphs), shapes: cells.flatMap(({ borders }) => borders) };
}

function isText({ characters }: RecognizedLine): boolean {
  return (
    characters.some(({ text }) => /[\p{L}\p{N}#%]/u.test(text)) &&
    meanBy(characters, ({ confidence }) => confidence) >= MIN_LINE_CONFIDENCE
  );
}

/** The recognizer gives each character a position but no width, so the glyphs meet halfway between positions. */
function listGlyphs(line: RecognizedLine, scale: number): Omit<Glyph, 'baseline' | 'fontSize'>[] {
  const isSpace = ({ text }: { text: string }): boolean => text === ' ';
  const characters = dropRightWhile(dropWhile(preferDigits(line.characters), isSpace), isSpace);
  const getEdge = (index: number): number => {
    const [previous, next] = [characters[index - 1], characters[index]];
    if (!previous || !next) return previous ? line.right : line.left;
    // The margins are compressed into the line, which keeps the edges inside it and in order.
    const fraction = ((previous.x + next.x) / 2 - line.cropSpan.left) / (line.cropSpan.right - line.cropSpan.left);
    return line.left + fraction * (line.right - line.left);
  };
  return characters.map(({ text, confidence, alternatives }, index) => ({
    text,
    left: getEdge(index) * scale,
    right: getEdge(index + 1) * scale,
    recognition: { confidence, alternatives },
  }));
}
