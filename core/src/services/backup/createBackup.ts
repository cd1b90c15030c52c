import { z } from 'zod';
import { createQueryBuilder, type Db, type ProgressListener } from '../../database';
import { SCHEMA_VERSION, type DateRange, type DocumentType } from '../../domain';
import { findOpenShift, getShopSettings, parseInput, type Shop } from '../framework';
import { getDatabaseKey } from '../startup';
import {
  BACKUP_FORMAT_VERSION,
  BACKUP_TABLE_NAMES,
  manifestSchema,
  type BackupFile,
  type BackupManifest,
} from './backupFormat';
import { copyRows } from './copyRows';
import { newBackupPasswordField } from './passwordFields';

export const PARTIAL_FILE_SUFFIX = '.partial';

interface BackupRequest extends BackupFile {
  /** Marks the file as the archive of that year. */
  fiscalYear?: DateRange;
  /** Throwing from it cancels the backup. */
  onProgress?: ProgressListener;
}

async function countRows(db: Db, tableName: (typeof BACKUP_TABLE_NAMES)[number]): Promise<number> {
  const query = db.selectFrom(tableName).select(db.fn.countAll<number>().as('rowCount'));
  return (await query.executeTakeFirstOrThrow()).rowCount;
}

async function countEffectiveDocuments(db: Db, type: DocumentType): Promise<number> {
  const query = db.selectFrom('daily_document_totals').where('type', '=', type);
  const sum = db.fn.sum<number | null>('documentCount').as('documentCount');
  return (await query.select(sum).executeTakeFirstOrThrow()).documentCount ?? 0;
}

async function countUndeletedRecords(db: Db, tableName: 'items' | 'parties'): Promise<number> {
  const query = db.selectFrom(tableName).select(db.fn.countAll<number>().as('recordCount')).where('isDeleted', '=', 0);
  return (await query.executeTakeFirstOrThrow()).recordCount;
}

async function buildManifest({ platform, deviceId }: Shop, db: Db, fiscalYear?: DateRange): Promise<BackupManifest> {
  const { businessId, businessName } = await getShopSettings(db);
  return manifestSchema.parse({
    formatVersion: BACKUP_FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    createdAt: platform.clock.now(),
    businessId,
    businessName,
    deviceId,
    hasOpenShift: (await findOpenShift(db, deviceId)) !== null,
    fiscalYear: fiscalYear ?? null,
    rowCount: (await countRows(db, 'master_data')) + (await countRows(db, 'posted_documents')),
    saleCount: await countEffectiveDocuments(db, 'sale'),
    purchaseCount: await countEffectiveDocuments(db, 'purchase'),
    itemCount: await countUndeletedRecords(db, 'items'),
    partyCount: await countUndeletedRecords(db, 'parties'),
  });
}

async function writeBackupFile(
  shop: Shop,
  { path, password, fiscalYear, onProgress }: BackupRequest,
): Promise<BackupManifest> {
  const { platform } = shop;
  const { fileName } = shop.database;
  const connection = await platform.sql.openConnection({ fileName, key: await getDatabaseKey(platform, fileName) });
  try {
    await connection.execute('PRAGMA busy_timeout = 10000');
    await connection.execute('ATTACH ? AS backup KEY ?', [path, password]);
    await connection.execute('PRAGMA backup.synchronous = FULL');
    // A deferred transaction locks only the file that it writes, and reads one snapshot of the other.
    await connection.execute('BEGIN DEFERRED');
    const manifest = await buildManifest(shop, createQueryBuilder(connection), fiscalYear);
    await connection.execute('CREATE TABLE backup.manifest (data TEXT NOT NULL) STRICT');
    await connection.execute('INSERT INTO backup.manifest VALUES (?)', [JSON.stringify(manifest)]);
    for (const tableName of BACKUP_TABLE_NAMES) {
      await connection.execute(`CREATE TABLE backup.${tableName} (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL,
        revision TEXT NOT NULL, lastWriteTime REAL NOT NULL, isRemoved INTEGER NOT NULL, data TEXT NOT NULL) STRICT`);
    }
    await copyRows(connection, { source: 'main', target: 'backup' }, (count) =>
      onProgress?.(count / manifest.rowCount),
    );
    await connection.execute('COMMIT');
    return manifest;
  } finally {
    await connection.close();
  }
}

/**
 * Writes an encrypted copy on a connection of its own, so that commands continue. `path` appears only when the copy is
 * complete. Checks no permission.
 */
export async function createBackup(shop: Shop, request: BackupRequest): Promise<BackupManifest> {
  const { files } = shop.platform;
  const { path } = request;
  const { password } = parseInput(z.object({ password: newBackupPasswordField }), request);
  const partialPath = path + PARTIAL_FILE_SUFFIX;
  await files.createDirectory(path.slice(0, path.lastIndexOf('/')));
  await files.remove(partialPath);
  try {
    const manifest = await writeBackupFile(shop, { ...request, path: partialPath, password });
    await files.moveFile(partialPath, path);
    return manifest;
  } finally {
    await files.remove(partialPath);
  }
}
