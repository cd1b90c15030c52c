import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import { getToday, isPartyAccount, type IsoDate, type LedgerAccount } from '../../domain';
import { shopAccountSchema } from '../../domain/accounts';
import { buildCreditAllocation } from '../debts';
import { buildNextSeriesKey, findLastKeyedDocument } from '../documents';
import { defineCommand, getFirstOpenDate, getMasterRecord, writeDocument, type CommandContext } from '../framework';

/** The base value of a party's or a money account's foreign balance whose amount is zero. */
interface Residue {
  account: LedgerAccount;
  subledgerId: string;
  currency: string;
  baseAmount: number;
  lastEntryDate: IsoDate;
}

async function listResidues(db: Db): Promise<Residue[]> {
  const { rows } = await sql<Residue>`
    SELECT account, subledgerId, currency, baseAmount, (
      SELECT businessDate FROM journal_lines INDEXED BY journal_lines_by_account
      WHERE (account, subledgerId, currency) = (balance.account, balance.subledgerId, balance.currency)
      ORDER BY businessDate DESC LIMIT 1
    ) AS lastEntryDate
    FROM account_balances AS balance
    WHERE account IN ('cashRegister', 'bank', 'receivable', 'payable') AND amount = 0`.execute(db);
  return rows;
}

async function writeOffResidue(context: CommandContext, residue: Residue, businessDate: IsoDate): Promise<void> {
  const { db } = context;
  const { account, subledgerId, currency, baseAmount } = residue;
  const keyPrefix = `exchangeResidue:${account}:${subledgerId}:${currency}:`;
  const type = isPartyAccount(account) ? 'creditAllocation' : 'exchangeAdjustment';
  const previous = await findLastKeyedDocument(db, type, keyPrefix, { includesVoided: true });
  const header = { businessDate, deduplicationKey: buildNextSeriesKey(keyPrefix, previous) };

  if (isPartyAccount(account)) {
    const allocation = await buildCreditAllocation(db, { partyId: subledgerId, currency, account });
    await writeDocument(context, 'creditAllocation', { ...header, ...allocation });
    return;
  }
  const moneyAccount = shopAccountSchema.parse(await getMasterRecord(db, 'moneyAccount', subledgerId));
  const movement = { account: moneyAccount, currency, amount: 0, baseAmount: -baseAmount };
  await writeDocument(context, 'exchangeAdjustment', { ...header, movement });
}

/**
 * Posts the base value of every zero foreign balance as an exchange difference, on the date of its last entry. A
 * document stores the carrying value that it saw, which a void or an offline device can make outdated.
 */
export async function writeOffExchangeResidues(context: CommandContext): Promise<void> {
  for (const residue of await listResidues(context.db)) {
    const businessDate = await getFirstOpenDate(context.db, residue.lastEntryDate);
    if (businessDate <= getToday(context.platform.clock)) await writeOffResidue(context, residue, businessDate);
  }
}

/** For the residues that arrive by sync. Devices that run it at the same time post each one once. */
export const postExchangeAdjustments = defineCommand({
  permission: 'accounts.manage',
  inputSchema: z.void(),
  run: writeOffExchangeResidues,
});
