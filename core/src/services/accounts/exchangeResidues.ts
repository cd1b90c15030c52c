import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import { getToday, isPartyAccount, PARTY_ACCOUNTS, type IsoDate, type LedgerAccount } from '../../domain';
import { shopAccountSchema } from '../../domain/accounts';
import { buildCreditAllocation } from '../debts';
import { buildNextSeriesKey, findLastKeyedDocument } from '../documents';
import { defineCommand, getFirstOpenDate, getMasterRecord, writeDocument, type CommandContext } from '../framework';

/** The `baseAmount` that remains on a party's or a money account's foreign balance after its `amount` reached zero. */
interface Residue {
  account: LedgerAccount;
  subledgerId: string;
  currency: string;
  baseAmount: number;
  lastEntryDate: IsoDate;
}

/** `account_balances` has no row whose sums are all zero, so a row with a zero `amount` has a `baseAmount`. */
function listResidues(db: Db): Promise<Residue[]> {
  return db
    .selectFrom('account_balances as balance')
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('journal_lines')
        .select('businessDate')
        .whereRef('account', '=', 'balance.account')
        .whereRef('subledgerId', '=', 'balance.subledgerId')
        .whereRef('currency', '=', 'balance.currency')
        .orderBy('businessDate', 'desc')
        .limit(sql.lit(1))
        .$asScalar()
        .as('lastEntryDate'),
    )
    .where('account', 'in', ['cashRegister', 'bank', ...PARTY_ACCOUNTS])
    .where('amount', '=', 0)
    .execute();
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

/**
 * Writes off the residues that a sync caused. If two devices do so, `deduplicationKey` leaves one document effective.
 */
export const postExchangeAdjustments = defineCommand({
  permission: 'accounts.manage',
  inputSchema: z.void(),
  run: writeOffExchangeResidues,
});
