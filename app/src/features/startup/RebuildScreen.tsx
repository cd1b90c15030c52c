import { isolateLeftToRight } from '@retail/common/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Text } from '../../components/Text';
import { AppLogo } from './AppLogo';

/** Shown while the first launch after an update rebuilds the projections, which takes minutes in a large shop. */
export function RebuildScreen({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation('startup', { keyPrefix: 'rebuild' });
  return (
    <ScreenLayout title="">
      <Column gap="md" justify="center" style={{ flexGrow: 1 }}>
        <Column gap="md" align="center">
          <AppLogo />
          <Text role="heading" variant="headline" align="center" bold>
            {t('title')}
          </Text>
        </Column>
        <ProgressBar fraction={percent / 100} label={t('title')} />
        <Text color="primary" align="center" bold>
          {isolateLeftToRight(`${percent}%`)}
        </Text>
        <Text color="secondaryText" align="center">
          {t('message')}
        </Text>
      </Column>
    </ScreenLayout>
  );
}
