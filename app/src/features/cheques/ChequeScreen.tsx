import { listNextEventTypes, type ChequeEventType } from '@retail/core/domain/cheques';
import { getChequeState, type ChequeState } from '@retail/core/services/cheques';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { PartyAmountCard } from '../debts/PartyAmountCard';
import { useDocumentName } from '../documents/useDocumentName';
import { ChequeBadges } from './ChequeBadges';
import { ChequeEventSheet } from './ChequeEventSheet';

interface EventButtonsProps {
  types: ChequeEventType[];
  onSelect: (type: ChequeEventType) => void;
}

/** The first type is the usual next step. */
function EventButtons({ types: [mainType, ...otherTypes], onSelect }: EventButtonsProps): ReactElement {
  const { t } = useTranslation('cheques', { keyPrefix: 'actions' });
  return (
    <>
      <Row align="stretch">
        {otherTypes.map((type) => (
          <Button
            key={type}
            grow
            variant={type === 'chequeBounce' ? 'destructive' : 'tonal'}
            label={t(type)}
            onPress={() => onSelect(type)}
          />
        ))}
      </Row>
      {mainType && <Button label={t(mainType)} onPress={() => onSelect(mainType)} />}
    </>
  );
}

function ChequeDetail({ cheque, status, source, events, bankAccountId }: ChequeState): ReactElement {
  const { t } = useTranslation(['cheques', 'common']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const getDocumentName = useDocumentName();
  const [eventType, setEventType] = useState<ChequeEventType | null>(null);
  const nextTypes = usePermission('cheques.manage') ? listNextEventTypes(cheque, status) : [];
  return (
    <Screen
      title={t('name', { number: cheque.number })}
      footer={nextTypes.length > 0 && <EventButtons types={nextTypes} onSelect={setEventType} />}
    >
      {status === 'voided' && events.length > 0 && <Banner tone="warning" message={t('voidedWithEvents')} />}
      <PartyAmountCard value={cheque} label={t(`kinds.${cheque.direction}`)}>
        <ChequeBadges cheque={cheque} status={status} />
      </PartyAmountCard>
      <CardList>
        <ListRow title={t('common:dueDate')} value={formatDate(cheque.dueDate)} />
        <ListRow title={t('bankName')} value={cheque.bankName} />
      </CardList>
      <Section title={t('history')}>
        <CardList>
          {[source, ...events].map((document) => (
            <ListRow
              key={document.id}
              title={getDocumentName(document)}
              boldTitle
              subtitle={formatDate(document.businessDate)}
              showsChevron
              onPress={() => navigation.push('DocumentDetail', { documentId: document.id })}
            />
          ))}
        </CardList>
      </Section>
      {eventType && (
        <ChequeEventSheet
          type={eventType}
          initialValues={{ chequeId: cheque.id, accountId: bankAccountId }}
          onDismiss={() => setEventType(null)}
        />
      )}
    </Screen>
  );
}

export function ChequeScreen({ route }: ScreenProps<'Cheque'>): ReactElement {
  return (
    <QueryScreen title="" query={useServiceQuery(getChequeState, route.params.chequeId)}>
      {(state) => <ChequeDetail {...state} />}
    </QueryScreen>
  );
}
