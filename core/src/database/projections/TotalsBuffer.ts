import { isPartyAccount, type JournalLine, type MoveTime } from '../../domain';
import { insertRows } from '../insertRows';
import type { Db } from '../queryBuilder';
import type { TotalsTables } from '../tables';
import { TOTALS_TABLE_LAYOUTS, type TotalsTableLayout, type TotalsTableName } from './totalsTables';

/** 1 applies an effect and -1 removes it. */
export type Sign = 1 | -1;

type TotalsRow = Record<string, string | number>;

/** Collects changes to the totals tables and writes them with one statement per table. */
export class TotalsBuffer {
  private readonly changesByTable = new Map<TotalsTableName, Map<string, TotalsRow>>();

  addRow<Name extends TotalsTableName>(tableName: Name, sign: Sign, row: TotalsTables[Name]): void {
    const { keyColumns, sumColumns }: TotalsTableLayout = TOTALS_TABLE_LAYOUTS[tableName];
    const changes = this.changesByTable.get(tableName) ?? new Map<string, TotalsRow>();
    this.changesByTable.set(tableName, changes);

    const change = { ...row } as TotalsRow;
    const key = keyColumns.map((column) => change[column]).join('\0');
    const previous = changes.get(key);
    for (const column of sumColumns) change[column] = Number(previous?.[column] ?? 0) + sign * Number(change[column]);
    changes.set(key, change);
  }

  /** Adds a journal line to the journal and to every total that derives from it. */
  addJournalLine(entry: MoveTime & { documentId: string }, sign: Sign, line: JournalLine): void {
    const { hlc, documentId } = entry;
    const { account, subledgerId, currency, amount, baseAmount, businessDate = entry.businessDate } = line;
    this.addRow('journal_lines', sign, {
      businessDate,
      hlc,
      documentId,
      account,
      subledgerId,
      currency,
      amount,
      baseAmount,
    });
    this.addRow('account_balances', sign, { account, subledgerId, currency, amount, baseAmount });
    this.addRow('daily_account_totals', sign, { businessDate, account, baseAmount });
    this.addRow('monthly_account_totals', sign, { month: businessDate.slice(0, 7), account, baseAmount });
    if (account === 'bank') {
      const bankEntry = { accountId: subledgerId, currency, businessDate, documentId, amount };
      this.addRow('uncleared_bank_entries', sign, bankEntry);
    }
    if (!isPartyAccount(account)) return;
    const { openItemId = documentId } = line;
    this.addRow('open_items', sign, {
      partyId: subledgerId,
      currency,
      documentId: openItemId,
      account,
      amount,
      baseAmount,
    });
    if (openItemId !== documentId)
      this.addRow('open_item_settlements', sign, { openItemId, documentId, amount, baseAmount });
  }

  async writeChanges(db: Db): Promise<void> {
    for (const [tableName, changes] of this.changesByTable) {
      const { sumColumns }: TotalsTableLayout = TOTALS_TABLE_LAYOUTS[tableName];
      const rows = [...changes.values()].filter((row) => sumColumns.some((column) => row[column] !== 0));
      const additions = sumColumns.map((column) => `${column} = ${column} + excluded.${column}`);
      await insertRows(db, tableName, rows, `ON CONFLICT DO UPDATE SET ${additions.join(', ')}`);
    }
  }
}
