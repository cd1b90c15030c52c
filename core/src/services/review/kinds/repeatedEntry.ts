import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { SUBJECT_PREFIXES, type Db } from '../../../database';
import { addCalendarDays, buildOpeningLineKey, getDocumentTraits } from '../../../domain';
import { getDocument } from '../../framework';
import { replaceWithCopy, voidForRepair, type RepairContext } from '../repairs';
import { toReviewDocument, type ReviewDocument } from '../reviewDocument';
import type { KeyedEntry, ReviewKind } from '../reviewKind';
import { loadEventRows, type EventRow } from '../sharedSubjects';

interface RepeatedEntry extends KeyedEntry {
  /** The earlier document, which stays. */
  original: ReviewDocument;
  repeat: ReviewDocument;
  /** `repeat`, and the other opening entries that its device repeated with the same figures. */
  repeatIds: string[];
}

/** `row` records the same event as the earlier `original` of another device. */
interface Repeat {
  row: EventRow;
  original: EventRow;
}

/** A supplier can restart their numbering, so an equal number after this long is another invoice. */
const MAX_NUMBER_REPEAT_DAYS = 90;

function canBeSameEvent(row: EventRow, other: EventRow): boolean {
  if (row.originDeviceId === other.originDeviceId) return false;
  if (row.externalNumber === null || other.externalNumber === null) return true;
  return (
    row.externalNumber.toLowerCase() === other.externalNumber.toLowerCase() &&
    row.businessDate <= addCalendarDays(other.businessDate, MAX_NUMBER_REPEAT_DAYS) &&
    other.businessDate <= addCalendarDays(row.businessDate, MAX_NUMBER_REPEAT_DAYS)
  );
}

/** Each original accounts for one repeat of each device, so a party's three opening debts pair up with three. */
function listRepeatsOfEvent(rows: readonly EventRow[]): Repeat[] {
  const originals: EventRow[] = [];
  const repeats: Repeat[] = [];
  for (const row of sortBy(rows, ['hlc', 'id'])) {
    const pairedRows = repeats.filter((repeat) => repeat.row.originDeviceId === row.originDeviceId);
    const candidates = originals.filter(
      (other) => canBeSameEvent(row, other) && !pairedRows.some(({ original }) => original === other),
    );
    const deviceTotals = rows.filter((other) => other.originDeviceId === row.originDeviceId).map(({ total }) => total);
    const original =
      candidates.find(({ total }) => total === row.total) ??
      candidates.find(({ total }) => !deviceTotals.includes(total));
    if (original) repeats.push({ row, original });
    else originals.push(row);
  }
  return repeats;
}

/** A document occurs once for each event that it repeats, as an opening stock does for each of its lines. */
async function listRepeats(db: Db): Promise<Repeat[]> {
  return Object.values(groupBy(await loadEventRows(db), ({ subject }) => subject)).flatMap(listRepeatsOfEvent);
}

/** The documents of an opening file that was imported twice share one entry. */
function getGroupKey({ row, original }: Repeat): string {
  const isBulkEntry = getDocumentTraits(row.type).isOpeningEntry && row.total === original.total;
  return isBulkEntry ? `${row.type}:${row.originDeviceId}` : row.id;
}

/** Keeps the lines of an opening stock that no other device has entered. */
async function removeRepeat(context: RepairContext, documentId: string, repeats: readonly Repeat[]): Promise<void> {
  const { document } = await getDocument(context.db, documentId);
  if (document.type !== 'openingStock') return voidForRepair(context, documentId);
  const subjects = new Set(repeats.map(({ row }) => row.subject));
  const lines = document.lines.filter(
    (line) => !subjects.has(SUBJECT_PREFIXES.event + buildOpeningLineKey(document.warehouseId, line)),
  );
  return lines.length === 0
    ? voidForRepair(context, documentId)
    : replaceWithCopy(context, documentId, { ...document, lines });
}

/** Two devices entered the same thing: a quote's sale, a supplier's invoice, a cheque, or an opening balance or stock. */
export const repeatedEntry: ReviewKind<RepeatedEntry> = {
  needsSeveralDevices: true,
  async listEntries({ db }, limit) {
    const repeats = uniqBy(await listRepeats(db), ({ row }) => row.id);
    const sortedRepeats = sortBy(repeats, [({ row }) => row.hlc, ({ row }) => row.id]);
    const entries: RepeatedEntry[] = [];
    for (const group of Object.values(groupBy(sortedRepeats, getGroupKey)).slice(0, limit)) {
      const last = group.at(-1);
      if (!last) continue;
      entries.push({
        key: last.row.id,
        original: toReviewDocument((await getDocument(db, last.original.id)).document),
        repeat: toReviewDocument((await getDocument(db, last.row.id)).document),
        repeatIds: group.map(({ row }) => row.id),
      });
    }
    return entries;
  },
  async repairEntry(context, { repeatIds }) {
    const repeatsById = groupBy(await listRepeats(context.db), ({ row }) => row.id);
    for (const id of repeatIds) await removeRepeat(context, id, repeatsById[id] ?? []);
  },
};
