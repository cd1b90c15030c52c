import { flattenObject, uniq } from 'es-toolkit';
import * as ar from './ar';
import * as en from './en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const english = flattenObject({ ...en });
const arabic = flattenObject({ ...ar });

function listKeys(translations: object) {
  return uniq(Object.keys(translations).map((key) => key.replace(PLURAL_SUFFIX, ''))).sort();
}

function listMissingPluralForms(translations: object, forms: string[]) {
  const pluralKeys = Object.keys(translations).filter((key) => PLURAL_SUFFIX.test(key));
  const expectedKeys = pluralKeys.flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));
  return uniq(expectedKeys).filter((key) => !(key in translations));
}

function listPlaceholders(translations: object) {
  const entries = Object.entries(translations).filter(([key]) => !PLURAL_SUFFIX.test(key));
  return uniq(
    entries.flatMap(([key, text]) => [...String(text).matchAll(/{{(\w+)/g)].map((match) => `${key}:${match[1]}`)),
  ).sort();
}

it('has the same keys in both languages', () => {
  expect(listKeys(arabic)).toEqual(listKeys(english));
});

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders(arabic)).toEqual(listPlaceholders(english));
});

it('has all six forms of each Arabic plural', () => {
  expect(listMissingPluralForms(arabic, ['zero', 'one', 'two', 'few', 'many', 'other'])).toEqual([]);
});

it('has both forms of each English plural', () => {
  expect(listMissingPluralForms(english, ['one', 'other'])).toEqual([]);
});
