import { orderBy, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { loadDocuments, loadDocumentsByIds, type Db } from '../../../database';
import { addCalendarDays, getToday, type IsoDate, type MoneyAccount } from '../../../domain';
import { buildIdenticalCopyKey } from '../../documents';
import {
  CASH_COUNT_TYPES,
  getDocument,
  getMasterRecord,
  listRegisterCounts,
  requireOpenPeriod,
  restateCashCounts,
  type MoneyCount,
} from '../../framework';
import { buildMovement } from '../../money';
import { calculateCountDrift } from '../cashCountDrift';
import { toReviewDocument, type ReviewDocument } from '../reviewDocument';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface OutdatedCashCount extends KeyedEntry {
  count: ReviewDocument;
  businessDate: IsoDate;
  account: Pick<MoneyAccount, 'id' | 'type' | 'name'>;
  currency: string;
  /** The register's books less its drawer. */
  drift: number;
}

/** Bounds what the list reads. It is longer than a device stays offline. */
const MAX_COUNT_AGE_DAYS = 90;
const MAX_EARLIER_COUNTS = 100;

function selectCounts(db: Db, from: IsoDate) {
  return db
    .selectFrom('documents')
    .where('type', 'in', CASH_COUNT_TYPES)
    .where('businessDate', '>=', from)
    .where('status', '=', sql.lit('effective'));
}

function getBookKey({ accountId, currency }: MoneyCount): string {
  return `${accountId}:${currency}`;
}

/** Of each register and currency. A count that knew of a change has settled it, so only the last can be outdated. */
async function listLastCounts(db: Db, from: IsoDate): Promise<MoneyCount[]> {
  const rows = await selectCounts(db, from)
    // Beside `max`, SQLite takes `id` from the row that has the maximum.
    .select(({ fn }) => ['id', fn.max('hlc').as('hlc')])
    .groupBy(['type', 'deviceId', 'currency', 'title'])
    .execute();
  const documents = await loadDocumentsByIds(
    db,
    rows.map(({ id }) => id),
    CASH_COUNT_TYPES,
  );
  return uniqBy(orderBy(documents, ['hlc'], ['desc']).flatMap(listRegisterCounts), getBookKey);
}

/** The count that followed the change: an offline till can have closed and opened its shift several times since. */
async function findFirstDriftedCount(db: Db, from: IsoDate, lastCount: MoneyCount, drift: number): Promise<MoneyCount> {
  const query = selectCounts(db, from)
    .where('hlc', '<', lastCount.document.hlc)
    .orderBy('hlc', 'desc')
    .limit(sql.lit(MAX_EARLIER_COUNTS));
  let firstCount = lastCount;
  for (const count of (await loadDocuments(query, CASH_COUNT_TYPES)).flatMap(listRegisterCounts)) {
    if (getBookKey(count) !== getBookKey(lastCount)) continue;
    if ((await calculateCountDrift(db, count)) !== drift) break;
    firstCount = count;
  }
  return firstCount;
}

/** One device counted a register while another voided, corrected or posted cash of it from before that count. */
export const outdatedCashCount: ReviewKind<OutdatedCashCount> = {
  needsSeveralDevices: true,
  async listEntries({ db, platform }) {
    const from = addCalendarDays(getToday(platform.clock), -MAX_COUNT_AGE_DAYS);
    const entries: OutdatedCashCount[] = [];
    for (const lastCount of await listLastCounts(db, from)) {
      const drift = await calculateCountDrift(db, lastCount);
      if (drift === 0) continue;
      const count = await findFirstDriftedCount(db, from, lastCount, drift);
      const { document, currency } = count;
      const { id, type, name } = await getMasterRecord(db, 'moneyAccount', count.accountId);
      entries.push({
        key: `${document.id}:${currency}:${drift}`,
        count: toReviewDocument(document),
        businessDate: document.businessDate,
        account: { id, type, name },
        currency,
        drift,
      });
    }
    return entries;
  },
  async repairEntry(context, { key, count, currency, drift, ...entry }) {
    const { db } = context;
    const { businessDate, hlc } = (await getDocument(db, count.id)).document;
    await requireOpenPeriod(db, businessDate);
    const account = await getMasterRecord(db, 'moneyAccount', entry.account.id);
    const movement = await buildMovement(db, account, { currency, amount: drift });
    const deduplicationKey = await buildIdenticalCopyKey(db, 'cashCountAdjustment', key);
    await restateCashCounts(context, count, [{ movement, time: { businessDate, hlc: hlc - 1 } }], deduplicationKey);
  },
};
