import { isolateLeftToRight } from '@retail/common/text';
import { getInvoiceTraits, type Invoice } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useRateFormat } from '../../../hooks/format/useRateFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { usePermission, useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { SPACING } from '../../../theme/tokens';
import { PartyLink } from '../../partyPicker';

const SOURCE_LABEL_KEYS = { quote: 'receipt.sourceQuote', invoice: 'receipt.sourceInvoice' } as const;

function Letterhead(): ReactElement {
  const { t } = useTranslation('invoices');
  const { businessName, taxNumber } = useSessionState().settings;
  return (
    <Column style={{ paddingVertical: SPACING.md }}>
      <Text variant="subtitle" align="center" bold>
        {businessName}
      </Text>
      {taxNumber !== '' && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('receipt.taxNumber', { taxNumber })}
        </Text>
      )}
    </Column>
  );
}

/** The letterhead, the party and the header fields of an invoice. */
export function InvoiceHeader({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation(['invoices', 'parties', 'common']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const formatRate = useRateFormat();
  const canOpenSource = usePermission('documents.viewAll');
  const { party, source, externalNumber, dueDate, currency, baseCurrency, exchangeRate, note } = invoice;
  const warehouseName = useStockFormat().findWarehouseName(invoice.warehouseId);
  const { partyRole, sourceKind } = getInvoiceTraits(invoice.type);
  const roleName = t(`parties:types.${partyRole}`);

  return (
    <CardList>
      <Letterhead />
      {party && (
        <PartyLink
          party={party}
          subtitle={
            party.taxNumber ? `${roleName} · ${t('receipt.taxNumber', { taxNumber: party.taxNumber })}` : roleName
          }
        />
      )}
      {source && sourceKind && (
        <ListRow
          title={t(SOURCE_LABEL_KEYS[sourceKind])}
          value={isolateLeftToRight(source.number ?? '')}
          showsChevron={canOpenSource}
          onPress={canOpenSource ? () => navigation.push('DocumentDetail', { documentId: source.id }) : undefined}
        />
      )}
      {!!externalNumber && <ListRow title={t('receipt.supplierNumber')} value={isolateLeftToRight(externalNumber)} />}
      {!!dueDate && <ListRow title={t('common:dueDate')} value={formatDate(dueDate)} />}
      {currency !== baseCurrency && (
        <ListRow title={t('receipt.exchangeRate')} value={formatRate(currency, exchangeRate)} />
      )}
      {!!warehouseName && <ListRow title={t('common:warehouse')} value={warehouseName} />}
      {note !== '' && <ListRow title={t('common:note')} subtitle={note} />}
    </CardList>
  );
}
