const ARABIC_LETTER = /(?=\p{L})\p{Script=Arabic}/u;

// These patterns match a string that has the result of `classifyGlyph` for each glyph.
const LATIN_RUN_NUMBER_OR_GLYPH = /(?:N[NS]*)?L(?:[^R]*[LN])?|N+(?:SN+)*|./g;
const ARABIC_RUN_OR_GLYPH = /R(?:[^L]*R)?|./g;

/** After Arabic, "500 mg" is displayed as "mg 500". */
const UNIT_BEFORE_NUMBER = /^(mg|mcg|ml|g|gm|kg|l|cm|mm|iu) ([\d.]+)$/i;

export function hasArabicLetter(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/** Inverts the bidirectional algorithm for `glyphTexts`, which are ordered from left to right. */
export function convertToReadingOrder(glyphTexts: string[], isRightToLeft: boolean): string {
  const texts = glyphTexts.filter((text) => text !== '');
  const classes = texts.map(classifyGlyph);
  if (!classes.includes('R')) return texts.join('');
  const runs = isRightToLeft || !classes.includes('L') ? [texts] : splitRuns(texts, ARABIC_RUN_OR_GLYPH);
  return orientParentheses(runs.map(reverseRuns).join(''));
}

/** Reverses right-to-left text, except inside its numbers and Latin phrases. */
function reverseRuns(texts: string[]): string {
  return splitRuns(texts, LATIN_RUN_NUMBER_OR_GLYPH)
    .map((run) => run.join('').replace(UNIT_BEFORE_NUMBER, '$2 $1'))
    .reverse()
    .join('');
}

function splitRuns(texts: string[], runPattern: RegExp): string[][] {
  const matches = texts.map(classifyGlyph).join('').matchAll(runPattern);
  return Array.from(matches, (match) => texts.slice(match.index, match.index + match[0].length));
}

/** Right-to-left letter, left-to-right letter, number, separator in a number, or other. */
function classifyGlyph(text: string): 'R' | 'L' | 'N' | 'S' | 'O' {
  if (hasArabicLetter(text)) return 'R';
  if (/\p{L}/u.test(text)) return 'L';
  if (/\d/.test(text)) return 'N';
  return /[-.,:/٫٬]/.test(text) ? 'S' : 'O';
}

/** Producers disagree on which character a mirrored parenthesis maps to. */
function orientParentheses(text: string): string {
  return text.replace(/[()]([^()]*)[()]/g, '($1)');
}
