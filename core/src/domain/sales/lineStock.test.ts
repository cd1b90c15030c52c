import { describe, expect, it } from 'vitest';
import { buildCart } from '../../../test/cartFixtures';
import { allocateItemLines, previewLineStock } from './lineStock';

const BATCHES = [
  { lotNumber: 'A', expiryDate: '2027-04-01', quantityThousandths: 5000 },
  { lotNumber: 'B', expiryDate: '2027-06-30', quantityThousandths: 8000 },
];

function previewLastLine({ lines }) {
  return previewLineStock(lines.at(-1), lines, BATCHES, { saleDate: '2027-04-15' });
}

it('reports the valid batch while it covers the line', () => {
  expect(previewLastLine(buildCart({ quantity: '8' }))).toEqual({
    availableThousandths: null,
    expiryDate: '2027-06-30',
    includesStoppedLot: false,
  });
});

it('reports the expired batch once the line needs it', () => {
  expect(previewLastLine(buildCart({ quantity: '9' })).expiryDate).toBe('2027-04-01');
});

it('subtracts the allocations of the same item on other lines', () => {
  expect(previewLastLine(buildCart({ unitId: 'carton' }, { quantity: '2' })).availableThousandths).toBe(1000);
});

describe('a scanned lot that was never recorded', () => {
  function allocatePack(expiryDate: string) {
    const batches = [{ lotNumber: '', expiryDate: null, quantityThousandths: 5000 }];
    const line = { quantityThousandths: 1000, chosenBatch: { lotNumber: 'AB1', expiryDate } };
    return allocateItemLines(batches, [line], { saleDate: '2027-04-15' })[0];
  }

  it('is allocated from the untracked batch', () => {
    expect(allocatePack('2028-06-15')).toMatchObject({ allocations: [{ lotNumber: '' }], shortfallThousandths: 0 });
  });

  it('is expired according to its scanned expiry date', () => {
    expect(allocatePack('2027-04-14').includesExpired).toBe(true);
  });
});
