import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { CodeCard } from '../../../components/CodeCard';

export function RecoveryCodeCard({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'recovery' });
  return (
    <>
      <CodeCard title={t('title')} code={code} />
      <Banner tone="warning" message={t('advice')} />
    </>
  );
}
