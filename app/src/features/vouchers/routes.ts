import { VOUCHER_PERMISSIONS, type VoucherDraft, type VoucherDraftRequest } from '@retail/core/services/debts';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { VoucherScreen } from './VoucherScreen';

export type VouchersRoutes = {
  Voucher: VoucherDraftRequest & { initialValues?: Partial<VoucherDraft> };
};

export const vouchersScreens: ScreenDefinitions<VouchersRoutes> = {
  Voucher: { getComponent: () => VoucherScreen, permission: Object.values(VOUCHER_PERMISSIONS) },
};
