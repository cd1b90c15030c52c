import { beforeEach, describe, expect, it } from 'vitest';
import {
  addItem,
  addParty,
  addPurchase,
  addSale,
  addVoid,
  readAccountTotals,
  readBatches,
  runApproved,
} from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addCount, buildEntry } from '../../../test/stockFixtures';
import { createTestSession } from '../../../test/testShop';
import { addReturnScan, MAIN_WAREHOUSE_ID } from '../../domain';
import { correctBatch } from '../batches';
import { identifyScan } from '../scanning';
import { getBatchReturnDraft, getReturnDraft, postBatchReturn, restoreReturnInput } from '.';

const BARCODE = '9501101530003';
const AAA = { lotNumber: 'AAA', expiryDate: '2027-05-31' };
const BBB = { lotNumber: 'BBB', expiryDate: '2028-06-30' };
const BBB_CODE = `010${BARCODE}1728063010BBB`;

let session;
let itemId;

beforeEach(async () => {
  session = await createTestSession();
  const otherUnits = [{ id: 'box', name: 'box', factor: '3', barcodes: ['BOX'] }];
  ({ id: itemId } = await addItem(session, { barcodes: [BARCODE], otherUnits }));
});

function buyBatches(batches, input = {}) {
  const lines = batches.map((batch) => ({ itemId, quantity: '2', unitPrice: '500', ...batch }));
  return addPurchase(session, lines, input);
}

/** Scans each of `texts` into the invoice's return form. Returns the result of the last scan. */
async function scanReturn(source, ...texts) {
  const { invoice, input } = await getReturnDraft(session, { invoiceId: source.id });
  let result;
  for (const text of texts) {
    const { selections } = await identifyScan(session, text);
    result = addReturnScan(invoice.lines, result?.values ?? input.lines, selections);
  }
  return result;
}

describe('a scan on a return', () => {
  it('returns the scanned lot of a purchase', async () => {
    const purchase = await buyBatches([AAA, BBB]);

    await addReturn(session, purchase, [], { lines: (await scanReturn(purchase, BBB_CODE)).values });

    expect(await readBatches(session, itemId)).toEqual([
      { ...AAA, quantityThousandths: 2000 },
      { ...BBB, quantityThousandths: 1000 },
    ]);
  });

  it('returns each scanned lot of a sale line that took two', async () => {
    await buyBatches([AAA, BBB]);
    const sale = await addSale(session, [{ itemId, quantity: '4' }]);

    const { values } = await scanReturn(sale, `010${BARCODE}1727053110AAA`, BBB_CODE);
    await addReturn(session, sale, [], { lines: values });

    expect(await readBatches(session, itemId)).toEqual([
      { ...AAA, quantityThousandths: 1000 },
      { ...BBB, quantityThousandths: 1000 },
    ]);
  });

  it('matches a line that has only the lot', async () => {
    const purchase = await buyBatches([AAA, { lotNumber: 'bbb' }]);

    expect((await scanReturn(purchase, BBB_CODE)).values).toMatchObject([{ quantity: '' }, { quantity: '1' }]);
  });

  it('continues a box without a lot into the next row', async () => {
    const purchase = await buyBatches([AAA, BBB]);

    expect((await scanReturn(purchase, 'BOX')).values).toMatchObject([{ quantity: '2' }, { quantity: '1' }]);
  });

  it('prefers the line of the scanned unit', async () => {
    const purchase = await buyBatches([{ unitId: 'box' }, {}]);

    expect((await scanReturn(purchase, BARCODE)).values).toMatchObject([{ quantity: '' }, { quantity: '1' }]);
  });

  it('refuses a lot that the invoice lacks', async () => {
    expect(await scanReturn(await buyBatches([AAA]), BBB_CODE)).toEqual({ refusal: 'batchNotOnInvoice' });
  });

  it('does not continue into another lot once its own is used up', async () => {
    const purchase = await buyBatches([AAA, BBB]);

    expect(await scanReturn(purchase, BBB_CODE, BBB_CODE, BBB_CODE)).toEqual({ refusal: 'nothingLeft' });
  });

  it('refuses an unknown barcode', async () => {
    expect(await scanReturn(await buyBatches([AAA]), '55555')).toEqual({ refusal: 'itemNotOnInvoice' });
  });
});

