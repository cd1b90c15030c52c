import type { DocumentViews } from '../documents';
import { AccountOpeningView, CashReconciliationView } from './views/BalanceViews';
import { ExchangeAdjustmentView, OpeningVatView, RevaluationView, VatSettlementView } from './views/PeriodEndViews';
import { MoneyTransferView, OwnerBoxEntryView, OwnerTransferView } from './views/TransferViews';

export const accountDocumentViews = {
  accountOpening: AccountOpeningView,
  capitalDeposit: OwnerTransferView,
  cashReconciliation: CashReconciliationView,
  drawing: OwnerTransferView,
  exchangeAdjustment: ExchangeAdjustmentView,
  moneyTransfer: MoneyTransferView,
  openingVat: OpeningVatView,
  ownerBoxEntry: OwnerBoxEntryView,
  revaluation: RevaluationView,
  vatSettlement: VatSettlementView,
} satisfies DocumentViews;
