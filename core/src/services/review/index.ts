export type { RepairPreview } from './describeRepair';
export type { ReviewDocument } from './reviewDocument';
export {
  countReviews,
  dismissReviewEntry,
  listReviewEntries,
  previewReviewRepair,
  repairReviewEntry,
} from './reviewEntries';
export type { ReviewEntry, ReviewKindName } from './reviewKinds';
