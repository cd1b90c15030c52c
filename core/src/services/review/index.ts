export type { RepairPreview } from './describeRepair';
export type { ReviewDocument } from './reviewDocument';
export { redateDocuments } from './kinds/misdatedDocuments';
export {
  countReviews,
  dismissReviewEntry,
  listReviewEntries,
  previewReviewRepair,
  repairReviewEntry,
} from './reviewEntries';
export type { ReviewEntry, ReviewKindName } from './reviewKinds';
