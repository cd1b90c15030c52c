import { listCountedBatches, subtractBatches } from '../../domain';
import { defineQuery, getVisibleDocument, indexShelfDocument, loadShelfCounts } from '../framework';

export interface StockOutcome {
  /** True if the document changed the present stock of any item. */
  changesStock: boolean;
  /** True if a count already included the goods of any of its items, whose stock it therefore did not change. */
  hasCountedGoods: boolean;
}

/** What a posted document did to the stock, for the message that reports it. */
export const getStockOutcome = defineQuery({
  permission: 'anyUser',
  async run(context, documentId: string): Promise<StockOutcome> {
    const { document } = await getVisibleDocument(context, documentId);
    const { itemIds, locationKeys, getAt } = indexShelfDocument(document);
    const countsByLocation = await loadShelfCounts(context.db, itemIds, document.businessDate);
    const countedKeys = locationKeys.filter((key) => {
      const lastCount = countsByLocation[key]?.filter(({ isPosted }) => isPosted).at(-1);
      return lastCount && subtractBatches(getAt(key).batches, listCountedBatches(getAt(key), lastCount)).length === 0;
    });
    return { changesStock: countedKeys.length < locationKeys.length, hasCountedGoods: countedKeys.length > 0 };
  },
});
