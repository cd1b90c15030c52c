import { cpSync } from 'node:fs';
import { countBy, difference } from 'es-toolkit';
import fc from 'fast-check';
import { DOCUMENT_TYPES, masterRecordSchema } from '../../src/domain';
import { postBankReconciliation, selectBankEntries } from '../../src/services/accounts';
import { createLocalBackup, storeBackupPassword } from '../../src/services/backup';
import { bounceCheque, depositCheque } from '../../src/services/cheques';
import { updateCurrency } from '../../src/services/currencies';
import { getPartyDebts, postCurrencyOffset } from '../../src/services/debts';
import { saveItemGroup } from '../../src/services/items';
import { getDatabaseKeyName } from '../../src/services/startup';
import { addAccountOpening, addExpenseCategory, runWithNewId } from '../accountFixtures';
import { BACKUP_PASSWORD } from '../backupFixtures';
import { runCleanups } from '../cleanup';
import { correctSale, editFirstLine } from '../correctionFixtures';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT } from '../debtFixtures';
import { addBankAccount, addItem, addParty, addSale } from '../fixtures';
import { exchangeResidueAction } from '../ledgerProperty/accountActions';
import type { Scenario } from '../ledgerProperty/ledgerAction';
import { actionArbitrary, createScenario, runAction } from '../ledgerProperty/scenario';
import { activateTestShop } from '../licenseFixtures';
import { addItemMerge, addPartyMerge } from '../mergeFixtures';
import { readCollection } from '../secondDevice';
import { createTestCorePlatform } from '../testShop';
import { readDataSummary } from './readDataSummary';

// Writes a data directory in the current format to the path in its argument, and prints its summary.

const MAX_COUNT_PER_TYPE = 3;

class RedundantDocumentError extends Error {}

/** Runs random actions, and rolls back each one that exceeds `MAX_COUNT_PER_TYPE`, which keeps the files small. */
async function postEveryType(scenario: Scenario) {
  const { database } = scenario.session;
  const runTransaction = (callback) =>
    database.runTransaction(async (transaction) => {
      const result = await callback(transaction);
      const rows = await transaction.db.selectFrom('documents').select('type').where('type', '<>', 'audit').execute();
      const counts = Object.values(countBy(rows, ({ type }) => type));
      if (Math.max(...counts) > MAX_COUNT_PER_TYPE) throw new RedundantDocumentError();
      return result;
    });
  const session = { ...scenario.session, database: { ...database, runTransaction } };
  for (const action of fc.sample(fc.noBias(actionArbitrary), { seed: 1, numRuns: 600 })) {
    await runAction({ ...scenario, session }, action).catch((error) => {
      if (!(error instanceof RedundantDocumentError)) throw error;
    });
  }
}

/** Random actions rarely produce an exchange adjustment, a cheque deposit, or the bounce of an endorsed cheque. */
async function postRareDocuments(scenario: Scenario) {
  const { session } = scenario;
  await runAction(scenario, fc.sample(exchangeResidueAction, { seed: 1, numRuns: 1 })[0]);
  const customer = await addDebtParty(session, { name: 'Huda', paymentTermDays: '30' });
  const supplier = await addDebtParty(session, { name: 'Tigris Foods' });
  const cheque = await customer.addReceipt('5000', CHEQUE_INPUT);
  await supplier.addPayment('5000', { method: 'endorsement', endorsedChequeId: cheque.id });
  await addChequeEvent(session, bounceCheque, cheque.id);
  const depositedCheque = await customer.addOpeningCheque('7000', { chequeNumber: '4472' });
  const bank = await addBankAccount(session, { name: 'Rasheed' });
  await addChequeEvent(session, depositCheque, depositedCheque.id, { accountId: bank.id });
}

async function postMerges({ session }: Scenario) {
  await addPartyMerge(
    session,
    (await addParty(session, { name: 'Sami 2' })).id,
    (await addParty(session, { name: 'Sami' })).id,
  );
  const duplicate = await addItem(session, { name: 'Tea 2', cost: '500', openingQuantity: '4' });
  await addItemMerge(session, duplicate.id, (await addItem(session, { name: 'Tea' })).id);
}

/** Random actions rarely produce a currency offset, a bank reconciliation, or a correction's payment. */
async function postRareMoneyDocuments({ session }: Scenario) {
  const customer = await addDebtParty(session, { name: 'Nour' });
  await customer.addCreditSale('10000');
  await customer.addReceipt('100', { currency: 'USD' });
  await runWithNewId(postCurrencyOffset, session, (await getPartyDebts(session, customer.partyId)).currencyOffset);

  const book = { accountId: (await addBankAccount(session, { name: 'Tijara' })).id, currency: 'IQD' };
  const { businessDate: statementDate } = await addAccountOpening(session, { ...book, amount: '50000' });
  await selectBankEntries(session, { ...book, statementDate });
  await runWithNewId(postBankReconciliation, session, { ...book, statementDate, statementBalance: '50000' });

  const { id: itemId } = await addItem(session, { name: 'Delivery', isService: true });
  const sale = await addSale(session, [{ itemId, quantity: '2' }], { businessDate: '2027-04-14' });
  await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '1' }), moneyAnswer: 'settledNow' });
}

async function requireEveryTypeAndKind(session) {
  const types = (await readCollection(session, 'posted_documents')).map(({ type }) => type);
  const kinds = (await readCollection(session, 'master_data')).map(({ kind }) => kind);
  const allKinds = masterRecordSchema.options.map(({ shape }) => shape.kind.value);
  const missingNames = [...difference(DOCUMENT_TYPES, types), ...difference(allKinds, kinds)];
  if (missingNames.length > 0) throw new Error(`Incomplete fixture: missingNames=${missingNames}`);
}

async function createFixture(outputDirectory: string) {
  const platform = createTestCorePlatform();
  await platform.secureStorage.setItem(getDatabaseKeyName('shop.db'), `x'${'0'.repeat(64)}'`);
  const scenario = await createScenario(platform);
  const { session } = scenario;
  await activateTestShop(session);
  await addExpenseCategory(session, 'إيجار');
  await runWithNewId(saveItemGroup, session, { name: 'مشروبات' });
  await updateCurrency(session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1480' } });
  await postRareDocuments(scenario);
  await postRareMoneyDocuments(scenario);
  await postMerges(scenario);
  await postEveryType(scenario);
  await requireEveryTypeAndKind(session);

  await storeBackupPassword(session, BACKUP_PASSWORD);
  await createLocalBackup(session, BACKUP_PASSWORD);
  console.log(await readDataSummary(session));
  await session.database.close();
  cpSync(platform.dataDirectory, outputDirectory, { recursive: true, force: false, errorOnExist: true });
}

void createFixture(process.argv[2]).finally(runCleanups);
