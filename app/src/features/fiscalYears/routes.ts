import type { IsoDate } from '@retail/core/domain';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { FiscalYearScreen } from './FiscalYearScreen';
import { FiscalYearsScreen } from './FiscalYearsScreen';
import { LockDateScreen } from './LockDateScreen';

export type FiscalYearsRoutes = {
  FiscalYears: undefined;
  FiscalYear: { endDate: IsoDate };
  LockDate: { lockDate: IsoDate | null };
};

const permission = 'fiscalYears.manage';

export const fiscalYearsScreens: ScreenDefinitions<FiscalYearsRoutes> = {
  FiscalYears: {
    getComponent: () => FiscalYearsScreen,
    permission,
    menuEntry: {
      section: 'dataSettings',
      order: 55,
      icon: 'calendar-lock-outline',
      getLabel: (t) => t('fiscalYears:title'),
    },
  },
  FiscalYear: { getComponent: () => FiscalYearScreen, permission },
  LockDate: { getComponent: () => LockDateScreen, permission },
};
