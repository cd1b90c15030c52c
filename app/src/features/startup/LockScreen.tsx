import type { User } from '@retail/core/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Column } from '../../components/Layout';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Text } from '../../components/Text';
import { AppLogo } from './AppLogo';
import { PinEntry } from './PinEntry';

interface LockScreenProps {
  businessName: string;
  lastUserId: string | null;
  onUnlock: (user: User) => void;
}

export function LockScreen({ businessName, lastUserId, onUnlock }: LockScreenProps): ReactElement {
  const { t } = useTranslation('startup');

  // Without this handler, Android's back button would pop the hidden screens behind the lock.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScreenLayout title="">
      <Column gap="md" align="center" justify="center" style={{ flexGrow: 1 }}>
        <AppLogo />
        <Text role="heading" variant="headline" align="center" bold>
          {businessName}
        </Text>
      </Column>
      <PinEntry userRule="anyUser" initialUserId={lastUserId} submitLabel={t('unlock')} onVerify={onUnlock} />
    </ScreenLayout>
  );
}
