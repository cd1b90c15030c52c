import { getChequeState } from '@retail/core/services/cheques';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { ChequeBadges } from './ChequeBadges';
import { useReminderPermission } from './useReminderPermission';

/** The current state of a document's cheque. It opens the cheque's screen. */
export function ChequeLink({ chequeId }: { chequeId: string }): ReactElement {
  const { t } = useTranslation('cheques');
  const navigation = useAppNavigation();
  const query = useServiceQuery(getChequeState, chequeId);
  useReminderPermission(query.data?.status === 'held');
  return (
    <QueryView query={query}>
      {({ cheque, status }) => (
        <CardList>
          <ListRow
            icon="checkbook"
            title={t('name', { number: cheque.number })}
            boldTitle
            subtitle={`${cheque.bankName}\n${t('due', { date: cheque.dueDate })}`}
            showsChevron
            onPress={() => navigation.push('Cheque', { chequeId })}
          >
            <ChequeBadges cheque={cheque} status={status} />
          </ListRow>
        </CardList>
      )}
    </QueryView>
  );
}
