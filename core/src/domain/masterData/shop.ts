import { z } from 'zod';
import { counterSchema, currencyCodeSchema, dateSchema, decimalSchema, idSchema } from '../values';
import { recordHeaderSchema } from './recordHeader';

export const SHOP_SETTINGS_ID = 'shopSettings';
export const MAIN_WAREHOUSE_ID = 'main';
export const OWNER_BOX_ID = 'ownerBox';

export const shopSettingsSchema = recordHeaderSchema.extend({
  kind: z.literal('shopSettings'),
  businessId: idSchema,
  businessName: z.string(),
  createdAt: z.int(),
  baseCurrency: currencyCodeSchema,
  vatRate: decimalSchema,
  pricesIncludeVat: z.boolean(),
  taxNumber: z.string(),
  lockTimeoutMinutes: z.int().positive(),
  nearExpiryDays: z.int().positive(),
  fiscalYearStartMonth: z.int().min(1).max(12),
});
export type ShopSettings = z.infer<typeof shopSettingsSchema>;

/** A shop-wide setting of one feature, which validates `value` with its own schema. */
export const featureSettingSchema = recordHeaderSchema.extend({
  kind: z.literal('featureSetting'),
  value: z.unknown(),
});

export const deviceSchema = recordHeaderSchema.extend({
  kind: z.literal('device'),
  code: z.string().regex(/^[A-Z]{1,3}$/),
  cashRegisterId: idSchema,
  /** The device sells from this warehouse, and is part of its branch. */
  warehouseId: idSchema,
  /** Oldest first, each with the business date and `hlc` at which the device left it. */
  formerBranches: z.array(z.object({ warehouseId: idSchema, businessDate: dateSchema, hlc: counterSchema })).optional(),
  isRevoked: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

/** The main warehouse has an empty name until the user renames it, and the UI shows a translated one. */
export const warehouseSchema = recordHeaderSchema.extend({ kind: z.literal('warehouse'), name: z.string() });
export type Warehouse = z.infer<typeof warehouseSchema>;

/** Each type is also the name of its ledger account. */
export const moneyAccountTypeSchema = z.enum(['cashRegister', 'bank', 'ownerBox']);
export type MoneyAccountType = z.infer<typeof moneyAccountTypeSchema>;

/** Holds one balance per currency. A cash register's name is its device code, and the owner box has none. */
export const moneyAccountSchema = recordHeaderSchema.extend({
  kind: z.literal('moneyAccount'),
  type: moneyAccountTypeSchema,
  name: z.string(),
  defaultCurrency: currencyCodeSchema,
});
export type MoneyAccount = z.infer<typeof moneyAccountSchema>;
