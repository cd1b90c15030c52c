import type { DateRange, InvoiceType } from '@retail/core/domain';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type InvoicesRoutes = { Invoices: { type?: InvoiceType; range?: DateRange; partyId?: string } | undefined };

export const invoicesScreens: Partial<ScreenDefinitions<InvoicesRoutes>> = {};
