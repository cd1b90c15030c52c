import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import {
  BusinessRuleError,
  calculateBaseDifference,
  checkAmountLimit,
  currencyCodeSchema,
  decimalField,
  parseAmount,
  type CashCount,
} from '../../domain';
import { getBaseCurrency, getMasterRecord, getShopSettings, listMasterRecords } from '../framework';
import { getSubledgerBalances, type CurrencyBalance } from '../ledger';

export const countInputSchema = z.object({ currency: currencyCodeSchema, counted: decimalField });

/**
 * A cash register's balance in every currency that the shop uses or the register still holds, the base currency first.
 */
export async function getCashBalances(db: Db, cashRegisterId: string): Promise<CurrencyBalance[]> {
  const { baseCurrency } = await getShopSettings(db);
  const balances = await getSubledgerBalances(db, ['cashRegister'], cashRegisterId);
  const zeroBalances = (await listMasterRecords(db, 'currency'))
    .filter(({ id }) => !balances.some(({ currency }) => currency === id))
    .map(({ id }) => ({ currency: id, amount: 0, baseAmount: 0 }));
  return sortBy([...balances, ...zeroBalances], [({ currency }) => currency !== baseCurrency, 'currency']);
}

/** One count for each balance of the register. Only a currency whose balance is zero may be missing from `inputs`. */
export async function buildCashCounts(
  db: Db,
  cashRegisterId: string,
  inputs: readonly z.output<typeof countInputSchema>[],
): Promise<CashCount[]> {
  const baseCurrency = await getBaseCurrency(db);
  const balances = await getCashBalances(db, cashRegisterId);
  const unknownInput = inputs.find((input) => !balances.some(({ currency }) => currency === input.currency));
  if (unknownInput) throw new BusinessRuleError('recordNotFound', { kind: 'currency', id: unknownInput.currency });

  const counts: CashCount[] = [];
  for (const balance of balances) {
    const currency = await getMasterRecord(db, 'currency', balance.currency);
    const inputIndex = inputs.findIndex((input) => input.currency === currency.id);
    if (inputIndex < 0 && balance.amount !== 0)
      throw new BusinessRuleError('cashCountMissing', { currency: currency.id });

    const field = `counts.${inputIndex}.counted`;
    const counted = parseAmount(inputs[inputIndex]?.counted ?? '0', currency, field);
    const baseDifference = checkAmountLimit(calculateBaseDifference(balance, counted, currency, baseCurrency), field);
    counts.push({ currency: currency.id, expected: balance.amount, counted, baseDifference });
  }
  return counts;
}
