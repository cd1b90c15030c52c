import { cancelJoin } from '@retail/core/services/sync';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SignedOutScreen } from '../../components/SignedOutScreen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useShop } from '../../hooks/useSession';
import { SyncActivity } from './SyncActivity';
import { useSyncControls, useSyncState } from './useSync';

export function JoinProgressScreen({ businessName }: { businessName: string }): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'join' });
  const getErrorMessage = useErrorMessage();
  const { shop } = useShop();
  const { runner, openJoinForm } = useSyncControls();
  const { status } = useSyncState();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const cancelCommand = useMutation({ mutationFn: () => runner.changeRole(() => cancelJoin(shop)) });

  // Clears the cached null of `findShopSettings`, which would briefly show the setup screen after the initial sync.
  const queryClient = useQueryClient();
  useEffect(() => queryClient.removeQueries(), [queryClient]);

  return (
    <SignedOutScreen
      name="ConnectToHost"
      title={t('title')}
      footer={
        <>
          <SyncActivity />
          {status.phase === 'failed' && <Button variant="tonal" label={t('newCode')} onPress={openJoinForm} />}
          <Button variant="text" label={t('cancel')} onPress={() => setIsConfirmingCancel(true)} />
        </>
      }
    >
      <EmptyState
        icon="cellphone-arrow-down"
        title={t('progressTitle', { businessName })}
        message={t('progressMessage')}
      />
      {isConfirmingCancel && (
        <Sheet
          title={t('cancel')}
          onDismiss={() => setIsConfirmingCancel(false)}
          footer={
            <Button
              variant="destructive"
              label={t('cancel')}
              isPending={cancelCommand.isPending}
              onPress={() => cancelCommand.mutate()}
            />
          }
        >
          <Text>{t('cancelMessage')}</Text>
          {cancelCommand.error && <Banner tone="error" message={getErrorMessage(cancelCommand.error)} />}
        </Sheet>
      )}
    </SignedOutScreen>
  );
}
