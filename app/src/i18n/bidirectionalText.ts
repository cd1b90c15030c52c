type Direction = 'rtl' | 'ltr';

const LETTERS: Record<Direction, RegExp> = { rtl: /[\u0621-\u064A]/, ltr: /[a-z]/i };
const STARTS_LATIN_THEN_ARABIC = /^[^\u0621-\u064Aa-z]*[a-z][^\u0621-\u064A]*[\u0621-\u064A]/i;
const STARTS_ARABIC_THEN_LATIN = /^[^\u0621-\u064Aa-z]*[\u0621-\u064A][^a-z]*[a-z]/i;

/** Text wholly in the other script keeps its own direction, so that its punctuation and ellipsis are at its end. */
export function getParagraphDirection(text: string, layoutDirection: Direction): Direction {
  const oppositeDirection = layoutDirection === 'rtl' ? 'ltr' : 'rtl';
  return LETTERS[oppositeDirection].test(text) && !LETTERS[layoutDirection].test(text)
    ? oppositeDirection
    : layoutDirection;
}

/** Android takes a paragraph's direction from its first letter, so mixed text that starts in the other script gets a mark. */
export function applyParagraphDirection(text: string, direction: Direction): string {
  if (direction === 'rtl') return STARTS_LATIN_THEN_ARABIC.test(text) ? `\u200F${text}` : text;
  return STARTS_ARABIC_THEN_LATIN.test(text) ? `\u200E${text}` : text;
}
