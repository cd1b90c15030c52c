import Big from 'big.js';
import { pickBy } from 'es-toolkit';
import { sql } from 'kysely';
import {
  checkAmountLimit,
  convertAmount,
  hasPermission,
  parseAmount,
  PARTY_LEDGER_TYPES,
  toMajorUnits,
  type Currency,
  type IsoDate,
  type Party,
} from '../../domain';
import { toSqlList, type Db } from '../../database';
import { listPartyKeys, type Field, type PartyRow } from '../../formats/spreadsheets';
import { buildOpeningBalanceFields, getOpeningDebtDate, reallocatePartyCredit } from '../debts';
import { buildIdenticalCopyKey } from '../documents';
import {
  createId,
  getBaseCurrency,
  listMasterRecords,
  fixCurrencyDecimals,
  saveMasterRecords,
  writeDocument,
  type CommandContext,
  type MasterFields,
} from '../framework';
import {
  checkCell,
  findFirstValue,
  getRowCurrency,
  RowRefusal,
  summarizeChange,
  type ChangeSummary,
  type ImportEntry,
  type Importer,
  type ImportNotice,
} from './importer';
import { findRecords, mergeText } from './records';

interface PartyImportContext {
  baseCurrency: Currency;
  currencies: Currency[];
  partyById: Map<string, Party>;
  partyIdsWithHistory: Set<string>;
  canPostBalances: boolean;
}

interface OpeningBalance {
  /** Positive when the party owes the shop. */
  amount: number;
  currency: Currency;
  /** The date from which the debt ages. */
  originalDate: IsoDate | null;
  /** The date from which the debt is in the books. */
  debtDate: IsoDate | null;
}

interface PartyChange {
  party: MasterFields<'party'>;
  balances: OpeningBalance[];
  summary: ChangeSummary;
}

/** The column under which the preview reports a change of each key. An import skips a party with no such change. */
const FIELD_BY_PARTY_KEY: Record<Exclude<keyof MasterFields<'party'>, 'id' | 'isDeleted'>, Field> = {
  name: 'name',
  type: 'type',
  phone: 'phone',
  address: 'address',
  taxNumber: 'taxNumber',
  currency: 'currency',
  creditLimit: 'creditLimit',
  paymentTermDays: 'paymentTermDays',
  priceTier: 'priceTier',
  note: 'note',
};

function mergeParty(
  { id, rows }: ImportEntry<PartyRow>,
  previous: Party | undefined,
  importContext: PartyImportContext,
): MasterFields<'party'> {
  const [firstRow] = rows;
  const type = findFirstValue(rows, 'type') ?? previous?.type;
  if (!type) throw new RowRefusal(firstRow, 'type', 'cellRequired');
  const previousCurrency = getRowCurrency(
    importContext.currencies,
    previous?.currency ?? firstRow.currency ?? importContext.baseCurrency.id,
    firstRow,
  );
  const currency = getRowCurrency(
    importContext.currencies,
    findFirstValue(rows, 'defaultCurrency') ?? previousCurrency.id,
    firstRow,
  );
  const limit = findFirstValue(rows, 'creditLimit');
  const previousLimit = previous?.creditLimit && convertAmount(previous.creditLimit, previousCurrency, currency);
  const mergeField = (field: 'name' | 'phone' | 'address' | 'taxNumber' | 'note'): string =>
    mergeText(previous?.[field], findFirstValue(rows, field));
  return {
    id,
    // A supplier who appears in a list of customers stays a supplier too.
    type: previous && previous.type !== type ? 'both' : type,
    currency: currency.id,
    creditLimit: limit
      ? checkCell(firstRow, 'creditLimit', () => parseAmount(limit, currency))
      : (previousLimit ?? null),
    paymentTermDays: findFirstValue(rows, 'paymentTermDays') ?? previous?.paymentTermDays,
    priceTier: findFirstValue(rows, 'priceTier') ?? previous?.priceTier ?? 'retail',
    name: mergeField('name'),
    // Spreadsheet programs drop a number's leading zero or plus sign, so a suffix of the stored `phone` is no change.
    phone: previous?.phone.endsWith(mergeField('phone')) ? previous.phone : mergeField('phone'),
    address: mergeField('address'),
    taxNumber: mergeField('taxNumber'),
    note: mergeField('note'),
  };
}

