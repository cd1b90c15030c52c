import { z } from 'zod';
import { currencySchema, rateChangeSchema } from './currency';
import { expenseRecordSchemas } from './expense';
import { itemGroupSchema, itemSchema } from './item';
import { partySchema } from './party';
import { deviceSchema, featureSettingSchema, moneyAccountSchema, shopSettingsSchema, warehouseSchema } from './shop';
import { pinCredentialSchema, userSchema } from './user';

export const masterRecordSchema = z.discriminatedUnion('kind', [
  currencySchema,
  deviceSchema,
  ...expenseRecordSchemas,
  featureSettingSchema,
  itemGroupSchema,
  itemSchema,
  moneyAccountSchema,
  partySchema,
  pinCredentialSchema,
  rateChangeSchema,
  shopSettingsSchema,
  userSchema,
  warehouseSchema,
]);

export type MasterRecord = z.infer<typeof masterRecordSchema>;
export type MasterKind = MasterRecord['kind'];
export type MasterRecordOf<Kind extends MasterKind> = Extract<MasterRecord, { kind: Kind }>;
