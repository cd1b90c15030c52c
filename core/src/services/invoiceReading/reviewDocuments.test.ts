import { beforeEach, describe, expect, it } from 'vitest';
import {
  addCurrency,
  addItem,
  addParty,
  addPurchase,
  addVoid,
  readAccountTotals,
  readBatches,
  runApproved,
} from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { editDraft, openLinkedReview } from '../../../test/reviewFixtures';
import { createTestSession } from '../../../test/testShop';
import { getInvoiceActivity, listInvoices } from '../invoices';
import { postReviewedCreditNote, postReviewedPurchase, saveReviewAsDraft } from '.';

const SUPPLIER = { name: 'Tigris Foods' };
let session, soap, onCredit;

beforeEach(async () => {
  session = await createTestSession({ baseCurrency: 'SAR', vatRate: '15' });
  soap = await addItem(session, { name: 'Soap' });
  onCredit = { partyId: (await addParty(session, SUPPLIER)).id, payments: [{ method: 'credit' }] };
  await addPurchase(session, [{ itemId: soap.id, quantity: '10', unitPrice: '10', lotNumber: 'OLD' }], onCredit);
});

async function readOpenAmount({ id }) {
  return (await getInvoiceActivity(session, id)).openAmount;
}

describe('an invoice with a returned line', () => {
  const INVOICE = {
    supplier: SUPPLIER,
    number: 'INV-3',
    lines: [
      { name: 'Soap', quantity: '2', unitPrice: '10', vatRate: '15', isReversed: true },
      { name: 'Rice', quantity: '10', unitPrice: '30', vatRate: '15' },
    ],
    vat: '42',
    total: '322',
  };

  async function postInvoice(fields = {}, shop = session) {
    return runApproved(postReviewedPurchase, shop, editDraft(await openLinkedReview(shop, INVOICE), fields));
  }

  it('posts a purchase and a return', async () => {
    await postInvoice();

    expect((await listInvoices(session, { searchText: 'INV-3' })).rows).toMatchObject([
      { number: 'M-D-1', total: 2300 },
      { number: 'M-P-2', total: 34_500 },
    ]);
  });

  it('pays only the difference in cash', async () => {
    const purchase = await postInvoice({ payments: [{ method: 'cash' }] });

    expect(purchase.payments).toMatchObject([{ amount: 32_200 }]);
    expect(await readOpenAmount(purchase)).toBe(0);
  });

  it('owes only the difference on credit', async () => {
    expect(await readOpenAmount(await postInvoice(onCredit))).toBe(32_200);
  });

  it('takes the returned goods from stock', async () => {
    await postInvoice();

    expect(await readBatches(session, soap.id)).toMatchObject([{ lotNumber: 'OLD', quantityThousandths: 8000 }]);
  });

  it('adds the VAT of each document to its cost in a shop that charges none', async () => {
    const smallShop = await createTestSession({ baseCurrency: 'SAR' });
    await addParty(smallShop, SUPPLIER);

    expect(await postInvoice({}, smallShop)).toMatchObject({ net: 34_500, payments: [{ amount: 32_200 }] });
  });

  it('posts no purchase when the return is refused', async () => {
    const review = editDraft(await openLinkedReview(session, INVOICE), onCredit);

    await expect(postReviewedPurchase(session, review)).rejects.toMatchObject({ code: 'returnWithoutInvoice' });

    expect((await listInvoices(session, { searchText: 'INV-3' })).rows).toEqual([]);
  });

  it("reports a refusal at the line's index in the review", async () => {
    const lines = [INVOICE.lines[0], { ...INVOICE.lines[1], discount: '999' }];

    await expect(
      postReviewedPurchase(session, await openLinkedReview(session, { ...INVOICE, lines })),
    ).rejects.toMatchObject({ field: expect.stringMatching(/^lines.1./) });
  });

  it('voids the return together with the purchase', async () => {
    const totals = await readAccountTotals(session);
    const purchase = await postInvoice();

    await addVoid(session, purchase.id);

    expect(await readAccountTotals(session)).toEqual(totals);
  });

  it('asks before its return is posted a second time', async () => {
    const creditNote = { ...INVOICE, isCreditNote: true, lines: [{ ...INVOICE.lines[0], isReversed: false }] };
    await runApproved(postReviewedCreditNote, session, await openLinkedReview(session, creditNote));

    await expect(postReviewedPurchase(session, await openLinkedReview(session, INVOICE))).rejects.toMatchObject({
      code: 'supplierNumberRepeated',
      parameters: { number: 'M-D-1' },
    });
  });

  it('needs a supplier', async () => {
    await expect(postInvoice({ partyId: '' })).rejects.toMatchObject({ code: 'reversedLinesNeedSupplier' });
  });

  it('cannot become a purchase draft', async () => {
    await expect(saveReviewAsDraft(session, await openLinkedReview(session, INVOICE))).rejects.toMatchObject({
      code: 'reviewTypeDiffers',
    });
  });
});

