import type { Language } from '@retail/common/api';
import { groupBy, uniq } from 'es-toolkit';
import { getToday, hasPermission, toMajorUnits, type Party } from '../../domain';
import { getTranslator } from '../../formats/i18n';
import { createTableWriter, type ExportRow, type Field, type TableDestination } from '../../formats/spreadsheets';
import { getStatementAccessRule, listDatedBalances, type DatedBalance } from '../debts';
import { loadMasterRecords, type RecordLookup, type ServiceContext } from '../framework';
import { visitRecordPages } from './records';

const FIELDS: Field[] = [
  'name',
  'type',
  'phone',
  'debit',
  'credit',
  'currency',
  'balanceDate',
  'defaultCurrency',
  'creditLimit',
  'paymentTermDays',
  'priceTier',
  'address',
  'taxNumber',
  'note',
  'id',
];

function buildPartyRows(
  party: Party,
  balances: readonly DatedBalance[],
  getCurrency: RecordLookup<'currency'>,
  language: Language,
): ExportRow[] {
  const t = getTranslator(language, 'spreadsheetText');
  const { id, name, phone, address, taxNumber, note, creditLimit, paymentTermDays } = party;
  const [firstBalanceRow, ...otherBalanceRows] = balances.map(({ amount, currency, itemDate }): ExportRow => ({
    [amount > 0 ? 'debit' : 'credit']: { decimal: toMajorUnits(Math.abs(amount), getCurrency(currency)) },
    currency,
    balanceDate: { date: itemDate },
  }));
  const firstRow: ExportRow = {
    ...firstBalanceRow,
    phone,
    address,
    taxNumber,
    note,
    type: t(`choices.${party.type}`),
    priceTier: t(`choices.${party.priceTier}`),
    defaultCurrency: party.currency,
    creditLimit: creditLimit === null ? null : { decimal: toMajorUnits(creditLimit, getCurrency(party.currency)) },
    paymentTermDays: paymentTermDays === undefined ? null : { decimal: String(paymentTermDays) },
  };
  return [firstRow, ...otherBalanceRows].map((row) => ({ ...row, id, name }));
}

export async function writePartyTable(context: ServiceContext, destination: TableDestination): Promise<void> {
  // A balance is split by date, so that it keeps its aging in the shop that imports it.
  const balances = await listDatedBalances(context.db, getToday(context.platform.clock));
  const balancesByParty = groupBy(balances, ({ partyId }) => partyId);
  const balanceCurrencies = uniq(balances.map(({ currency }) => currency));
  const writer = createTableWriter({ kind: 'parties', fields: FIELDS }, destination);
  await visitRecordPages(context.db, 'party', async (parties) => {
    const getCurrency = await loadMasterRecords(
      context.db,
      'currency',
      uniq([...balanceCurrencies, ...parties.map(({ currency }) => currency)]),
    );
    const rows = parties.flatMap((party) => {
      const visibleBalances = hasPermission(context.user, getStatementAccessRule(party))
        ? balancesByParty[party.id]
        : [];
      return buildPartyRows(party, visibleBalances ?? [], getCurrency, destination.language);
    });
    await writer.writeRows(rows);
  });
  await writer.finishFile();
}
