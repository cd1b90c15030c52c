import type { ShopSettings } from '@retail/core/domain';
import { checkDeviceDate } from '@retail/core/services/deviceDate';
import { findShopSettings, isDatabaseUnreadable } from '@retail/core/services/startup';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { SessionContext, useShop } from '../../hooks/useSession';
import { useColors } from '../../theme/useColors';
import { ArchiveProvider, BackupSetupScreen } from '../backup';
import { SessionProvider } from '../session';
import { DeviceDateScreen } from './DeviceDateScreen';
import { LockScreen } from './LockScreen';
import { SetupScreen } from './SetupScreen';

/**
 * Shows a date problem, the first run, the lock screen or `children`. Locking covers `children` without unmounting them, so the same
 * user returns to their unfinished work. Another user starts at Home.
 */
export function SessionGate({ children }: { children: ReactNode }): ReactElement {
  const { shop } = useShop();
  const colors = useColors();
  const settingsQuery = useQuery({
    queryKey: ['shopSettings'],
    queryFn: () => findShopSettings(shop),
    throwOnError: (error) => isDatabaseUnreadable(error),
  });
  const { data: dateProblem, refetch: checkDate } = useQuery({
    queryKey: ['dateProblem'],
    queryFn: () => checkDeviceDate(shop),
  });
  const [userId, setUserId] = useState<string | null>(null);
  const [isLocked, setIsLocked] = useState(true);
  /** The owner, between the setup form and Home. */
  const [newOwner, setNewOwner] = useState<{ id: string } | null>(null);
  const isCovered = isLocked || !!dateProblem;
  const session = useMemo(() => (userId === null ? null : { ...shop, userId }), [shop, userId]);

  const lockApp = useCallback(() => {
    Keyboard.dismiss();
    setIsLocked(true);
  }, []);

  function unlockApp(user: { id: string }): void {
    setUserId(user.id);
    setIsLocked(false);
    setNewOwner(null);
  }

  function renderCover(settings: ShopSettings | null): ReactElement {
    if (dateProblem) {
      return (
        <DeviceDateScreen
          key={dateProblem.today}
          problem={dateProblem}
          hasShop={settings !== null}
          lastUserId={userId}
          onCheckAgain={() => void checkDate()}
          onConfirm={unlockApp}
        />
      );
    }
    if (newOwner)
      return <BackupSetupScreen session={{ ...shop, userId: newOwner.id }} onFinish={() => unlockApp(newOwner)} />;
    if (!settings) return <SetupScreen onComplete={setNewOwner} />;
    return <LockScreen businessName={settings.businessName} lastUserId={userId} onUnlock={unlockApp} />;
  }

  return (
    <>
      {session && (
        <SessionContext key={session.userId} value={session}>
          <SessionProvider isLocked={isCovered} lockApp={lockApp}>
            <ArchiveProvider>{children}</ArchiveProvider>
          </SessionProvider>
        </SessionContext>
      )}
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <QueryView query={settingsQuery}>{renderCover}</QueryView>
        </View>
      )}
    </>
  );
}
