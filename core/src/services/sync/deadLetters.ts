import { z } from 'zod';
import type { Db } from '../../database';
import { listLocalValues, removeLocalValue, saveLocalValue, type WriteContext } from '../framework';
import { syncedCollectionSchema } from './checkpoints';
import { SYNC_ID_PREFIX } from './syncState';

const DEAD_LETTER_ID_PREFIX = `${SYNC_ID_PREFIX}deadLetter:`;

/** A received document that failed validation, kept as it arrived. */
const deadLetterSchema = z.object({
  collection: syncedCollectionSchema,
  document: z.looseObject({ id: z.string(), _deleted: z.boolean() }),
  reason: z.string(),
  receivedAt: z.int(),
});
export type DeadLetter = z.infer<typeof deadLetterSchema>;

function getDeadLetterId({ collection, document }: DeadLetter): string {
  return `${DEAD_LETTER_ID_PREFIX}${collection}:${document.id}`;
}

export function saveDeadLetter(context: WriteContext, deadLetter: DeadLetter): Promise<void> {
  return saveLocalValue(context, getDeadLetterId(deadLetter), deadLetter);
}

export function removeDeadLetter(context: WriteContext, deadLetter: DeadLetter): Promise<void> {
  return removeLocalValue(context, getDeadLetterId(deadLetter));
}

export function listDeadLetters(db: Db): Promise<DeadLetter[]> {
  return listLocalValues(db, DEAD_LETTER_ID_PREFIX, deadLetterSchema);
}
