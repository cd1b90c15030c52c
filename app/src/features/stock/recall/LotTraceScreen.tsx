import { isolateLeftToRight } from '@retail/common/text';
import { getBatchKey, sumQuantities, type StockedBatch } from '@retail/core/domain';
import { setLotStopped, traceLot, type ItemLot, type LotParty, type LotTrace } from '@retail/core/services/stock';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DocumentLines } from '../../../components/DocumentLines';
import { ExpiryBadge } from '../../../components/ExpiryBadge';
import { Figure } from '../../../components/Figure';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useCommand } from '../../../hooks/useCommand';
import { usePhoneCall } from '../../../hooks/usePhoneCall';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';
import { useBatchActions } from '../useBatchActions';

interface LotPartySectionProps {
  role: 'suppliers' | 'customers';
  trace: LotTrace;
}

function LotPartySection({ role, trace }: LotPartySectionProps): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'recall' });
  const navigation = useAppNavigation();
  const callPhone = usePhoneCall();
  const { formatDate, formatQuantity } = useFormat();
  const canViewDocuments = usePermission('documents.viewAll');
  const isSupplier = role === 'suppliers';

  function renderParty({ phone, documentId, ...party }: LotParty): ReactElement {
    const name = party.name ?? t(isSupplier ? 'noSupplier' : 'noCustomer');
    return (
      <ListRow
        title={name}
        boldTitle
        subtitle={compact([phone && isolateLeftToRight(phone), formatDate(party.businessDate)]).join('\n')}
        value={formatQuantity(party.quantityThousandths)}
        valueCaption={trace.unitName}
        onPress={canViewDocuments ? () => navigation.navigate('DocumentDetail', { documentId }) : undefined}
        trailing={
          !!phone && (
            <IconButton
              icon="phone-outline"
              color="primary"
              label={t('call', { name })}
              onPress={() => callPhone(phone)}
            />
          )
        }
      >
        {party.returnedThousandths > 0 && (
          <Badge label={t('returned', { quantity: formatQuantity(party.returnedThousandths) })} />
        )}
      </ListRow>
    );
  }

  return (
    <Section title={t(role)}>
      {trace[role].length > 0 ? (
        <DocumentLines lines={trace[role]} renderLine={renderParty} />
      ) : (
        <Text color="secondaryText">{t(isSupplier ? 'notPurchased' : 'notSold')}</Text>
      )}
    </Section>
  );
}

function RemainingBatch({ batch }: { batch: StockedBatch }): ReactElement {
  const { t } = useTranslation('stock');
  const { formatQuantity } = useFormat();
  const { findWarehouseName } = useStockFormat();
  const actions = useBatchActions(batch);
  const expiryText = batch.expiryDate && t('batches.expiry', { date: batch.expiryDate });
  const caption = compact([findWarehouseName(batch.warehouseId), expiryText]).join(' · ');
  return (
    <Column>
      {caption !== '' && (
        <Row accessible>
          <Text variant="caption" color="secondaryText" grow>
            {caption}
          </Text>
          <Text bold>{formatQuantity(batch.quantityThousandths)}</Text>
        </Row>
      )}
      <ExpiryBadge expiryDate={batch.expiryDate} />
      {batch.quantityThousandths > 0 && (
        <Row wrap>
          {actions.map(({ label, icon, onPress }) => (
            <Button key={label} variant="text" label={label} icon={icon} onPress={onPress} />
          ))}
        </Row>
      )}
    </Column>
  );
}

function LotTraceContent({ lot, trace }: { lot: ItemLot; trace: LotTrace }): ReactElement {
  const { t } = useTranslation('stock');
  const { formatQuantity } = useFormat();
  const { runCommand, isPending } = useCommand(setLotStopped);
  const { itemName, unitName, isStopped, remainingBatches } = trace;
  return (
    <Screen
      title={t('batches.lot', { lotNumber: lot.lotNumber })}
      footer={
        <Button
          variant={isStopped ? 'tonal' : 'destructive'}
          label={t(isStopped ? 'recall.resumeSale' : 'recall.stopSale')}
          onPress={() => runCommand({ ...lot, isStopped: !isStopped })}
          isPending={isPending}
        />
      }
    >
      {isStopped && <Banner tone="error" message={t('recall.stoppedNotice')} />}
      <Card>
        <Text variant="subtitle" bold>
          {itemName}
        </Text>
        <Figure label={t('recall.remaining')} value={formatQuantity(sumQuantities(remainingBatches))} unit={unitName} />
        {remainingBatches.map((batch) => (
          <RemainingBatch key={`${batch.warehouseId}|${getBatchKey(batch)}`} batch={batch} />
        ))}
      </Card>
      <LotPartySection role="suppliers" trace={trace} />
      <LotPartySection role="customers" trace={trace} />
    </Screen>
  );
}

export function LotTraceScreen({ route }: ScreenProps<'LotTrace'>): ReactElement {
  const { t } = useTranslation('stock');
  return (
    <QueryScreen title={t('operations.recall')} query={useServiceQuery(traceLot, route.params)}>
      {(trace) => <LotTraceContent lot={route.params} trace={trace} />}
    </QueryScreen>
  );
}
