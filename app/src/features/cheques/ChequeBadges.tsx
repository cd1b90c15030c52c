import { getToday } from '@retail/core/domain';
import { isChequeOutstanding } from '@retail/core/domain/cheques';
import type { ChequeRow } from '@retail/core/services/cheques';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { usePlatform } from '../../hooks/usePlatform';

export function ChequeBadges({ cheque, status }: ChequeRow): ReactElement {
  const { t } = useTranslation('cheques');
  const today = getToday(usePlatform().clock);
  const isOutstanding = isChequeOutstanding(status);
  return (
    <Row gap="xs" wrap>
      <Badge
        label={status === 'held' && cheque.direction === 'out' ? t('issuedStatus') : t(`statuses.${status}`)}
        tone={status === 'bounced' || status === 'voided' ? 'error' : 'primary'}
      />
      {isOutstanding && cheque.dueDate === today && <Badge label={t('dueToday')} tone="warning" />}
      {isOutstanding && cheque.dueDate < today && <Badge label={t('pastDue')} tone="error" />}
    </Row>
  );
}
