import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type AccountsRoutes = { Accounts: undefined };

export const accountsScreens: Partial<ScreenDefinitions<AccountsRoutes>> = {};
