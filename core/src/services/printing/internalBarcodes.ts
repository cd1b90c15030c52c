import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import { getItemUnit, idSchema, type Item } from '../../domain';
import { addUnitBarcode } from '../../domain/items';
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
 * Five digits for `deviceCode` and five for `sequence`. Ten digits cannot be mistaken for a scale label (12 or 13), a
 * scale's item code (at most 9) or a GTIN (8, or 12 to 14).
 */
export function buildInternalBarcode(deviceCode: string, sequence: number): string {
  if (sequence > MAX_SEQUENCE)
    throw new Error(`Barcode sequence exhausted: deviceCode=${deviceCode}, sequence=${sequence}`);
  // Bijective base 26: A is 1, Z is 26 and AA is 27.
  const deviceNumber = [...deviceCode].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
  return `${DEVICE_NUMBER_OFFSET + deviceNumber}${String(sequence).padStart(5, '0')}`;
}

async function isBarcodeInUse(db: Db, barcode: string): Promise<boolean> {
  const row = await db
    .selectFrom('item_barcodes')
    .select('itemId')
    .where('barcodeKey', '=', barcode)
    .executeTakeFirst();
  return row !== undefined;
}

/** The first sequence after `lastSequence` whose barcode no item has. */
async function getNextFreeSequence(db: Db, deviceCode: string, lastSequence: number): Promise<number> {
  let sequence = lastSequence + 1;
  while (await isBarcodeInUse(db, buildInternalBarcode(deviceCode, sequence))) sequence++;
  return sequence;
}

/** Adds an internal barcode to each selected unit, unless one of its barcodes is printable on this device's labels. */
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

    const changedItems: Item[] = [];
    for (const [itemId, itemSelections] of Object.entries(groupBy(selections, (selection) => selection.itemId))) {
      const storedItem = await getMasterRecord(db, 'item', itemId);
      let item = storedItem;
      for (const { unitId } of itemSelections) {
        if (findPrintableBarcode(getItemUnit(item, unitId).barcodes, media)) continue;
        sequence = await getNextFreeSequence(db, code, sequence);
        item = addUnitBarcode(item, unitId, buildInternalBarcode(code, sequence));
      }
      if (item !== storedItem) changedItems.push(item);
    }
    if (changedItems.length === 0) return;
    await saveMasterRecords(context, 'item', changedItems);
    await saveFeatureSetting(context, counterName, sequence);
  },
});
