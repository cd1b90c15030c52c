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
