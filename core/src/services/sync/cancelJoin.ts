import { rebuildProjections } from '../../database';
import { BusinessRuleError } from '../../domain';
import { runWrite, type Shop } from '../framework';
import { createInitialCheckpoints, saveCheckpoints, SYNCED_COLLECTIONS } from './checkpoints';
import { listDeadLetters, removeDeadLetter } from './deadLetters';
import { switchSyncRole } from './peers';
import { getSyncRole, isJoiningRole } from './syncState';

/** Empties the database of a device whose initial sync is incomplete. Nothing is lost: it cannot post yet. */
export function cancelJoin(shop: Shop): Promise<void> {
  return runWrite(shop, async (context) => {
    if (!isJoiningRole(await getSyncRole(context.db))) throw new BusinessRuleError('shopAlreadySetUp');
    for (const name of SYNCED_COLLECTIONS) await context.db.deleteFrom(name).execute();
    await rebuildProjections(context.db);
    for (const deadLetter of await listDeadLetters(context.db)) await removeDeadLetter(context, deadLetter);
    await saveCheckpoints(context, createInitialCheckpoints(null));
    await switchSyncRole(context, { type: 'off' });
  });
}
