import { expect, it } from 'vitest';
import { parseUblRoot } from './ublXml';

it('refuses over 250,000 elements', () => {
  expect(() => parseUblRoot(`<Invoice>${'<a/>'.repeat(250_000)}</Invoice>`)).toThrow('code=tooManyElements');
});
