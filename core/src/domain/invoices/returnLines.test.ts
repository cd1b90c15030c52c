import { describe, expect, it } from 'vitest';
import { addReturnQuantity } from './returnLines';

describe('addReturnQuantity, on a line of two cartons of 12', () => {
  const line = { unitFactor: '12', returnableThousandths: 24_000 };
  const oneCarton = { quantity: '1', usesBaseUnit: false };

  it('clamps to the returnable quantity', () => {
    expect(addReturnQuantity(oneCarton, { quantity: '5', unitFactor: '12' }, line).quantity).toBe('2');
  });

  it('changes to pieces when a piece is added', () => {
    expect(addReturnQuantity(oneCarton, { quantity: '1', unitFactor: '1' }, line)).toEqual({
      quantity: '13',
      usesBaseUnit: true,
    });
  });

  it('returns a blank quantity for zero', () => {
    expect(addReturnQuantity(oneCarton, { quantity: '-1', unitFactor: '12' }, line).quantity).toBe('');
  });

  it('replaces text that is not a number', () => {
    expect(addReturnQuantity({ ...oneCarton, quantity: '1..' }, { quantity: '1', unitFactor: '12' }, line)).toEqual(
      oneCarton,
    );
  });
});
