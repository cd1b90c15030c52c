import {
  ALL_DATES,
  ApprovalRequiredError,
  ConfirmationRequiredError,
  MAIN_WAREHOUSE_ID,
  ROLE_DEFAULTS,
  type Role,
  type User,
} from '../src/domain';
import { loadBatchesByItem } from '../src/services/batches';
import { voidDocument } from '../src/services/corrections';
import {
  createId,
  getMasterRecord,
  runWrite,
  saveMasterRecord,
  type Approval,
  type Command,
  type MasterFields,
  type Session,
} from '../src/services/framework';
import { saveItem, type ItemInput } from '../src/services/items';
import { getAccountTotals } from '../src/services/ledger';
import { saveParty, type PartyInput } from '../src/services/parties';
import { postPurchase, type PurchaseInput } from '../src/services/purchases';
import { postSale, type SaleInput } from '../src/services/sales';
import { savePin } from '../src/services/startup';

/** Runs a command, and grants every confirmation and approval that it requires as the user of `approver`. */
export async function runApproved<Input, Result>(
  command: Command<Input, Result>,
  session: Session,
  input: Input,
  approver = session,
) {
  const user = await getMasterRecord(session.database.reader, 'user', approver.userId);
  const approvals: Approval[] = [];
  for (;;) {
    try {
      return await command(session, input, approvals);
    } catch (error) {
      const isApprovable = error instanceof ApprovalRequiredError || error instanceof ConfirmationRequiredError;
      if (!isApprovable || approvals.length > 10) throw error;
      approvals.push({ code: error.code, parameters: error.parameters, figures: error.figures, user });
    }
  }
}

/** Adds a user with the role's default permissions and returns their session. */
export async function addUser<OwnerSession extends Session>(
  session: OwnerSession,
  role: Role,
  { pin, ...fields }: Partial<User> & { pin?: string } = {},
) {
  const id = createId(session.platform);
  await runWrite(session, async (context) => {
    await saveMasterRecord(context, 'user', {
      id,
      name: `Test ${role}`,
      role,
      ...ROLE_DEFAULTS[role],
      isActive: true,
      ...fields,
    });
    if (pin) await savePin(context, id, pin);
  });
  return { ...session, userId: id };
}

/** Adds or replaces a currency. The default is USD at 1,500. */
export function addCurrency(session: Session, fields: Partial<MasterFields<'currency'>> = {}) {
  const usd = { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1500' }, cashIncrement: 1 };
  return runWrite(session, (context) => saveMasterRecord(context, 'currency', { ...usd, ...fields }));
}

export function addBankAccount(session: Session, fields: Partial<MasterFields<'moneyAccount'>> = {}) {
  const bank = { id: createId(session.platform), type: 'bank', name: 'Rafidain', defaultCurrency: 'IQD' } as const;
  return runWrite(session, (context) => saveMasterRecord(context, 'moneyAccount', { ...bank, ...fields }));
}

export function addItem(session: Session, input: Partial<ItemInput> = {}) {
  return runApproved(saveItem, session, {
    id: createId(session.platform),
    name: 'Water',
    baseUnitName: 'piece',
    retailPrice: '1000',
    ...input,
  });
}

export function addParty(session: Session, input: Partial<PartyInput> = {}) {
  return runApproved(saveParty, session, { id: createId(session.platform), name: 'Ali', type: 'both', ...input });
}

/** Posts a cash purchase. */
export function addPurchase(session: Session, lines: PurchaseInput['lines'], input: Partial<PurchaseInput> = {}) {
  return runApproved(postPurchase, session, {
    id: createId(session.platform),
    lines,
    payments: [{ method: 'cash' }],
    ...input,
  });
}

export function buildSaleInput(session: Session, lines: SaleInput['lines'], input: Partial<SaleInput> = {}): SaleInput {
  return { id: createId(session.platform), lines, payments: [{ method: 'cash' }], ...input };
}

/** Posts a cash sale, approving any override. */
export function addSale(session: Session, lines: SaleInput['lines'], input: Partial<SaleInput> = {}) {
  return runApproved(postSale, session, buildSaleInput(session, lines, input));
}

export function addVoid(session: Session, documentId: string) {
  return runApproved(voidDocument, session, { id: createId(session.platform), documentId, reason: 'Entered twice' });
}

/** Base-currency debits less credits of every ledger account. */
export function readAccountTotals(session: Session, range = ALL_DATES) {
  return getAccountTotals(session.database.reader, range);
}

export async function readBatches(session: Session, itemId: string, warehouseId = MAIN_WAREHOUSE_ID) {
  return (await loadBatchesByItem(session.database.reader, warehouseId, [itemId])).get(itemId);
}
