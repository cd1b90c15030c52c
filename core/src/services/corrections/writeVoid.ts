import { maxBy } from 'es-toolkit';
import { loadCorrectionRows, type Db } from '../../database';
import {
  buildDocumentSummary,
  getDocumentEffects,
  getFirstVersionId,
  toDocumentReference,
  type CorrectionMark,
  type DocumentOf,
  type PostedDocument,
} from '../../domain';
import { writeOffExchangeResidues } from '../accounts';
import { reallocatePartyCredit } from '../debts';
import {
  findDocument,
  getMasterRecord,
  postDocument,
  type CommandContext,
  createId,
  type DocumentFields,
} from '../framework';
import { keepCostOfVoidedReceipts } from '../items';

async function buildMark(db: Db, original: PostedDocument, correctionId: string): Promise<CorrectionMark> {
  const firstVersionId = getFirstVersionId(original);
  const rows = await loadCorrectionRows(db, [firstVersionId]);
  const earlierRows = rows.filter((row) => row.firstVersionId === firstVersionId && !row.isOverruled);
  const earlierIds =
    maxBy(earlierRows, ({ path }) => path.length)
      ?.path.split('/')
      .slice(0, -1) ?? [];
  return { firstVersionId, path: [...earlierIds, correctionId] };
}

/** A document that moved no cash would have used the register of the device that posted its first version. */
async function findCashRegisterId(db: Db, original: PostedDocument): Promise<string> {
  const lines = getDocumentEffects(original.type).buildJournalLines?.(original) ?? [];
  const cashLine = lines.find(({ account }) => account === 'cashRegister');
  if (cashLine) return cashLine.subledgerId;
  const { deviceId } = (await findDocument(db, getFirstVersionId(original)))?.document ?? original;
  return (await getMasterRecord(db, 'device', deviceId)).cashRegisterId;
}

/** The context in which `original` is voided or replaced. Of two offline corrections, the lower `correctionId` counts. */
export async function startCorrection(
  context: CommandContext,
  original: PostedDocument,
  {
    correctionId = createId(context.platform),
    replacementId = null,
  }: { correctionId?: string; replacementId?: string | null } = {},
): Promise<CommandContext> {
  const mark = await buildMark(context.db, original, correctionId);
  const cashRegisterId = await findCashRegisterId(context.db, original);
  return { ...context, correction: { original, replacementId, mark, cashRegisterId } };
}

export function writeVoid(
  context: CommandContext,
  target: PostedDocument,
  fields: Pick<DocumentFields<'void'>, 'id' | 'reason' | 'stockCountAdjustments'>,
): Promise<DocumentOf<'void'>> {
  const isPrivate = buildDocumentSummary(target).isPrivate ?? false;
  return postDocument(context, 'void', { ...fields, target: toDocumentReference(target), isPrivate });
}

/** Posts the automatic entries that the absence of `voidedDocuments` calls for. */
export async function settleAfterVoids(
  context: CommandContext,
  voidedDocuments: readonly PostedDocument[],
  replacement?: PostedDocument,
): Promise<void> {
  for (const document of voidedDocuments) {
    await reallocatePartyCredit(context, document);
    await keepCostOfVoidedReceipts(context, document, replacement);
  }
  await writeOffExchangeResidues(context);
}
