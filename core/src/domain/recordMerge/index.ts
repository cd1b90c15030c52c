export { listHiddenEdits } from './hiddenEdits';
export { getPriceCurrencyField } from './itemFields';
export {
  applyRecordEdit,
  copyFields,
  getFieldWrite,
  listChangedFields,
  listLostEdits,
  mergeRecords,
  type LostEdit,
} from './mergeRecords';
export { DECIMALS_FIELD } from './recordFields';
export { omitVersions, recordVersionsSchema } from './recordState';
