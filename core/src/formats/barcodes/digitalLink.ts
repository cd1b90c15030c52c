import { attempt, chunk } from 'es-toolkit';
import type { Gs1Elements } from './splitGs1Elements';

// GS1's own libraries are WebAssembly, which Hermes lacks, or 400 kB of grammar and compression tables.

/** An optional symbology identifier, any host and path, the GTIN with its qualifiers, and an optional query. */
const DIGITAL_LINK = /^(?:\]\w\d)?https?:\/\/[^?#]+?(\/(?:01|gtin)\/\d{8,14}(?:\/[^?#]*)?)(?:\?([^#]*))?(?:#.*)?$/i;

/** The names that the standard's first versions allow in place of an application identifier. */
const IDENTIFIER_BY_NAME = new Map([
  ['gtin', '01'],
  ['lot', '10'],
  ['exp', '17'],
  ['ser', '21'],
]);

/** Reads an uncompressed GS1 Digital Link, such as `https://id.gs1.org/01/09501101530003/10/AB1?17=280630`. */
export function parseDigitalLink(text: string): Gs1Elements | null {
  const [, path, query = ''] = DIGITAL_LINK.exec(text) ?? [];
  if (!path) return null;
  const pairs = [...query.split(/[&;]/).map((pair) => pair.split('=')), ...chunk(path.split('/').slice(1), 2)];
  const entries = pairs.map(([name = '', value = '']): [string, string | undefined] => [
    IDENTIFIER_BY_NAME.get(name.toLowerCase()) ?? name,
    attempt(() => decodeURIComponent(value))[1] ?? undefined,
  ]);
  return Object.fromEntries(entries);
}
