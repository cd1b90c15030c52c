import type { BookKey } from '@retail/core/services/accounts';
import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { BankReconciliationScreen } from './BankReconciliationScreen';

export type BankReconciliationRoutes = { BankReconciliation: BookKey & CorrectionParameters };

export const bankReconciliationScreens: ScreenDefinitions<BankReconciliationRoutes> = {
  BankReconciliation: { getComponent: () => BankReconciliationScreen, permission: 'accounts.manage' },
};
