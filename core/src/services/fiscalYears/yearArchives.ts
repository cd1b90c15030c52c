import { type Db, type ProgressListener } from '../../database';
import { BusinessRuleError, type DateRange, type IsoDate } from '../../domain';
import { applyPeriodLock, NO_PERIOD_LOCK, type PeriodLock } from '../../domain/periods';
import {
  BACKUP_EXTENSION,
  buildBackupFileName,
  createBackup,
  getBackupDirectory,
  getBackupPassword,
  listLocalBackups,
  requireBackupPermission,
} from '../backup';
import { getShopSettings, loadPeriodLockDocuments, type Session } from '../framework';

/** The `hlc` of the last document that moved `closedThrough` up to or past `endDate`. */
async function getClosingHlc(db: Db, endDate: IsoDate): Promise<number> {
  let lock = NO_PERIOD_LOCK;
  let closingHlc: number | undefined;
  const isClosed = ({ closedThrough }: PeriodLock): boolean => (closedThrough ?? '') >= endDate;
  for (const document of await loadPeriodLockDocuments(db)) {
    const nextLock = applyPeriodLock(lock, document);
    if (isClosed(nextLock) && !isClosed(lock)) closingHlc = document.hlc;
    lock = nextLock;
  }
  if (closingHlc === undefined) throw new BusinessRuleError('recordNotFound', { id: endDate });
  return closingHlc;
}

/** The end of the file name. It includes `closingHlc`, so a year that is reopened and closed again gets a new archive. */
async function getArchiveSuffix(session: Session, { to }: DateRange): Promise<string> {
  await requireBackupPermission(session);
  return `${to}-${await getClosingHlc(session.database.reader, to)}`;
}

async function getArchiveDirectory(session: Session): Promise<string> {
  return `${await getBackupDirectory(session)}/archives`;
}

/** Null if this device has no archive of the closed year, as when another device closed it. */
export async function findYearArchivePath(session: Session, year: DateRange): Promise<string | null> {
  const ending = `-${await getArchiveSuffix(session, year)}${BACKUP_EXTENSION}`;
  const directory = await getArchiveDirectory(session);
  const name = (await session.platform.files.listDirectory(directory)).find((candidate) => candidate.endsWith(ending));
  return name ? `${directory}/${name}` : null;
}

/** Copies all current data, because a document dated after the year can void or revalue one inside it. */
export async function writeYearArchive(
  session: Session,
  year: DateRange,
  onProgress?: ProgressListener,
): Promise<void> {
  const { businessName } = await getShopSettings(session.database.reader);
  const fileName = buildBackupFileName(businessName, await getArchiveSuffix(session, year));
  await createBackup(session, {
    path: `${await getArchiveDirectory(session)}/${fileName}`,
    password: await getBackupPassword(session),
    previousPath: (await listLocalBackups(session))[0]?.path,
    fiscalYear: year,
    onProgress,
  });
}
