import { expect, it } from 'vitest';
import { decodeText } from '.';

const TEXT = 'Name\r\nشاي';
const WINDOWS_1256_TEA = '\xD4\xC7\xED';

function encodeLatin1(text: string) {
  return Buffer.from(text, 'latin1');
}

it.each([
  { encoding: 'UTF-8', bytes: Buffer.from(TEXT) },
  { encoding: 'UTF-8 with a byte order mark', bytes: Buffer.from(`\uFEFF${TEXT}`) },
  { encoding: 'UTF-16LE with a byte order mark', bytes: Buffer.from(`\uFEFF${TEXT}`, 'utf16le') },
  { encoding: 'UTF-16BE with a byte order mark', bytes: Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16() },
  { encoding: 'Windows-1256', bytes: encodeLatin1(`Name\r\n${WINDOWS_1256_TEA}`) },
])('decodes $encoding', ({ bytes }) => {
  expect(decodeText(bytes)).toBe(TEXT);
});

it.each(['', 'Name,Price'])('decodes the ASCII text %j', (text) => {
  expect(decodeText(Buffer.from(text))).toBe(text);
});

it('decodes Windows-1256 with a single Arabic letter', () => {
  expect(decodeText(encodeLatin1('Name\n\xC8'))).toBe('Name\nب');
});

it('decodes Windows-1256 that contains control characters', () => {
  expect(decodeText(encodeLatin1(`${WINDOWS_1256_TEA},01\x1D10\x1A`))).toBe('شاي,01\x1D10\x1A');
});

it('decodes Windows-1256 that follows a megabyte of ASCII', () => {
  expect(decodeText(encodeLatin1(' '.repeat(1_000_000) + WINDOWS_1256_TEA)).trim()).toBe('شاي');
});

it.each([
  { format: 'XML', text: '<?xml version="1.0" encoding="ISO-8859-1"?><a>Größe</a>' },
  { format: 'HTML', text: '<meta charset="ISO-8859-1"><p>Größe</p>' },
])('decodes $format in the encoding that it declares', ({ text }) => {
  expect(decodeText(encodeLatin1(text))).toBe(text);
});

it('decodes XML that was converted to UTF-8 and kept its earlier declaration', () => {
  const text = '<?xml version="1.0" encoding="windows-1256"?><a>شاي</a>';

  expect(decodeText(Buffer.from(text))).toBe(text);
});
