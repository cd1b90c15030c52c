type Direction = 'rtl' | 'ltr';

const LETTERS: Record<Direction, RegExp> = { rtl: /[\u0621-\u064A]/, ltr: /[a-z]/i };
const STARTS_LATIN_THEN_ARABIC = /^[^\u0621-\u064Aa-z]*[a-z][^\u0621-\u064A]*[\u0621-\u064A]/i;
const STARTS_ARABIC_THEN_LATIN = /^[^\u0621-\u064Aa-z]*[\u0621-\u064A][^a-z]*[a-z]/i;
const ANY_LETTER = /[\u0621-\u064Aa-z]/i;
const ISOLATED_TEXT = /[\u2066\u2067][^\u2069]*\u2069/g;

/**
 * True if all letters of `text` are inside bidirectional isolates, as in `2 box × 1,500`. They do not affect its
 * direction.
 */
function hasOnlyIsolatedLetters(text: string): boolean {
  const surroundingText = text.replace(ISOLATED_TEXT, '');
  return surroundingText !== '' && !ANY_LETTER.test(surroundingText) && ANY_LETTER.test(text);
}

/** `layoutDirection`, unless all letters of `text` are in the other script. Its punctuation would then be misplaced. */
export function getParagraphDirection(text: string, layoutDirection: Direction): Direction {
  const oppositeDirection = layoutDirection === 'rtl' ? 'ltr' : 'rtl';
  return LETTERS[oppositeDirection].test(text) && !LETTERS[layoutDirection].test(text) && !hasOnlyIsolatedLetters(text)
    ? oppositeDirection
    : layoutDirection;
}

/**
 * Android takes a paragraph's direction from its first letter, so mixed text that starts in the other script gets a
 * leading direction mark.
 */
export function applyParagraphDirection(text: string, direction: Direction): string {
  const [mixedPattern, mark] =
    direction === 'rtl' ? [STARTS_LATIN_THEN_ARABIC, '\u200F'] : [STARTS_ARABIC_THEN_LATIN, '\u200E'];
  return mixedPattern.test(text) || hasOnlyIsolatedLetters(text) ? mark + text : text;
}
