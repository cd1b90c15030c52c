import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ErrorState } from '../../components/States';

/** Shown when the database does not open, or when rendering fails outside a screen. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('appName')}>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </ScreenLayout>
  );
}
