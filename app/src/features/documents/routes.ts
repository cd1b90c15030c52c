import type { DateRange, DocumentType, LedgerAccount, TaxCategory } from '@retail/core/domain';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { DocumentListScreen } from './DocumentListScreen';

export type DocumentsRoutes = {
  /** The documents behind a figure. With `account`, those that posted to that ledger account. */
  DocumentList: {
    title: string;
    types?: DocumentType[];
    range?: DateRange;
    /** Null selects the documents that have no party. */
    partyId?: string | null;
    userId?: string;
    shiftId?: string;
    itemId?: string;
    branchId?: string;
    account?: LedgerAccount;
    subledgerId?: string;
    taxCategory?: TaxCategory;
  };
};

export const documentsScreens: ScreenDefinitions<DocumentsRoutes> = {
  DocumentList: { getComponent: () => DocumentListScreen, permission: 'anyUser' },
};
