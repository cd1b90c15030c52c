/** The values of a GS1 element string by application identifier. */
export type Gs1Elements = Partial<Record<string, string>>;

const DATE = /^\d\d(0[1-9]|1[0-2])([0-2]\d|3[01])$/;

/** The elements of a pack: GTIN, lot, production date, best-before date, expiry date and serial number. */
const VALUE_PATTERNS: Partial<Record<string, RegExp>> = {
  '01': /^\d{14}$/,
  '10': /^[\w./-]{1,20}$/,
  '11': DATE,
  '15': DATE,
  '17': DATE,
  // GS1 allows a shorter serial number, but then lot `PB2117` would also read as lot `PB` and serial number `17`.
  '21': /^[\w./-]{8,20}$/,
};

/** No lot precedes the first element, so a serial number there can have any length. */
const FIRST_VALUE_PATTERNS: typeof VALUE_PATTERNS = { ...VALUE_PATTERNS, '21': /^[\w./-]{1,20}$/ };

const MAX_ELEMENT_LENGTH = 22;

/** Lists every parse of `text` as elements without separators, in which no identifier repeats. */
export function splitGs1Elements(text: string, elements: Gs1Elements = {}): Gs1Elements[] {
  if (text === '') return [elements];
  const identifier = text.slice(0, 2);
  const pattern = (Object.keys(elements).length === 0 ? FIRST_VALUE_PATTERNS : VALUE_PATTERNS)[identifier];
  if (!pattern || identifier in elements) return [];

  const parses: Gs1Elements[] = [];
  for (let endIndex = 3; endIndex <= Math.min(text.length, MAX_ELEMENT_LENGTH); endIndex++) {
    const value = text.slice(2, endIndex);
    if (pattern.test(value))
      parses.push(...splitGs1Elements(text.slice(endIndex), { ...elements, [identifier]: value }));
  }
  return parses;
}
