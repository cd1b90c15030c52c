import { distributeAmount, type ExchangeRate, type IsoDate, type MoneyAccount } from '../../domain';
import { applyDirection } from '../../domain/debts';
import { calculateIncludedVat, type ExpenseEntryType } from '../../domain/expenses';
import { getRateOnDate } from '../currencies';
import { getMasterRecord, getShopSettings, type DocumentFields, type ServiceContext } from '../framework';
import { buildMovement, getMarketValue } from '../money';

interface EntryInput {
  account: MoneyAccount;
  /** Ignored for other income. */
  categoryId: string | null;
  currency: string;
  /** Includes VAT. */
  total: number;
  vatRate: string;
  /** Null means today. */
  businessDate: IsoDate | null;
  /** Defaults to the rate of `businessDate`. */
  exchangeRate?: ExchangeRate | null;
  externalNumber?: string;
  note: string;
}

export async function buildEntryFields(
  context: ServiceContext,
  type: ExpenseEntryType,
  fields: EntryInput,
): Promise<DocumentFields<ExpenseEntryType>> {
  const { db } = context;
  const { account, businessDate, categoryId, currency, total, vatRate, externalNumber = '', note } = fields;
  const isExpense = type === 'expense';
  const category = isExpense && categoryId !== null ? await getMasterRecord(db, 'expenseCategory', categoryId) : null;
  const vat = calculateIncludedVat(total, vatRate);
  const net = total - vat;
  const enteredRate = currency === (await getShopSettings(db)).baseCurrency ? null : fields.exchangeRate;
  const exchangeRate = enteredRate ?? (await getRateOnDate(context, currency, businessDate));
  const baseTotal = await getMarketValue(db, { currency, amount: total }, exchangeRate);
  const direction = isExpense ? 'out' : 'in';
  const [baseNet = 0, baseVat = 0] = distributeAmount(baseTotal, [net, vat]);
  return {
    businessDate,
    category: category && { id: category.id, name: category.name },
    movement: await buildMovement(
      db,
      account,
      { currency, amount: applyDirection(direction, total) },
      applyDirection(direction, baseTotal),
    ),
    exchangeRate,
    vatRate,
    net,
    vat,
    baseNet,
    baseVat,
    externalNumber,
    note,
  };
}
