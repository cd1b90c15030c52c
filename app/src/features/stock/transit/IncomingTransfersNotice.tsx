import { listOpenTransfers } from '@retail/core/services/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission, useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';

/** Renders nothing unless a transfer awaits this device's branch. */
export function IncomingTransfersNotice(): ReactElement | null {
  const { t } = useTranslation('stock', { keyPrefix: 'transit' });
  const navigation = useAppNavigation();
  const { branches } = useSessionState();
  const enabled = usePermission(listOpenTransfers.permission) && branches.length > 0;
  const { data: transfers = [] } = useServiceQuery(listOpenTransfers, undefined, { enabled });
  const [first, ...others] = transfers.filter(({ isIncoming }) => isIncoming);
  if (!first) return null;
  return (
    <Banner tone="warning" message={t('incoming', { count: others.length + 1 })}>
      <Button
        variant="text"
        label={t('receive')}
        onPress={() =>
          others.length > 0
            ? navigation.navigate('OpenTransfers')
            : navigation.navigate('TransferReceipt', { transferId: first.id })
        }
      />
    </Banner>
  );
}
