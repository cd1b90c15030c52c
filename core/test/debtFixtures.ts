import { getToday } from '../src/domain';
import {
  postOpeningCheque,
  type ChequeEventInput,
  type depositCheque,
  type OpeningChequeInput,
} from '../src/services/cheques';
import {
  loadAging,
  postOpeningBalance,
  postPayment,
  postReceipt,
  type OpeningBalanceInput,
  type VoucherInput,
} from '../src/services/debts';
import type { PartyInput } from '../src/services/parties';
import { createId, type Session } from '../src/services/framework';
import { addItem, addParty, addPurchase, addSale, runApproved } from './fixtures';

/** The fields of a voucher by cheque, or of an opening cheque. */
export const CHEQUE_INPUT = {
  method: 'cheque',
  chequeNumber: '4471',
  bankName: 'Rasheed',
  dueDate: '2027-04-15',
} as const;

/** Fixtures that post documents for one party, approving any override. */
export function createDebtFixtures(session: Session, partyId: string) {
  const buildInput = <Input>(amount: string, input: Input) => ({
    id: createId(session.platform),
    partyId,
    amount,
    ...input,
  });
  return {
    buildInput,
    addReceipt: (amount: string, input: Partial<VoucherInput> = {}) =>
      runApproved(postReceipt, session, buildInput(amount, input)),
    addPayment: (amount: string, input: Partial<VoucherInput> = {}) =>
      runApproved(postPayment, session, buildInput(amount, input)),
    addOpeningBalance: (amount: string, input: Partial<OpeningBalanceInput> = {}) =>
      runApproved(postOpeningBalance, session, { direction: 'in', ...buildInput(amount, input) }),
    addOpeningCheque: (amount: string, input: Partial<OpeningChequeInput> = {}) =>
      runApproved(postOpeningCheque, session, { direction: 'in', ...CHEQUE_INPUT, ...buildInput(amount, input) }),
  };
}

export function addChequeEvent(
  session: Session,
  command: typeof depositCheque,
  chequeId: string,
  input: Partial<ChequeEventInput> = {},
) {
  return runApproved(command, session, { id: createId(session.platform), chequeId, ...input });
}

/** Adds the party Ali, and returns the fixtures of their account. */
export async function addDebtParty<ShopSession extends Session>(session: ShopSession, party: Partial<PartyInput> = {}) {
  const { id: partyId } = await addParty(session, party);
  const { id: itemId } = await addItem(session, { name: `Delivery ${partyId}`, isService: true });
  const { reader } = session.database;
  const creditFields = { partyId, payments: [{ method: 'credit' as const }] };
  return {
    ...createDebtFixtures(session, partyId),
    session,
    partyId,
    itemId,
    addCreditSale: (unitPrice: string, input = {}) =>
      addSale(session, [{ itemId, quantity: '1', unitPrice }], { ...creditFields, ...input }),
    addCreditPurchase: (unitPrice: string, input = {}) =>
      addPurchase(session, [{ itemId, quantity: '1', unitPrice }], { ...creditFields, ...input }),
    readAging: () => loadAging(reader, getToday(session.platform.clock), partyId),
    /** The open amount of each document by its number. A base-currency residue appears as 0. */
    async readOpenAmounts() {
      const rows = await reader
        .selectFrom('open_items')
        .innerJoin('documents', 'documents.id', 'documentId')
        .select(['number', 'amount'])
        .where('open_items.partyId', '=', partyId)
        .execute();
      return Object.fromEntries(rows.map(({ number, amount }) => [number, amount]));
    },
  };
}
