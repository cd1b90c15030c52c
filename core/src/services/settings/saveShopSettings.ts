import { normalizeDigits } from '@retail/common/text';
import { z } from 'zod';
import { decimalField, nameField, optionalTextField, percentageField } from '../../domain';
import { defineCommand, getShopSettings, saveMasterRecord, writeAuditEvent } from '../framework';

const MAX_LOCK_TIMEOUT_MINUTES = 720;

const shopSettingsInputSchema = z.object({
  businessName: nameField,
  taxNumber: optionalTextField.transform(normalizeDigits),
  vatRate: percentageField,
  pricesIncludeVat: z.boolean(),
  lockTimeoutMinutes: decimalField
    .transform(Number)
    .refine(
      (minutes) => Number.isInteger(minutes) && minutes >= 1 && minutes <= MAX_LOCK_TIMEOUT_MINUTES,
      'invalidLockTimeout',
    ),
});
export type ShopSettingsInput = z.input<typeof shopSettingsInputSchema>;

/** Writes one audit event for each setting that changes. */
export const saveShopSettings = defineCommand({
  permission: 'settings.manage',
  inputSchema: shopSettingsInputSchema,
  async loadCurrentInput({ db }) {
    const settings = await getShopSettings(db);
    return { ...settings, lockTimeoutMinutes: String(settings.lockTimeoutMinutes) };
  },
  async run(context, input) {
    const settings = await getShopSettings(context.db);
    const changedFields = shopSettingsInputSchema.keyof().options.filter((field) => input[field] !== settings[field]);
    if (changedFields.length === 0) return;

    await saveMasterRecord(context, 'shopSettings', { ...settings, ...input });
    for (const field of changedFields) {
      const details = { field, oldValue: String(settings[field]), newValue: String(input[field]) };
      await writeAuditEvent(context, { event: 'settingsChange', subject: '', details });
    }
  },
});
