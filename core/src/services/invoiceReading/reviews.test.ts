import { describe, expect, it } from 'vitest';
import { addAccountOpening } from '../../../test/accountFixtures';
import {
  addCurrency,
  addItem,
  addParty,
  addUser,
  readAccountTotals,
  readBatches,
  runApproved,
} from '../../../test/fixtures';
import { linkLines, openLinkedReview, openReview, RICE_LINE } from '../../../test/reviewFixtures';
import { createTestSession } from '../../../test/testShop';
import type { SupplierInvoiceInput } from '../../domain/invoiceReading';
import { deleteItem, getItems } from '../items';
import { listPurchaseDrafts } from '../purchases';
import {
  autosaveInvoiceReview,
  listInvoiceReviews,
  postReviewedCreditNote,
  postReviewedPurchase,
  saveReviewAsDraft,
  suggestItems,
} from '.';

const CARTON = { id: 'carton', name: 'كرتون', factor: '12' };
const SAUDI_SHOP = { baseCurrency: 'SAR', vatRate: '15' } as const;

async function postInvoice(session, invoice: Partial<SupplierInvoiceInput>) {
  const review = await openLinkedReview(session, invoice);
  await addAccountOpening(session, { amount: '10000000', currency: review.draft.currency });
  return postReviewedPurchase(session, review);
}

describe('item matching', () => {
  it('links a barcode to its unit', async () => {
    const session = await createTestSession();
    const item = await addItem(session, { otherUnits: [{ ...CARTON, barcodes: ['6281234567895'] }] });

    const { draft } = await openReview(session, { lines: [{ ...RICE_LINE, barcode: '06281234567895' }] });

    expect(draft.lines).toMatchObject([{ itemId: item.id, unitId: 'carton' }]);
  });

  it('links another spelling of a name', async () => {
    const session = await createTestSession();
    const item = await addItem(session, { name: 'أرز بسمتي', otherUnits: [CARTON] });

    const { draft } = await openReview(session, { lines: [{ ...RICE_LINE, name: 'ارز بسمتى' }] });

    expect(draft.lines).toMatchObject([{ itemId: item.id }]);
  });

  it('links a unit by its synonym', async () => {
    const session = await createTestSession();
    const item = await addItem(session, { name: 'أرز بسمتي', otherUnits: [CARTON] });

    const { draft } = await openReview(session, { lines: [{ ...RICE_LINE, name: 'ارز بسمتى', unitName: 'CTN' }] });

    expect(draft.lines).toMatchObject([{ itemId: item.id, unitId: 'carton' }]);
  });

  it('leaves a name that two items share unlinked', async () => {
    const session = await createTestSession();
    await addItem(session, { name: 'Rice 5kg' });
    await addItem(session, { name: 'Rice 5kg' });

    expect((await openReview(session)).draft.lines).toMatchObject([{ itemId: '' }]);
  });

  it('suggests similar names, the closest first', async () => {
    const session = await createTestSession();
    for (const name of ['سكر 5 كغ', 'أرز بسمتي 10 كغ', 'أرز بسمتي 5 كغ']) await addItem(session, { name });

    const items = await suggestItems(session, 'الارز البسمتي الهندي ٥كغ');

    expect(items.map(({ name }) => name)).toEqual(['أرز بسمتي 5 كغ', 'أرز بسمتي 10 كغ']);
  });
});

describe('saved links', () => {
  const supplier = { name: 'Tigris Foods' };

  async function saveCartonLink() {
    const session = await createTestSession();
    await addParty(session, supplier);
    const item = await addItem(session, { otherUnits: [CARTON] });
    await saveReviewAsDraft(
      session,
      linkLines(await openReview(session, { supplier }), [{ itemId: item.id, unitId: 'carton' }]),
    );
    return { session, item };
  }

  it("apply to the supplier's next invoice", async () => {
    const { session, item } = await saveCartonLink();

    expect((await openReview(session, { supplier })).draft.lines).toMatchObject([
      { itemId: item.id, unitId: 'carton' },
    ]);
  });

  it('do not apply to another supplier', async () => {
    const { session } = await saveCartonLink();
    await addParty(session, { name: 'Basra Mills' });

    expect((await openReview(session, { supplier: { name: 'Basra Mills' } })).draft.lines).toMatchObject([
      { itemId: '' },
    ]);
  });

  it('do not apply to a deleted item', async () => {
    const { session, item } = await saveCartonLink();
    await runApproved(deleteItem, session, item.id);

    expect((await openReview(session, { supplier })).draft.lines).toMatchObject([{ itemId: '' }]);
  });
});

