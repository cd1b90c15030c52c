import { normalizeSearchText } from '@retail/common/text';
import Big from 'big.js';
import { mapValues } from 'es-toolkit';
import {
  BusinessRuleError,
  partyTypeSchema,
  paymentTermField,
  priceTierSchema,
  type IsoDate,
  type PartyType,
  type PriceTier,
} from '../../domain';
import type { JobControl } from '../../platform';
import { parseCode, parseCurrency, parseNote, parseText } from './cellValues';
import type { RecordKey, RecordRow } from './groupRows';
import { findFieldElement, isHeaderOneOf } from './headers';
import { CUSTOMER_HEADERS, SUPPLIER_HEADERS } from './headerSynonyms';
import { readTable, type TableContent } from './readTable';
import type { RowReader } from './RowReader';
import type { Cell, Sheet } from './sheet';
import { BALANCE_SIDES, locateTable, type ReadOptions, type TableLayout } from './table';

/** Null is a blank cell or a missing column. */
interface PartyValues {
  type: PartyType | null;
  phone: string | null;
  address: string | null;
  taxNumber: string | null;
  /** A signed decimal in `currency`, positive when the party owes the shop. */
  balance: string;
  balanceField: 'balance' | 'debit' | 'credit';
  currency: string | null;
  balanceDate: IsoDate | null;
  dueDate: IsoDate | null;
  defaultCurrency: string | null;
  creditLimit: string | null;
  paymentTermDays: number | null;
  priceTier: PriceTier | null;
  note: string | null;
}
export type PartyRow = PartyValues & RecordRow;

export interface PartyReadOptions extends ReadOptions {
  /** The type of the rows that do not name one. */
  partyType?: PartyType;
}

const PARTY_ATTRIBUTES = [
  'type',
  'address',
  'taxNumber',
  'defaultCurrency',
  'creditLimit',
  'paymentTermDays',
  'priceTier',
] as const;
/** Phones are compared by this many final digits, which ignores a country code or a lost leading zero. */
const COMPARED_PHONE_DIGIT_COUNT = 8;

/** Relatives share a phone, so it identifies a party only together with the name. */
export function listPartyKeys({ name, phone }: Pick<PartyRow, 'name' | 'phone'>): RecordKey[] {
  const digits = phone?.replace(/\D/g, '').slice(-COMPARED_PHONE_DIGIT_COUNT);
  return digits ? [{ field: 'phone', value: `${normalizeSearchText(name)}|${digits}` }] : [];
}

function findHeaderPartyType({ columns, mapping }: TableLayout): PartyType | null {
  const header = findFieldElement(columns, mapping, 'name')?.header ?? '';
  if (isHeaderOneOf(header, CUSTOMER_HEADERS)) return 'customer';
  return isHeaderOneOf(header, SUPPLIER_HEADERS) ? 'supplier' : null;
}

function parsePaymentTermDays({ text }: Cell): number {
  const result = paymentTermField.safeParse(text);
  if (!result.success) throw new BusinessRuleError('invalidPaymentTerm');
  return result.data;
}

function readBalance(
  reader: RowReader,
  type: PartyType | null,
  options: ReadOptions,
): Pick<PartyValues, 'balance' | 'balanceField' | 'currency'> {
  const amounts = {
    balance: reader.readSignedNumber('balance'),
    debit: reader.readNumber('debit'),
    credit: reader.readNumber('credit'),
  };
  const currency = reader.requireEqualValues('cellCurrencyDiffers', {
    currency: reader.readValue('currency', parseCurrency),
    ...mapValues(amounts, (amount) => amount?.currency),
  });
  const difference = new Big(amounts.debit?.value ?? 0).minus(amounts.credit?.value ?? 0);
  const balance = new Big(amounts.balance?.value ?? difference);
  // If `debit` less `credit` equals `balance` apart from its sign, they give the sign. Otherwise they are one period's
  // turnover, and only `balance` is used.
  if (balance.abs().eq(difference.abs()))
    return { balance: difference.toFixed(), balanceField: difference.lt(0) ? 'credit' : 'debit', currency };

  // The sign of a supplier's balance is ambiguous: a payable is positive in a supplier list and negative in a ledger.
  const side =
    type === 'supplier'
      ? BALANCE_SIDES.find((candidate) => options.conventions?.balance?.includes(candidate))
      : 'debit';
  if (!side && !balance.eq(0)) reader.addError('balance', 'rowBalanceAmbiguous');
  return { balance: balance.times(side === 'credit' ? -1 : 1).toFixed(), balanceField: 'balance', currency };
}

export async function readPartyTable(
  sheets: readonly Sheet[],
  options: PartyReadOptions = {},
  control: JobControl = {},
): Promise<TableContent<PartyRow>> {
  const table = await locateTable(sheets, 'parties', options);
  const defaultType = options.partyType ?? findHeaderPartyType(table);

  function readPartyValues(reader: RowReader): PartyValues {
    const type = reader.readChoice('type', partyTypeSchema.options) ?? defaultType;
    const creditLimit = reader.readNumber('creditLimit');
    return {
      type,
      phone: reader.readValue('phone', parseCode),
      address: reader.readValue('address', parseText),
      taxNumber: reader.readValue('taxNumber', parseCode),
      ...readBalance(reader, type, options),
      balanceDate: reader.readDate('balanceDate'),
      dueDate: reader.readDate('dueDate'),
      defaultCurrency: reader.requireEqualValues('cellCurrencyDiffers', {
        defaultCurrency: reader.readValue('defaultCurrency', parseCurrency),
        creditLimit: creditLimit?.currency,
      }),
      creditLimit: creditLimit?.value ?? null,
      paymentTermDays: reader.readValue('paymentTermDays', parsePaymentTermDays),
      priceTier: reader.readChoice('priceTier', priceTierSchema.options),
      note: reader.readValue('note', parseNote),
    };
  }

  return readTable(table, options, control, {
    readValues: readPartyValues,
    // Two parties can share a name and a phone, so a row that has an `id` is matched by that alone.
    listKeys: (row) => (row.id === null ? listPartyKeys(row) : []),
    listAttributes: (row) => PARTY_ATTRIBUTES.map((field) => ({ field, value: row[field] })),
  });
}
