import { normalizeDigits } from '@retail/common/text';
import { z } from 'zod';
import {
  allowBlank,
  BusinessRuleError,
  currencyCodeSchema,
  decimalField,
  idSchema,
  nameField,
  noteField,
  optionalTextField,
  parseAmount,
  PARTY_ACCOUNTS,
  partyTypeSchema,
  paymentTermField,
  priceTierSchema,
  type Party,
} from '../../domain';
import { defineCommand, getBaseCurrency, getMasterRecord, saveMasterRecord, type CommandContext } from '../framework';
import { getSubledgerBalances } from '../ledger';

export const partyInputSchema = z.object({
  id: idSchema,
  name: nameField,
  type: partyTypeSchema,
  currency: allowBlank(currencyCodeSchema),
  priceTier: priceTierSchema.default('retail'),
  creditLimit: allowBlank(decimalField),
  paymentTermDays: allowBlank(paymentTermField).transform((dayCount) => dayCount ?? undefined),
  phone: optionalTextField.transform(normalizeDigits),
  address: optionalTextField,
  taxNumber: optionalTextField.transform(normalizeDigits),
  note: noteField,
});
export type PartyInput = z.input<typeof partyInputSchema>;

/** The body of `saveParty`, for commands that create parties in their own transaction. */
export async function writeParty(context: CommandContext, input: z.output<typeof partyInputSchema>): Promise<Party> {
  const { db } = context;
  const currency = input.currency ? await getMasterRecord(db, 'currency', input.currency) : await getBaseCurrency(db);
  const creditLimit = input.creditLimit === null ? null : parseAmount(input.creditLimit, currency, 'creditLimit');
  return saveMasterRecord(context, 'party', { ...input, currency: currency.id, creditLimit });
}

export const saveParty = defineCommand({
  permission: 'parties.manage',
  inputSchema: partyInputSchema,
  run: writeParty,
});

export const deleteParty = defineCommand({
  permission: 'parties.manage',
  inputSchema: idSchema,
  async run(context, partyId) {
    const balances = await getSubledgerBalances(context.db, PARTY_ACCOUNTS, partyId);
    if (balances.some(({ amount }) => amount !== 0)) throw new BusinessRuleError('partyHasBalance');
    const party = await getMasterRecord(context.db, 'party', partyId);
    await saveMasterRecord(context, 'party', { ...party, isDeleted: true });
  },
});
