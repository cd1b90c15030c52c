import {
  postCurrencyOffset,
  postOpeningBalance,
  VIEW_DEBTS,
  type CurrencyOffsetDraft,
  type OpeningBalanceInput,
} from '@retail/core/services/debts';
import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { CurrencyOffsetScreen } from './CurrencyOffsetScreen';
import { DebtsScreen } from './DebtsScreen';
import { OpeningBalanceScreen } from './OpeningBalanceScreen';
import { PartyStatementScreen } from './PartyStatementScreen';

export type DebtsRoutes = {
  Debts: undefined;
  /** `currency` defaults to one in which the party has a balance. */
  PartyStatement: { partyId: string; currency?: string };
  /** The form's initial values. */
  PartyOpeningBalance: Partial<OpeningBalanceInput> & Pick<OpeningBalanceInput, 'direction'> & CorrectionParameters;
  CurrencyOffset: CurrencyOffsetDraft & CorrectionParameters;
};

export const debtsScreens: ScreenDefinitions<DebtsRoutes> = {
  Debts: {
    getComponent: () => DebtsScreen,
    permission: VIEW_DEBTS,
    menuEntry: { section: 'money', order: 5, icon: 'notebook-outline', getLabel: (t) => t('debts:title') },
  },
  PartyStatement: { getComponent: () => PartyStatementScreen, permission: VIEW_DEBTS },
  PartyOpeningBalance: { getComponent: () => OpeningBalanceScreen, permission: postOpeningBalance.permission },
  CurrencyOffset: { getComponent: () => CurrencyOffsetScreen, permission: postCurrencyOffset.permission },
};
