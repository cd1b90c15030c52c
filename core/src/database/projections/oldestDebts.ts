import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { IsoDate } from '../../domain';
import type { Db } from '../queryBuilder';
import { replaceRows, selectRows } from '../rowBatches';
import type { Tables } from '../tables';

type DebtKey = Omit<Tables['oldest_debts'], 'dueDate'>;

/** The earliest due date in `open_items`, and the one in `oldest_debts`. Each is null if there is no row. */
type OldestDueDates = DebtKey & { dueDate: IsoDate | null; storedDueDate: IsoDate | null };

async function loadOldestDueDates(db: Db, keys: readonly DebtKey[]): Promise<OldestDueDates[]> {
  // Without the hint, SQLite reads all of the party's items through the primary key.
  const { rows } = await sql<OldestDueDates>`
    SELECT partyId, currency, sign, (
      SELECT min(dueDate) FROM open_items INDEXED BY open_items_by_due_date
      WHERE (partyId, currency, sign(amount)) = (debt.partyId, debt.currency, debt.sign)
    ) AS dueDate, stored.dueDate AS storedDueDate
    FROM ${selectRows(keys)} AS debt LEFT JOIN oldest_debts AS stored USING (partyId, currency, sign)`.execute(db);
  return rows;
}

/** Updates `oldest_debts` after `changedItems` were added to or removed from `open_items`. */
export async function updateOldestDebts(db: Db, changedItems: readonly Tables['open_items'][]): Promise<void> {
  const keys = changedItems
    .filter(({ amount }) => amount !== 0)
    .map(({ partyId, currency, amount }): DebtKey => ({ partyId, currency, sign: amount > 0 ? 1 : -1 }));
  if (keys.length === 0) return;
  const debts = await loadOldestDueDates(
    db,
    uniqBy(keys, (key) => Object.values(key).join('\0')),
  );

  const rows: Tables['oldest_debts'][] = [];
  for (const { dueDate, storedDueDate, ...key } of debts) {
    if (dueDate === storedDueDate) continue;
    if (dueDate !== null) rows.push({ ...key, dueDate });
    else
      await db
        .deleteFrom('oldest_debts')
        .where((builder) => builder.and(key))
        .execute();
  }
  await replaceRows(db, 'oldest_debts', rows);
}
