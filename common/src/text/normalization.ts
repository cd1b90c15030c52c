const ARABIC_INDIC_DIGITS = /[٠-٩۰-۹]/g;
const DIRECTION_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const COMBINING_MARKS = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670/g;

/** Replaces ٠-٩ and ۰-۹ with 0-9. Both Unicode ranges start at a multiple of 16. */
export function normalizeDigits(text: string): string {
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Removes the invisible bidirectional and zero-width characters that pasted Arabic text carries. */
export function removeDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

/** Folds case, digits, diacritics, tatweel and the Arabic letter variants that users type interchangeably. */
export function normalizeSearchText(text: string): string {
  // NFKD splits أ إ آ into ا and a combining mark, and maps presentation forms to their letters.
  return normalizeDigits(removeDirectionMarks(text))
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(/ـ/g, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
