import { differenceBy } from 'es-toolkit';
import type { Db } from '../../database';
import {
  BusinessRuleError,
  canRequestVoid,
  getDocumentEffects,
  getDocumentTraits,
  hasDocumentType,
  RETURN_TYPES,
  type AccessRule,
  type PostedDocument,
} from '../../domain';
import {
  getVisibleDocument,
  requireCashierShift,
  requireOpenPeriod,
  type ServiceContext,
  type StoredDocument,
} from '../framework';
import { restateDocument } from '../items';
import { isReplaced, loadCompanions, loadDependents, loadPostingGroup } from './relatedDocuments';

export const REQUEST_VOID: AccessRule = ['documents.void', 'sales.create'];

/** The dependents that follow a correction of their source, and so do not block it. */
const FOLLOWING_TYPES = [...RETURN_TYPES, 'transferReceipt'] as const;

/** A document that the user asks to void or correct. */
export interface VoidTarget extends StoredDocument {
  /** The other documents that are voided with it. */
  companions: PostedDocument[];
}

function refuseDependents([dependent]: readonly PostedDocument[]): void {
  if (dependent)
    throw new BusinessRuleError('voidBlockedByDocument', { documentId: dependent.id, number: dependent.number ?? '' });
}

async function requireRemovableEffects(context: ServiceContext, document: PostedDocument): Promise<void> {
  const effects = getDocumentEffects(document.type);
  // A count's lines take effect on the dates on which they were counted, which can precede the document's date.
  const countDates = effects.buildStockMoves?.(document).flatMap((move) => move.countedAt?.businessDate ?? []) ?? [];
  for (const date of new Set([document.businessDate, ...countDates])) await requireOpenPeriod(context.db, date);
  if (effects.buildJournalLines?.(document).some((line) => line.account === 'cashRegister'))
    await requireCashierShift(context);
}

async function getRequestedDocument(context: ServiceContext, documentId: string): Promise<StoredDocument> {
  const stored = await getVisibleDocument(context, documentId);
  if (!getDocumentTraits(stored.document.type).voidRule) throw new BusinessRuleError('notVoidable');
  if (!canRequestVoid(context.user, stored.document)) throw new BusinessRuleError('permissionDenied');
  return { ...stored, document: await restateDocument(context.db, stored.document) };
}

/** Throws unless the user can void `documentId`, together with everything that the same action posted. */
export async function getVoidableDocument(context: ServiceContext, documentId: string): Promise<VoidTarget> {
  const { document, status } = await getRequestedDocument(context, documentId);
  if (status === 'voided') throw new BusinessRuleError('alreadyVoided');
  if (status === 'duplicate') {
    const isKept = document.correction ?? getDocumentTraits(document.type).voidRule?.cancelsDuplicates;
    if (isKept) throw new BusinessRuleError('notVoidable');
    await requireRemovableEffects(context, document);
    return { document, status, companions: [] };
  }

  const group = await loadPostingGroup(context.db, document);
  for (const member of group) {
    await requireRemovableEffects(context, member);
    refuseDependents(differenceBy(await loadDependents(context.db, member), group, ({ id }) => id));
  }
  return { document, status, companions: group.slice(1) };
}

/** Throws unless the user can replace `documentId`. A voided document can be replaced once. */
export async function getCorrectableDocument(context: ServiceContext, documentId: string): Promise<VoidTarget> {
  const { db } = context;
  const { document, status } = await getRequestedDocument(context, documentId);
  if (status === 'duplicate') throw new BusinessRuleError('notCorrectable');
  if (status === 'voided') {
    if (await isReplaced(db, document)) throw new BusinessRuleError('alreadyCorrected');
    return { document, status, companions: [] };
  }

  await requireRemovableEffects(context, document);
  refuseDependents((await loadDependents(db, document)).filter((other) => !hasDocumentType(other, FOLLOWING_TYPES)));
  const companions = getDocumentTraits(document.type).voidRule?.repostsCompanions
    ? await loadCompanions(db, document)
    : [];
  for (const companion of companions) await requireRemovableEffects(context, companion);
  return { document, status, companions };
}

/** A `cashCountAdjustment` is right only on the date of the count or opening balance that it restates. */
export async function requireSameDateAsAdjustments(
  db: Db,
  original: PostedDocument,
  replacement: PostedDocument,
): Promise<void> {
  if (original.businessDate === replacement.businessDate) return;
  refuseDependents((await loadCompanions(db, original)).filter(({ type }) => type === 'cashCountAdjustment'));
}
