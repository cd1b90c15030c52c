export { findItemLinks, type ItemMatches } from './itemLinks';
export { suggestItems } from './nameMatching';
export * from './newItems';
export * from './pendingScan';
export * from './reviews';
export { listStoredReviews, writeReview } from './reviewStorage';
export * from './saveReview';
export { getScanFilePath, SCAN_MIME_TYPES } from './scanFiles';
export { findSupplier } from './supplierMatching';
