const FONT_SIZE = 10;
const GLYPH_WIDTH = 5;
const LINE_HEIGHT = 12;

/**
 * Lays out `text` in a fixed-width font. Two or more spaces separate cells, an empty line adds cell padding, and a
 * line that starts with ^ is raised by half a line.
 */
export function createPage(text, { isRightToLeft = false } = {}) {
  const glyphs = [];
  let baseline = 0;
  for (const line of text.split('\n')) {
    baseline += line.trim() === '' || line.startsWith('^') ? LINE_HEIGHT / 2 : LINE_HEIGHT;
    // Numbers and Latin words keep their direction when the line is mirrored.
    const characters = isRightToLeft
      ? line.replace(/[\w٠-٩]+(?:[-.,/٫٬][\w٠-٩]+)*/g, (run) => [...run].reverse().join(''))
      : line;
    for (const [index, character] of [...characters.replace('^', ' ')].entries()) {
      const left = (isRightToLeft ? -index : index) * GLYPH_WIDTH;
      glyphs.push({ text: character, left, right: left + GLYPH_WIDTH, baseline, fontSize: FONT_SIZE });
    }
  }
  return { glyphs, shapes: [] };
}

/** Gives each cell a column of 24 characters, from the right. */
export function createArabicPage(rows) {
  return createPage(rows.map((cells) => cells.map((text) => text.padEnd(24)).join('')).join('\n\n'), {
    isRightToLeft: true,
  });
}

/** Returns `page` as if the image reader had read it with certainty. */
export function markAsRecognized(page) {
  return {
    ...page,
    glyphs: page.glyphs.map((glyph) => ({ ...glyph, recognition: { confidence: 1, alternatives: [] } })),
  };
}

/** Like `createPage`, for the text of an image. {8|3} is an uncertain 8 whose alternative is 3. */
export function createRecognizedPage(text) {
  const characters = [...text.matchAll(/\{(.)\|(.)\}|./g)];
  const page = markAsRecognized(createPage(text.replace(/\{(.)\|.\}/g, '$1')));
  for (const [index, [, , alternative]] of characters.entries()) {
    if (alternative)
      page.glyphs[index].recognition = { confidence: 0.6, alternatives: [{ text: alternative, probability: 0.4 }] };
  }
  return page;
}
