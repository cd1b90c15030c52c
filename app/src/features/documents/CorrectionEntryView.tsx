import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { DocumentScreen } from './DocumentScreen';

/** The money that a void or a correction has moved, and the document that it was for. */
export function CorrectionEntryView(
  props: StoredDocument<'correctionPayment'> | StoredDocument<'cashCountAdjustment'>,
): ReactElement {
  const { t } = useTranslation('corrections', { keyPrefix: 'entry' });
  const navigation = useAppNavigation();
  const { formatMoney, getAccountName } = useFormat();
  const { document } = props;
  const openDocument = (documentId: string): void => navigation.push('DocumentDetail', { documentId });
  const isAdjustment = document.type === 'cashCountAdjustment';
  return (
    <DocumentScreen document={document} status={props.status}>
      <Banner message={isAdjustment ? t('adjustment') : t(document.restorationId ? 'payment' : 'restoration')} />
      <CardList>
        {document.movements.map(({ account, currency, amount }, index) => (
          <ListRow key={index} title={getAccountName(account)} value={formatMoney(amount, currency)} />
        ))}
        <ListRow
          title={t('cause', { number: document.cause.number })}
          showsChevron
          onPress={() => openDocument(document.cause.id)}
        />
        {isAdjustment && <ListRow title={t('count')} showsChevron onPress={() => openDocument(document.countId)} />}
      </CardList>
    </DocumentScreen>
  );
}
