import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useLock, useSessionState } from '../../hooks/useSession';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { settings } = useSessionState();
  const { lockApp } = useLock();
  return (
    <Screen
      title={settings.businessName}
      actions={<IconButton icon="lock-outline" label={t('lock')} onPress={lockApp} />}
    >
      {null}
    </Screen>
  );
}
