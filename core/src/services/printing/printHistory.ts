import { union } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import { idSchema } from '../../domain';
import { defineCommand, defineQuery, findLocalValue, getDocument, saveLocalValue } from '../framework';

// The history is one local value of at most `MAX_HISTORY_LENGTH` entries, so printing adds no storage per sale.
// It identifies a document by its `hlc`, which is unique among one device's documents.
const HISTORY_ID = 'printHistory';
export const MAX_HISTORY_LENGTH = 200;

/** The `hlc` of each of this device's latest printed documents, in ascending order. */
async function loadPrintedHlcs(db: Db): Promise<number[]> {
  return (await findLocalValue(db, HISTORY_ID, z.array(z.int()))) ?? [];
}

/** True if the document was printed before, or may have been: it is another device's, or older than the history. */
export const isReprint = defineQuery({
  permission: 'anyUser',
  async run({ db, deviceId }, documentId: string): Promise<boolean> {
    const { document } = await getDocument(db, documentId);
    const hlcs = await loadPrintedHlcs(db);
    const isBeforeHistory = hlcs.length === MAX_HISTORY_LENGTH && document.hlc < Math.min(...hlcs);
    return document.deviceId !== deviceId || isBeforeHistory || hlcs.includes(document.hlc);
  },
});

export const recordPrint = defineCommand({
  permission: 'anyUser',
  inputSchema: idSchema,
  async run(context, documentId) {
    const { document } = await getDocument(context.db, documentId);
    const hlcs = union(await loadPrintedHlcs(context.db), [document.hlc]).sort((a, b) => a - b);
    await saveLocalValue(context, HISTORY_ID, hlcs.slice(-MAX_HISTORY_LENGTH));
  },
});
