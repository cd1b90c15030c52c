import {
  postBankReconciliation,
  postCashReconciliation,
  postOpeningVat,
  postRevaluation,
  postVatSettlement,
} from '@retail/core/services/accounts';
import {
  addAccountOpening,
  addMoneyTransfer,
  addOwnerBoxEntry,
  getCashRegisterId,
  runWithNewId,
  setUsdRate,
} from '@retail/core/test/accountFixtures';
import { addBankAccount, readAccountTotals } from '@retail/core/test/fixtures';
import { approveCorrection, openCorrection } from '../../../test/support/documentInteractions';
import { openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function createSessionWithDocuments() {
  const owner = await createAppSession();
  const bank = { accountId: (await addBankAccount(owner)).id, currency: 'IQD' };
  await setUsdRate(owner, '1500');
  await addAccountOpening(owner, { amount: '90000' });
  await addMoneyTransfer(owner, { amount: '15000', receivedCurrency: 'USD', receivedAmount: '10' });
  await addOwnerBoxEntry(owner, { kind: 'income' });
  await runWithNewId(postCashReconciliation, owner, {
    accountId: await getCashRegisterId(owner),
    currency: 'IQD',
    counted: '74000',
  });
  await runWithNewId(postBankReconciliation, owner, { ...bank, statementDate: '2027-03-31', statementBalance: '9000' });
  await runWithNewId(postRevaluation, owner, {
    currency: 'USD',
    businessDate: '2027-04-15',
    exchangeRate: { foreign: '1', base: '1450' },
  });
  await runWithNewId(postOpeningVat, owner, { direction: 'reclaimable', amount: '800' });
  await runWithNewId(postVatSettlement, owner, { ...bank, periodEnd: '2027-03-31', amount: '500' });
  return owner;
}

it.each([
  { name: 'Opening balance M-AO-1', path: ['Cash register M'] },
  { name: 'Transfer M-X-1', path: ['Cash register M'] },
  { name: 'Cash count M-K-1', path: ['Cash register M'] },
  { name: 'Private entry M-PB-1', path: ['Owner box'] },
  { name: 'Reconciliation M-K-2', path: ['Rafidain', 'More actions', 'Earlier reconciliations'] },
  { name: 'Revaluation M-FX-1', path: ['Currency revaluation', 'History'] },
  { name: 'Opening VAT M-AO-2', path: ['VAT settlement', 'Opening VAT'] },
  { name: 'VAT settlement M-V-1', path: ['Rafidain'] },
])('keeps every balance when $name is corrected without a change', async ({ name, path }) => {
  const owner = await createSessionWithDocuments();
  const range = { from: '2027-01-01', to: '2027-04-15' };
  const originalTotals = await readAccountTotals(owner, range);
  await launchUnlockedApp(owner);
  await openDrawerEntry('Cash and banks');
  for (const buttonName of path) await pressButton(buttonName);

  await openCorrection(name);
  await approveCorrection();

  expect(await readAccountTotals(owner, range)).toEqual(originalTotals);
});
