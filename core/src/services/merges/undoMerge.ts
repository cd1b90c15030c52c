import { mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { loadEffectiveMerges, loadRecordMerges, type Db } from '../../database';
import {
  BusinessRuleError,
  idSchema,
  MERGE_TYPES,
  separateUnits,
  toDocumentReference,
  type AccessRule,
  type DocumentOf,
  type IsoDate,
  type ItemMerge,
  type MergeDocument,
} from '../../domain';
import { reallocateCredit } from '../debts';
import {
  buildAuditSubject,
  defineDryRun,
  definePostingCommand,
  defineQuery,
  getDocument,
  getKeptId,
  getKeptRecord,
  getMasterRecord,
  postDocument,
  requireOpenPeriod,
  requirePermission,
  saveMasterRecord,
  saveMasterRecords,
  writeAuditEvent,
  type CommandContext,
} from '../framework';
import {
  buildItemFigures,
  loadItemBalance,
  loadPartyFigures,
  type ItemFigures,
  type PartyFigures,
} from './recordFigures';

export const MERGE_PERMISSIONS = { partyMerge: 'parties.manage', itemMerge: 'items.manage' } as const;
const UNDO_MERGE: AccessRule = Object.values(MERGE_PERMISSIONS);

/** The one record before, and the records after. */
export interface UndoPreview {
  before: PartyFigures | ItemFigures;
  after: (PartyFigures | ItemFigures)[];
}

export interface MergedRecord {
  id: string;
  name: string;
  /** The merge document. */
  documentId: string;
  businessDate: IsoDate;
}

async function getEffectiveMerge(context: CommandContext, mergeId: string): Promise<MergeDocument> {
  const { document, status } = await getDocument(context.db, mergeId, MERGE_TYPES);
  requirePermission(context.user, MERGE_PERMISSIONS[document.type]);
  if (status !== 'effective') throw new BusinessRuleError('mergeAlreadyUndone');
  return document;
}

function getPairKey({ source, target }: MergeDocument): string {
  return [source.id, target.id].sort().join();
}

async function removeCopiedFields(
  context: CommandContext,
  merge: DocumentOf<'partyMerge'>,
  holderId: string,
): Promise<void> {
  const party = await getMasterRecord(context.db, 'party', holderId);
  const unchangedFields = pickBy(merge.copiedFields, (value, field) => party[field] === value);
  await saveMasterRecord(context, 'party', { ...party, ...mapValues(unchangedFields, () => '') });
}

async function returnBarcodes(context: CommandContext, merge: ItemMerge, holderId: string): Promise<void> {
  const source = await getMasterRecord(context.db, 'item', merge.source.id);
  const holder = await getMasterRecord(context.db, 'item', holderId);
  const { sourceUnits, targetUnits } = separateUnits(source, holder, merge);
  await saveMasterRecords(context, 'item', [
    { ...source, units: sourceUnits },
    { ...holder, units: targetUnits },
  ]);
}

/** Voids `merge`, and any that another offline device posted for the same two records. `id` is that of its void. */
async function writeUndo(context: CommandContext, merge: MergeDocument, id?: string): Promise<void> {
  const { db } = context;
  const keptId = await getKeptId(db, merge.target.id);
  const copies = (await loadEffectiveMerges(db)).filter((other) => getPairKey(other) === getPairKey(merge));
  for (const copy of copies) {
    // Separating two items changes the cost of their sales since the merge.
    if (copy.type === 'itemMerge') await requireOpenPeriod(db, copy.businessDate);
    const fields = { target: toDocumentReference(copy), reason: '', isPrivate: false };
    await postDocument(context, 'void', { ...fields, id: copy.id === merge.id ? id : undefined });
    await writeAuditEvent(context, { ...buildAuditSubject(copy), event: 'void', details: { reason: '' } });
    // A later merge has passed on what the target gained.
    const holderId = keptId === copy.source.id ? copy.target.id : keptId;
    if (copy.type === 'itemMerge') await returnBarcodes(context, copy, holderId);
    else await removeCopiedFields(context, copy, holderId);
  }
  if (merge.type === 'partyMerge') {
    for (const party of [merge.source, merge.target])
      await reallocateCredit(context, await getKeptId(db, party.id), merge);
  }
}

/** Separates the two records again. Each takes back the documents that name it. */
export const undoMerge = definePostingCommand({
  documentType: 'void',
  permission: UNDO_MERGE,
  inputSchema: z.object({ id: idSchema, mergeId: idSchema }),
  async run(context, { id, mergeId }) {
    await writeUndo(context, await getEffectiveMerge(context, mergeId), id);
    return (await getDocument(context.db, id, ['void'])).document;
  },
});

async function loadFigures(
  { user }: CommandContext,
  db: Db,
  merge: MergeDocument,
  id: string,
): Promise<PartyFigures | ItemFigures> {
  if (merge.type === 'partyMerge') return loadPartyFigures(db, await getKeptRecord(db, 'party', id));
  const item = await getKeptRecord(db, 'item', id);
  return buildItemFigures(user, item, await loadItemBalance(db, item.id));
}

/** What `undoMerge` would change. */
export const previewUndoMerge = defineDryRun({
  permission: UNDO_MERGE,
  inputSchema: idSchema,
  async run(context, mergeId, committedDb): Promise<UndoPreview> {
    const merge = await getEffectiveMerge(context, mergeId);
    await writeUndo(context, merge);
    return {
      before: await loadFigures(context, committedDb, merge, merge.target.id),
      after: [
        await loadFigures(context, context.db, merge, merge.target.id),
        await loadFigures(context, context.db, merge, merge.source.id),
      ],
    };
  },
});

/** The records that were merged into the party or item `recordId`, oldest merge first. */
export const listMergedRecords = defineQuery({
  permission: UNDO_MERGE,
  async run({ db }, recordId: string): Promise<MergedRecord[]> {
    const records: MergedRecord[] = [];
    for (const { sourceId, recordKind, documentId, businessDate } of await loadRecordMerges(db, [recordId])) {
      const { name } = await getMasterRecord(db, recordKind, sourceId);
      records.push({ id: sourceId, name, documentId, businessDate });
    }
    return records;
  },
});
