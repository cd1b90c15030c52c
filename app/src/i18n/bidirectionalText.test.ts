import { applyParagraphDirection } from './bidirectionalText';

it('marks an Arabic paragraph that starts with a Latin name', () => {
  expect(applyParagraphDirection('Panadol · 3 علب', 'rtl')).toBe('\u200FPanadol · 3 علب');
});

it('marks an English paragraph that starts with an Arabic name', () => {
  expect(applyParagraphDirection('أحمد · Owner', 'ltr')).toBe('\u200Eأحمد · Owner');
});

it('leaves text in one script unchanged', () => {
  expect(applyParagraphDirection('Panadol 500', 'rtl')).toBe('Panadol 500');
});
