import { expect, it } from 'vitest';
import { preferDigits } from './preferDigits';

function correctText(text, alternatives = []) {
  const characters = [...text].map((character) => ({ text: character, frameIndex: 0, confidence: 0.9, alternatives }));
  return preferDigits(characters)
    .map((character) => character.text)
    .join('');
}

it.each([
  { text: '٦٠.٧٥.', expected: '٦٠.٧٥٠' },
  { text: '٢.٢٦/٥/٣', expected: '٢٠٢٦/٥/٣' },
  { text: '١٤ر٤٠', expected: '١٤,٤٠' },
  { text: '1O.50', expected: '10.50' },
  { text: 'INV-7I83', expected: 'INV-7183' },
  { text: 'Oil 1.5l', expected: 'Oil 1.5l' },
  { text: '20W50', expected: '20W50' },
])('changes $text to $expected', ({ text, expected }) => {
  expect(correctText(text)).toBe(expected);
});

it('replaces a Latin letter among Arabic-Indic digits with its alternative', () => {
  expect(correctText('٨I', [{ text: '٤', probability: 0.1 }])).toBe('٨٤');
});
