import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type SalesRoutes = {
  /** `sourceDocumentId` is a quote to convert, or a voided sale or quote to reissue. */
  Sale: { sourceDocumentId?: string } | undefined;
};

export const salesScreens: Partial<ScreenDefinitions<SalesRoutes>> = {};