describe('supplier matching', () => {
  it('prefers the tax number to the name', async () => {
    const session = await createTestSession();
    await addParty(session, { name: 'Tigris Foods' });
    const party = await addParty(session, { taxNumber: '300123' });

    const { draft } = await openReview(session, { supplier: { name: 'Tigris Foods', taxNumber: '300123' } });

    expect(draft.partyId).toBe(party.id);
  });

  it('does not confuse names that share generic words', async () => {
    const session = await createTestSession();
    await addParty(session, { name: 'شركة الفرات لتجارة المواد الغذائية المحدودة' });

    const { draft } = await openReview(session, { supplier: { name: 'شركة دجلة لتجارة المواد الغذائية المحدودة' } });

    expect(draft.partyId).toBe('');
  });

  it('matches the party that was last chosen for a printed name', async () => {
    const session = await createTestSession();
    const party = await addParty(session, { name: 'Abu Ali' });
    const review = await openLinkedReview(session, { supplier: { name: 'Tigris Foods' } });
    await runApproved(postReviewedPurchase, session, { ...review, draft: { ...review.draft, partyId: party.id } });

    expect((await openReview(session, { supplier: { name: 'TIGRIS FOODS' } })).draft.partyId).toBe(party.id);
  });
});

describe('amounts', () => {
  const TWO_RATE_LINES = [
    { name: 'Soap', quantity: '10', unitPrice: '10', vatRate: '15' },
    { name: 'Bread', quantity: '10', unitPrice: '10', vatRate: '0' },
  ];

  it('posts exact line nets that differ from quantity × price', async () => {
    const lines = [
      { name: 'Screws', quantity: '7000', unitPrice: '0.14', amount: '1000.01' },
      { name: 'Nails', quantity: '3', unitPrice: '3.34', amount: '10' },
    ];

    const purchase = await postInvoice(await createTestSession(SAUDI_SHOP), { hasExactAmounts: true, lines });

    expect(purchase.lines.map(({ net }) => net)).toEqual([100_001, 1000]);
  });

  it('applies an allowance to the lines of its VAT rate', async () => {
    const adjustments = [{ isCharge: false, amount: '20', vatRate: '15' }];

    const purchase = await postInvoice(await createTestSession(SAUDI_SHOP), { lines: TWO_RATE_LINES, adjustments });

    expect(purchase).toMatchObject({ vat: 1200, total: 19_200 });
  });

  it('charges VAT on a charge that has a rate', async () => {
    const adjustments = [
      { isCharge: true, amount: '20', vatRate: '15', reason: 'Delivery' },
      { isCharge: true, amount: '5' },
    ];

    const purchase = await postInvoice(await createTestSession(SAUDI_SHOP), { lines: TWO_RATE_LINES, adjustments });

    expect(purchase).toMatchObject({ vat: 1800, total: 24_300 });
  });

  it('adds VAT to the cost of the taxed lines in a shop that charges none', async () => {
    const purchase = await postInvoice(await createTestSession({ baseCurrency: 'SAR' }), {
      lines: TWO_RATE_LINES,
      vat: '15',
      total: '215',
    });

    expect(purchase).toMatchObject({ vat: 0, lines: [{ net: 11_500 }, { net: 10_000 }] });
  });

  it("asks before posting a total that differs from the invoice's", async () => {
    await expect(postInvoice(await createTestSession(), { total: '76000' })).rejects.toMatchObject({
      code: 'supplierTotalDiffers',
      parameters: { invoiceTotal: '76,000', total: '75,000' },
    });
  });

  it('asks before posting an invoice whose currency the shop lacks', async () => {
    await expect(postInvoice(await createTestSession(), { currency: 'USD' })).rejects.toMatchObject({
      code: 'supplierCurrencyDiffers',
    });
  });
});

