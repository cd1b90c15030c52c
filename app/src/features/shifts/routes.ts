import type { ShiftFigure } from '@retail/core/domain';
import { VIEW_SHIFTS } from '@retail/core/services/shifts';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { CloseShiftScreen } from './CloseShiftScreen';
import { ShiftFigureScreen } from './ShiftFigureScreen';
import { ShiftHistoryScreen } from './ShiftHistoryScreen';
import { ShiftReportScreen } from './ShiftReportScreen';
import { ShiftScreen } from './ShiftScreen';

export type ShiftsRoutes = {
  Shift: undefined;
  CloseShift: { shiftId: string };
  ShiftReport: { shiftId: string; isJustClosed?: boolean };
  ShiftFigure: { title: string; shiftId: string; figure: ShiftFigure };
  ShiftHistory: undefined;
};

export const shiftsScreens: ScreenDefinitions<ShiftsRoutes> = {
  Shift: {
    getComponent: () => ShiftScreen,
    permission: VIEW_SHIFTS,
    menuEntry: { section: 'selling', order: 40, icon: 'cash-register', getLabel: (t) => t('shifts:title') },
  },
  CloseShift: { getComponent: () => CloseShiftScreen, permission: 'shifts.operate' },
  ShiftReport: { getComponent: () => ShiftReportScreen, permission: VIEW_SHIFTS },
  ShiftFigure: { getComponent: () => ShiftFigureScreen, permission: VIEW_SHIFTS },
  ShiftHistory: { getComponent: () => ShiftHistoryScreen, permission: VIEW_SHIFTS },
};
