import fc from 'fast-check';
import { expect, it } from 'vitest';
import { extractItemBarcode, parseGs1Barcode } from './gs1';

it.each([
  ['a plain element string', '01095011015300031728063010AB-123'],
  ['a leading group separator', '\x1d01095011015300031728063010AB-123'],
  ['the DataMatrix symbology identifier', ']d201095011015300031728063010AB-123'],
  ['the GS1-128 symbology identifier', ']C101095011015300031728063010AB-123'],
  ['a serial number and the lot before the date', '010950110153000321SN9\x1d10AB-123\x1d17280630'],
  ['the printed form', '(01)09501101530003(17)280630(10)AB-123'],
  ['Arabic digits', '٠١٠٩٥٠١١٠١٥٣٠٠٠٣١٧٢٨٠٦٣٠١٠AB-١٢٣'],
  ['day 00 as the last day of the month', '01095011015300031728060010AB-123'],
  ['a serial number after the lot without a separator', '01095011015300031728063010AB-12321SN98765432'],
  ['a serial number before the date without a separator', '010950110153000321SN987654321728063010AB-123'],
  ['the date after the lot without a separator', '010950110153000310AB-12317280630'],
  ['the lot before the GTIN without a separator', '10AB-123010950110153000317280630'],
  ['the date and the lot before the GTIN without a separator', ']d21728063010AB-1230109501101530003'],
  ['a short serial number before the GTIN without a separator', '21SN901095011015300031728063010AB-123'],
  ['the date before the GTIN, and no separator after the lot', '17280630010950110153000310AB-12321SN98765432'],
  ['the keys of an Arabic layout', '٠١٠٩٥٠١١٠١٥٣٠٠٠٣١٧٢٨٠٦٣٠١٠\u0650\uFEF5-١٢٣'],
  ['a Digital Link', 'https://id.gs1.org/01/09501101530003/10/AB-123?17=280630'],
  ['a Digital Link under a path', ']Q1https://brand.example/ar/01/9501101530003/10/AB%2D123/21/S9?src=x&17=280600'],
  ['a Digital Link in upper case', 'HTTPS://BRAND.EXAMPLE/01/09501101530003/10/AB-123?17=280630#TOP'],
  ['a Digital Link with short names', 'http://brand.example/gtin/9501101530003/lot/ab-123?exp=280630'],
  ['a Digital Link under an Arabic layout', 'اففحس:ظظءزهخظ٠١ظ٠٩٥٠١١٠١٥٣٠٠٠٣ظ١٠ظشلا-١٢٣؟١٧=٢٨٠٦٣٠'],
  ['a best-before date', '01095011015300031528063010AB-123'],
])('reads %s', (_, text) => {
  expect(parseGs1Barcode(text)).toMatchObject({
    gtin: '9501101530003',
    batch: { lotNumber: 'AB-123', expiryDate: '2028-06-30' },
  });
});

it('returns no batch for a GTIN alone', () => {
  expect(parseGs1Barcode('0109501101530003')).toMatchObject({ gtin: '9501101530003', batch: null });
});

it('reads a lot before the GTIN without a separator or a date', () => {
  expect(parseGs1Barcode('10A01B0109501101530003')).toMatchObject({
    gtin: '9501101530003',
    batch: { lotNumber: 'A01B', expiryDate: null },
  });
});

it('keeps the GTIN of a Digital Link whose lot and date are malformed', () => {
  expect(parseGs1Barcode('https://id.gs1.org/01/09501101530003/10/%E0?17=2806')).toMatchObject({
    gtin: '9501101530003',
    batch: null,
  });
});

it('does not split a lot number that contains the serial number identifier 21', () => {
  expect(parseGs1Barcode('01095011015300031728063010PB2117')?.batch?.lotNumber).toBe('PB2117');
});

it('returns only the expiry date when the end of the lot number is ambiguous', () => {
  expect(parseGs1Barcode('01095011015300031728063010PB211721SN98765432')?.batch).toEqual({
    lotNumber: '',
    expiryDate: '2028-06-30',
  });
});

it('finds no lot inside a serial number without a date', () => {
  expect(parseGs1Barcode('010950110153000321SN98765410432')?.batch).toBeNull();
});

it('drops an expiry date in month 13', () => {
  expect(parseGs1Barcode('01095011015300031728130110A')?.batch).toEqual({ lotNumber: 'A', expiryDate: null });
});

it.each([
  ['a wrong check digit', '010950110153000417280630'],
  ['a scale label', '2100123012503'],
  ['a truncated GTIN', '01095011015'],
  ['a link without a GTIN', 'https://brand.example/products/9501101530003'],
  ['a Digital Link with a wrong check digit', 'https://id.gs1.org/01/09501101530004'],
  ['a name', 'Water'],
  ['empty text', ''],
])('returns null for %s', (_, text) => {
  expect(parseGs1Barcode(text)).toBeNull();
});

it('extracts a plain barcode unchanged', () => {
  expect(extractItemBarcode(' 6281007023028 ')).toBe('6281007023028');
});

it('never throws on a string of digits and separators', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789()A/?%=\x1d'), maxLength: 40 });

  fc.assert(
    fc.property(fc.constantFrom('', '0109501101530003', 'https://a/01/09501101530003'), texts, (prefix, text) => {
      expect(() => parseGs1Barcode(prefix + text)).not.toThrow();
    }),
    { seed: 1, numRuns: 3000 },
  );
});
