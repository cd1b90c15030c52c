import type { PostedDocument } from '@retail/core/domain';
import { copyReconciliationToDraft, postBankReconciliation, selectBankEntries } from '@retail/core/services/accounts';
import { LOCAL_BANK } from '../model/catalog';
import { createDocumentId, runCommand, typeAmount } from '../staff/clerks';
import type { Form } from '../staff/form';
import type { Clerk } from '../staff/simulation';
import { submitForm } from './corrections';

export interface StatementEntry {
  date: string;
  balance: number;
}

function postStatement(clerk: Clerk, { date, balance }: StatementEntry): Promise<PostedDocument> {
  return submitForm(clerk, postBankReconciliation, {
    id: createDocumentId(clerk),
    correctedId: clerk.correctedId,
    accountId: LOCAL_BANK,
    currency: clerk.simulation.shop.settings.currency,
    statementDate: date,
    statementBalance: typeAmount(clerk.simulation, balance),
  });
}

export const reconciliationForm: Form<StatementEntry> = {
  name: 'bank reconciliation',
  canBeLate: false,
  canBeRepeated: false,
  isRecognizable: () => true,
  typos: { balance: (entry) => (entry.balance > 1000 ? { ...entry, balance: entry.balance - 1000 } : null) },
  async post(clerk, entry) {
    const book = { accountId: LOCAL_BANK, currency: clerk.simulation.shop.settings.currency };
    await runCommand(clerk, selectBankEntries, { ...book, statementDate: entry.date });
    return postStatement(clerk, entry);
  },
  async correct(clerk, documentId, _posted, actual) {
    await runCommand(clerk, copyReconciliationToDraft, documentId);
    return postStatement(clerk, actual);
  },
};
