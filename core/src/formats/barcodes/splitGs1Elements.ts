/** The values of a GS1 element string by application identifier. */
export type Gs1Elements = Partial<Record<string, string>>;

const DATE = /^\d\d(0[1-9]|1[0-2])([0-2]\d|3[01])$/;

/** The elements that follow the GTIN on a medicine pack: lot, production date, expiry date and serial number. */
const VALUE_PATTERNS: Partial<Record<string, RegExp>> = {
  '10': /^[\w./-]{1,20}$/,
  '11': DATE,
  '17': DATE,
  // GS1 allows a shorter serial number, but then lot `PB2117` would also read as lot `PB` and serial number `17`.
  '21': /^[\w./-]{8,20}$/,
};

/** Lists every parse of `text` as elements without separators, in which no identifier repeats. */
export function splitGs1Elements(text: string, elements: Gs1Elements = {}): Gs1Elements[] {
  if (text === '') return [elements];
  const identifier = text.slice(0, 2);
  const pattern = VALUE_PATTERNS[identifier];
  if (!pattern || identifier in elements) return [];

  const parses: Gs1Elements[] = [];
  for (let endIndex = 3; endIndex <= text.length; endIndex++) {
    const value = text.slice(2, endIndex);
    if (pattern.test(value))
      parses.push(...splitGs1Elements(text.slice(endIndex), { ...elements, [identifier]: value }));
  }
  return parses;
}
