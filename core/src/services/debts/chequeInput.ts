import { normalizeDigits } from '@retail/common/text';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import { allowBlank, dateField, idSchema, nameField, optionalTextField } from '../../domain';
import { VOUCHER_TYPES, type ChequeDetails, type MoneyDirection, type PartyAmount } from '../../domain/debts';
import { confirmAccountCurrency, parseInput, requireConfirmation, type CommandContext } from '../framework';
import { resolveMoneyAccount } from '../money';

/**
 * A received cheque needs `bankName`. An issued one needs `accountId`, the shop's bank account on which it is drawn.
 */
export const chequeInputSchema = z.object({
  chequeNumber: optionalTextField.transform(normalizeDigits),
  bankName: optionalTextField,
  accountId: allowBlank(idSchema),
  dueDate: optionalTextField,
});
export type ChequeInput = z.input<typeof chequeInputSchema>;

export function toChequeInput({ number, bankName, bankAccountId, dueDate }: ChequeDetails): ChequeInput {
  return { chequeNumber: number, bankName, accountId: bankAccountId, dueDate };
}

const issuedChequeSchema = z.object({ chequeNumber: nameField, dueDate: nameField.pipe(dateField) });
const REQUIRED_FIELDS = { in: issuedChequeSchema.extend({ bankName: nameField }), out: issuedChequeSchema };

/** The documents that record a cheque with this number. Leading zeros do not count. */
function selectChequeSources(db: Db, direction: MoneyDirection, chequeNumber: string) {
  return db
    .selectFrom('documents')
    .innerJoin('document_cheques', 'documentId', 'documents.id')
    .select(['documents.number', 'title'])
    .where('type', 'in', [VOUCHER_TYPES[direction], 'openingCheque'])
    .where('status', '=', sql.lit('effective'))
    .where('direction', '=', direction)
    .where(sql`ltrim(document_cheques.number, '0')`, '=', sql`ltrim(${chequeNumber}, '0')`)
    .limit(sql.lit(1));
}

/** A number is unique in its drawer's cheque book: the party's if received, and the shop's bank account's if issued. */
async function confirmRepeatedCheque(
  context: CommandContext,
  partyId: string,
  { number: chequeNumber, bankAccountId }: ChequeDetails,
): Promise<void> {
  const query =
    bankAccountId === null
      ? selectChequeSources(context.db, 'in', chequeNumber).where('partyId', '=', partyId)
      : selectChequeSources(context.db, 'out', chequeNumber).where('bankAccountId', '=', bankAccountId);
  const previous = await query.executeTakeFirst();
  if (!previous) return;
  requireConfirmation(context, 'chequeNumberRepeated', {
    chequeNumber,
    number: previous.number ?? '',
    partyName: previous.title ?? '',
  });
}

export async function resolveChequeDetails(
  context: CommandContext,
  direction: MoneyDirection,
  input: z.output<typeof chequeInputSchema>,
  { party, currency }: PartyAmount,
): Promise<ChequeDetails> {
  const { chequeNumber: number, dueDate } = parseInput(REQUIRED_FIELDS[direction], input);
  const account = direction === 'out' ? await resolveMoneyAccount(context, input.accountId, { types: ['bank'] }) : null;
  const cheque = { number, dueDate, bankName: account?.name ?? input.bankName, bankAccountId: account?.id ?? null };
  await confirmRepeatedCheque(context, party.id, cheque);
  if (account) await confirmAccountCurrency(context, account, currency);
  return cheque;
}
