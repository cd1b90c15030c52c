import { z } from 'zod';
import { accountDocumentEffects, accountDocumentSchemas } from '../accounts';
import { chequeDocumentEffects, chequeDocumentSchemas } from '../cheques';
import { debtDocumentEffects, debtDocumentSchemas } from '../debts';
import { expenseDocumentEffects, expenseDocumentSchemas } from '../expenses';
import { invoiceEffects, invoiceSchemas } from '../invoices';
import type { DocumentEffects, DocumentSummary, EffectsByType } from '../ledger';
import { mergeDocumentEffects, mergeDocumentSchemas } from '../merges';
import { shiftDocumentEffects, shiftDocumentSchemas } from '../shifts';
import {
  amendmentDocumentEffects,
  amendmentDocumentSchemas,
  stockDocumentEffects,
  stockDocumentSchemas,
} from '../stock';
import { controlDocumentEffects, controlDocumentSchemas } from './controlDocuments';

export const postedDocumentSchema = z.discriminatedUnion('type', [
  ...controlDocumentSchemas,
  ...debtDocumentSchemas,
  ...chequeDocumentSchemas,
  ...accountDocumentSchemas,
  ...expenseDocumentSchemas,
  ...invoiceSchemas,
  ...shiftDocumentSchemas,
  ...stockDocumentSchemas,
  ...amendmentDocumentSchemas,
  ...mergeDocumentSchemas,
]);

export type PostedDocument = z.infer<typeof postedDocumentSchema>;
export type DocumentType = PostedDocument['type'];
export type DocumentOf<Type extends DocumentType> = Extract<PostedDocument, { type: Type }>;

const EFFECTS_BY_TYPE: EffectsByType<PostedDocument> = {
  ...controlDocumentEffects,
  ...debtDocumentEffects,
  ...chequeDocumentEffects,
  ...accountDocumentEffects,
  ...expenseDocumentEffects,
  ...invoiceEffects,
  ...shiftDocumentEffects,
  ...stockDocumentEffects,
  ...amendmentDocumentEffects,
  ...mergeDocumentEffects,
};

export const DOCUMENT_TYPES = Object.keys(EFFECTS_BY_TYPE) as DocumentType[];

export function hasDocumentType<Type extends DocumentType>(
  document: PostedDocument,
  types: readonly Type[],
): document is DocumentOf<Type> {
  return types.some((type) => type === document.type);
}

/** A recurring expense can post without a user, so nothing about it is confirmed. */
export function isRecurringExpense(document: PostedDocument): boolean {
  return document.type === 'expense' && document.occurrenceDate !== undefined;
}

/** Call the returned functions only with documents of `type`: TypeScript cannot check that. */
export function getDocumentEffects(type: DocumentType): DocumentEffects<PostedDocument> {
  return EFFECTS_BY_TYPE[type] as DocumentEffects<PostedDocument>;
}

export function buildDocumentSummary(document: PostedDocument): DocumentSummary {
  return getDocumentEffects(document.type).buildSummary(document);
}
