import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError } from '../../domain';
import { LABEL_COMMAND_SETS, LABEL_SIZES, PAPER_WIDTHS_MM } from '../../formats/printing';
import {
  defineCommand,
  defineQuery,
  findLocalValue,
  getFeatureSetting,
  getShopSettings,
  saveFeatureSetting,
  saveLocalValue,
  type WriteContext,
} from '../framework';

const PRINTER_SETTINGS_ID = 'printerSettings';
const SAUDI_QR_SETTING_NAME = 'saudiQr';

export const COPY_COUNTS = [1, 2, 3] as const;

const printerSchema = z.object({ id: z.string().min(1), name: z.string() });
export type Printer = z.infer<typeof printerSchema>;

const receiptSettingsSchema = z.object({
  printer: printerSchema.nullable(),
  paperWidthMm: z.literal(PAPER_WIDTHS_MM),
  copyCount: z.literal(COPY_COUNTS),
  isAutomatic: z.boolean(),
  cutsPaper: z.boolean(),
  opensCashDrawer: z.boolean(),
});

const labelSettingsSchema = z.object({
  printer: printerSchema.nullable(),
  size: z.enum(LABEL_SIZES),
  commandSet: z.enum(LABEL_COMMAND_SETS),
});

const printerSettingsSchema = z.object({ receipt: receiptSettingsSchema, label: labelSettingsSchema });
export type PrinterSettings = z.infer<typeof printerSettingsSchema>;
export type PrinterRole = keyof PrinterSettings;

const settingsChangeSchema = z.object({
  receipt: receiptSettingsSchema.partial().optional(),
  label: labelSettingsSchema.partial().optional(),
});
export type PrinterSettingsChange = z.infer<typeof settingsChangeSchema>;

const DEFAULT_SETTINGS: PrinterSettings = {
  receipt: {
    printer: null,
    paperWidthMm: 58,
    copyCount: 1,
    isAutomatic: false,
    cutsPaper: false,
    opensCashDrawer: false,
  },
  label: { printer: null, size: '40x30', commandSet: 'tspl' },
};

export async function loadPrinterSettings(db: Db): Promise<PrinterSettings> {
  return (await findLocalValue(db, PRINTER_SETTINGS_ID, printerSettingsSchema)) ?? DEFAULT_SETTINGS;
}

export function savePrinterSettings(context: WriteContext, settings: PrinterSettings): Promise<void> {
  return saveLocalValue(context, PRINTER_SETTINGS_ID, settings);
}

/** Printer settings are local to this device, and are not synced. */
export const getPrinterSettings = defineQuery({ permission: 'anyUser', run: ({ db }) => loadPrinterSettings(db) });

export const updatePrinterSettings = defineCommand({
  permission: 'anyUser',
  inputSchema: settingsChangeSchema,
  async run(context, change) {
    const { receipt, label } = await loadPrinterSettings(context.db);
    await savePrinterSettings(context, {
      receipt: { ...receipt, ...change.receipt },
      label: { ...label, ...change.label },
    });
  },
});

export function loadSaudiQrSetting(db: Db): Promise<boolean> {
  return getFeatureSetting(db, SAUDI_QR_SETTING_NAME, z.boolean().default(false));
}

export const getSaudiQrSetting = defineQuery({ permission: 'anyUser', run: ({ db }) => loadSaudiQrSetting(db) });

export const saveSaudiQrSetting = defineCommand({
  permission: 'settings.manage',
  inputSchema: z.boolean(),
  async run(context, isEnabled) {
    if (isEnabled && !(await getShopSettings(context.db)).taxNumber) throw new BusinessRuleError('qrNeedsTaxNumber');
    await saveFeatureSetting(context, SAUDI_QR_SETTING_NAME, isEnabled);
  },
});
