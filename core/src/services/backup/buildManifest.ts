import { createQueryBuilder, type Db } from '../../database';
import { SCHEMA_VERSION, type DateRange, type DocumentType } from '../../domain';
import type { SqlConnection } from '../../platform';
import { findOpenShift, getShopSettings, listMasterRecords, type Shop } from '../framework';
import { getSyncRole } from '../sync';
import { BACKUP_FORMAT_VERSION, BACKUP_TABLE_NAMES, type BackupDevice, type BackupManifest } from './backupFormat';
import { countBackedUpRows } from './rowBlocks';

async function countEffectiveDocuments(db: Db, type: DocumentType): Promise<number> {
  const query = db.selectFrom('daily_document_totals').where('type', '=', type);
  const sum = db.fn.sum<number | null>('documentCount').as('documentCount');
  return (await query.select(sum).executeTakeFirstOrThrow()).documentCount ?? 0;
}

async function countUndeletedRecords(db: Db, tableName: 'items' | 'parties'): Promise<number> {
  const query = db.selectFrom(tableName).select(db.fn.countAll<number>().as('recordCount')).where('isDeleted', '=', 0);
  return (await query.executeTakeFirstOrThrow()).recordCount;
}

async function listActiveDevices(db: Db): Promise<BackupDevice[]> {
  const devices: BackupDevice[] = [];
  for (const { id, code, isRevoked } of await listMasterRecords(db, 'device')) {
    if (!isRevoked) devices.push({ id, code, hasOpenShift: (await findOpenShift(db, id)) !== null });
  }
  return devices;
}

/** Describes the snapshot that `connection` reads. */
export async function buildManifest(
  { platform, database, deviceId }: Shop,
  connection: SqlConnection,
  fiscalYear?: DateRange,
): Promise<BackupManifest> {
  const db = createQueryBuilder(connection);
  const { businessId, businessName } = await getShopSettings(db);
  let rowCount = 0;
  for (const tableName of BACKUP_TABLE_NAMES) rowCount += await countBackedUpRows(connection, tableName);
  return {
    formatVersion: BACKUP_FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    createdAt: platform.clock.now(),
    businessId,
    businessName,
    deviceId,
    databaseFileName: database.fileName,
    devices: await listActiveDevices(db),
    isSynced: (await getSyncRole(db)).type !== 'off',
    fiscalYear: fiscalYear ? { from: fiscalYear.from, to: fiscalYear.to } : null,
    rowCount,
    saleCount: await countEffectiveDocuments(db, 'sale'),
    purchaseCount: await countEffectiveDocuments(db, 'purchase'),
    itemCount: await countUndeletedRecords(db, 'items'),
    partyCount: await countUndeletedRecords(db, 'parties'),
  };
}
