import { describe, expect, it } from 'vitest';
import {
  addAccountOpening,
  addFixedRevaluation,
  addMoneyTransfer,
  runWithNewId,
  setUsdRate,
} from '../../../test/accountFixtures';
import { addDebtParty } from '../../../test/debtFixtures';
import { addVoid, readAccountTotals } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { buildCorrectionInput, correctDocument } from '../corrections';
import { listDocuments } from '../documents';
import { getRevaluationLines, listOutdatedRevaluations, postRevaluation } from '.';

const FIELDS = { currency: 'USD', businessDate: '2027-03-31', exchangeRate: { foreign: '1', base: '1520' } };
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** The register has held 100 USD at 1,500 since 1 March. */
async function createShop() {
  const shop = await addDebtParty(await createTestSession());
  await setUsdRate(shop.session, '1500');
  await addAccountOpening(shop.session, { currency: 'USD', amount: '100', businessDate: '2027-03-01' });
  const addDollarSale = () => shop.addCreditSale('50', { currency: 'USD', businessDate: '2027-03-20' });
  return { ...shop, addDollarSale };
}

/** The dollars are revalued at 1,520 on 31 March, which is a gain of 2,000. */
async function createRevaluedShop() {
  const shop = await createShop();
  return { ...shop, revaluation: await runWithNewId(postRevaluation, shop.session, FIELDS) };
}

it('counts the gain once when the dollars are sold later on its day', async () => {
  const { session } = await createRevaluedShop();

  await addMoneyTransfer(session, {
    currency: 'USD',
    amount: '100',
    receivedCurrency: 'IQD',
    receivedAmount: '152000',
    businessDate: '2027-03-31',
  });

  expect(await readAccountTotals(session, MARCH)).toMatchObject({
    exchangeDifferences: -2000,
    revaluationAdjustment: 0,
  });
});

describe('after a dollar sale is back-dated before it', () => {
  async function createLateSaleShop() {
    const shop = await createRevaluedShop();
    return { ...shop, sale: await shop.addDollarSale() };
  }

  it('includes the gain on that debt', async () => {
    const { session } = await createLateSaleShop();

    expect(await readAccountTotals(session, MARCH)).toMatchObject({ exchangeDifferences: -3000 });
  });

  it('still reverses on the next day', async () => {
    const { session } = await createLateSaleShop();

    expect(await readAccountTotals(session)).toMatchObject({ exchangeDifferences: 0, revaluationAdjustment: 0 });
  });

  it('shows the new balances', async () => {
    const { session, revaluation } = await createLateSaleShop();

    expect(await getRevaluationLines(session, revaluation.id)).toEqual([
      { account: 'cashRegister', amount: 10_000, carryingValue: 150_000, marketValue: 152_000 },
      { account: 'receivable', amount: 5000, carryingValue: 75_000, marketValue: 76_000 },
    ]);
  });

  it('is listed with the new gain', async () => {
    const { session } = await createLateSaleShop();

    expect((await listDocuments(session, { types: ['revaluation'] })).rows).toMatchObject([{ total: 3000 }]);
  });

  it('drops that gain when the sale is voided', async () => {
    const { session, sale } = await createLateSaleShop();

    await addVoid(session, sale.id);

    expect(await readAccountTotals(session, MARCH)).toMatchObject({ exchangeDifferences: -2000 });
  });

  it('leaves no gain when it is voided', async () => {
    const { session, revaluation } = await createLateSaleShop();

    await addVoid(session, revaluation.id);

    expect(await readAccountTotals(session, MARCH)).toMatchObject({ exchangeDifferences: 0 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });
});

it('ignores a dollar sale after its date', async () => {
  const { session, addCreditSale } = await createRevaluedShop();

  await addCreditSale('50', { currency: 'USD', businessDate: '2027-04-01' });

  expect(await readAccountTotals(session, MARCH)).toMatchObject({ exchangeDifferences: -2000 });
});

it('has the same gain on two devices that learn of each other late', async () => {
  const { session, addDollarSale } = await createShop();
  const otherDevice = await addDevice(session);
  await runWithNewId(postRevaluation, otherDevice, FIELDS);
  await addDollarSale();

  await copyMissingData(session, otherDevice);
  await copyMissingData(otherDevice, session);

  expect(await readAccountTotals(session, MARCH)).toMatchObject({ exchangeDifferences: -3000 });
  expect(await readAccountTotals(otherDevice, MARCH)).toMatchObject({ exchangeDifferences: -3000 });
});

describe('of schema version 2, after a dollar sale is back-dated before it', () => {
  async function createOutdatedShop() {
    const shop = await createShop();
    await addFixedRevaluation(shop.session, FIELDS);
    await shop.addDollarSale();
    return shop;
  }

  it('keeps its gain', async () => {
    const { session } = await createOutdatedShop();

    expect(await readAccountTotals(session, MARCH)).toMatchObject({ exchangeDifferences: -2000 });
  });

  it('is listed as outdated', async () => {
    const { session } = await createOutdatedShop();

    expect(await listOutdatedRevaluations(session)).toMatchObject([{ bookedGain: 2000, presentGain: 3000 }]);
  });

  it('is updated by a correction without a change', async () => {
    const { session } = await createOutdatedShop();
    const [{ revaluation }] = await listOutdatedRevaluations(session);
    const input = { ...FIELDS, id: 'update' };

    await correctDocument(
      session,
      buildCorrectionInput({ documentId: revaluation.id, command: postRevaluation, input }),
    );

    expect(await readAccountTotals(session, MARCH)).toMatchObject({ exchangeDifferences: -3000 });
    expect(await listOutdatedRevaluations(session)).toEqual([]);
  });
});
