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
  prorate,
  type DocumentOf,
  type IsoDate,
  type MoneyAccount,
} from '../../domain';
import type { CurrencyAmount, MoneyMovement } from '../../domain/accounts';
import {
  buildAmountFigure,
  defineCommand,
  findDocument,
  getShopSettings,
  getVisibleDocument,
  loadMasterRecords,
  postDocument,
  requireConfirmation,
  type CommandContext,
} from '../framework';
import { buildMovement, getValueOnDate, parseCurrencyAmount, resolveMoneyAccount } from '../money';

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

/**
 * Parses `receivedAmount`. Asks for confirmation if its market value is at least double or at most half that of `sent`,
 * which is usually a typing error.
 */
async function parseReceivedAmount(
  context: CommandContext,
  sent: CurrencyAmount,
  currency: string,
  { receivedAmount: decimal, businessDate }: ParsedTransfer,
): Promise<CurrencyAmount> {
  if (decimal === null) throw new BusinessRuleError('required', {}, 'receivedAmount');
  const received = { currency, amount: await parseCurrencyAmount(context.db, decimal, currency, 'receivedAmount') };
  const sentValue = negate(await getValueOnDate(context, sent, businessDate));
  const receivedValue = await getValueOnDate(context, received, businessDate);
  if (receivedValue >= 2 * sentValue || sentValue >= 2 * receivedValue) {
    const getCurrency = await loadMasterRecords(context.db, 'currency', [sent.currency, currency]);
    const before = receivedValue === 0 ? undefined : prorate(received.amount, sentValue, receivedValue);
    requireConfirmation(context, 'unusualExchange', {}, [
      buildAmountFigure('sentAmount', getCurrency(sent.currency), { value: negate(sent.amount) }),
      buildAmountFigure('receivedAmount', getCurrency(currency), { before, value: received.amount }),
    ]);
  }
  return received;
}

/**
 * The destination's `baseAmount`. It equals the source's if the currency is unchanged or `source` is in the base
 * currency. Otherwise it is the market value of `received`, which realizes an exchange difference.
 */
async function getDestinationValue(
  context: CommandContext,
  source: MoneyMovement,
  received: CurrencyAmount,
  businessDate: IsoDate | null,
): Promise<number> {
  const isValuedAtCost = [received.currency, (await getShopSettings(context.db)).baseCurrency].includes(
    source.currency,
  );
  return isValuedAtCost ? negate(source.baseAmount) : getValueOnDate(context, received, businessDate);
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
    const isFromOwnerBox = sourceAccount.type === 'ownerBox';
    const isToOwnerBox = destinationAccount.type === 'ownerBox';
    const receivedCurrency = input.receivedCurrency ?? currency;
    const isExchange = receivedCurrency !== currency;
    if (!isExchange && sourceAccount.id === destinationAccount.id)
      throw new BusinessRuleError('transferToSameAccount', {}, 'destinationAccountId');
    // Other users can open a drawing or a deposit, so it must not record the currency that the owner box holds.
    if (isExchange && isFromOwnerBox !== isToOwnerBox)
      throw new BusinessRuleError('ownerTransferCurrency', {}, 'receivedCurrency');

    const amount = await parseCurrencyAmount(db, input.amount, currency);
    const sent = { currency, amount: negate(amount) };
    const received = isExchange
      ? await parseReceivedAmount(context, sent, receivedCurrency, input)
      : { currency, amount };

    const fields = { id, businessDate, note };
    if (isFromOwnerBox && isToOwnerBox)
      return postDocument(context, 'ownerBoxEntry', { ...fields, kind: 'exchange', movements: [sent, received] });
    if (isFromOwnerBox || isToOwnerBox) {
      const money = isToOwnerBox ? sent : received;
      const marketValue = await getValueOnDate(context, money, businessDate);
      const movement = await buildMovement(db, isToOwnerBox ? sourceAccount : destinationAccount, money, marketValue);
      return postDocument(context, isToOwnerBox ? 'drawing' : 'capitalDeposit', { ...fields, movement, marketValue });
    }
    const source = await buildMovement(db, sourceAccount, sent, await getValueOnDate(context, sent, businessDate));
    const destination = await buildMovement(
      db,
      destinationAccount,
      received,
      await getDestinationValue(context, source, received, businessDate),
    );
    return postDocument(context, 'moneyTransfer', { ...fields, source, destination });
  },
});
