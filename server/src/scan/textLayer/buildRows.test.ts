import { expect, it } from 'vitest';
import { buildRows } from './buildRows';

function readCells(textsByLeft, shapes = []) {
  const glyphs = textsByLeft.map(([left, text]) => ({ text, left, right: left + 5, baseline: 20, fontSize: 10 }));
  return buildRows([{ glyphs, shapes }], true)[0].cells.map(({ text }) => text);
}

it('keeps the order of the letters of a ligature', () => {
  expect(
    readCells([
      [10, 'س'],
      [5, 'ل'],
      [5, 'ا'],
      [0, 'م'],
    ]),
  ).toEqual(['سلام']);
});

it('converts presentation forms in visual order', () => {
  expect(
    readCells([
      [0, '\uFEE1'],
      [5, '\uFEFC'],
      [10, '\uFEB3'],
    ]),
  ).toEqual(['سلام']);
});

it('separates words by their gap if the page has no spaces', () => {
  expect(
    readCells([
      [0, 'A'],
      [8, 'B'],
      [30, 'C'],
    ]),
  ).toEqual(['A B', 'C']);
});

it('separates close cells at a border', () => {
  expect(
    readCells(
      [
        [0, '1'],
        [6, '2'],
      ],
      [{ left: 5, right: 6, top: 8, bottom: 24 }],
    ),
  ).toEqual(['1', '2']);
});
