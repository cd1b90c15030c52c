import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSyncControls } from './useSync';

export function JoinShopButton(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Button variant="text" icon="cellphone-link" label={t('join.title')} onPress={useSyncControls().openJoinForm} />
  );
}
