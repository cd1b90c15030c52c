import { expect, it } from 'vitest';
import { rebaseInput } from './rebaseInput';

const CARTON = { id: 'carton', factor: '12', price: '11000' };
const OPENED = { name: 'Water', price: '1000', currency: 'IQD', barcodes: ['111'], units: [CARTON] };

function rebaseChanges(userChanges: object, storedChanges: object) {
  const versions = { opened: OPENED, edited: { ...OPENED, ...userChanges }, current: { ...OPENED, ...storedChanges } };
  return rebaseInput(versions, { currency: ['price'] });
}

it('takes the stored value of a field that the user did not change', () => {
  expect(rebaseChanges({ name: 'Tea' }, { price: '1250' })).toEqual({
    value: { ...OPENED, name: 'Tea', price: '1250' },
    overwritesChange: false,
  });
});

it('reports a field that both changed', () => {
  expect(rebaseChanges({ price: '1100' }, { price: '1250' })).toMatchObject({
    value: { price: '1100' },
    overwritesChange: true,
  });
});

it('applies the additions and removals of both to a list', () => {
  expect(rebaseChanges({ barcodes: ['222'] }, { barcodes: ['111', '333'] }).value.barcodes).toEqual(['222', '333']);
});

it('combines changes within an element that has an ID', () => {
  const { value } = rebaseChanges({ units: [{ ...CARTON, factor: '24' }] }, { units: [{ ...CARTON, price: '9' }] });

  expect(value.units).toEqual([{ id: 'carton', factor: '24', price: '9' }]);
});

it('keeps an entered price with the currency that the user saw', () => {
  expect(rebaseChanges({ price: '1250' }, { currency: 'USD' })).toMatchObject({
    value: { price: '1250', currency: 'IQD' },
    overwritesChange: true,
  });
});
