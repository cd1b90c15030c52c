import { isDatabaseUnreadable } from '@retail/core/services/startup';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SignedOutScreen } from '../../components/SignedOutScreen';
import { ErrorState } from '../../components/States';
import { usePreferences } from '../../hooks/usePreferences';
import { RestoreFlow } from '../backup';
import { BusinessSwitcher } from '../profiles';
import { createQueryClient } from '../session';

/** Shown when the database does not open, or when rendering fails outside a screen. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation(['common', 'backup', 'profiles']);
  const { updatePreferences } = usePreferences();
  const [queryClient] = useState(createQueryClient);
  const [isRestoring, setIsRestoring] = useState(false);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  function completeRestore(): void {
    // Rewrites the preferences, which jobs read: a keychain failure that lost the database key can have corrupted them
    // too.
    void updatePreferences({}).catch(console.error).finally(resetErrorBoundary);
  }

  // This restore asks for no PIN, so it is offered only when no PIN can be checked.
  const restoreButton = isDatabaseUnreadable(error) && (
    <Button icon="backup-restore" label={t('backup:restore.title')} onPress={() => setIsRestoring(true)} />
  );
  return (
    <QueryClientProvider client={queryClient}>
      {isRestoring ? (
        <RestoreFlow onRestore={completeRestore} onBack={() => setIsRestoring(false)} />
      ) : (
        <SignedOutScreen name="Crash" title={t('appName')} footer={restoreButton}>
          <ErrorState error={error} onRetry={resetErrorBoundary} />
          <BusinessSwitcher label={t('profiles:switch')} onSwitch={resetErrorBoundary} />
        </SignedOutScreen>
      )}
    </QueryClientProvider>
  );
}