describe('a credit note', () => {
  const SOAP_LINE = { name: 'Soap', quantity: '5', unitPrice: '20', vatRate: '15' };
  let purchase;

  beforeEach(async () => {
    const lines = ['A', 'B'].map((lotNumber) => ({ itemId: soap.id, quantity: '5', unitPrice: '20', lotNumber }));
    purchase = await addPurchase(session, lines, { ...onCredit, externalNumber: 'INV-2' });
  });

  function openCreditNote(lines = [SOAP_LINE], fields = {}) {
    return openLinkedReview(session, {
      isCreditNote: true,
      supplier: SUPPLIER,
      referencedNumber: 'inv-2',
      lines,
      ...fields,
    });
  }

  async function postCreditNote(lines?, fields?) {
    return runApproved(postReviewedCreditNote, session, await openCreditNote(lines, fields));
  }

  it('reduces the debt of the invoice that it names, without an approval', async () => {
    await postReviewedCreditNote(session, await openCreditNote());

    expect(await readOpenAmount(purchase)).toBe(11_500);
  });

  it('returns the goods at their purchase cost', async () => {
    await postCreditNote();

    expect((await readAccountTotals(session)).inventory).toBe(20_000);
  });

  it('takes the named lot first, and then the other lots of the purchase', async () => {
    const { lines } = await postCreditNote([{ ...SOAP_LINE, quantity: '7', lotNumber: 'B' }]);

    expect(lines).toMatchObject([
      { quantity: '5', net: 10_000, allocations: [{ lotNumber: 'B' }] },
      { quantity: '2', net: 4000, allocations: [{ lotNumber: 'A' }] },
    ]);
  });

  it("keeps the supplier's amount where it differs from the purchase price", async () => {
    expect(await postCreditNote([{ ...SOAP_LINE, unitPrice: '19' }])).toMatchObject({
      total: 10_925,
      lines: [{ baseCost: 10_000 }],
    });
  });

  it.each(['10', '25'])(
    'refunds the last unit at its purchase price after the others were credited at %s',
    async (unitPrice) => {
      await postCreditNote([{ ...SOAP_LINE, quantity: '4', unitPrice }]);

      expect(await addReturn(session, purchase, ['1'])).toMatchObject({ net: 2000, vat: 300 });
    },
  );

  it('credits its freight less its discount', async () => {
    const adjustments = [
      { isCharge: true, amount: '8' },
      { isCharge: false, amount: '4' },
    ];

    await postCreditNote([SOAP_LINE], { adjustments });

    expect(await readOpenAmount(purchase)).toBe(11_160);
  });

  it('needs confirmation to return goods at a much lower price', async () => {
    await expect(
      postReviewedCreditNote(session, await openCreditNote([{ ...SOAP_LINE, unitPrice: '2' }])),
    ).rejects.toMatchObject({ code: 'creditBelowPurchasePrice' });
  });

  it('moves no stock for a rebate', async () => {
    await postCreditNote([{ ...SOAP_LINE, unitPrice: '2', isService: true }]);

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 30_000, costOfGoodsSold: -1000 });
  });

  it('matches a repeated item to the lots that the earlier lines left', async () => {
    const { lines } = await postCreditNote([SOAP_LINE, SOAP_LINE]);

    expect(lines).toMatchObject([{ allocations: [{ lotNumber: 'A' }] }, { allocations: [{ lotNumber: 'B' }] }]);
  });

  it('refuses goods that were already returned', async () => {
    await addReturn(session, purchase, ['5', '2']);

    await expect(postCreditNote()).rejects.toMatchObject({
      code: 'returnQuantityExceeded',
      parameters: { returnableQuantity: '3' },
    });
  });

  it('needs an approval for goods that the purchase lacks', async () => {
    await expect(
      postReviewedCreditNote(session, await openCreditNote([{ ...SOAP_LINE, name: 'Rice' }])),
    ).rejects.toMatchObject({ code: 'creditedItemsNotOnPurchase' });
  });

  it("uses the purchase's exchange rate", async () => {
    await addCurrency(session);
    await addPurchase(session, [{ itemId: soap.id, quantity: '5', unitPrice: '20' }], {
      ...onCredit,
      externalNumber: 'US-1',
      currency: 'USD',
      exchangeRate: { foreign: '1', base: '4' },
    });

    expect((await postCreditNote([SOAP_LINE], { currency: 'USD', referencedNumber: 'US-1' })).baseTotal).toBe(46_000);
  });

  it('is posted against the purchase that the user chose', async () => {
    const review = await openCreditNote([SOAP_LINE], { referencedNumber: null });

    expect((await postReviewedCreditNote(session, { ...review, creditedPurchaseId: purchase.id })).source.number).toBe(
      'M-P-2',
    );
  });

  it('asks before it is posted a second time', async () => {
    await postCreditNote([SOAP_LINE], { number: 'CN-1' });

    await expect(
      postReviewedCreditNote(session, await openCreditNote([SOAP_LINE], { number: 'CN-1' })),
    ).rejects.toMatchObject({ code: 'supplierNumberRepeated', parameters: { number: 'M-D-1' } });
  });

  it('is not linked to a voided purchase', async () => {
    await addVoid(session, purchase.id);

    expect((await postCreditNote()).source).toBeUndefined();
  });

  it("is not linked to another supplier's invoice of that number", async () => {
    await addParty(session, { name: 'Basra Mills' });

    expect((await postCreditNote([SOAP_LINE], { supplier: { name: 'Basra Mills' } })).source).toBeUndefined();
  });

  it('deducts its charged lines before it reduces the debt', async () => {
    await postCreditNote([
      SOAP_LINE,
      { name: 'Rice', quantity: '1', unitPrice: '40', vatRate: '15', isReversed: true },
    ]);

    expect(await readOpenAmount(purchase)).toBe(16_100);
  });
});