describe('new items', () => {
  it('prices the base unit of a pack in the base currency', async () => {
    const session = await createTestSession();
    await addCurrency(session);
    const line = {
      name: 'Water',
      quantity: '2',
      unitPrice: '6',
      unitName: 'carton',
      unitFactor: '12',
      baseUnitName: 'bottle',
    };

    const { newItems, draft } = await openLinkedReview(session, { currency: 'USD', lines: [line] });

    expect(newItems[0].units).toMatchObject([
      { name: 'bottle', retailPrice: '900' },
      { id: draft.lines[0].unitId, factor: '12' },
    ]);
  });

  it('creates one item for two lots of the same goods', async () => {
    const session = await createTestSession();

    const purchase = await postInvoice(session, {
      lines: [
        { ...RICE_LINE, lotNumber: 'A' },
        { ...RICE_LINE, lotNumber: 'B' },
      ],
    });

    expect(await readBatches(session, purchase.lines[0].itemId)).toMatchObject([
      { lotNumber: 'A' },
      { lotNumber: 'B' },
    ]);
  });

  it('creates one item for the same goods in two units', async () => {
    const piece = { ...RICE_LINE, supplierItemCode: 'R5', unitName: 'piece' };
    const carton = { ...piece, unitName: 'carton', unitFactor: '12', baseUnitName: 'piece' };
    const session = await createTestSession();

    const purchase = await postInvoice(session, { lines: [piece, carton] });

    expect(await readBatches(session, purchase.lines[0].itemId)).toMatchObject([{ quantityThousandths: 130_000 }]);
  });

  it('stores no item when the purchase is refused', async () => {
    const session = await createTestSession();
    const review = await openLinkedReview(session, { date: '2028-01-01' });

    await expect(postReviewedPurchase(session, review)).rejects.toMatchObject({ code: 'futureDate' });

    await expect(getItems(session, [review.newItems[0].id])).rejects.toMatchObject({ code: 'recordNotFound' });
  });

  it('needs the permission to manage items', async () => {
    const owner = await createTestSession();
    const buyer = await addUser(owner, 'manager', { permissions: ['purchases.manage'] });

    await expect(postReviewedPurchase(buyer, await openLinkedReview(owner))).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('saving', () => {
  it('refuses an unlinked line', async () => {
    const session = await createTestSession();

    await expect(postReviewedPurchase(session, await openReview(session))).rejects.toMatchObject({
      code: 'lineNotLinked',
      field: 'lines.0.itemId',
    });
  });

  it('posts a repeated review once', async () => {
    const session = await createTestSession();
    const review = await openLinkedReview(session);
    await runApproved(postReviewedPurchase, session, review);

    expect((await postReviewedPurchase(session, review)).number).toBe('M-P-1');
  });

  it('ignores an autosave that arrives after posting', async () => {
    const session = await createTestSession();
    const review = await openLinkedReview(session);
    await runApproved(postReviewedPurchase, session, review);

    await autosaveInvoiceReview(session, review);

    expect(await listInvoiceReviews(session)).toEqual([]);
  });

  it('saves a purchase draft', async () => {
    const session = await createTestSession();

    await saveReviewAsDraft(session, await openLinkedReview(session, { number: 'INV-1' }));

    expect(await listPurchaseDrafts(session, {})).toMatchObject([{ draft: { externalNumber: 'INV-1' } }]);
  });

  it('posts a credit note as a return, net of its discounts', async () => {
    const session = await createTestSession(SAUDI_SHOP);
    await addParty(session, { name: 'Tigris Foods' });
    const review = await openLinkedReview(session, {
      isCreditNote: true,
      number: 'CN-7',
      supplier: { name: 'Tigris Foods' },
      lines: [{ name: 'Soap', quantity: '3', unitPrice: '40', discount: '15', vatRate: '5' }],
      adjustments: [{ isCharge: false, amount: '5' }],
    });

    const creditNote = await runApproved(postReviewedCreditNote, session, review);

    expect(creditNote).toMatchObject({
      number: 'M-D-1',
      externalNumber: 'CN-7',
      vat: 500,
      total: 10_500,
      payments: [],
    });
  });

  it('refuses to post a credit note as a purchase', async () => {
    await expect(postInvoice(await createTestSession(), { isCreditNote: true })).rejects.toMatchObject({
      code: 'reviewTypeDiffers',
    });
  });
});

it('books withheld tax as a payable, not as a discount', async () => {
  const session = await createTestSession(SAUDI_SHOP);
  await addParty(session, { name: 'Delta' });
  const lines = [{ name: 'Rice', quantity: '10', unitPrice: '10', vatRate: '15' }];

  await postInvoice(session, { supplier: { name: 'Delta' }, lines, vat: '15', withheldTax: '1', total: '115' });

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 10_000, payable: -100 });
});
