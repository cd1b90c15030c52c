import { isolateLeftToRight } from '@retail/common/text';
import type { SyncHost } from '@retail/core/sync';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { ConfirmationDigits } from './ConfirmationDigits';
import { QrCode } from './QrCode';
import { SyncActivity } from './SyncActivity';
import { usePairingOffer, type OfferState } from './usePairingOffer';
import { useSyncState } from './useSync';

interface OfferProps {
  state: OfferState;
  onRenew: () => void;
}

function OfferContent({ state, onRenew }: OfferProps): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'offer' });
  switch (state.step) {
    case 'creating':
      return <LoadingState />;
    case 'failed':
      return <ErrorState error={state.error} onRetry={onRenew} />;
    case 'closed':
      return <EmptyState icon="timer-off-outline" tone="warning" title={t('closed')} />;
    case 'confirming':
      return (
        <EmptyState
          icon="cellphone-link"
          title={t('confirmTitle')}
          message={t('confirmMessage', { code: state.deviceCode })}
        >
          <ConfirmationDigits digits={state.confirmationDigits} />
        </EmptyState>
      );
    case 'paired':
      return <EmptyState icon="check" title={t('paired', { code: state.deviceCode })} message={t('pairedMessage')} />;
    case 'offering':
      return (
        <>
          <Card>
            <Column gap="md" align="center">
              <QrCode text={state.code} label={t('qrLabel')} />
              <Text variant="subtitle" bold align="center" selectable style={{ maxWidth: 250 }}>
                {isolateLeftToRight(state.code)}
              </Text>
              <Text variant="caption" color="secondaryText" align="center">
                {t('validity')}
              </Text>
            </Column>
          </Card>
          <Text color="secondaryText">{t('instructions')}</Text>
        </>
      );
  }
}

function OfferScreen({ host, onRenew }: { host: SyncHost; onRenew: () => void }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useAppNavigation();
  const state = usePairingOffer(host);

  function renderActions(): ReactElement | null {
    if (state.step === 'closed') return <Button label={t('offer.newCode')} onPress={onRenew} />;
    if (state.step === 'paired') return <Button label={t('common:done')} onPress={() => navigation.goBack()} />;
    if (state.step !== 'confirming') return null;
    return (
      <Row>
        <Button grow label={t('offer.allow')} onPress={() => state.answer(true)} />
        <Button variant="destructive" label={t('offer.decline')} onPress={() => state.answer(false)} />
      </Row>
    );
  }

  return (
    <Screen title={t('actions.addDevice')} footer={renderActions()}>
      <OfferContent state={state} onRenew={onRenew} />
    </Screen>
  );
}

export function AddDeviceScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { status } = useSyncState();
  const [offerCount, setOfferCount] = useState(0);
  if (status.phase === 'hosting' && !status.networkError)
    return <OfferScreen key={offerCount} host={status.host} onRenew={() => setOfferCount(offerCount + 1)} />;
  return (
    <Screen title={t('actions.addDevice')}>
      <SyncActivity />
    </Screen>
  );
}
