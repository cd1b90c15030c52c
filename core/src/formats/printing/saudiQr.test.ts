import { expect, it } from 'vitest';
import { encodeSaudiQr } from './saudiQr';

const fields = {
  businessName: 'Bobs Records',
  taxNumber: '310122393500003',
  timestamp: '2022-04-25T15:30:00Z',
  total: '1000.00',
  vat: '150.00',
};

it('encodes the public test vector', () => {
  expect(encodeSaudiQr(fields)).toBe(
    'AQxCb2JzIFJlY29yZHMCDzMxMDEyMjM5MzUwMDAwMwMUMjAyMi0wNC0yNVQxNTozMDowMFoEBzEwMDAuMDAFBjE1MC4wMA==',
  );
});

it('counts the length of an Arabic name in bytes', () => {
  const bytes = Buffer.from(encodeSaudiQr({ ...fields, businessName: 'النور' }), 'base64');

  expect(bytes[1]).toBe(10);
});

it('shortens a name of over 255 bytes at a character boundary', () => {
  const bytes = Buffer.from(encodeSaudiQr({ ...fields, businessName: 'ن'.repeat(200) }), 'base64');

  expect(bytes.subarray(2, 2 + bytes[1]).toString()).toBe('ن'.repeat(127));
});
