import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type PurchasesRoutes = {
  /** `sourceDocumentId` is a voided purchase to reissue. */
  Purchase: { draftId?: string; sourceDocumentId?: string; partyId?: string } | undefined;
};

export const purchasesScreens: Partial<ScreenDefinitions<PurchasesRoutes>> = {};
