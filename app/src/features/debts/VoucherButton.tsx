import { VOUCHER_PERMISSIONS, type VoucherDraftRequest } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** Opens a receipt or a payment. Renders nothing for a user who may not post it. */
export function VoucherButton({
  request,
  ...props
}: { request: VoucherDraftRequest } & Partial<ButtonProps>): ReactElement | null {
  const { t } = useTranslation('debts');
  const navigation = useAppNavigation();
  const { direction } = request;
  if (!usePermission(VOUCHER_PERMISSIONS[direction])) return null;
  return (
    <Button
      icon={direction === 'in' ? 'cash-plus' : 'cash-minus'}
      label={t(`actions.${direction}`)}
      onPress={() => navigation.navigate('Voucher', request)}
      {...props}
    />
  );
}
