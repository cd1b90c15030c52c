export { mergeItems, previewItemMerge, type ItemMergeInput, type ItemMergePreview } from './mergeItems';
export type { MergePair } from './mergePair';
export { mergeParties, previewPartyMerge, type PartyMergePreview } from './mergeParties';
export type { ItemFigures, PartyFigures } from './recordFigures';
export { listMergedRecords, MERGE_PERMISSIONS, previewUndoMerge, undoMerge, type UndoPreview } from './undoMerge';
