import type { PartyType } from '../../domain';
import { integer, nullable, text, type TableDefinition } from './tableDefinition';

/** The items that must have no stock. A query must repeat this text to use `stockless_items`. */
export const STOCKLESS_ITEM_CONDITION = '(isDeleted = 1 OR isService = 1)';

/**
 * The fields of master records by which lists search and sort. `searchText` is normalized, and `isDeleted` is also 1
 * for a record that was merged away.
 */
export const SEARCH_TABLES = {
  items: {
    key: { id: text() },
    values: {
      name: text(),
      searchText: text(),
      groupId: nullable(text()),
      baseUnitName: text(),
      minimumStockThousandths: integer(),
      isService: integer(),
      isActive: integer(),
      isDeleted: integer(),
    },
    indexes: {
      items_by_search_text: '(searchText, id, isDeleted, isActive)',
      items_by_group: '(groupId, searchText)',
      stockless_items: `(id) WHERE ${STOCKLESS_ITEM_CONDITION}`,
    },
  },
  /** Only of the items that are not deleted. */
  item_barcodes: {
    key: { barcodeKey: text(), itemId: text() },
    values: { unitId: text() },
    indexes: { item_barcodes_by_item: '(itemId)' },
  },
  parties: {
    key: { id: text() },
    values: {
      name: text(),
      searchText: text(),
      type: text<PartyType>(),
      isDeleted: integer(),
      /** Parties that share one of these two are listed as duplicates. Both are null for a deleted party. */
      nameKey: nullable(text()),
      phoneKey: nullable(text()),
    },
    indexes: {
      parties_by_search_text: '(searchText)',
      deleted_parties: '(id) WHERE isDeleted = 1',
      parties_by_name: '(nameKey) WHERE nameKey IS NOT NULL',
      parties_by_phone: '(phoneKey) WHERE phoneKey IS NOT NULL',
    },
  },
} satisfies Record<string, TableDefinition>;
