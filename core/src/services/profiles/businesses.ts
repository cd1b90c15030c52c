import { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import type { CorePlatform } from '../../platform';
import { requireActivation } from '../licensing';
import { defineCommand, getShopSettings, type Shop } from '../framework';
import {
  createDatabaseFileName,
  findShopSettings,
  getActiveDatabaseFileName,
  hasMarker,
  loadCatalog,
  updateCatalog,
  type DatabaseCatalog,
} from '../startup';

/** `name` is as of the last switch away from the business, and empty before the first. */
export type Business = DatabaseCatalog['businesses'][number];

function omitBusiness(businesses: Business[], fileName: string | null): Business[] {
  return businesses.filter((business) => business.fileName !== fileName);
}

/** The businesses on this device, other than the active one. Needs no open database. */
export async function listOtherBusinesses(platform: CorePlatform): Promise<Business[]> {
  const { businesses, activeFileName } = await loadCatalog(platform);
  const existingBusinesses: Business[] = [];
  for (const business of omitBusiness(businesses, activeFileName)) {
    // The iOS keychain can list businesses of an earlier installation, whose files are gone.
    if (await hasMarker(platform, business.fileName)) existingBusinesses.push(business);
  }
  return existingBusinesses;
}

/** Makes a new, empty database the active one. Afterwards, close the session's database and call `openShop`. */
export const addBusiness = defineCommand({
  permission: 'license.manage',
  inputSchema: z.void(),
  async run(context) {
    await requireActivation(context);
    const { businessName } = await getShopSettings(context.db);
    const currentFileName = await getActiveDatabaseFileName(context.platform);
    const fileName = createDatabaseFileName(context.platform);
    await updateCatalog(context.platform, ({ businesses }) => ({
      activeFileName: fileName,
      businesses: [
        ...omitBusiness(businesses, currentFileName),
        { fileName: currentFileName, name: businessName },
        { fileName, name: '' },
      ],
    }));
  },
});

/** Selects the business that `openShop` opens. A `currentShop` that was never set up becomes disposable. */
export async function switchBusiness(platform: CorePlatform, fileName: string, currentShop?: Shop): Promise<void> {
  const isListed = (await listOtherBusinesses(platform)).some((business) => business.fileName === fileName);
  if (!isListed) throw new BusinessRuleError('recordNotFound', { id: fileName });
  if (!currentShop) return updateCatalog(platform, () => ({ activeFileName: fileName }));

  const currentFileName = currentShop.database.fileName;
  const settings = await findShopSettings(currentShop);
  await updateCatalog(platform, (catalog) => {
    const businesses = omitBusiness(catalog.businesses, currentFileName);
    if (!settings) {
      const disposableFileNames = [...catalog.disposableFileNames, currentFileName];
      return { activeFileName: fileName, businesses, disposableFileNames };
    }
    const currentBusiness = { fileName: currentFileName, name: settings.businessName };
    return { activeFileName: fileName, businesses: [...businesses, currentBusiness] };
  });
}
