import { expect, it } from 'vitest';
import { normalizeDigits, normalizeSearchText } from './normalization';

it('converts Arabic and Persian digits', () => {
  expect(normalizeDigits('٠١٢٩ ۰۱۲۹')).toBe('0129 0129');
});

it.each([
  { variant: 'case', text: 'PePsi', expected: 'pepsi' },
  { variant: 'diacritics', text: 'سُكَّر', expected: 'سكر' },
  { variant: 'tatweel', text: 'شـــاي', expected: 'شاي' },
  { variant: 'alef forms', text: 'أ إ آ ا', expected: 'ا ا ا ا' },
  { variant: 'teh marbuta', text: 'جبنة', expected: 'جبنه' },
  { variant: 'alef maksura', text: 'حلوى', expected: 'حلوي' },
  { variant: 'spacing and direction marks', text: '\u200F رز   ٥ ', expected: 'رز 5' },
])('folds $variant for search', ({ text, expected }) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
