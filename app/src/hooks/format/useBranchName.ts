import type { BranchStatus } from '@retail/core/services/sync';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

export function useBranchName(): (status: BranchStatus) => string {
  const { t } = useTranslation('changeFiles');
  const { getWarehouseName } = useFormat();
  return ({ warehouseName }) => (warehouseName === null ? t('unknownName') : getWarehouseName({ name: warehouseName }));
}
