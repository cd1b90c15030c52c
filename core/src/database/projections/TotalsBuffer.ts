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
  private readonly changesByTable = new Map<TotalsTableName, Map<string, object>>();

  /** The buffer keeps and changes `row`. */
  addRow<Name extends TotalsTableName>(tableName: Name, sign: Sign, row: TotalsTables[Name]): void {
    const { keyColumns, sumColumns }: TotalsTableLayout = TOTALS_TABLE_LAYOUTS[tableName];
    const changes = this.changesByTable.get(tableName) ?? new Map<string, object>();
    this.changesByTable.set(tableName, changes);

    const change = row as unknown as TotalsRow;
    const key = keyColumns.map((column) => change[column]).join('\0');
    const previous = changes.get(key) as TotalsRow | undefined;
    for (const column of sumColumns) change[column] = Number(previous?.[column] ?? 0) + sign * Number(change[column]);
    changes.set(key, change);
  }

  /** Adds a journal line to the journal and to every total that derives from it. */
  addJournalLine(entry: MoveTime & { documentId: string }, sign: Sign, line: JournalLine): void {
    const { hlc, documentId } = entry;
    const { account, subledgerId, currency, amount, baseAmount, businessDate = entry.businessDate } = line;
    const row = { businessDate, hlc, documentId, account, subledgerId, currency, amount, baseAmount };
    this.addRow('journal_lines', sign, row);
    if (!isPartyAccount(account)) return;
    this.addRow('daily_party_totals', sign, { partyId: subledgerId, currency, businessDate, amount });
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
      this.addRow('open_item_settlements', sign, {
        openItemId,
        documentId,
        businessDate,
        partyId: subledgerId,
        currency,
        amount,
        baseAmount,
      });
  }

  private listChanges<Name extends TotalsTableName>(tableName: Name): TotalsTables[Name][] {
    const { sumColumns } = TOTALS_TABLE_LAYOUTS[tableName];
    const rows = [...(this.changesByTable.get(tableName)?.values() ?? [])] as TotalsTables[Name][];
    return rows.filter((row) => sumColumns.some((column) => row[column] !== 0));
  }

  private addAccountTotals(line: TotalsTables['journal_lines']): void {
    const { businessDate, documentId, account, subledgerId, currency, amount, baseAmount } = line;
    this.addRow('account_balances', 1, { account, subledgerId, currency, amount, baseAmount });
    this.addRow('daily_account_totals', 1, { businessDate, account, baseAmount });
    this.addRow('monthly_account_totals', 1, { month: businessDate.slice(0, 7), account, baseAmount });
    if (account === 'cashRegister' || account === 'bank')
      this.addRow('daily_money_totals', 1, { account, subledgerId, currency, businessDate, amount });
    if (account === 'bank')
      this.addRow('uncleared_bank_entries', 1, { accountId: subledgerId, currency, businessDate, documentId, amount });
  }

  /** Empties the buffer. */
  async writeChanges(db: Db): Promise<void> {
    // Merged lines are fewer: all stock moves of a document share two.
    for (const line of this.listChanges('journal_lines')) this.addAccountTotals(line);
    for (const tableName of this.changesByTable.keys()) {
      const { sumColumns }: TotalsTableLayout = TOTALS_TABLE_LAYOUTS[tableName];
      const additions = sumColumns.map((column) => `${column} = ${column} + excluded.${column}`);
      await insertRows(db, tableName, this.listChanges(tableName), `ON CONFLICT DO UPDATE SET ${additions.join(', ')}`);
    }
    this.changesByTable.clear();
  }
}
