import { loadDocuments, type Db, type ProgressListener } from '../../database';
import { BusinessRuleError, type DateRange, type IsoDate } from '../../domain';
import {
  BACKUP_EXTENSION,
  createBackup,
  getBackupDirectory,
  getBackupPassword,
  requireBackupPermission,
} from '../backup';
import type { Session } from '../framework';

/** The `hlc` of the last document that moved `closedThrough` up to or past `endDate`. */
async function getClosingHlc(db: Db, endDate: IsoDate): Promise<number> {
  const query = db.selectFrom('documents').where('type', '=', 'periodLock').orderBy('hlc');
  const locks = await loadDocuments(query, ['periodLock']);
  const isClosedAt = (index: number): boolean => (locks[index]?.closedThrough ?? '') >= endDate;
  const closing = locks.filter((_, index) => isClosedAt(index) && !isClosedAt(index - 1)).at(-1);
  if (!closing) throw new BusinessRuleError('recordNotFound', { id: endDate });
  return closing.hlc;
}

/** The path includes `closingHlc`, so a year that is reopened and closed again gets a new archive. */
async function getArchivePath(session: Session, { to }: DateRange): Promise<string> {
  await requireBackupPermission(session);
  const closingHlc = await getClosingHlc(session.database.reader, to);
  return `${await getBackupDirectory(session)}/archives/archive-${to}-${closingHlc}${BACKUP_EXTENSION}`;
}

/** Null if this device has no archive of the closed year, as when another device closed it. */
export async function findYearArchivePath(session: Session, year: DateRange): Promise<string | null> {
  const path = await getArchivePath(session, year);
  return (await session.platform.files.exists(path)) ? path : null;
}

/** Copies all current data, because a document dated after the year can void or revalue one inside it. */
export async function writeYearArchive(
  session: Session,
  year: DateRange,
  onProgress?: ProgressListener,
): Promise<void> {
  const path = await getArchivePath(session, year);
  await createBackup(session, { path, password: await getBackupPassword(session), fiscalYear: year, onProgress });
}
