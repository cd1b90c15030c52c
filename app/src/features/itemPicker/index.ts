export { GroupChips } from './GroupChips';
export { ItemFinder, type ItemFinderHandle, type ItemFinderProps } from './ItemFinder';
export { ItemGrid } from './ItemGrid';
export { ItemList, ItemStatusBadge } from './ItemList';
export { ItemPickerSheet } from './ItemPickerSheet';
export type { FoundItem } from './itemSelection';
