import { compact, pick } from 'es-toolkit';
import {
  buildDocumentSummary,
  getDocumentEffects,
  getDocumentTraits,
  getRulesVersion,
  getToday,
  keepOriginalValues,
  postedDocumentSchema,
  SCHEMA_VERSION,
  type DocumentHeader,
  type DocumentOf,
  type DocumentPosition,
  type DocumentType,
  type PostedDocument,
} from '../../domain';
import type { CommandContext, ServiceContext, UserWriteContext } from './context';
import { resolveBranchKey } from './documentBranch';
import { createId, getNextHlc, loadHighWaterMarks } from './ids';
import { fixCurrencyDecimals, getCurrentDevice, getShopSettings } from './masterData';
import { buildStatedDocument } from './mergedRecords';
import { getNextNumber } from './numberFloors';
import { findOpenShift } from './openShift';

/** Unlike `Omit`, keeps the members of a union apart, such as the events of an audit document. */
type OmitHeader<Document> = Document extends unknown ? Omit<Document, keyof DocumentHeader | 'type'> : never;

/** A document's own fields. `id` defaults to a new one, and `businessDate` to today. */
export type DocumentFields<Type extends DocumentType> = OmitHeader<DocumentOf<Type>> & {
  id?: string;
  /** If it is undefined, a replacement has its original's date. */
  businessDate?: string | null;
  deduplicationKey?: string;
  /** For a void. Those of any other document follow from its own moves. */
  stockCountAdjustments?: DocumentHeader['stockCountAdjustments'];
  /** For an automatic entry whose money moved together with that of a late document. */
  cashCountedAt?: DocumentHeader['cashCountedAt'];
  isInOpeningBalance?: DocumentHeader['isInOpeningBalance'];
  /** Defaults to the present one, or for a replacement to its original's. */
  position?: DocumentPosition;
  /** Defaults to the branch of the document's warehouse, or of this device. */
  branchId?: string;
};

/** Such as `M-S`. Null for a type that has no numbers. */
async function findNumberPrefix(context: ServiceContext, type: DocumentType): Promise<string | null> {
  const { numberLetter } = getDocumentTraits(type);
  return numberLetter === null ? null : `${(await getCurrentDevice(context)).code}-${numberLetter}`;
}

/** The document that the one with this `id` replaces. */
export function findReplacedDocument(
  { correction }: ServiceContext,
  id: string | undefined,
): PostedDocument | undefined {
  return correction && correction.replacementId === id ? correction.original : undefined;
}

export async function buildDocument<Type extends DocumentType>(
  context: UserWriteContext,
  type: Type,
  fields: DocumentFields<Type>,
): Promise<DocumentOf<Type>> {
  const { db, platform, deviceId, user } = context;
  const prefix = await findNumberPrefix(context, type);
  const marks = await loadHighWaterMarks(db, prefix === null ? [] : [prefix]);
  const original = findReplacedDocument(context, fields.id);
  const position = fields.position ?? original;
  const branchKey = await resolveBranchKey(context, fields, position);
  const header: DocumentHeader = {
    id: fields.id ?? createId(platform),
    schemaVersion: SCHEMA_VERSION,
    number: prefix === null ? null : await getNextNumber(db, prefix, marks),
    businessDate: fields.businessDate ?? getToday(platform.clock),
    postedAt: platform.clock.now(),
    hlc: await getNextHlc(context, marks),
    deviceId,
    userId: user.id,
    userName: user.name,
    shiftId: (await findOpenShift(db, deviceId))?.id ?? null,
    baseCurrency: (await getShopSettings(db)).baseCurrency,
    ...(branchKey && { branchKey }),
    ...(position && pick(position, ['hlc', 'shiftId', 'userId', 'userName'])),
    ...(original && { replaces: { ...pick(original, ['id', 'number']), rulesVersion: getRulesVersion(original) } }),
    ...(context.correction && type !== 'audit' && { correction: context.correction.mark }),
  };
  // Other devices validate what they receive, so a document that they would refuse must not be stored.
  const parsed = postedDocumentSchema.parse({ ...fields, ...header, type });
  return (original ? keepOriginalValues(original, parsed) : parsed) as DocumentOf<Type>;
}

/** The currencies whose minor units `document` holds. */
function listDocumentCurrencies(document: PostedDocument): string[] {
  if (getDocumentTraits(document.type).isControlRecord) return [];
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  return compact([
    document.baseCurrency,
    buildDocumentSummary(document).currency,
    ...lines.map((line) => line.currency),
  ]);
}

export async function storeDocument(context: UserWriteContext, document: PostedDocument): Promise<void> {
  await context.transaction.write('posted_documents', [await buildStatedDocument(context.db, document)]);
  await fixCurrencyDecimals(context, listDocumentCurrencies(document));
}

/** Writes a document without the checks of `postDocument`. For audit events and automatic entries. */
export async function writeDocument<Type extends DocumentType>(
  context: UserWriteContext,
  type: Type,
  fields: DocumentFields<Type>,
): Promise<DocumentOf<Type>> {
  const document = await buildDocument(context, type, fields);
  await storeDocument(context, document);
  return document;
}

export async function writeAuditEvent(context: UserWriteContext, fields: DocumentFields<'audit'>): Promise<void> {
  await writeDocument(context, 'audit', fields);
}

/** The fields of an audit event that concerns `document`. */
export function buildAuditSubject(
  document: PostedDocument,
): Pick<DocumentOf<'audit'>, 'subject' | 'documentId' | 'isPrivate'> {
  return {
    subject: document.number ?? '',
    documentId: document.id,
    isPrivate: buildDocumentSummary(document).isPrivate,
  };
}

export async function auditApprovals(context: CommandContext, document?: PostedDocument): Promise<void> {
  for (const { code, parameters, figures, user } of context.unauditedApprovals) {
    await writeAuditEvent(context, {
      ...(document ? buildAuditSubject(document) : { subject: '' }),
      event: 'approval',
      details: { ...parameters, code, approverName: user.name },
      figures,
    });
  }
  context.unauditedApprovals.clear();
}
