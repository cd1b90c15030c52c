import { getLocalDateTime } from '@retail/core/domain';
import { hasGracePeriodEnded, type LicenseStatus } from '@retail/core/domain/licensing';
import { getLicenseStatus } from '@retail/core/services/licensing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type Tone } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { usePlatform } from '../../hooks/usePlatform';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { IconName } from '../../theme/tokens';

const GRACE_WARNING_DAYS = 7;

const STATE_ICONS: Record<LicenseStatus['state'], { name: IconName; color: Tone }> = {
  trial: { name: 'timer-sand', color: 'warning' },
  active: { name: 'check-decagram', color: 'primary' },
  expired: { name: 'key-outline', color: 'error' },
};

function StatusDetails({ status }: { status: LicenseStatus }): ReactElement {
  const { t } = useTranslation('licensing');
  const { clock } = usePlatform();
  return (
    <Column gap="sm">
      <Row gap="md">
        <Icon {...STATE_ICONS[status.state]} size={32} />
        <Column grow>
          <Text variant="title" bold>
            {t(`status.${status.state === 'expired' ? status.reason : status.state}`)}
          </Text>
          {status.state === 'trial' && (
            <Text>{t('status.remainingDays', { days: t('dayCount', { count: status.remainingDays }) })}</Text>
          )}
          {status.state === 'active' && status.expiresAt !== null && (
            <Text>{t('status.validUntil', { date: getLocalDateTime(clock, status.expiresAt).date })}</Text>
          )}
        </Column>
      </Row>
      {status.state === 'active' && status.remainingOfflineDays <= GRACE_WARNING_DAYS && (
        <Banner
          tone="warning"
          message={t('status.checkSoon', { days: t('dayCount', { count: status.remainingOfflineDays }) })}
        />
      )}
      {hasGracePeriodEnded(status) && <Banner tone="warning" message={t('status.checkNow')} />}
      {status.state !== 'active' && (
        <Text variant="label" color="secondaryText">{`${t('gate.ownerMessage')} ${t('status.neverLocked')}`}</Text>
      )}
    </Column>
  );
}

export function LicenseCard(): ReactElement {
  const query = useServiceQuery(getLicenseStatus, undefined);
  return (
    <Card>
      <QueryView query={query}>{(status) => <StatusDetails status={status} />}</QueryView>
    </Card>
  );
}
