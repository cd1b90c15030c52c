import type { MoneyDirection } from '@retail/core/domain/debts';
import type { OpeningChequeInput } from '@retail/core/services/cheques';
import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { ChequeScreen } from './ChequeScreen';
import { ChequesScreen } from './ChequesScreen';
import { OpeningChequeScreen } from './OpeningChequeScreen';

export type ChequesRoutes = {
  Cheques: { direction: MoneyDirection } | undefined;
  Cheque: { chequeId: string };
  /** The form's initial values. */
  OpeningCheque: Partial<OpeningChequeInput> & { direction: MoneyDirection } & CorrectionParameters;
};

export const chequesScreens: ScreenDefinitions<ChequesRoutes> = {
  Cheques: {
    getComponent: () => ChequesScreen,
    permission: 'cheques.manage',
    menuEntry: { section: 'money', order: 40, icon: 'checkbook', getLabel: (t) => t('cheques:title') },
  },
  Cheque: { getComponent: () => ChequeScreen, permission: 'anyUser' },
  OpeningCheque: { getComponent: () => OpeningChequeScreen, permission: 'cheques.manage' },
};
