import { VIEW_PARTIES } from '@retail/core/services/parties';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { PartiesScreen } from './PartiesScreen';
import { PartyDetailScreen } from './PartyDetailScreen';
import { PartyFormScreen } from './PartyFormScreen';

export type PartiesRoutes = {
  Parties: undefined;
  PartyDetail: { partyId: string };
  PartyForm: { partyId?: string; type?: 'customer' | 'supplier' };
};

export const partiesScreens: ScreenDefinitions<PartiesRoutes> = {
  Parties: {
    getComponent: () => PartiesScreen,
    permission: ['parties.manage', 'debts.collect', 'debts.pay'],
    menuEntry: { section: 'money', order: 10, icon: 'account-group-outline', getLabel: (t) => t('parties:title') },
  },
  PartyDetail: { getComponent: () => PartyDetailScreen, permission: VIEW_PARTIES },
  PartyForm: { getComponent: () => PartyFormScreen, permission: 'parties.manage' },
};
