import { omit } from 'es-toolkit';
import { z } from 'zod';
import { documentHeaderSchema, toDocumentReference, type DocumentType, type PostedDocument } from '../../domain';
import { correctDocument, loadDependents, voidDocument } from '../corrections';
import {
  createId,
  defineCommand,
  getDocument,
  postDocument,
  type CommandContext,
  type DocumentFields,
} from '../framework';

// Each repair here is a void or a correction, of which only one counts if two offline devices make it.

export interface RepairContext extends CommandContext {
  /** Stored in the voids of the repair, and in the audit log. */
  reason: string;
}

/** Does nothing if an earlier step has voided the document as a companion. */
export async function voidForRepair(context: RepairContext, documentId: string): Promise<void> {
  if ((await getDocument(context.db, documentId)).status === 'voided') return;
  await voidDocument.runInContext(context, { id: createId(context.platform), documentId, reason: context.reason });
}

/** Voids what builds on `document` first, such as the bounce of an endorsed cheque. */
export async function voidWithDependents(context: RepairContext, document: PostedDocument): Promise<void> {
  for (const dependent of (await loadDependents(context.db, document)).reverse())
    await voidWithDependents(context, dependent);
  await voidForRepair(context, document.id);
}

const postCopy = defineCommand({
  permission: 'sync.manage',
  inputSchema: z.custom<{ id: string; content: PostedDocument }>(),
  run(context, { id, content }): Promise<PostedDocument> {
    const body = omit(content, documentHeaderSchema.keyof().options) as unknown as DocumentFields<DocumentType>;
    return postDocument(context, content.type, { ...body, id, businessDate: content.businessDate });
  },
});

/** Corrects the document `documentId`, or issues it again if it is voided, with the date and the fields of `content`. */
export async function replaceWithCopy(
  context: RepairContext,
  documentId: string,
  content: PostedDocument,
): Promise<void> {
  const input = { id: createId(context.platform), content };
  await correctDocument.runInContext(context, { documentId, command: postCopy, input, reason: context.reason });
}

/** Makes a document count that has the status `duplicate`. Its `deduplicationKey` stays behind on the voided version. */
export async function reissueDuplicate(context: RepairContext, duplicate: PostedDocument): Promise<void> {
  const target = toDocumentReference(duplicate);
  await postDocument(context, 'void', { target, reason: context.reason, isPrivate: false });
  await replaceWithCopy(context, duplicate.id, duplicate);
}
