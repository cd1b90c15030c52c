import { isolateLeftToRight } from '@retail/common/text';
import type { DateProblem } from '@retail/core/domain/clock';
import { confirmDeviceDate, confirmFirstRunDate } from '@retail/core/services/deviceDate';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Linking, Platform } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { SignedOutScreen } from '../../components/SignedOutScreen';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useShop } from '../../hooks/useSession';
import { OwnerPinResetScreen } from '../backup';
import { PinEntry } from '../session';

interface DeviceDateScreenProps {
  problem: DateProblem;
  /** False at the first run, when there is no user to ask for a PIN. */
  hasShop: boolean;
  lastUserId: string | null;
  onCheckAgain: () => void;
  /** Receives the user who confirmed the date. */
  onConfirm: (user: { id: string }) => void;
}

function DateComparison({ problem: { today, reference } }: { problem: DateProblem }): ReactElement {
  const { t } = useTranslation('deviceDate');
  return (
    <Card>
      <AmountRow label={t('phoneDate')} value={isolateLeftToRight(today)} color="warning" isTotal />
      {reference && (
        <AmountRow label={t(`references.${reference.source}`)} value={isolateLeftToRight(reference.date)} />
      )}
    </Card>
  );
}

/** Covers the app while the phone's date is implausible. It goes away by itself when the date is corrected. */
export function DeviceDateScreen({
  problem,
  hasShop,
  lastUserId,
  onCheckAgain,
  onConfirm,
}: DeviceDateScreenProps): ReactElement {
  const { t } = useTranslation(['deviceDate', 'backup']);
  const { shop } = useShop();
  const getErrorMessage = useErrorMessage();
  const [step, setStep] = useState<'advice' | 'pin' | 'pinReset'>('advice');
  const { today, confirmer } = problem;
  const { mutate: confirmDate, error } = useMutation({
    async mutationFn(user: { id: string } | null) {
      if (!user) return confirmFirstRunDate(shop, today);
      await confirmDeviceDate({ ...shop, userId: user.id }, { date: today });
      onConfirm(user);
    },
  });
  useHardwareBack(() => (step === 'advice' ? BackHandler.exitApp() : setStep('advice')));
  const errorBanner = error && <Banner tone="error" message={getErrorMessage(error)} />;

  if (step === 'pinReset')
    return <OwnerPinResetScreen onReset={(id) => onConfirm({ id })} onBack={() => setStep('pin')} />;
  if (step === 'pin') {
    return (
      <SignedOutScreen
        name="DeviceDate"
        title=""
        navigationButton={<Button variant="text" label={t('back')} onPress={() => setStep('advice')} />}
        actions={<Button variant="text" label={t('backup:pinReset.link')} onPress={() => setStep('pinReset')} />}
      >
        <Column justify="center" style={{ flexGrow: 1 }}>
          <Text role="heading" variant="subtitle" align="center" bold>
            {t('question', { today })}
          </Text>
        </Column>
        {errorBanner}
        <PinEntry
          userRule={confirmer === 'owner' ? 'deviceDate.confirm' : 'anyUser'}
          initialUserId={lastUserId}
          submitLabel={t('confirm')}
          onVerify={confirmDate}
        />
      </SignedOutScreen>
    );
  }

  // iOS has no public link to its date settings.
  const isAndroid = Platform.OS === 'android';
  return (
    <SignedOutScreen
      name="DeviceDate"
      title={t('title')}
      footer={
        <>
          {isAndroid ? (
            <Button
              icon="cog-outline"
              label={t('openSettings')}
              onPress={() => void Linking.sendIntent('android.settings.DATE_SETTINGS')}
            />
          ) : (
            <Button label={t('checkAgain')} onPress={onCheckAgain} />
          )}
          {confirmer !== 'nobody' && (
            <Button
              variant="text"
              label={t('isCorrect')}
              onPress={() => (hasShop ? setStep('pin') : confirmDate(null))}
            />
          )}
        </>
      }
    >
      <Banner tone="warning" message={t('message')} />
      <DateComparison problem={problem} />
      <Card>
        <Text bold>{t('ifWrong')}</Text>
        <Text color="secondaryText">{t(Platform.OS === 'ios' ? 'iosSteps' : 'androidSteps')}</Text>
      </Card>
      {hasShop && confirmer !== 'nobody' && (
        <Card>
          <Text bold>{t('ifCorrect')}</Text>
          <Text color="secondaryText">{t(`confirmers.${confirmer}`)}</Text>
        </Card>
      )}
      {errorBanner}
    </SignedOutScreen>
  );
}
