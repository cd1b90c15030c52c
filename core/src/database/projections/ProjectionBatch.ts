import { toSqlList, type Db } from '../queryBuilder';
import type { DocumentRow, Tables } from '../tables';
import { TotalsBuffer, type Sign } from './TotalsBuffer';

/** What a stock move adds to `daily_item_sales`, under the branch of its document. */
type MoveSale = Omit<Tables['daily_item_sales'], 'branchKey' | 'revenue'> & { documentId: string; sign: Sign };

/** The state that the steps of one `projectDocuments` call share. */
export class ProjectionBatch {
  readonly totals = new TotalsBuffer();
  readonly moveSales: MoveSale[] = [];
  readonly newDocumentIds: string[];
  private readonly newRowById: Map<string, DocumentRow>;

  constructor(
    readonly db: Db,
    readonly baseCurrency: string,
    newRows: readonly DocumentRow[],
  ) {
    this.newDocumentIds = newRows.map((row) => row.id);
    this.newRowById = new Map(newRows.map((row) => [row.id, row]));
  }

  /** The rows of `documents` for `ids` and for the new documents, by ID. The new ones are as they were inserted. */
  async loadDocumentRows(ids: readonly string[]): Promise<ReadonlyMap<string, DocumentRow>> {
    const olderIds = ids.filter((id) => !this.newRowById.has(id));
    if (olderIds.length === 0) return this.newRowById;
    const olderRows = await this.db
      .selectFrom('documents')
      .selectAll()
      .where('id', 'in', toSqlList(olderIds))
      .execute();
    return new Map([...this.newRowById, ...olderRows.map((row) => [row.id, row] as const)]);
  }
}
