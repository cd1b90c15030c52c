import type {
  AccountOpeningInput,
  BookKey,
  CashReconciliationInput,
  MoneyTransferInput,
  OpeningVatInput,
  OwnerBoxEntryInput,
  RevaluationInput,
  VatSettlementInput,
} from '@retail/core/services/accounts';
import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { AccountsScreen } from './AccountsScreen';
import { AccountBookScreen } from './book/AccountBookScreen';
import { AccountOpeningScreen } from './forms/AccountOpeningScreen';
import { CashReconciliationScreen } from './forms/CashReconciliationScreen';
import { MoneyTransferScreen } from './forms/MoneyTransferScreen';
import { OpeningVatScreen } from './forms/OpeningVatScreen';
import { OwnerBoxEntryScreen } from './forms/OwnerBoxEntryScreen';
import { RevaluationScreen } from './forms/RevaluationScreen';
import { VatSettlementScreen } from './forms/VatSettlementScreen';

/** The parameters of a form are its initial values. */
export type AccountsRoutes = {
  Accounts: undefined;
  AccountBook: { accountId: string };
  AccountOpening: BookKey & Partial<AccountOpeningInput> & CorrectionParameters;
  /** `originalExpected` is the register's balance at the corrected count. */
  CashReconciliation: BookKey & Partial<CashReconciliationInput> & { originalExpected?: number } & CorrectionParameters;
  MoneyTransfer: (Partial<MoneyTransferInput> & CorrectionParameters) | undefined;
  OpeningVat: (Partial<OpeningVatInput> & CorrectionParameters) | undefined;
  OwnerBoxEntry: Pick<OwnerBoxEntryInput, 'kind' | 'currency'> & Partial<OwnerBoxEntryInput> & CorrectionParameters;
  Revaluation: Pick<RevaluationInput, 'currency'> & Partial<RevaluationInput> & CorrectionParameters;
  VatSettlement: (Partial<VatSettlementInput> & CorrectionParameters) | undefined;
};

export const accountsScreens: ScreenDefinitions<AccountsRoutes> = {
  Accounts: {
    getComponent: () => AccountsScreen,
    permission: 'accounts.manage',
    menuEntry: { section: 'money', order: 20, icon: 'bank-outline', getLabel: (t) => t('accounts:title') },
  },
  AccountBook: { getComponent: () => AccountBookScreen, permission: 'accounts.manage' },
  AccountOpening: { getComponent: () => AccountOpeningScreen, permission: 'accounts.manage' },
  CashReconciliation: { getComponent: () => CashReconciliationScreen, permission: 'accounts.manage' },
  MoneyTransfer: { getComponent: () => MoneyTransferScreen, permission: 'accounts.manage' },
  OpeningVat: { getComponent: () => OpeningVatScreen, permission: 'accounts.manage' },
  OwnerBoxEntry: { getComponent: () => OwnerBoxEntryScreen, permission: 'ownerBox.access' },
  Revaluation: { getComponent: () => RevaluationScreen, permission: 'accounts.manage' },
  VatSettlement: { getComponent: () => VatSettlementScreen, permission: 'accounts.manage' },
};
