import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { LetterheadScreen } from './LetterheadScreen';
import { ProfilesScreen } from './ProfilesScreen';

export type ProfilesRoutes = { Profiles: undefined; Letterhead: undefined };

export const profilesScreens: ScreenDefinitions<ProfilesRoutes> = {
  Profiles: {
    getComponent: () => ProfilesScreen,
    permission: 'settings.manage',
    menuEntry: {
      section: 'shopSettings',
      order: 2,
      icon: 'card-account-details-outline',
      getLabel: (t) => t('profiles:title'),
    },
  },
  Letterhead: { getComponent: () => LetterheadScreen, permission: 'settings.manage' },
};
