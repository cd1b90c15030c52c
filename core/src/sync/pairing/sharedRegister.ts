import type { Db } from '../../database';
import { BusinessRuleError } from '../../domain';
import { shopAccountSchema } from '../../domain/accounts';
import {
  findMasterRecord,
  findOpenShift,
  getCurrentDevice,
  getMasterRecord,
  listMasterRecords,
  writeDocument,
  type Shop,
  type WriteContext,
} from '../../services/framework';

// A phone can be restored as the replacement of a device that still sells. If that device is the host, it keeps its
// register at pairing, and `separateCashRegisters` gives the phone a new one.

/** A shift counts the register in which it was opened, so it must close before the phone leaves that register. */
export async function requireSeparableRegister({ database, deviceId }: Shop, hostId: string): Promise<void> {
  const db = database.reader;
  const device = await findMasterRecord(db, 'device', deviceId);
  const hostDevice = await findMasterRecord(db, 'device', hostId);
  if (device && device.cashRegisterId === hostDevice?.cashRegisterId && (await findOpenShift(db, deviceId)))
    throw new BusinessRuleError('sharedRegisterShiftOpen', { deviceCode: hostDevice.code });
}

/** The net cash, by currency, that the documents of `deviceId` have put in the register. */
function sumOwnCash(db: Db, cashRegisterId: string, deviceId: string) {
  return db
    .selectFrom('journal_lines')
    .innerJoin('documents', 'documents.id', 'journal_lines.documentId')
    .select(({ fn }) => [
      'journal_lines.currency',
      fn.sum<number>('journal_lines.amount').as('amount'),
      fn.sum<number>('journal_lines.baseAmount').as('baseAmount'),
    ])
    .where('journal_lines.account', '=', 'cashRegister')
    .where('journal_lines.subledgerId', '=', cashRegisterId)
    .where('documents.deviceId', '=', deviceId)
    .groupBy('journal_lines.currency')
    .execute();
}

/** Transfers what this device booked in `previousRegisterId` to its current register, so the host's count is right. */
export async function transferOwnCash(context: WriteContext, previousRegisterId: string): Promise<void> {
  const { db, deviceId } = context;
  const { cashRegisterId } = await getCurrentDevice(context);
  const user = (await listMasterRecords(db, 'user')).find(({ role }) => role === 'owner');
  if (cashRegisterId === previousRegisterId || !user) return;
  const getAccount = async (id: string) => shopAccountSchema.parse(await getMasterRecord(db, 'moneyAccount', id));
  const previousAccount = await getAccount(previousRegisterId);
  const currentAccount = await getAccount(cashRegisterId);
  for (const { currency, amount, baseAmount } of await sumOwnCash(db, previousRegisterId, deviceId)) {
    if (amount === 0) continue;
    const previous = { account: previousAccount, currency, amount: -amount, baseAmount: -baseAmount };
    const current = { account: currentAccount, currency, amount, baseAmount };
    const [source, destination] = amount > 0 ? [previous, current] : [current, previous];
    await writeDocument({ ...context, user }, 'moneyTransfer', { source, destination, note: '' });
  }
}
