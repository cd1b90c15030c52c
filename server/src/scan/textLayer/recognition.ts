import type { ScanResponse } from '@retail/common/api';
import { orderBy, uniqBy } from 'es-toolkit';
import { findDate, type DateOrder } from '../dates';
import type { Cell, Glyph, Row } from './geometry';

const MAX_ALTERNATIVE_COUNT = 12;
const MIN_CERTAIN_CONFIDENCE = 0.7;

/** Returns the recognition of a cell, whose alternatives each differ in one glyph. */
export function combineRecognitions(
  glyphs: Glyph[],
  buildText: (glyphs: Glyph[]) => string,
): Pick<Cell, 'recognition'> {
  if (!glyphs.some((glyph) => glyph.recognition)) return {};
  const replacements = glyphs.flatMap((glyph) =>
    (glyph.recognition?.alternatives ?? []).map((alternative) => ({ glyph, ...alternative })),
  );
  const alternatives = orderBy(replacements, ['probability'], ['desc'])
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ glyph, text, probability }) => ({
      text: buildText(glyphs.map((other) => (other === glyph ? { ...glyph, text } : other))),
      probability,
    }));
  const confidences = glyphs.filter(({ text }) => text !== ' ').map((glyph) => glyph.recognition?.confidence ?? 1);
  return {
    recognition: { confidence: Math.min(...confidences), alternatives: uniqBy(alternatives, ({ text }) => text) },
  };
}

export function isDoubtful({ recognition }: Cell): boolean {
  return recognition !== undefined && recognition.confidence < MIN_CERTAIN_CONFIDENCE;
}

/** Lists the fields of `metadata` whose value appears in a doubtful cell. */
export function listDoubtfulMetadata(
  { rows, dateOrder }: { rows: Row[]; dateOrder: DateOrder },
  metadata: Pick<ScanResponse, 'invoiceNo' | 'date' | 'supplierName'>,
): NonNullable<ScanResponse['doubtfulFields']> {
  const texts = rows.flatMap((row) => row.cells.filter(isDoubtful)).map((cell) => cell.text);
  return (['invoiceNo', 'date', 'supplierName'] as const).filter((field) => {
    const value = metadata[field];
    return (
      value && texts.some((text) => (field === 'date' ? findDate(text, dateOrder) === value : text.includes(value)))
    );
  });
}
