import { sumBy } from 'es-toolkit';
import { roundToMultiple, scaleAmount } from './arithmetic';
import { DOLLAR } from './catalog';
import { calculateInvoice, getBankId, getBaseThousandths, listPaidAmounts, type Invoice } from './invoices';
import type { RealShop } from './RealShop';
import type { Effects, StockMove, Transaction } from './transaction';

/** The only return of an invoice. */
export interface GoodsReturn {
  date: string;
  drawerId: string;
  lineIndex: number;
  /** In thousandths of the base unit. */
  quantityThousandths: number;
  refundMethod: 'cash' | 'bank' | 'credit';
}

/** What was paid, in the invoice's currency. Rounded cash in the shop's currency differs from a total in dollars. */
function calculatePaidAmount(shop: RealShop, invoice: Invoice): number {
  const { currency, date, payment } = invoice;
  const payments = listPaidAmounts(shop, invoice);
  if (currency !== DOLLAR) return sumBy(payments, (move) => shop.getValue(move.amount, move.currency, date));
  const { total } = calculateInvoice(shop, invoice);
  const rounding =
    sumBy(payments, ({ amount }) => amount) - shop.convertAmount(total, currency, payment.currency, date);
  return total + shop.convertAmount(rounding, payment.currency, currency, date);
}

/** A refund in cash is rounded, but never to more than was paid. */
function calculateCashRefund(shop: RealShop, invoice: Invoice, exactAmount: number): number {
  const roundedAmount = roundToMultiple(exactAmount, shop.getCashIncrement(invoice.currency));
  return Math.min(calculatePaidAmount(shop, invoice), roundedAmount);
}

/** Undoes a share of one line, at the invoice's own prices and dollar rate. Freight is not refunded. */
export function buildReturnEffects(
  shop: RealShop,
  invoice: Invoice,
  invoiceTransaction: Transaction,
  { drawerId, lineIndex, quantityThousandths, refundMethod }: GoodsReturn,
): Effects {
  const { type, partyId, currency, warehouseId } = invoice;
  const lineAmounts = calculateInvoice(shop, invoice).lines[lineIndex];
  if (!lineAmounts) throw new Error(`Unknown invoice line: lineIndex=${lineIndex}`);
  const { line, net, vat, netValue, vatValue, cost } = lineAmounts;
  const getShare = (amount: number): number => scaleAmount(amount, quantityThousandths, getBaseThousandths(line));
  const moneySign = type === 'sale' ? -1 : 1;
  const move: StockMove = {
    itemId: line.itemId,
    warehouseId,
    lot: line.lot,
    quantityThousandths: -moneySign * quantityThousandths,
    cause:
      type === 'sale'
        ? { kind: 'saleReturn', sale: invoiceTransaction }
        : { kind: 'purchaseReturn', cost: getShare(cost) },
  };
  const returnedVat = getShare(vatValue);
  const returnedNet = getShare(netValue + vatValue) - returnedVat;
  const effects = {
    stockMoves: shop.getItem(line.itemId).tracking === 'service' ? [] : [move],
    amounts:
      type === 'sale'
        ? { salesReturns: returnedNet, outputVat: -returnedVat }
        : { inputVat: -returnedVat, unrefundedFreight: getShare(cost) - returnedNet },
  };

  const refund = getShare(net + vat);
  if (refundMethod === 'credit' && partyId !== null) {
    const debtChange = { partyId, currency, amount: moneySign * refund, invoice: invoiceTransaction };
    return { ...effects, debtChanges: [debtChange] };
  }
  const moneyMove =
    refundMethod === 'bank'
      ? { accountId: getBankId(currency), currency, amount: moneySign * refund }
      : { accountId: drawerId, currency, amount: moneySign * calculateCashRefund(shop, invoice, refund) };
  return { ...effects, moneyMoves: [moneyMove] };
}
