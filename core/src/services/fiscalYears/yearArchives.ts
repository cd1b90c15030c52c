import type { DateRange } from '../../domain';
import {
  BACKUP_EXTENSION,
  createBackup,
  getBackupDirectory,
  getBackupPassword,
  requireBackupPermission,
} from '../backup';
import type { Session } from '../shared';

async function getArchivePath(session: Session, { to }: DateRange): Promise<string> {
  await requireBackupPermission(session);
  return `${await getBackupDirectory(session)}/archives/archive-${to}${BACKUP_EXTENSION}`;
}

/** Null if this device has no archive of the year, as when another device closed it. */
export async function findYearArchivePath(session: Session, year: DateRange): Promise<string | null> {
  const path = await getArchivePath(session, year);
  return (await session.platform.files.exists(path)) ? path : null;
}

/** Copies all current data, because a document dated after the year can void or revalue one inside it. */
export async function writeYearArchive(session: Session, year: DateRange): Promise<void> {
  const path = await getArchivePath(session, year);
  await createBackup(session, { path, password: await getBackupPassword(session), fiscalYear: year });
}
