import { normalizeDigits } from '@retail/common/text';
import { zip } from 'es-toolkit';

// A keyboard scanner sends key positions, so an Arabic layout turns `as12` into `شس١٢`. These are the rows of the
// standard Arabic layout (Android's, and "Arabic - PC" on iOS), each without and with Shift. Android types a lam-alef
// as one ligature character.
const KEY_ROWS: [latin: string, arabic: string][] = [
  ['`qwertyuiop[]', 'ذضصثقفغعهخحجد'],
  ['~QWERTYUIOP', '\u0651\u064E\u064B\u064F\u064C\uFEF9إ‘÷×؛'],
  ["asdfghjkl;'", 'شسيبلاتنمكط'],
  ['ASDFGHJKL', '\u0650\u064D][\uFEF7أـ،/'],
  ['zxcvbnm,./', 'ئءؤر\uFEFBىةوزظ'],
  ['ZXCVBNM?', '~\u0652}{\uFEF5آ’؟'],
];

const LATIN_BY_ARABIC = new Map([
  ...KEY_ROWS.flatMap(([latin, arabic]) => zip([...arabic], [...latin])),
  // Other systems type two letters for a lam-alef. `لا` could also be `gh`, which is far rarer than `b`.
  ...zip(['لا', 'لآ', 'لأ', 'لإ'], ['b', 'B', 'G', 'T']),
]);

/** What only an Arabic layout types in a barcode. A slash is not among them, since barcodes contain slashes. */
const ARABIC_LAYOUT_CHARACTER = /[\u0600-\u06FF\uFEF5-\uFEFC‘’÷×[\]{}~]/;

/** The text that the same keys type on a Latin layout. Text that has a Latin letter, or nothing Arabic, is unchanged. */
export function convertArabicKeys(text: string): string {
  if (/[a-z]/i.test(text) || !ARABIC_LAYOUT_CHARACTER.test(text)) return text;
  return normalizeDigits(text).replace(/ل[اآأإ]|./g, (key) => LATIN_BY_ARABIC.get(key) ?? key);
}
