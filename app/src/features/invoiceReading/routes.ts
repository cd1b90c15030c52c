import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type InvoiceReadingRoutes = Record<never, never>;

export const invoiceReadingScreens: ScreenDefinitions<InvoiceReadingRoutes> = {};
