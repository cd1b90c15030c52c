import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import { getItemUnit, idSchema, type Item } from '../../domain';
import { findPrintableBarcode } from '../../formats/printing';
import {
  defineCommand,
  getCurrentDevice,
  getFeatureSetting,
  getMasterRecord,
  saveFeatureSetting,
  saveMasterRecords,
} from '../framework';
import { loadPrinterSettings } from './printerSettings';

const DEVICE_NUMBER_OFFSET = 80_000;
const MAX_SEQUENCE = 99_999;

/**
 * Five digits from the device code and five of sequence. A scale label has 12 or 13 digits, its item code at most 9,
 * and a GTIN 8 or 12 to 14, so ten digits are none of them.
 */
export function buildInternalBarcode(deviceCode: string, sequence: number): string {
  if (sequence > MAX_SEQUENCE)
    throw new Error(`Barcode sequence exhausted: deviceCode=${deviceCode}, sequence=${sequence}`);
  // Bijective base 26: A is 1, Z is 26 and AA is 27.
  const deviceNumber = [...deviceCode].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
  return `${DEVICE_NUMBER_OFFSET + deviceNumber}${String(sequence).padStart(5, '0')}`;
}

async function isBarcodeInUse(db: Db, barcode: string): Promise<boolean> {
  return !!(await db.selectFrom('item_barcodes').select('itemId').where('barcodeKey', '=', barcode).executeTakeFirst());
}

/** Adds a barcode to each of these units that has none that fits this device's labels. */
export const assignInternalBarcodes = defineCommand({
  permission: 'items.manage',
  inputSchema: z.array(z.object({ itemId: idSchema, unitId: idSchema })),
  async run(context, selections) {
    const { db } = context;
    const { code } = await getCurrentDevice(context);
    const { label: media } = await loadPrinterSettings(db);
    // The counter is synced and backed up, so the number on a deleted item's labels is never reused.
    const counterName = `internalBarcodeSequence:${code}`;
    let sequence = await getFeatureSetting(db, counterName, z.int().default(0));

    async function allocateBarcode(): Promise<string> {
      const barcode = buildInternalBarcode(code, ++sequence);
      return (await isBarcodeInUse(db, barcode)) ? allocateBarcode() : barcode;
    }

    const changedItems = new Set<Item>();
    for (const [itemId, itemSelections] of Object.entries(groupBy(selections, (selection) => selection.itemId))) {
      const item = await getMasterRecord(db, 'item', itemId);
      for (const { unitId } of itemSelections) {
        const { barcodes } = getItemUnit(item, unitId);
        if (findPrintableBarcode(barcodes, media)) continue;
        barcodes.push(await allocateBarcode());
        changedItems.add(item);
      }
    }
    if (changedItems.size === 0) return;
    await saveMasterRecords(context, 'item', [...changedItems]);
    await saveFeatureSetting(context, counterName, sequence);
  },
});
