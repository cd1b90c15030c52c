import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import {
  allowBlank,
  BusinessRuleError,
  currencyCodeSchema,
  currencySchema,
  IDENTITY_RATE,
  parseAmount,
  positiveDecimalField,
  toMajorUnits,
  type Currency,
  type ExchangeRate,
} from '../../domain';
import { exchangeRateField, formatExchangeRate, isLargeRateChange } from '../../domain/currencies';
import {
  createId,
  defineCommand,
  findMasterRecord,
  getMasterRecord,
  getShopSettings,
  requireConfirmation,
  saveMasterRecord,
  writeAuditEvent,
  type CommandContext,
} from '../framework';
import { hasStoredAmounts, isCurrencyInUse } from './currencyUsage';

const currencyInputSchema = z.object({
  id: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => currencyCodeSchema.safeParse(code).success, 'invalidCurrencyCode'),
  decimals: currencySchema.shape.decimals,
  /** Ignored for the base currency. */
  exchangeRate: exchangeRateField,
  /** In major units. Blank means no cash rounding. */
  cashIncrement: allowBlank(positiveDecimalField),
});
export type CurrencyInput = z.input<typeof currencyInputSchema>;

/** The input that saves `currency` unchanged. */
export function toCurrencyInput(currency: Currency): CurrencyInput {
  return {
    ...currency,
    cashIncrement: currency.cashIncrement === 1 ? '' : toMajorUnits(currency.cashIncrement, currency),
  };
}

/** Adds a rate to the history and the audit log, after a confirmation if it is far from `previousRate`. */
async function recordRateChange(
  context: CommandContext,
  { id, exchangeRate }: Currency,
  previousRate: ExchangeRate | null,
): Promise<void> {
  const { db, platform, user } = context;
  if (previousRate && isLargeRateChange(previousRate, exchangeRate)) {
    const { baseCurrency } = await getShopSettings(db);
    requireConfirmation(context, 'rateChangeLarge', {
      oldRate: formatExchangeRate(previousRate, id, baseCurrency),
      newRate: formatExchangeRate(exchangeRate, id, baseCurrency),
    });
  }
  await saveMasterRecord(context, 'rateChange', {
    id: createId(platform),
    currency: id,
    exchangeRate,
    changedAt: platform.clock.now(),
    userName: user.name,
  });
  const oldSides = previousRate && { oldForeign: previousRate.foreign, oldBase: previousRate.base };
  const details = { ...oldSides, newForeign: exchangeRate.foreign, newBase: exchangeRate.base };
  await writeAuditEvent(context, { event: 'rateChange', subject: id, details });
}

async function writeCurrency(
  context: CommandContext,
  input: z.output<typeof currencyInputSchema>,
  previous: Currency | null,
): Promise<Currency> {
  const { id, decimals, cashIncrement } = input;
  if (previous && previous.decimals !== decimals && (await hasStoredAmounts(context.db, id)))
    throw new BusinessRuleError('currencyDecimalsFixed', { decimals: previous.decimals }, 'decimals');

  const isBaseCurrency = id === (await getShopSettings(context.db)).baseCurrency;
  const currency = await saveMasterRecord(context, 'currency', {
    id,
    decimals,
    hasStoredAmounts: previous?.hasStoredAmounts,
    exchangeRate: isBaseCurrency ? IDENTITY_RATE : input.exchangeRate,
    cashIncrement: cashIncrement === null ? 1 : parseAmount(cashIncrement, { decimals }, 'cashIncrement'),
  });
  const previousRate = previous && !previous.isDeleted ? previous.exchangeRate : null;
  if (!isEqual(previousRate, currency.exchangeRate)) await recordRateChange(context, currency, previousRate);
  return currency;
}

/** Also restores a removed currency. */
export const createCurrency = defineCommand({
  permission: 'currencies.manage',
  inputSchema: currencyInputSchema,
  async run(context, input): Promise<Currency> {
    const previous = await findMasterRecord(context.db, 'currency', input.id);
    if (previous && !previous.isDeleted) throw new BusinessRuleError('currencyExists', {}, 'id');
    return writeCurrency(context, input, previous);
  },
});

export const updateCurrency = defineCommand({
  permission: 'currencies.manage',
  inputSchema: currencyInputSchema,
  loadCurrentInput: async ({ db }, { id }) => toCurrencyInput(await getMasterRecord(db, 'currency', id)),
  dependentFields: { decimals: ['cashIncrement'] },
  run: async (context, input) => writeCurrency(context, input, await getMasterRecord(context.db, 'currency', input.id)),
});

export const deleteCurrency = defineCommand({
  permission: 'currencies.manage',
  inputSchema: z.object({ id: currencyCodeSchema }),
  async run(context, { id }): Promise<void> {
    const currency = await getMasterRecord(context.db, 'currency', id);
    if (await isCurrencyInUse(context.db, id)) throw new BusinessRuleError('currencyInUse');
    await saveMasterRecord(context, 'currency', { ...currency, isDeleted: true });
  },
});
