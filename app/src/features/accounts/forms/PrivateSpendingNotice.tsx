import { OWNER_BOX_ID } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';

interface PrivateSpendingNoticeProps {
  /** The amount field's text, in major units. */
  amount: string;
  currency: string;
  /** Called with the transfer's `destinationAccountId` when its form opens. */
  onTransfer?: (accountId: string) => void;
}

export function PrivateSpendingNotice({ amount, currency, onTransfer }: PrivateSpendingNoticeProps): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'ownerBox' });
  const navigation = useAppNavigation();
  const destinationAccountId = useSessionState().device.cashRegisterId;

  function openTransfer(): void {
    onTransfer?.(destinationAccountId);
    navigation.navigate('MoneyTransfer', { sourceAccountId: OWNER_BOX_ID, destinationAccountId, amount, currency });
  }

  return (
    <Banner tone="warning" message={t('spendingNotice')}>
      <Button variant="text" icon="swap-horizontal" label={t('transferFirst')} onPress={openTransfer} />
    </Banner>
  );
}
