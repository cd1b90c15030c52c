import { getBranchCode } from '@retail/core/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { CodeCard } from '../../../components/CodeCard';
import { QueryView } from '../../../components/QueryView';
import { Text } from '../../../components/Text';
import { useServiceQuery } from '../../../hooks/useServiceQuery';

/** The code that a new phone needs to open the link's file, and how to use it. */
export function BranchCode({ linkId }: { linkId: string }): ReactElement {
  const { t } = useTranslation('changeFiles', { keyPrefix: 'code' });
  return (
    <QueryView query={useServiceQuery(getBranchCode, linkId)}>
      {(code) => (
        <>
          <Text>{t('instructions')}</Text>
          <CodeCard title={t('label')} code={code} />
          <Banner tone="warning" message={t('advice')} />
        </>
      )}
    </QueryView>
  );
}
