import { uniq } from 'es-toolkit';
import { rebuildProjections, verifyLedger, type LedgerInvariant, type ProgressListener } from '../../database';
import { scaleProgress } from '../../platform';
import type { Session } from '../framework';
import { requireBackupPermission } from './backupPassword';

/** Returns the invariants that do not hold. */
export async function checkData(session: Session, onProgress?: ProgressListener): Promise<LedgerInvariant[]> {
  await requireBackupPermission(session);
  return uniq((await verifyLedger(session.database, onProgress)).map(({ invariant }) => invariant));
}

/** Rebuilds the projections, and returns the invariants that still do not hold. */
export async function repairData(session: Session, onProgress?: ProgressListener): Promise<LedgerInvariant[]> {
  await requireBackupPermission(session);
  await session.database.runTransaction(({ db }) => rebuildProjections(db, scaleProgress(onProgress, 0, 0.5)));
  return checkData(session, scaleProgress(onProgress, 0.5, 1));
}
