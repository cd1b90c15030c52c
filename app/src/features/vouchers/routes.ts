import { VOUCHER_PERMISSIONS, type VoucherDraft, type VoucherDraftRequest } from '@retail/core/services/debts';
import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { VoucherScreen } from './VoucherScreen';

export type VouchersRoutes = {
  Voucher: Omit<VoucherDraftRequest, 'sourceDocumentId'> &
    CorrectionParameters & { initialValues?: Partial<VoucherDraft> };
};

export const vouchersScreens: ScreenDefinitions<VouchersRoutes> = {
  Voucher: { getComponent: () => VoucherScreen, permission: Object.values(VOUCHER_PERMISSIONS) },
};
