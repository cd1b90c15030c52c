import type { DocumentViews } from '../documents';
import { VoucherView } from './VoucherView';

export const voucherDocumentViews = { receipt: VoucherView, payment: VoucherView } satisfies DocumentViews;
