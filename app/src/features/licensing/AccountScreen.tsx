import type { LicenseResponse } from '@retail/common/api';
import { hasGracePeriodEnded } from '@retail/core/domain/licensing';
import {
  addAccountDevice,
  getLicenseStatus,
  signOut,
  startPayment,
  type AccountOverview,
} from '@retail/core/services/licensing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, CardList } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePreferences } from '../../hooks/usePreferences';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { DeviceSection } from './DeviceSection';
import { LicenseCard } from './LicenseCard';
import { useAccountRefresh } from './useAccountRefresh';
import { useServerCommand } from './useServerCommand';

function Quota({ label, used, limit }: { label: string; used: number; limit: number }): ReactElement {
  const { t } = useTranslation('licensing');
  return (
    <Column gap="xs">
      <Row accessible>
        <Text grow>{label}</Text>
        <Text bold>{t('usage.ratio', { used, limit })}</Text>
      </Row>
      <ProgressBar label={label} fraction={limit > 0 ? used / limit : 1} />
    </Column>
  );
}

function PaymentButton({ license }: { license: LicenseResponse }): ReactElement {
  const { t } = useTranslation('licensing');
  const navigation = useAppNavigation();
  const { language } = usePreferences();
  const { runCommand, isPending } = useCommand(useServerCommand(startPayment), {
    onSuccess: (payment) => navigation.navigate('ActivationPayment', payment),
  });
  const newPaymentLabel = t(license.state === 'trial' ? 'payment.activate' : 'payment.renew');
  return (
    <Button
      variant={license.state === 'active' ? 'tonal' : 'primary'}
      label={license.payment?.status === 'pending' ? t('payment.resume') : newPaymentLabel}
      onPress={() => runCommand({ language })}
      isPending={isPending}
    />
  );
}

function AddThisPhoneButton(): ReactElement {
  const { t } = useTranslation('licensing');
  const { deviceId } = useSession();
  const { runCommand, isPending } = useCommand(useServerCommand(addAccountDevice));
  return <Button label={t('devices.addCurrent')} onPress={() => runCommand(deviceId)} isPending={isPending} />;
}

function AccountRow({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('licensing');
  const { requestConfirmation } = useDialogs();
  const { runCommand, isPending } = useCommand(useServerCommand(signOut));

  function confirmSignOut(): void {
    void requestConfirmation({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    }).then((isConfirmed) => isConfirmed && runCommand(undefined));
  }

  const signOutButton = (
    <Button variant="text" label={t('account.signOut')} onPress={confirmSignOut} isPending={isPending} />
  );
  return (
    <Section title={t('account.email')} action={signOutButton}>
      <CardList>
        <ListRow icon="email-outline" title={email} />
      </CardList>
    </Section>
  );
}

export function AccountScreen({ overview }: { overview: AccountOverview }): ReactElement {
  const { t } = useTranslation('licensing');
  const getErrorMessage = useErrorMessage();
  const license = overview.state?.license;
  const payment = license?.payment;
  // The subscription is active but this device is not on it. A payment would extend it without adding the device.
  const needsRegistration = license?.state === 'active' && !license.isDeviceRegistered;
  const { refreshNow, isRefreshing, error } = useAccountRefresh(payment?.status === 'pending');
  const { data: status } = useServiceQuery(getLicenseStatus, undefined);

  function renderFooter(): ReactElement | undefined {
    if (needsRegistration) return <AddThisPhoneButton />;
    if (status && hasGracePeriodEnded(status))
      return <Button label={t('payment.check')} onPress={refreshNow} isPending={isRefreshing} />;
    return license && <PaymentButton license={license} />;
  }

  return (
    <Screen
      title={t('title')}
      actions={<IconButton icon="refresh" label={t('account.refresh')} onPress={refreshNow} disabled={isRefreshing} />}
      footer={renderFooter()}
    >
      <LicenseCard />
      {error !== null && <Banner tone="warning" message={getErrorMessage(error)} />}
      {payment?.status === 'pending' && (
        <Banner tone="warning" message={t('payment.pending', { reference: payment.reference })}>
          <Button variant="text" label={t('payment.check')} onPress={refreshNow} isPending={isRefreshing} />
        </Banner>
      )}
      {payment?.status === 'refused' && (
        <Banner
          tone="error"
          message={
            payment.refusalReason
              ? t('payment.refusedWithReason', { reason: payment.refusalReason })
              : t('payment.refused')
          }
        />
      )}
      {license?.isDeviceRegistered === false && (
        <Banner
          tone="warning"
          message={t(license.deviceCount < license.deviceLimit ? 'devices.notAdded' : 'devices.notCovered')}
        />
      )}
      {license?.state === 'active' && !needsRegistration && (
        <Section title={t('usage.title')}>
          <Card>
            <Column gap="md">
              <Quota label={t('usage.scans')} {...license.usage.scans} />
              <Quota label={t('usage.chats')} {...license.usage.chats} />
            </Column>
          </Card>
        </Section>
      )}
      <DeviceSection overview={overview} />
      <AccountRow email={overview.email} />
    </Screen>
  );
}
