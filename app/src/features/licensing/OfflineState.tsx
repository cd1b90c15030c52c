import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/States';

export function OfflineState(): ReactElement {
  const { t } = useTranslation('licensing');
  return <EmptyState icon="wifi-off" tone="warning" title={t('offline.title')} message={t('offline.message')} />;
}
