import { OWNER_BOX_ID, toMajorUnits, type CurrencyScale, type DocumentOf } from '../../domain';
import type { CurrencyAmount } from '../../domain/accounts';
import type { AccountOpeningInput, CashReconciliationInput, OwnerBoxEntryInput } from './balanceCommands';
import type { MoneyTransferInput } from './postMoneyTransfer';
import type { OpeningVatInput, VatSettlementInput } from './vatSettlements';

// The form values that post a document again as it is.

type GetCurrency = (code: string) => CurrencyScale;
type Values<Input> = Omit<Input, 'id'>;

/** A side without `account` is the owner box. */
type TransferSide = CurrencyAmount & { account?: { id: string } };
type Transfer = DocumentOf<'moneyTransfer' | 'drawing' | 'capitalDeposit' | 'ownerBoxEntry'>;

function toAmountText({ amount, currency }: CurrencyAmount, getCurrency: GetCurrency): string {
  return toMajorUnits(Math.abs(amount), getCurrency(currency));
}

export function toAccountOpeningInput(
  { movement, businessDate }: DocumentOf<'accountOpening'>,
  getCurrency: GetCurrency,
): Values<AccountOpeningInput> {
  const { account, currency } = movement;
  const amount = toAmountText(movement, getCurrency);
  return { accountId: account.id, currency, amount, isOverdrawn: movement.amount < 0, businessDate };
}

export function toCashReconciliationInput(
  { movement: { account, currency }, counted, note }: DocumentOf<'cashReconciliation'>,
  getCurrency: GetCurrency,
): Values<CashReconciliationInput> {
  return { accountId: account.id, currency, counted: toAmountText({ currency, amount: counted }, getCurrency), note };
}

function getTransferSides(transfer: Transfer): [source: TransferSide, destination: TransferSide] {
  if (transfer.type === 'moneyTransfer') return [transfer.source, transfer.destination];
  if (transfer.type === 'ownerBoxEntry') return [transfer.movements[0], transfer.movements[1] ?? transfer.movements[0]];
  const { movement } = transfer;
  const ownerBoxSide = { currency: movement.currency, amount: movement.amount };
  return transfer.type === 'drawing' ? [movement, ownerBoxSide] : [ownerBoxSide, movement];
}

/** An `ownerBoxEntry` must be of the kind `exchange`. */
export function toMoneyTransferInput(transfer: Transfer, getCurrency: GetCurrency): Values<MoneyTransferInput> {
  const [source, destination] = getTransferSides(transfer);
  return {
    sourceAccountId: source.account?.id ?? OWNER_BOX_ID,
    destinationAccountId: destination.account?.id ?? OWNER_BOX_ID,
    currency: source.currency,
    amount: toAmountText(source, getCurrency),
    receivedCurrency: destination.currency,
    receivedAmount: source.currency === destination.currency ? '' : toAmountText(destination, getCurrency),
    businessDate: transfer.businessDate,
    note: transfer.note,
  };
}

/** Null for an exchange, which is a transfer, and for a count, which stores only its difference. */
export function toOwnerBoxEntryInput(
  { kind, movements: [movement], businessDate, note }: DocumentOf<'ownerBoxEntry'>,
  getCurrency: GetCurrency,
): Values<OwnerBoxEntryInput> | null {
  if (kind === 'exchange' || kind === 'count') return null;
  return { kind, currency: movement.currency, amount: toAmountText(movement, getCurrency), businessDate, note };
}

export function toOpeningVatInput(
  { vatDue, baseCurrency, businessDate }: DocumentOf<'openingVat'>,
  getCurrency: GetCurrency,
): Values<OpeningVatInput> {
  const amount = toAmountText({ currency: baseCurrency, amount: vatDue }, getCurrency);
  return { direction: vatDue > 0 ? 'payable' : 'reclaimable', amount, businessDate };
}

export function toVatSettlementInput(
  { movement, periodEnd, businessDate }: DocumentOf<'vatSettlement'>,
  getCurrency: GetCurrency,
): Values<VatSettlementInput> {
  return { periodEnd, accountId: movement.account.id, amount: toAmountText(movement, getCurrency), businessDate };
}
