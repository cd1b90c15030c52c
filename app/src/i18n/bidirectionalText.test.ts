import { applyParagraphDirection, getParagraphDirection } from './bidirectionalText';

it('marks an Arabic paragraph that starts with a Latin name', () => {
  expect(applyParagraphDirection('Panadol · 3 علب', 'rtl')).toBe('\u200FPanadol · 3 علب');
});

it('marks an English paragraph that starts with an Arabic name', () => {
  expect(applyParagraphDirection('أحمد · Owner', 'ltr')).toBe('\u200Eأحمد · Owner');
});

it('marks numbers around an isolated name', () => {
  expect(applyParagraphDirection('2 \u2066box\u2069 × 1,500', 'rtl')).toBe('\u200F2 \u2066box\u2069 × 1,500');
});

it('leaves text in one script unchanged', () => {
  expect(applyParagraphDirection('Panadol 500', 'rtl')).toBe('Panadol 500');
});

it.each([
  { text: 'Panadol 500 (24)', layoutDirection: 'rtl', expected: 'ltr' },
  { text: 'حليب 1 لتر', layoutDirection: 'ltr', expected: 'rtl' },
  { text: 'Panadol · 3 علب', layoutDirection: 'rtl', expected: 'rtl' },
  { text: '2 × 1,500', layoutDirection: 'rtl', expected: 'rtl' },
  { text: '2 \u2067علبة\u2069 × 1,500', layoutDirection: 'ltr', expected: 'ltr' },
  { text: '\u2066M-S-1\u2069', layoutDirection: 'rtl', expected: 'ltr' },
])('lays out "$text" as $expected in an $layoutDirection screen', ({ text, layoutDirection, expected }) => {
  expect(getParagraphDirection(text, layoutDirection)).toBe(expected);
});
