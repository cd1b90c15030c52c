import { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import type { CorePlatform } from '../../platform';
import { createId } from '../framework';
import { hasMarker, removeMarker, writeMarker } from './markerFiles';

export const CATALOG_KEY = 'databaseCatalog';
const CATALOG_MARKER_NAME = 'catalog';
const FIRST_DATABASE_FILE_NAME = 'shop.db';

/** One value in secure storage, so that switching to another database is a single atomic write. */
const catalogSchema = z.object({
  /** Null after secure storage has lost the catalog. */
  activeFileName: z.string().nullable(),
  /** Empty until a second business is added. */
  businesses: z.array(z.object({ fileName: z.string(), name: z.string() })),
  /** Files without data of their own: an unfinished restore, or a business that was never set up. */
  disposableFileNames: z.array(z.string()),
});
export type DatabaseCatalog = z.infer<typeof catalogSchema>;

export async function loadCatalog(platform: CorePlatform): Promise<DatabaseCatalog> {
  const json = await platform.secureStorage.getItem(CATALOG_KEY);
  if (json) return catalogSchema.parse(JSON.parse(json));
  const isLost = await hasMarker(platform, CATALOG_MARKER_NAME);
  return { activeFileName: isLost ? null : FIRST_DATABASE_FILE_NAME, businesses: [], disposableFileNames: [] };
}

export async function updateCatalog(
  platform: CorePlatform,
  getChanges: (catalog: DatabaseCatalog) => Partial<DatabaseCatalog>,
): Promise<void> {
  const { secureStorage } = platform;
  const catalog = await loadCatalog(platform);
  // In this order, a failure leaves neither a marker without a catalog nor a half-applied change.
  if (!(await hasMarker(platform, CATALOG_MARKER_NAME))) {
    await secureStorage.setItem(CATALOG_KEY, JSON.stringify(catalog));
    await writeMarker(platform, CATALOG_MARKER_NAME);
  }
  await secureStorage.setItem(CATALOG_KEY, JSON.stringify({ ...catalog, ...getChanges(catalog) }));
}

export async function getActiveDatabaseFileName(platform: CorePlatform): Promise<string> {
  const { activeFileName } = await loadCatalog(platform);
  if (activeFileName === null) throw new BusinessRuleError('databaseKeyMissing');
  return activeFileName;
}

/** Makes the existing file `fileName` the database of the active business. The previous file stays on the device. */
export async function setActiveDatabaseFileName(platform: CorePlatform, fileName: string): Promise<void> {
  await writeMarker(platform, fileName);
  await updateCatalog(platform, ({ activeFileName, businesses, disposableFileNames }) => ({
    activeFileName: fileName,
    businesses: businesses.map((entry) => (entry.fileName === activeFileName ? { ...entry, fileName } : entry)),
    disposableFileNames: disposableFileNames.filter((name) => name !== fileName),
  }));
}

export function getDatabaseKeyName(fileName: string): string {
  return `databaseKey.${fileName}`;
}

export function createDatabaseFileName(platform: CorePlatform): string {
  return `shop-${createId(platform)}.db`;
}

/** Deletes a closed database and its key. */
export async function deleteDatabaseFile(platform: CorePlatform, fileName: string): Promise<void> {
  await removeMarker(platform, fileName);
  await platform.sql.deleteDatabase(fileName);
  await platform.secureStorage.removeItem(getDatabaseKeyName(fileName));
}

export function markDatabaseDisposable(platform: CorePlatform, fileName: string): Promise<void> {
  return updateCatalog(platform, (catalog) => ({ disposableFileNames: [...catalog.disposableFileNames, fileName] }));
}

export async function deleteDisposableDatabases(platform: CorePlatform): Promise<void> {
  for (const fileName of (await loadCatalog(platform)).disposableFileNames)
    await deleteDatabaseFile(platform, fileName);
  await updateCatalog(platform, () => ({ disposableFileNames: [] }));
}

/** Runs `build` on a new file, and then makes that the active database. A failure or a kill leaves the previous one. */
export async function replaceActiveDatabase<Result>(
  platform: CorePlatform,
  build: (fileName: string) => Promise<Result>,
): Promise<Result> {
  const fileName = createDatabaseFileName(platform);
  await deleteDisposableDatabases(platform);
  await markDatabaseDisposable(platform, fileName);
  const result = await build(fileName).catch(async (error: unknown) => {
    await deleteDatabaseFile(platform, fileName);
    throw error;
  });
  await setActiveDatabaseFileName(platform, fileName);
  return result;
}
