import { runWrite, type Shop } from '../../services/framework';
import { listDeadLetters, removeDeadLetter } from '../../services/sync';
import { Replica, type ReplicaSide } from './Replica';
import { findValidationFailure } from './validateDocument';
import { writePage } from './writePage';

/** Stores the dead letters that have become valid through an update of the app. */
export async function retryDeadLetters(shop: Shop, side: ReplicaSide): Promise<void> {
  for (const deadLetter of await listDeadLetters(shop.database.reader)) {
    const { collection, document } = deadLetter;
    if (findValidationFailure(collection, document) !== null) continue;
    const replica = new Replica(shop, collection, side);
    await runWrite(shop, async (context) => {
      await writePage([document], replica.conflictHandler, (rows) => replica.masterWrite(context, rows));
      await removeDeadLetter(context, deadLetter);
    });
  }
}
