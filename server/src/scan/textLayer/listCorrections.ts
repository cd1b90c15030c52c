import { orderBy, range } from 'es-toolkit';
import type { Alternative, Cell } from './geometry';
import type { NumberParser, PrintedNumber } from './numbers';

/** The probability of a wrong digit that the recognizer did not consider, for a cell without confidence. */
const EDIT_PROBABILITY = 0.005;
/** Even a confident cell can be wrong in an unknown font. */
const MIN_DOUBT = 0.01;
/** What is lost most easily is a decimal point, or one of a run of Arabic-Indic zeros. */
const EDIT_FACTORS = { lostDot: 4, wrongCharacter: 1, lostDigit: 0.5, spuriousCharacter: 0.3 };
const MIN_PAIR_PROBABILITY = 0.0005;
const MAX_EDITED_LENGTH = 14;

/** What the recognizer may have misread in one line. */
export interface Correction {
  numbersByCell: Map<Cell, PrintedNumber>;
  probability: number;
}

/** Lists other numbers for one or two of `cells`, the most probable first. A PDF's cells have none. */
export function listCorrections(cells: Cell[], parseNumber: NumberParser): Correction[] {
  const parseAlternatives = (cell: Cell, alternatives: Alternative[]): Correction[] =>
    alternatives.flatMap(({ text, probability }) => {
      const number = parseNumber(text);
      return number ? { numbersByCell: new Map([[cell, number]]), probability } : [];
    });
  const correctionsByCell = cells.map((cell) => parseAlternatives(cell, cell.recognition?.alternatives ?? []));
  const pairs = correctionsByCell.flatMap((corrections, index) =>
    corrections.flatMap((first) =>
      correctionsByCell
        .slice(index + 1)
        .flat()
        .map((second) => ({
          numbersByCell: new Map([...first.numbersByCell, ...second.numbersByCell]),
          probability: first.probability * second.probability,
        })),
    ),
  );
  const corrections = [
    ...correctionsByCell.flat(),
    ...pairs.filter(({ probability }) => probability >= MIN_PAIR_PROBABILITY),
    ...cells.flatMap((cell) => parseAlternatives(cell, listEdits(cell))),
  ];
  return orderBy(corrections, ['probability'], ['desc']);
}

/** Lists the texts with one character replaced, inserted or deleted. */
function listEdits({ text, recognition }: Cell): Alternative[] {
  if (!recognition || text.length > MAX_EDITED_LENGTH) return [];
  const probability = EDIT_PROBABILITY * Math.max(MIN_DOUBT, 1 - recognition.confidence);
  return range(text.length + 1).flatMap((index) => {
    const edit = (insertion: string, deletedCount: number, factor: number): Alternative => ({
      text: text.slice(0, index) + insertion + text.slice(index + deletedCount),
      probability: probability * factor,
    });
    return [
      edit('', 1, EDIT_FACTORS.spuriousCharacter),
      ...[...'0123456789.'].flatMap((character) => [
        edit(character, 1, EDIT_FACTORS.wrongCharacter),
        edit(
          character,
          0,
          character === '.' || character === text[index] ? EDIT_FACTORS.lostDot : EDIT_FACTORS.lostDigit,
        ),
      ]),
    ];
  });
}
