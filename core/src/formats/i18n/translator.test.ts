import { flattenObject, mapValues } from 'es-toolkit';
import { expect, it } from 'vitest';
import { getTranslator } from '.';
import * as ar from './ar';
import * as en from './en';

function listPlaceholdersByKey(resources) {
  return mapValues(flattenObject({ ...resources }), (text) => text.match(/{{.+?}}/g)?.sort());
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholdersByKey(ar)).toEqual(listPlaceholdersByKey(en));
});

it('keeps the language of each translator', () => {
  const translators = [getTranslator('ar', 'printText'), getTranslator('en', 'printText')];

  expect(translators.map((t) => t('total'))).toEqual(['الإجمالي', 'Total']);
});

it('interpolates new values into a key that it has translated before', () => {
  const t = getTranslator('en', 'reportText');
  t('cashRegister', { deviceCode: 'A' });

  expect(t('cashRegister', { deviceCode: 'B' })).toBe('Cash register B');
});

it('isolates a value that has the ltr format', () => {
  expect(getTranslator('ar', 'reportText')('asOf', { date: '2027-01-08' })).toBe('حتى \u20662027-01-08\u2069');
});

it.each(['<b> & "x"', '{{vatRate}}', '$t(lines.total)', '$&'])('interpolates %s as literal text', (deviceCode) => {
  expect(getTranslator('en', 'reportText')('cashRegister', { deviceCode })).toBe(`Cash register ${deviceCode}`);
});
