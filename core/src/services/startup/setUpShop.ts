import { z } from 'zod';
import {
  BusinessRuleError,
  DEFAULT_CURRENCY_DECIMALS,
  IDENTITY_RATE,
  KNOWN_CURRENCY_CODES,
  MAIN_WAREHOUSE_ID,
  nameField,
  OWNER_BOX_ID,
  percentageField,
  ROLE_DEFAULTS,
  SHOP_SETTINGS_ID,
  type Device,
  type ShopSettings,
  type User,
} from '../../domain';
import {
  createId,
  findMasterRecord,
  getShopSettings,
  parseInput,
  runWrite,
  saveMasterRecord,
  type Shop,
  type WriteContext,
} from '../framework';
import { markOriginalDatabase } from './generateDeviceCodes';
import { pinField, savePin } from './pin';
import { removeSetupDraft } from './setupDraft';

export const deviceCodeField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{1,3}$/, 'invalidDeviceCode');

const setupInputSchema = z
  .object({
    businessName: nameField,
    baseCurrency: z.enum(KNOWN_CURRENCY_CODES, 'required'),
    vatRate: percentageField,
    deviceCode: deviceCodeField,
    ownerName: nameField,
    pin: pinField,
    pinConfirmation: pinField,
  })
  .refine((input) => input.pin === input.pinConfirmation, { path: ['pinConfirmation'], error: 'pinMismatch' });
export type SetupInput = z.input<typeof setupInputSchema>;

/** Null until the first run is complete. */
export function findShopSettings(shop: Shop): Promise<ShopSettings | null> {
  return findMasterRecord(shop.database.reader, 'shopSettings', SHOP_SETTINGS_ID);
}

/** Adds a device to the business, with a cash register of its own. */
export async function registerDevice(
  context: WriteContext,
  { id, code, warehouseId = MAIN_WAREHOUSE_ID }: Pick<Device, 'id' | 'code'> & { warehouseId?: string },
): Promise<Device> {
  const cashRegister = await saveMasterRecord(context, 'moneyAccount', {
    id: createId(context.platform),
    type: 'cashRegister',
    name: code,
    defaultCurrency: (await getShopSettings(context.db)).baseCurrency,
  });
  return saveMasterRecord(context, 'device', {
    id,
    code,
    cashRegisterId: cashRegister.id,
    warehouseId,
    isRevoked: false,
  });
}

/** Creates the business in an empty database and returns its owner. */
export function setUpShop(shop: Shop, setupInput: SetupInput): Promise<User> {
  return runWrite(shop, async (context) => {
    const { businessName, baseCurrency, vatRate, deviceCode, ownerName, pin } = parseInput(
      setupInputSchema,
      setupInput,
    );
    if (await findMasterRecord(context.db, 'shopSettings', SHOP_SETTINGS_ID))
      throw new BusinessRuleError('shopAlreadySetUp');

    await saveMasterRecord(context, 'shopSettings', {
      id: SHOP_SETTINGS_ID,
      businessId: createId(shop.platform),
      businessName,
      createdAt: shop.platform.clock.now(),
      baseCurrency,
      vatRate,
      pricesIncludeVat: false,
      taxNumber: '',
      lockTimeoutMinutes: 5,
      nearExpiryDays: 30,
      fiscalYearStartMonth: 1,
    });
    const decimals = DEFAULT_CURRENCY_DECIMALS[baseCurrency];
    await saveMasterRecord(context, 'currency', {
      id: baseCurrency,
      decimals,
      exchangeRate: IDENTITY_RATE,
      cashIncrement: 1,
    });
    await saveMasterRecord(context, 'warehouse', { id: MAIN_WAREHOUSE_ID, name: '' });
    await saveMasterRecord(context, 'moneyAccount', {
      id: OWNER_BOX_ID,
      type: 'ownerBox',
      name: '',
      defaultCurrency: baseCurrency,
    });
    await markOriginalDatabase(context);
    await registerDevice(context, { id: shop.deviceId, code: deviceCode });

    const owner = await saveMasterRecord(context, 'user', {
      id: createId(shop.platform),
      name: ownerName,
      role: 'owner',
      ...ROLE_DEFAULTS.owner,
      isActive: true,
    });
    await savePin(context, owner.id, pin);
    await removeSetupDraft(context);
    return owner;
  });
}