function parseBalance(row: PartyRow, defaultCurrency: string, importContext: PartyImportContext): OpeningBalance {
  const currency = getRowCurrency(importContext.currencies, row.currency ?? defaultCurrency, row);
  return checkCell(row, row.balanceField, () => {
    const amount = parseAmount(row.balance, currency);
    checkAmountLimit(convertAmount(amount, currency, importContext.baseCurrency));
    return { amount, currency, originalDate: row.dueDate ?? row.balanceDate, debtDate: row.balanceDate ?? row.dueDate };
  });
}

/** A party with documents gets no opening balance, because those documents may already include the file's balance. */
function findBalanceNotice(partyId: string, importContext: PartyImportContext): ImportNotice | null {
  if (importContext.partyIdsWithHistory.has(partyId)) return 'balanceHasHistory';
  return importContext.canPostBalances ? null : 'openingNotPermitted';
}

function buildPartyChange(entry: ImportEntry<PartyRow>, importContext: PartyImportContext): PartyChange {
  const previous = importContext.partyById.get(entry.id);
  const party = mergeParty(entry, previous, importContext);
  const defaultCurrency = findFirstValue(entry.rows, 'defaultCurrency') ?? importContext.baseCurrency.id;
  const fileBalances = entry.rows
    .filter((row) => !new Big(row.balance).eq(0))
    .map((row) => parseBalance(row, defaultCurrency, importContext));
  const notice = fileBalances.length > 0 ? findBalanceNotice(entry.id, importContext) : null;
  const balances = notice ? [] : fileBalances;
  const changedFields = Object.values(pickBy(FIELD_BY_PARTY_KEY, (_field, key) => previous?.[key] !== party[key]));
  const summary = {
    ...summarizeChange(entry, previous, balances.length > 0 ? [...changedFields, 'balance'] : changedFields),
    notice,
    openingBalances: balances.map(({ amount, currency }) => ({ amount, currency: currency.id })),
  };
  return { party, balances, summary };
}

/** Does not use `postDocument`, which would ask about the date of each row. */
async function writeOpeningBalance(
  context: CommandContext,
  partyId: string,
  { amount, currency, originalDate, debtDate }: OpeningBalance,
): Promise<void> {
  const fields = await buildOpeningBalanceFields(context, {
    id: createId(context.platform),
    partyId,
    direction: amount > 0 ? 'in' : 'out',
    amount: toMajorUnits(Math.abs(amount), currency),
    currency: currency.id,
    originalDate,
    exchangeRate: null,
    businessDate: await getOpeningDebtDate(context, debtDate),
    note: '',
  });
  const figures = [partyId, amount, currency.id, originalDate];
  const deduplicationKey = await buildIdenticalCopyKey(context.db, 'openingBalance', figures);
  await reallocatePartyCredit(context, await writeDocument(context, 'openingBalance', { ...fields, deduplicationKey }));
}

async function writePartyChanges(context: CommandContext, changes: PartyChange[]): Promise<void> {
  await saveMasterRecords(
    context,
    'party',
    changes.map(({ party }) => party),
  );
  await fixCurrencyDecimals(
    context,
    changes.flatMap(({ party }) => (party.creditLimit ? [party.currency] : [])),
  );
  for (const { party, balances } of changes) {
    for (const balance of balances) await writeOpeningBalance(context, party.id, balance);
  }
}

async function loadIdsWithHistory(db: Db, partyIds: readonly string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('parties')
    .select('id')
    .where('id', 'in', toSqlList(partyIds))
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom('documents')
          .select('documents.id')
          .whereRef('partyId', '=', 'parties.id')
          .where('status', '=', sql.lit('effective'))
          .where('documents.type', 'in', PARTY_LEDGER_TYPES),
      ),
    )
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export const partyImporter: Importer<PartyRow, 'party', PartyChange> = {
  recordKind: 'party',
  listKeys: (party) => listPartyKeys(party).map(({ value }) => value),
  hasConflictingKeys: (party, rows) => listPartyKeys(party).length > 0 && rows.flatMap(listPartyKeys).length > 0,
  async prepareBatch({ db, user }, entries) {
    const partyIds = entries.map(({ id }) => id);
    const importContext = {
      baseCurrency: await getBaseCurrency(db),
      currencies: await listMasterRecords(db, 'currency'),
      partyById: await findRecords(db, 'party', partyIds),
      partyIdsWithHistory: await loadIdsWithHistory(db, partyIds),
      canPostBalances: hasPermission(user, 'accounts.manage'),
    };
    return { buildChange: (entry) => buildPartyChange(entry, importContext), writeChanges: writePartyChanges };
  },
};
