import {
  isChequeInHand,
  isChequeOutstanding,
  listNextEventTypes,
  type ChequeEventType,
} from '@retail/core/domain/cheques';
import { getChequeState } from '@retail/core/services/cheques';
import { VOUCHER_PERMISSIONS, type ChequeState } from '@retail/core/services/debts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button, type ButtonProps } from '../../components/Button';
import { CardList } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/format/useFormat';
import { useAmountInput } from '../../hooks/useAmountInput';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { PartyAmountCard } from '../debts';
import { useDocumentName } from '../documents';
import { PartyLink } from '../partyPicker';
import { ChequeBadges } from './ChequeBadges';
import { ChequeEventSheet } from './ChequeEventSheet';

interface ChequeActionsProps extends Pick<ChequeState, 'cheque' | 'status'> {
  onSelectEvent: (type: ChequeEventType) => void;
}

function ChequeActions({ cheque, status, onSelectEvent }: ChequeActionsProps): ReactElement {
  const { t } = useTranslation('cheques');
  const navigation = useAppNavigation();
  const { getCurrency } = useFormat();
  const toAmountInput = useAmountInput();
  const canPay = usePermission(VOUCHER_PERMISSIONS.out);

  function renderEventButton(type: ChequeEventType, variant?: ButtonProps['variant']): ReactElement {
    return <Button grow variant={variant} label={t(`actions.${type}`)} onPress={() => onSelectEvent(type)} />;
  }

  function openEndorsement(): void {
    const { exchangeRate } = getCurrency(cheque.currency);
    navigation.push('Voucher', {
      direction: 'out',
      initialValues: { ...toAmountInput(cheque), exchangeRate, method: 'endorsement', endorsedChequeId: cheque.id },
    });
  }

  const isInHand = isChequeInHand(cheque, status);
  return (
    <>
      <Row align="stretch">
        {isChequeOutstanding(status) && renderEventButton('chequeClearance', isInHand ? 'tonal' : undefined)}
        {renderEventButton('chequeBounce', 'destructive')}
      </Row>
      {isInHand && (
        <Row align="stretch">
          {renderEventButton('chequeDeposit')}
          {canPay && <Button grow variant="tonal" label={t('endorsement.action')} onPress={openEndorsement} />}
        </Row>
      )}
    </>
  );
}

function ChequeDetail({
  cheque,
  status,
  source,
  events,
  endorsement,
  hasConflict,
  bankAccountId,
}: ChequeState): ReactElement {
  const { t } = useTranslation(['cheques', 'common']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const getDocumentName = useDocumentName();
  const [eventType, setEventType] = useState<ChequeEventType | null>(null);
  const hasActions = usePermission('cheques.manage') && listNextEventTypes(cheque, status).length > 0;
  return (
    <Screen
      title={t('name', { number: cheque.number })}
      footer={hasActions && <ChequeActions cheque={cheque} status={status} onSelectEvent={setEventType} />}
    >
      {hasConflict && <Banner tone="warning" message={t('conflict')} />}
      <PartyAmountCard value={cheque} label={t(`kinds.${cheque.direction}`)}>
        <ChequeBadges cheque={cheque} status={status} />
      </PartyAmountCard>
      <CardList>
        <ListRow title={t('common:dueDate')} value={formatDate(cheque.dueDate)} />
        <ListRow title={t('bankName')} value={cheque.bankName} />
        {endorsement && <PartyLink party={endorsement.party} subtitle={t('endorsement.holder')} />}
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
          isEndorsed={!!endorsement}
          cheque={cheque}
          initialValues={{ accountId: bankAccountId }}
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
