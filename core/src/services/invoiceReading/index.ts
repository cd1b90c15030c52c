export { findItemLinks, type ItemMatches } from './itemLinks';
export { suggestItems } from './nameMatching';
export * from './newItems';
export * from './pendingScan';
export {
  autosaveInvoiceReview,
  createInvoiceReview,
  deleteInvoiceReview,
  getReviewProgress,
  listInvoiceReviews,
} from './reviews';
export * from './saveReview';
export { getScanFilePath, SCAN_MIME_TYPES } from './scanFiles';
