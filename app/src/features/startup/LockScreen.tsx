import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { SignedOutScreen } from '../../components/SignedOutScreen';
import { Text } from '../../components/Text';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useShop } from '../../hooks/useSession';
import { OwnerPinResetScreen, useRestoredPinNotice } from '../backup';
import { BusinessSwitcher } from '../profiles';
import { PinEntry } from '../session';
import { AppLogo } from './AppLogo';

interface LockScreenProps {
  businessName: string;
  lastUserId: string | null;
  onUnlock: (user: { id: string }) => void;
}

export function LockScreen({ businessName, lastUserId, onUnlock }: LockScreenProps): ReactElement {
  const { t } = useTranslation(['startup', 'backup', 'profiles']);
  const { shop, reopenShop } = useShop();
  const isShortScreen = useIsShortScreen();
  const [isResettingPin, setIsResettingPin] = useState(false);
  const restoreNotice = useRestoredPinNotice();
  // Without this handler, Android's back button would pop the hidden screens behind the lock.
  useHardwareBack(() => BackHandler.exitApp());

  function unlockApp(user: { id: string }): void {
    restoreNotice?.dismiss();
    onUnlock(user);
  }

  if (isResettingPin)
    return <OwnerPinResetScreen onReset={(id) => unlockApp({ id })} onBack={() => setIsResettingPin(false)} />;
  return (
    <SignedOutScreen
      name="Lock"
      title=""
      navigationButton={
        <Column style={{ maxWidth: '44%' }}>
          <BusinessSwitcher label={t('profiles:switch')} currentShop={shop} onSwitch={reopenShop} />
        </Column>
      }
      actions={<Button variant="text" label={t('backup:pinReset.link')} onPress={() => setIsResettingPin(true)} />}
    >
      <Column gap="md" align="center" justify="center" style={{ flexGrow: 1 }}>
        {!isShortScreen && !restoreNotice && <AppLogo />}
        <Text role="heading" variant={isShortScreen ? 'title' : 'headline'} align="center" bold numberOfLines={2}>
          {businessName}
        </Text>
      </Column>
      {restoreNotice && <Banner message={restoreNotice.message} />}
      <PinEntry userRule="anyUser" initialUserId={lastUserId} submitLabel={t('unlock')} onVerify={unlockApp} />
    </SignedOutScreen>
  );
}
