import { expect, it } from 'vitest';
import { readUblFile } from '.';
import { SAMPLE_UBL_INVOICE } from '../../../../common/test/sampleUblInvoice';

/** The sample in ISO-8859-1 with `Größe` for each name, under a declaration of `declaredEncoding`. */
function buildLatin1Invoice(declaredEncoding: string) {
  const xml = SAMPLE_UBL_INVOICE.replace('UTF-8', declaredEncoding).replace(/[ء-ي][ء-ي ]+/g, 'Größe');
  return Buffer.from(xml, 'latin1');
}

it('decodes a file in the encoding that it declares', () => {
  expect(readUblFile(buildLatin1Invoice('ISO-8859-1')).lines[0].name).toBe('Größe');
});

it('refuses a file whose bytes are invalid in the encoding that it declares', () => {
  expect(() => readUblFile(buildLatin1Invoice('UTF-8'))).toThrow('ublInvalidEncoding');
});

it('refuses a file that declares an unsupported encoding', () => {
  expect(() => readUblFile(buildLatin1Invoice('ISO-2022-KR'))).toThrow('ublInvalidEncoding');
});
