import { normalizeDigits } from '@retail/common/text';
import { z } from 'zod';
import { allowBlank, dateField, idSchema, nameField, optionalTextField } from '../../domain';
import { VOUCHER_TYPES, type ChequeDetails, type MoneyDirection } from '../../domain/debts';
import { parseInput, requireConfirmation, type CommandContext } from '../framework';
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

async function confirmRepeatedCheque(
  context: CommandContext,
  direction: MoneyDirection,
  { partyId, chequeNumber }: { partyId: string; chequeNumber: string },
): Promise<void> {
  const previous = await context.db
    .selectFrom('documents')
    .innerJoin('document_cheques', 'documentId', 'documents.id')
    .select('documents.number')
    .where('partyId', '=', partyId)
    .where('type', 'in', [VOUCHER_TYPES[direction], 'openingCheque'])
    .where('status', '=', 'effective')
    .where('document_cheques.number', '=', chequeNumber)
    .limit(1)
    .executeTakeFirst();
  if (previous) requireConfirmation(context, 'chequeNumberRepeated', { chequeNumber, number: previous.number ?? '' });
}

export async function resolveChequeDetails(
  context: CommandContext,
  direction: MoneyDirection,
  input: z.output<typeof chequeInputSchema> & { partyId: string },
): Promise<ChequeDetails> {
  const { chequeNumber: number, dueDate } = parseInput(REQUIRED_FIELDS[direction], input);
  const account = direction === 'out' ? await resolveMoneyAccount(context, input.accountId, { types: ['bank'] }) : null;
  await confirmRepeatedCheque(context, direction, input);
  return { number, dueDate, bankName: account?.name ?? input.bankName, bankAccountId: account?.id ?? null };
}
