import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { PurchaseDraftsScreen } from './PurchaseDraftsScreen';
import { PurchaseScreen } from './PurchaseScreen';

export type PurchasesRoutes = {
  Purchase: ({ draftId?: string; partyId?: string } & CorrectionParameters) | undefined;
  PurchaseDrafts: undefined;
};

export const purchasesScreens: ScreenDefinitions<PurchasesRoutes> = {
  Purchase: {
    getComponent: () => PurchaseScreen,
    permission: 'purchases.manage',
    menuEntry: { section: 'stock', order: 20, icon: 'truck-outline', getLabel: (t) => t('purchases:title') },
  },
  PurchaseDrafts: { getComponent: () => PurchaseDraftsScreen, permission: 'purchases.manage' },
};
