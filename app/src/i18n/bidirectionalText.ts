const STARTS_LATIN_THEN_ARABIC = /^[^\u0621-\u064Aa-z]*[a-z][^\u0621-\u064A]*[\u0621-\u064A]/i;
const STARTS_ARABIC_THEN_LATIN = /^[^\u0621-\u064Aa-z]*[\u0621-\u064A][^a-z]*[a-z]/i;

/** Android takes a paragraph's direction from its first letter, so mixed text that starts in the other script gets a mark. */
export function applyParagraphDirection(text: string, direction: 'rtl' | 'ltr'): string {
  if (direction === 'rtl') return STARTS_LATIN_THEN_ARABIC.test(text) ? `\u200F${text}` : text;
  return STARTS_ARABIC_THEN_LATIN.test(text) ? `\u200E${text}` : text;
}
