import { getDocumentEffects, type PostedDocument } from '@retail/core/domain';
import { getExchangeGain } from '@retail/core/domain/accounts';

/** Negative for a loss. */
export function getDocumentExchangeGain(document: PostedDocument): number {
  return getExchangeGain(getDocumentEffects(document.type).buildJournalLines?.(document) ?? []);
}
