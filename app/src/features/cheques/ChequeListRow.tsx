import type { ChequeRow } from '@retail/core/services/cheques';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { ChequeBadges } from './ChequeBadges';

export function ChequeListRow({ cheque, status }: ChequeRow): ReactElement {
  const { t } = useTranslation('cheques');
  const navigation = useAppNavigation();
  const { formatMoney, formatDate } = useFormat();
  return (
    <ListRow
      title={cheque.party.name}
      boldTitle
      subtitle={`${t('name', { number: cheque.number })} · ${cheque.bankName}`}
      value={formatMoney(cheque.amount, cheque.currency)}
      valueCaption={formatDate(cheque.dueDate)}
      onPress={() => navigation.navigate('Cheque', { chequeId: cheque.id })}
    >
      <ChequeBadges cheque={cheque} status={status} />
    </ListRow>
  );
}
