export { countReviews, dismissReviewEntry, listReviewEntries, repairReviewEntry } from './reviewEntries';
export type { ReviewEntry, ReviewKindName } from './reviewKinds';
