import type { PostedDocument } from '@retail/core/domain';
import { bounceCheque, clearCheque } from '@retail/core/services/cheques';
import { LOCAL_BANK } from '../model/catalog';
import { createDocumentId } from '../staff/clerks';
import type { Form } from '../staff/form';
import type { Clerk, Paper } from '../staff/simulation';
import { submitForm } from './corrections';
import type { VoucherEntry } from './voucherForms';

export interface ChequeOutcomeEntry {
  date: string;
  voucher: Paper<VoucherEntry>;
}

function defineOutcomeForm(name: string, command: typeof clearCheque): Form<ChequeOutcomeEntry> {
  function post(clerk: Clerk, { date, voucher }: ChequeOutcomeEntry): Promise<PostedDocument> {
    const input = { chequeId: voucher.documentId, accountId: LOCAL_BANK, businessDate: date };
    return submitForm(clerk, command, { ...input, id: createDocumentId(clerk) });
  }

  return {
    name,
    canBeLate: true,
    canBeRepeated: false,
    isRecognizable: () => true,
    typos: {},
    post,
    correct: (clerk, _documentId, _posted, actual) => post(clerk, actual),
  };
}

export const chequeClearanceForm = defineOutcomeForm('cheque clearance', clearCheque);
export const chequeBounceForm: Form<ChequeOutcomeEntry> = {
  ...defineOutcomeForm('cheque bounce', bounceCheque),
  getPartyId: ({ voucher }) => voucher.entry.partyId,
};
