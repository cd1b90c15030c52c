import { isolateLeftToRight } from '@retail/common/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

export function RecoveryCodeCard({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'recovery' });
  return (
    <>
      <Card>
        <Text variant="label" color="secondaryText" align="center">
          {t('title')}
        </Text>
        <Text variant="subtitle" color="primary" align="center" bold selectable numberOfLines={1} adjustsFontSizeToFit>
          {isolateLeftToRight(code)}
        </Text>
      </Card>
      <Banner tone="warning" message={t('advice')} />
    </>
  );
}
