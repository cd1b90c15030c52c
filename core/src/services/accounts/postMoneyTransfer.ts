import { z } from 'zod';
import {
  allowBlank,
  BusinessRuleError,
  currencyCodeSchema,
  dateField,
  idSchema,
  moneyAccountTypeSchema,
  negate,
  noteField,
  positiveDecimalField,
  type DocumentOf,
  type IsoDate,
  type MoneyAccount,
} from '../../domain';
import type { CurrencyAmount, MoneyMovement } from '../../domain/accounts';
import {
  defineCommand,
  findDocument,
  getShopSettings,
  getVisibleDocument,
  postDocument,
  requireConfirmation,
  type CommandContext,
} from '../framework';
import { buildMovement, confirmFunds, getValueOnDate, parseCurrencyAmount, resolveMoneyAccount } from '../money';

const transferInputSchema = z.object({
  id: idSchema,
  sourceAccountId: idSchema,
  destinationAccountId: idSchema,
  currency: currencyCodeSchema,
  amount: positiveDecimalField,
  /** Blank unless the transfer exchanges currency. */
  receivedCurrency: allowBlank(currencyCodeSchema),
  receivedAmount: allowBlank(positiveDecimalField),
  businessDate: allowBlank(dateField),
  note: noteField,
});
export type MoneyTransferInput = z.input<typeof transferInputSchema>;
type ParsedTransfer = z.output<typeof transferInputSchema>;

const TRANSFER_TYPES = ['moneyTransfer', 'drawing', 'capitalDeposit', 'ownerBoxEntry'] as const;

function resolveAccount(
  context: CommandContext,
  input: ParsedTransfer,
  field: 'sourceAccountId' | 'destinationAccountId',
): Promise<MoneyAccount> {
  return resolveMoneyAccount(context, input[field], {
    types: moneyAccountTypeSchema.options,
    includesOtherDevices: true,
    field,
  });
}

/** What an exchange yields. Double or half the value given usually means a missing digit, and needs confirmation. */
async function parseExchangeProceeds(
  context: CommandContext,
  sent: CurrencyAmount,
  currency: string,
  { receivedAmount: decimal, businessDate }: ParsedTransfer,
): Promise<CurrencyAmount> {
  if (decimal === null) throw new BusinessRuleError('required', {}, 'receivedAmount');
  const received = { currency, amount: await parseCurrencyAmount(context.db, decimal, currency, 'receivedAmount') };
  const sentValue = negate(await getValueOnDate(context, sent, businessDate));
  const receivedValue = await getValueOnDate(context, received, businessDate);
  if (receivedValue >= 2 * sentValue || sentValue >= 2 * receivedValue) requireConfirmation(context, 'unusualExchange');
  return received;
}

/** Money that is only moved, or bought with the base currency, arrives at its cost. Selling a currency realizes its gain. */
async function getArrivalValue(
  context: CommandContext,
  source: MoneyMovement,
  received: CurrencyAmount,
  businessDate: IsoDate | null,
): Promise<number> {
  const keepsCost = [received.currency, (await getShopSettings(context.db)).baseCurrency].includes(source.currency);
  return keepsCost ? negate(source.baseAmount) : getValueOnDate(context, received, businessDate);
}

/** Moves or exchanges money. A transfer to the owner box is a drawing, and one from it is capital. */
export const postMoneyTransfer = defineCommand({
  permission: 'accounts.manage',
  inputSchema: transferInputSchema,
  async run(context, input): Promise<DocumentOf<(typeof TRANSFER_TYPES)[number]>> {
    const { db } = context;
    const { id, currency, businessDate, note } = input;
    if (await findDocument(db, id)) return (await getVisibleDocument(context, id, TRANSFER_TYPES)).document;

    const sourceAccount = await resolveAccount(context, input, 'sourceAccountId');
    const destinationAccount = await resolveAccount(context, input, 'destinationAccountId');
    const isFromBox = sourceAccount.type === 'ownerBox';
    const isToBox = destinationAccount.type === 'ownerBox';
    const receivedCurrency = input.receivedCurrency ?? currency;
    const isExchange = receivedCurrency !== currency;
    if (!isExchange && sourceAccount.id === destinationAccount.id)
      throw new BusinessRuleError('transferToSameAccount', {}, 'destinationAccountId');
    // Other users see a drawing or a deposit, which must not show what the box holds.
    if (isExchange && isFromBox !== isToBox)
      throw new BusinessRuleError('ownerTransferCurrency', {}, 'receivedCurrency');

    const amount = await parseCurrencyAmount(db, input.amount, currency);
    const sent = { currency, amount: negate(amount) };
    const received = isExchange
      ? await parseExchangeProceeds(context, sent, receivedCurrency, input)
      : { currency, amount };
    if (sourceAccount.type !== 'cashRegister') await confirmFunds(context, sourceAccount, sent);

    const fields = { id, businessDate, note };
    if (isFromBox && isToBox)
      return postDocument(context, 'ownerBoxEntry', { ...fields, kind: 'exchange', movements: [sent, received] });
    if (isFromBox || isToBox) {
      const money = isToBox ? sent : received;
      const marketValue = await getValueOnDate(context, money, businessDate);
      const movement = await buildMovement(db, isToBox ? sourceAccount : destinationAccount, money, marketValue);
      return postDocument(context, isToBox ? 'drawing' : 'capitalDeposit', { ...fields, movement, marketValue });
    }
    const source = await buildMovement(db, sourceAccount, sent, await getValueOnDate(context, sent, businessDate));
    const destination = await buildMovement(
      db,
      destinationAccount,
      received,
      await getArrivalValue(context, source, received, businessDate),
    );
    return postDocument(context, 'moneyTransfer', { ...fields, source, destination });
  },
});
