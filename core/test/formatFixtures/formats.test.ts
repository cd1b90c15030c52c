import { cpSync } from 'node:fs';
import path from 'node:path';
import { compact, sumBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { verifyLedger } from '../../src/database';
import { listAllLocalBackups, restoreBackup } from '../../src/services/backup';
import { listShiftEntries, listShifts } from '../../src/services/shifts';
import { findOwnerSession, listUserChoices, verifyPin } from '../../src/services/startup';
import { findValidationFailure } from '../../src/sync/replication/validateDocument';
import { readCollection } from '../secondDevice';
import { createTestCorePlatform, openTestShop } from '../testShop';
import { readDataSummary } from './readDataSummary';

const FORMATS = [
  {
    directoryName: 'v1',
    expectedSummary: {
      documentCount: 91,
      documentTypeCount: 34,
      recordCount: 22,
      recordKindCount: 14,
      stockThousandths: { Milk: 7000, Rice: 13000 },
      accountTotals: {
        cashRegister: 37016693,
        bank: -99224185,
        chequesReceivable: 0,
        receivable: -12972287,
        inventory: 52452,
        inputVat: 0,
        revaluationAdjustment: 0,
        correctionDifferences: 0,
        payable: -2898060,
        chequesPayable: -10314940,
        outputVat: 1710394,
        openingEquity: -5286216,
        capital: -320308704,
        drawings: 315081675,
        sales: -89682304,
        salesReturns: 27414275,
        otherIncome: -13289798,
        costOfGoodsSold: 84188658,
        expenses: 8735195,
        stockLosses: -30491,
        exchangeDifferences: -908472,
        cashOverAndShort: 80716114,
        rounding: -2,
        settlementDiscounts: 3,
        ownerBox: -546,
        ownerFunds: 546,
      },
    },
  },
  {
    directoryName: 'v2',
    expectedSummary: {
      documentCount: 89,
      documentTypeCount: 35,
      recordCount: 32,
      recordKindCount: 14,
      stockThousandths: { Milk: 9500, Rice: 0 },
      accountTotals: {
        cashRegister: 2196056,
        bank: -65030457,
        chequesReceivable: 0,
        receivable: 4624612,
        inventory: 53768251,
        inputVat: -9281522,
        revaluationAdjustment: 0,
        correctionDifferences: 0,
        payable: 56044352,
        chequesPayable: 0,
        outputVat: 1052171,
        openingEquity: 28623624,
        capital: -3637313,
        drawings: 423545785,
        sales: -362392374,
        salesReturns: 14028958,
        otherIncome: -769600,
        costOfGoodsSold: 6309555,
        expenses: 6772712,
        stockLosses: -142774590,
        exchangeDifferences: -5012950,
        cashOverAndShort: -8067370,
        rounding: 100,
        settlementDiscounts: 0,
        ownerBox: 10957,
        ownerFunds: -10957,
      },
    },
  },
  {
    directoryName: 'v3',
    expectedSummary: {
      documentCount: 105,
      documentTypeCount: 44,
      recordCount: 57,
      recordKindCount: 14,
      stockThousandths: { Milk: 12750, Rice: 50250, Tea: 4000 },
      accountTotals: {
        cashRegister: -35765,
        bank: -26375145,
        chequesReceivable: 0,
        receivable: 7356592,
        inventory: 63210,
        inputVat: 8195,
        revaluationAdjustment: 0,
        payable: 10100438,
        chequesPayable: 0,
        outputVat: 0,
        correctionDifferences: 0,
        openingEquity: -31296919,
        capital: -19729930,
        drawings: 24133173,
        sales: -11000,
        salesReturns: 158873,
        otherIncome: -2968880,
        costOfGoodsSold: 54576,
        expenses: 13546281,
        stockLosses: 29593,
        exchangeDifferences: 5472134,
        cashOverAndShort: 19494380,
        rounding: 194,
        settlementDiscounts: 0,
        ownerBox: -9190,
        ownerFunds: 9190,
      },
    },
  },
];

describe.each(FORMATS)('the format $directoryName', ({ directoryName, expectedSummary }) => {
  let platform;
  beforeEach(() => {
    platform = createTestCorePlatform();
    cpSync(path.join(import.meta.dirname, directoryName), platform.dataDirectory, { recursive: true });
  });

  it('opens with the same counts and balances', async () => {
    expect(await readDataSummary(await openTestShop(platform))).toEqual(expectedSummary);
  });

  it('keeps every ledger invariant', async () => {
    const { database } = await openTestShop(platform);

    expect(await verifyLedger(database)).toEqual([]);
  });

  it('holds only documents that another device accepts', async () => {
    const documents = await readCollection(await openTestShop(platform), 'posted_documents');

    const failures = compact(documents.map((document) => findValidationFailure('posted_documents', document)));

    expect(failures).toEqual([]);
  });

  it("lists the documents that add up to each shift's expected cash", async () => {
    const owner = await findOwnerSession(await openTestShop(platform));
    const closings = compact((await listShifts(owner, {})).rows.map(({ closing }) => closing));
    const cashFlows = closings.flatMap(({ closedShiftId, report }) =>
      report.cashFlows.map((cashFlow) => ({ ...cashFlow, shiftId: closedShiftId })),
    );

    const pages = await Promise.all(
      cashFlows.map(({ shiftId, currency }) =>
        listShiftEntries(owner, { shiftId, figure: { kind: 'expected', currency } }),
      ),
    );

    expect(pages).not.toEqual([]);
    expect(pages.map(({ rows }) => sumBy(rows, ({ value }) => value))).toEqual(
      cashFlows.map(({ expected }) => expected),
    );
  });

  it("accepts the owner's PIN", async () => {
    const shop = await openTestShop(platform);
    const [owner] = await listUserChoices(shop);

    expect(await verifyPin(shop, { userId: owner.id, pin: '1234' })).toMatchObject({ name: 'Omar' });
  });

  it('restores its backup with the same counts and balances', async () => {
    const [backup] = await listAllLocalBackups(platform);

    await restoreBackup(platform, { path: backup.path, password: 'dates and tea 2027' });

    expect(await readDataSummary(await openTestShop(platform))).toEqual(expectedSummary);
  });
});
