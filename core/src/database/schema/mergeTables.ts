import type { IsoDate, RecordMerge } from '../../domain';
import { integer, text, type TableDefinition } from './tableDefinition';

export const MERGE_TABLES = {
  /** Each `RecordMerge`. The other projections hold what documents state about `sourceId` under `keptId`. */
  merged_records: {
    key: { sourceId: text() },
    values: {
      targetId: text(),
      keptId: text(),
      recordKind: text<RecordMerge['recordKind']>(),
      documentId: text(),
      businessDate: text<IsoDate>(),
      hlc: integer(),
      numerator: integer(),
      denominator: integer(),
    },
    indexes: { merged_records_by_kept_record: '(keptId)' },
  },
} satisfies Record<string, TableDefinition>;
