import { expect, it } from 'vitest';
import { findDate, findExpiryDate } from './dates';

it.each([
  { text: '٢٠٢٦/٥/٣', expected: '2026-05-03' },
  { text: '03.05.26', expected: '2026-05-03' },
  { text: '5/16/2026', expected: '2026-05-16' },
  { text: 'May 3rd, 2026', expected: '2026-05-03' },
  { text: '03-MAY-26', expected: '2026-05-03' },
  { text: '3 أيار 2026', expected: '2026-05-03' },
  { text: '3 مايو 2026', expected: '2026-05-03' },
  { text: '2026-05-03T11:02:37Z', expected: '2026-05-03' },
  { text: '30/02/2026', expected: null },
  { text: '1447/11/16', expected: null },
])('finds $expected in $text', ({ text, expected }) => {
  expect(findDate(text, 'dayFirst')).toBe(expected);
});

it.each(['2028/02', '02/28', 'Feb 2028'])('reads the expiry %s as the last day of the month', (text) => {
  expect(findExpiryDate(text, 'dayFirst')).toBe('2028-02-29');
});
