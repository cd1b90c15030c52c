import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen, TopLevelScreenContext } from '../components/Screen';
import { SheetHost } from '../components/SheetHost';
import { EmptyState, ErrorState } from '../components/States';
import { ScreenVisibilityContext } from '../hooks/useServiceQuery';
import { useLock, usePermission } from '../hooks/useSession';
import { SETTINGS_SECTIONS, type ScreenDefinition } from '../navigation/screenDefinition';

function FailedScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen title="">
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

function ForbiddenScreen(): ReactElement {
  const { t } = useTranslation('errors');
  return (
    <Screen title="">
      <EmptyState icon="lock-outline" tone="warning" title={t('permissionDenied')} />
    </Screen>
  );
}

/** Wraps every screen: its permission check, its error boundary, and the portal in which its sheets render. */
export function ScreenFrame({
  definition,
  children,
}: {
  definition: ScreenDefinition;
  children: ReactNode;
}): ReactElement {
  const { key: routeKey } = useRoute();
  const isFocused = useIsFocused();
  const { isLocked } = useLock();
  const isPermitted = usePermission(definition.permission);
  const stackIndex = useNavigationState((state) => state.routes.findIndex((route) => route.key === routeKey));
  const { menuEntry } = definition;
  const isInDrawer = !!menuEntry && !SETTINGS_SECTIONS.some((section) => section === menuEntry.section);

  return (
    <ScreenVisibilityContext value={isFocused && !isLocked}>
      <TopLevelScreenContext value={isInDrawer && stackIndex <= 1}>
        <ErrorBoundary FallbackComponent={FailedScreen}>
          <SheetHost>{isPermitted ? children : <ForbiddenScreen />}</SheetHost>
        </ErrorBoundary>
      </TopLevelScreenContext>
    </ScreenVisibilityContext>
  );
}
