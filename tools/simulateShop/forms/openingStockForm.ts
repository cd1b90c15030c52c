import type { PostedDocument } from '@retail/core/domain';
import { correctItemCost } from '@retail/core/services/items';
import { postOpeningStock } from '@retail/core/services/stock';
import { MAIN_WAREHOUSE } from '../model/catalog';
import type { LotQuantity } from '../model/RealShop';
import { createDocumentId, runCommand, typeAmount } from '../staff/clerks';
import type { Form } from '../staff/form';
import type { Clerk } from '../staff/simulation';
import { submitForm } from './corrections';
import { editItem, editLot, typeBatch } from './itemFields';
import { mistypeExpiry, mistypeNumber } from './typos';

export interface OpeningStockEntry extends LotQuantity {
  itemId: string;
  unitCost: number;
}

function typeCost({ simulation }: Clerk, { itemId, unitCost }: OpeningStockEntry): string {
  return String(Number(typeAmount(simulation, unitCost)) / simulation.shop.getItem(itemId).unitScale);
}

function postStock(clerk: Clerk, entry: OpeningStockEntry): Promise<PostedDocument> {
  return submitForm(clerk, postOpeningStock, {
    id: createDocumentId(clerk),
    itemId: entry.itemId,
    warehouseId: MAIN_WAREHOUSE,
    batches: [typeBatch(entry)],
    cost: typeCost(clerk, entry),
    sourceDocumentId: clerk.correctedId,
  });
}

export const openingStockForm: Form<OpeningStockEntry> = {
  name: 'opening stock',
  canBeLate: false,
  canBeRepeated: false,
  typos: {
    quantity: (entry, simulation) => ({
      ...entry,
      quantityThousandths: mistypeNumber(simulation, entry.quantityThousandths, 1000),
    }),
    cost: (entry) => ({ ...entry, unitCost: entry.unitCost * 10 }),
    'cost as zero': (entry) => ({ ...entry, unitCost: 0 }),
    expiry: (entry) => ({ ...entry, lot: mistypeExpiry(entry.lot) }),
  },
  post: postStock,
  async correct(clerk, _documentId, posted, actual) {
    const { itemId } = actual;
    const cost = typeCost(clerk, actual);
    if (posted.unitCost === 0) return runCommand(clerk, correctItemCost, { id: createDocumentId(clerk), itemId, cost });
    if (posted.unitCost !== actual.unitCost) {
      await editItem(clerk, itemId, () => ({ cost }));
      return null;
    }
    const lotEdit = posted.lot === actual.lot ? null : await editLot(clerk, itemId, posted.lot, actual.lot);
    return lotEdit ?? postStock(clerk, actual);
  },
};
