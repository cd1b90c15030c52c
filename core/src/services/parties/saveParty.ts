import { foldSearchText, normalizeDigits } from '@retail/common/text';
import { z } from 'zod';
import { getPrefixEnd } from '../../database';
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
  toMajorUnits,
  type CurrencyScale,
  type Party,
} from '../../domain';
import {
  defineCommand,
  findMasterRecord,
  fixCurrencyDecimals,
  getBaseCurrency,
  getMasterRecord,
  requireConfirmation,
  saveMasterRecord,
  type CommandContext,
} from '../framework';
import { getSubledgerBalances } from '../ledger';
import { hasUnclearedCheque } from '../money';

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

/** The input that saves `party` unchanged. `currency` is the party's. */
export function toPartyInput(party: Party, currency: CurrencyScale): PartyInput {
  const creditLimit = party.creditLimit === null ? '' : toMajorUnits(party.creditLimit, currency);
  return { ...party, creditLimit, paymentTermDays: String(party.paymentTermDays ?? '') };
}

/** The body of `saveParty`, for commands that create parties in their own transaction. */
export async function writeParty(context: CommandContext, input: z.output<typeof partyInputSchema>): Promise<Party> {
  const { db } = context;
  const currency = input.currency ? await getMasterRecord(db, 'currency', input.currency) : await getBaseCurrency(db);
  const creditLimit = input.creditLimit === null ? null : parseAmount(input.creditLimit, currency, 'creditLimit');
  if (creditLimit) await fixCurrencyDecimals(context, [currency.id]);
  return saveMasterRecord(context, 'party', { ...input, currency: currency.id, creditLimit });
}

/** Requires a confirmation to give a party the name of another, since their debts would end up on two accounts. */
export async function confirmRepeatedPartyName(
  context: CommandContext,
  { id, name }: Pick<Party, 'id' | 'name'>,
): Promise<void> {
  const normalizedName = foldSearchText(name);
  const isSameName = (other: { name: string }): boolean => foldSearchText(other.name) === normalizedName;
  const previous = await findMasterRecord(context.db, 'party', id);
  if (previous && !previous.isDeleted && isSameName(previous)) return;
  const candidates = await context.db
    .selectFrom('parties')
    .select('name')
    .where('searchText', '>=', normalizedName)
    .where('searchText', '<', getPrefixEnd(normalizedName))
    .where('isDeleted', '=', 0)
    .execute();
  const namesake = candidates.find(isSameName);
  if (namesake) requireConfirmation(context, 'partyNameRepeated', { partyName: namesake.name });
}

export const saveParty = defineCommand({
  permission: 'parties.manage',
  inputSchema: partyInputSchema,
  async loadCurrentInput({ db }, { id }) {
    const party = await findMasterRecord(db, 'party', id);
    return party && toPartyInput(party, await getMasterRecord(db, 'currency', party.currency));
  },
  dependentFields: { currency: ['creditLimit'] },
  async run(context, input) {
    await confirmRepeatedPartyName(context, input);
    return writeParty(context, input);
  },
});

export const deleteParty = defineCommand({
  permission: 'parties.manage',
  inputSchema: idSchema,
  async run(context, partyId) {
    const balances = await getSubledgerBalances(context.db, PARTY_ACCOUNTS, partyId);
    if (balances.some(({ amount }) => amount !== 0)) throw new BusinessRuleError('partyHasBalance');
    if (await hasUnclearedCheque(context, partyId)) throw new BusinessRuleError('partyHasCheques');
    const party = await getMasterRecord(context.db, 'party', partyId);
    await saveMasterRecord(context, 'party', { ...party, isDeleted: true });
  },
});
