import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_UBL_BYTES, readUblInvoice, UblError } from '.';
import { SAMPLE_UBL_INVOICE as XML } from '../../test/sampleUblInvoice';

it('reads the header', () => {
  expect(readUblInvoice(XML)).toMatchObject({
    type: 'invoice',
    number: 'A-S-17',
    issueDate: '2026-05-02',
    currency: 'SAR',
  });
});

it('reads the supplier', () => {
  expect(readUblInvoice(XML).supplier).toMatchObject({
    name: 'مذخر الرافدين',
    taxNumber: '300000000000003',
    address: 'Olaya, Riyadh',
  });
});

it('reads a line with its allowance, base quantity and lot', () => {
  expect(readUblInvoice(XML).lines).toEqual([
    {
      name: 'شاش طبي',
      barcode: '06281234567895',
      sellerItemId: null,
      unitCode: 'BX',
      quantity: '20',
      price: '50',
      baseQuantity: '10',
      netAmount: '90',
      allowanceCharges: [{ isCharge: false, amount: '10', reason: null, vatRate: null }],
      vatRate: '15',
      lots: [{ lotNumber: 'L7', expiryDate: '2028-02-29' }],
      properties: [],
    },
  ]);
});

it('reads a document charge', () => {
  expect(readUblInvoice(XML.replace('>false<', '>true<')).allowanceCharges).toEqual([
    { isCharge: true, amount: '10', reason: 'Loyalty', vatRate: '15' },
  ]);
});

it('counts a repeated tax total once', () => {
  expect(readUblInvoice(XML)).toMatchObject({
    taxSubtotals: [{ taxableAmount: '80', taxAmount: '12', vatRate: '15', categoryCode: 'S' }],
    totals: { taxAmount: '12' },
  });
});

it('derives the totals that the file omits', () => {
  expect(readUblInvoice(XML).totals).toMatchObject({
    lineNetAmount: '90',
    allowanceAmount: '10',
    taxInclusiveAmount: '92',
  });
});

it('reads an Invoice with type code 381 as a credit note', () => {
  expect(readUblInvoice(XML.replace('>380<', '>381<')).type).toBe('creditNote');
});

it('reads a CreditNote', () => {
  const xml = XML.replaceAll('InvoicedQuantity', 'CreditedQuantity').replaceAll('Invoice', 'CreditNote');

  expect(readUblInvoice(xml)).toMatchObject({ type: 'creditNote', lines: [{ quantity: '20' }] });
});

it.each([
  { variant: 'other prefixes', xml: XML.replaceAll('cbc', 'ns1').replaceAll('cac', 'cbc') },
  { variant: 'a byte order mark and CRLF', xml: `\uFEFF${XML.replaceAll('\n', '\r\n')}` },
  { variant: 'a time zone in a date', xml: XML.replace('2026-05-02', '2026-05-02+03:00') },
  { variant: 'a padded, signed decimal', xml: XML.replace('>90.00<', '>\n +090. <') },
  { variant: 'CDATA', xml: XML.replace('شاش طبي', '<![CDATA[شاش طبي]]>') },
  { variant: 'an element of another namespace', xml: XML.replace('<cbc:ID>', '<ID xmlns="urn:other">9</ID><cbc:ID>') },
])('gives the same result with $variant', ({ xml }) => {
  expect(readUblInvoice(xml)).toEqual(readUblInvoice(XML));
});

it.each([
  { code: 'emptyFile', xml: '\n' },
  { code: 'fileTooLarge', xml: XML.padEnd(MAX_UBL_BYTES + 1) },
  { code: 'tooManyLines', xml: XML.replace('</Invoice>', `${'<cac:InvoiceLine/>'.repeat(2000)}</Invoice>`) },
  { code: 'dtdForbidden', xml: XML.replace('<Invoice', '<!DOCTYPE Invoice [<!ENTITY a "b">]><Invoice') },
  { code: 'invalidEncoding', xml: XML.replace('شاش', '\uFFFD\uFFFD') },
  { code: 'malformedXml', xml: XML.slice(0, -10) },
  { code: 'notAnInvoice', xml: '<Invoice><ID>1</ID></Invoice>' },
  { code: 'missingElement', xml: XML.replace('A-S-17', '') },
  { code: 'invalidValue', xml: XML.replace('2026-05-02', '2026-02-30') },
])('throws $code', ({ code, xml }) => {
  expect(() => readUblInvoice(xml)).toThrow(expect.objectContaining({ code }));
});

it('names the element, value and line of a decimal comma', () => {
  expect(() => readUblInvoice(XML.replace('90.00', '90,00'))).toThrow(
    expect.objectContaining({ details: { element: 'LineExtensionAmount', value: '90,00', lineNumber: 36 } }),
  );
});

it('throws only UblError for mutated files', () => {
  const tokens = XML.split(/(?=[<"])|(?<=[>"])/);
  const replacement = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(...tokens),
    fc.constantFrom('', '-', '.', '1e9', '&#x110000;', '&a;', '<![CDATA[', '<!--', '<?xml?>', '<x:y/>', ' xmlns=""'),
  );
  const mutations = fc.array(fc.tuple(fc.nat(tokens.length - 1), replacement), { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(mutations, (entries) => {
      const replacements = new Map(entries);
      try {
        readUblInvoice(tokens.map((token, index) => replacements.get(index) ?? token).join(''));
      } catch (error) {
        expect(error).toBeInstanceOf(UblError);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
