import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type DebtsRoutes = {
  Voucher: { direction: 'in' | 'out'; partyId?: string; invoiceId?: string; sourceDocumentId?: string };
  PartyStatement: { partyId: string };
};

export const debtsScreens: Partial<ScreenDefinitions<DebtsRoutes>> = {};
