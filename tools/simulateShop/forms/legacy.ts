import { voidDocument } from '@retail/core/services/corrections';
import { createDocumentId, runCommand } from '../staff/clerks';
import type { Clerk } from '../staff/simulation';

export async function voidOriginal(clerk: Clerk, documentId: string): Promise<void> {
  await runCommand(clerk, voidDocument, { id: createDocumentId(clerk), documentId, reason: 'Mistyped' });
}
