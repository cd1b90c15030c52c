import { expect, it } from 'vitest';
import { createSearchMatcher, isNearMatch, listSearchTerms } from './search';

it.each([
  ['طحين فاخر', 'الطحين'],
  ['رز عنبر', 'الرز'],
  ['الطحين الفاخر', 'فاخر طحين'],
  ['عصير 250 مل', 'عصير 250مل'],
  ['عصير ٢٥٠مل', 'عصير 250 مل'],
  ['Panadol 500 mg', 'panadol 500mg'],
  ['عبد الله حسن', 'عبدالله'],
  ['عبدالله حسن', 'عبد الله'],
  ['عبد الرحمن', 'عبدالرحمن'],
  ['أبو حيدر', 'ابوحيدر'],
  ['نور الدين', 'نورالدين'],
  ['گيمر', 'كيمر'],
  ['كيمر', 'گيمر'],
  ['چاي', 'جاي'],
  ['9647801112233', '07801112233'],
  ['07801112233', '+964 780 111 2233'],
  ['99112233', '+965 9911 2233'],
  ['9647801112233', '0780'],
])('finds %s by %s', (text, searchText) => {
  expect(createSearchMatcher(searchText)(text)).toBe(true);
});

it.each([
  ['عبد الكريم', 'عبدالله'],
  ['عصير 330 مل', 'عصير 250مل'],
  ['07801112234', '07801112233'],
])('does not find %s by %s', (text, searchText) => {
  expect(createSearchMatcher(searchText)(text)).toBe(false);
});

it.each([
  ['طحين فاخر', 'طحبن', true],
  ['معكرونه', 'مكرونه', true],
  ['panadol extra', 'pnaadol', true],
  ['panadol 500', 'panadol 600', false],
  ['ملح', 'قمح', false],
])('says whether %s is near %s: %s', (text, searchText, expected) => {
  expect(isNearMatch(text, listSearchTerms(searchText))).toBe(expected);
});
