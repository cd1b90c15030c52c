import { BusinessRuleError } from '@retail/core/domain';
import { getAccountOverview } from '@retail/core/services/licensing';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ErrorState } from '../../components/States';
import { usePlatform } from '../../hooks/usePlatform';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { useAccountRefresh } from './useAccountRefresh';

/** The payment provider's page. It closes when the payment's `status` is no longer `pending`. */
export function ActivationPaymentScreen({ navigation, route }: ScreenProps<'ActivationPayment'>): ReactElement {
  const { t } = useTranslation(['licensing', 'common']);
  const { WebView } = usePlatform();
  const { paymentUrl, allowedOrigin } = route.params;
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const status = useServiceQuery(getAccountOverview, undefined).data?.state?.license.payment?.status ?? 'pending';
  useAccountRefresh(status === 'pending');

  useEffect(() => {
    if (status !== 'pending') navigation.popTo('Activation');
  }, [status, navigation]);

  return (
    <Screen
      title={t('payment.title')}
      scrolls={false}
      footer={<Button variant="tonal" label={t('common:done')} onPress={() => navigation.goBack()} />}
    >
      {hasLoadFailed ? (
        <ErrorState error={new BusinessRuleError('serverUnavailable')} onRetry={() => setHasLoadFailed(false)} />
      ) : (
        <WebView url={paymentUrl} allowedOrigins={[allowedOrigin]} onError={() => setHasLoadFailed(true)} />
      )}
    </Screen>
  );
}
