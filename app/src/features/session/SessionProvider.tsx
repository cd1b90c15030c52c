import { BusinessRuleError } from '@retail/core/domain';
import { getSessionState, isDatabaseUnreadable } from '@retail/core/services/startup';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState, LoadingState } from '../../components/States';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { LockContext, SessionStateContext, type LockControls } from '../../hooks/useSession';
import { DialogsProvider } from './DialogsProvider';
import { useAutoLock } from './useAutoLock';

/** Loads the signed-in user's state, and locks the app when they are idle or deactivated. */
export function SessionProvider({
  isLocked,
  lockApp,
  children,
}: Omit<LockControls, 'reportActivity'> & { children: ReactNode }): ReactElement {
  const { data: state, error, refetch } = useServiceQuery(getSessionState, undefined);
  const reportActivity = useAutoLock({
    timeoutMinutes: state?.settings.lockTimeoutMinutes ?? Infinity,
    isLocked,
    lockApp,
  });
  const lockControls = useMemo(() => ({ isLocked, lockApp, reportActivity }), [isLocked, lockApp, reportActivity]);

  const isDeactivated = error instanceof BusinessRuleError && error.code === 'permissionDenied';
  useEffect(() => {
    if (isDeactivated) lockApp();
  }, [isDeactivated, lockApp]);

  if (error && isDatabaseUnreadable(error)) throw error;
  return (
    <View
      // Not `display: 'none'`: on iOS that unmounts the navigator's native views. The lock screen covers them.
      collapsable={false}
      aria-hidden={isLocked}
      style={{ flex: 1, pointerEvents: isLocked ? 'none' : 'auto' }}
      onStartShouldSetResponderCapture={() => {
        reportActivity();
        return false;
      }}
    >
      {state && (
        <SessionStateContext value={state}>
          <LockContext value={lockControls}>
            <DialogsProvider>{children}</DialogsProvider>
          </LockContext>
        </SessionStateContext>
      )}
      {!state && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
    </View>
  );
}