describe('the rows of a sale line that took two lots', () => {
  let sale;

  beforeEach(async () => {
    await buyBatches([AAA, BBB]);
    sale = await addSale(session, [{ itemId, quantity: '3' }]);
  });

  it('name each lot and its quantity', async () => {
    expect((await getReturnDraft(session, { invoiceId: sale.id })).invoice.lines).toMatchObject([
      { batch: AAA, returnableThousandths: 2000 },
      { batch: BBB, returnableThousandths: 1000 },
    ]);
  });

  it('keep the lot of a return that is copied', async () => {
    const voided = await addReturn(session, sale, [], { lines: (await scanReturn(sale, BBB_CODE)).values });
    await addVoid(session, voided.id);

    const { input } = await getReturnDraft(session, { invoiceId: sale.id, reissuedId: voided.id });

    expect(input.lines).toMatchObject([{ quantity: '' }, { quantity: '1' }]);
  });

  it('restore an autosave whose lot is in lower case', async () => {
    const blank = { ...(await getReturnDraft(session, { invoiceId: sale.id })).input, id: 'return' };
    const autosaved = { ...blank, lines: [{ sourceLineIndex: 0, quantity: '1', batchKey: '2028-06-30|bbb' }] };

    expect(restoreReturnInput(blank, autosaved).lines).toMatchObject([
      { quantity: '' },
      { quantity: '1', batchKey: '2028-06-30|BBB' },
    ]);
  });
});

describe('the return of a batch', () => {
  function getDraft(quantityThousandths: number) {
    return getBatchReturnDraft(session, { ...AAA, itemId, warehouseId: MAIN_WAREHOUSE_ID, quantityThousandths });
  }

  /** Of lot AAA, 10 are bought on credit at 500 and then 10 for cash at 600, and 5 are sold. */
  async function buildInput() {
    const credit = { partyId: (await addParty(session)).id, payments: [{ method: 'credit' }] };
    await buyBatches([{ ...AAA, quantity: '10' }, BBB], credit);
    await buyBatches([{ ...AAA, quantity: '10', unitPrice: '600' }]);
    await addSale(session, [{ itemId, quantity: '5' }]);
    const { purchases } = await getDraft(15_000);
    return { returns: purchases.map(({ input }, index) => ({ ...input, id: `return-${index}` })) };
  }

  it('posts one return for each purchase, the latest first', async () => {
    const documents = await runApproved(postBatchReturn, session, await buildInput());

    expect(documents).toMatchObject([
      { source: { number: 'M-P-2' }, total: 6000, payments: [{ amount: 6000 }] },
      { source: { number: 'M-P-1' }, total: 2500, payments: [] },
    ]);
    expect(await readBatches(session, itemId)).toEqual([{ ...BBB, quantityThousandths: 2000 }]);
  });

  it('posts once when it is repeated', async () => {
    const input = await buildInput();
    await runApproved(postBatchReturn, session, input);

    await runApproved(postBatchReturn, session, input);

    expect(await readAccountTotals(session)).toMatchObject({ payable: -3500 });
  });

  it('skips a purchase without a quantity', async () => {
    const input = await buildInput();
    input.returns[0].lines[0].quantity = '';

    expect(await runApproved(postBatchReturn, session, input)).toMatchObject([{ source: { number: 'M-P-1' } }]);
  });

  it('posts nothing if one quantity is too large, and names its field', async () => {
    const input = await buildInput();
    input.returns[1].lines[0].quantity = '11';

    await expect(runApproved(postBatchReturn, session, input)).rejects.toMatchObject({
      code: 'returnQuantityExceeded',
      field: 'returns.1.lines.0.quantity',
    });
    expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 15_000 }, BBB]);
  });

  it('spreads over the lines of one purchase', async () => {
    await buyBatches([AAA, BBB, AAA]);

    expect((await getDraft(3000)).purchases).toMatchObject([
      {
        input: {
          lines: [
            { sourceLineIndex: 0, quantity: '2' },
            { sourceLineIndex: 2, quantity: '1' },
          ],
        },
      },
    ]);
  });

  it('omits a purchase of another lot, and one that was returned', async () => {
    await buyBatches([AAA]);
    await addReturn(session, await buyBatches([AAA]), ['2']);
    await buyBatches([BBB]);

    expect((await getDraft(2000)).purchases).toMatchObject([{ invoice: { number: 'M-P-1' } }]);
  });

  it('includes a purchase whose lot was corrected to this one', async () => {
    await buyBatches([BBB]);
    await correctBatch(session, { ...AAA, id: 'correction', itemId, batch: BBB });

    expect((await getDraft(2000)).purchases).toMatchObject([{ input: { lines: [{ quantity: '2' }] } }]);
  });

  it('reports the part that no purchase covers', async () => {
    await addCount(session, itemId, [buildEntry('3', AAA)]);
    await buyBatches([AAA]);

    expect((await getDraft(5000)).unlinkedThousandths).toBe(3000);
  });
});
