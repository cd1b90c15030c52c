import type { DateRange, DocumentType, LedgerAccount } from '@retail/core/domain';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { DocumentDetailScreen } from './DocumentDetailScreen';
import { DocumentListScreen } from './DocumentListScreen';

export type DocumentsRoutes = {
  DocumentDetail: { documentId: string };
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
    account?: LedgerAccount;
    subledgerId?: string;
  };
};

export const documentsScreens: ScreenDefinitions<DocumentsRoutes> = {
  DocumentDetail: { getComponent: () => DocumentDetailScreen, permission: 'anyUser' },
  DocumentList: { getComponent: () => DocumentListScreen, permission: 'anyUser' },
};
