import { isolateLeftToRight } from '@retail/common/text';
import { isTrackedBatch } from '@retail/core/domain';
import {
  getReceiptDraft,
  postTransferReceipt,
  type ReceiptDraft,
  type ReceiptInput,
  type SentBatch,
} from '@retail/core/services/stock';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { CollapsibleFields } from '../../../components/form/CollapsibleFields';
import { NumberField, TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Column, Row } from '../../../components/Layout';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useNewId } from '../../../hooks/useNewId';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';
import { SPACING } from '../../../theme/tokens';
import { usePostingCommand } from '../../corrections';

interface SentBatchRowProps {
  control: Control<ReceiptInput>;
  batch: SentBatch;
  index: number;
}

function SentBatchRow({ control, batch, index }: SentBatchRowProps): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'transit' });
  const { formatBatch, formatStock } = useStockFormat();
  const { itemName, unitName = '', quantityThousandths } = batch;
  return (
    <Row align="flex-start" style={styles.row}>
      <Column grow gap="xs">
        <Text bold>{itemName}</Text>
        <Text variant="label" color="secondaryText">
          {t('sent', { quantity: formatStock(quantityThousandths, unitName) })}
        </Text>
        {isTrackedBatch(batch) && (
          <Text variant="caption" color="secondaryText">
            {formatBatch(batch)}
          </Text>
        )}
      </Column>
      <Column style={styles.field}>
        {/* The list reuses a row's components for other rows. */}
        <NumberField
          key={index}
          control={control}
          name={`quantities.${index}`}
          label={t('arrived')}
          aria-label={`${t('arrived')}: ${itemName}`}
        />
      </Column>
    </Row>
  );
}

function ReceiptForm({ draft }: { draft: ReceiptDraft }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const { findWarehouseName } = useStockFormat();
  const { command, showReplacement, previewLabel } = usePostingCommand(postTransferReceipt);
  const { control, submitForm, isPending } = useCommandForm(command, {
    defaultValues: { id: useNewId(), ...draft.values },
    onSuccess: showReplacement ?? (({ id }) => navigation.replace('DocumentDetail', { documentId: id })),
  });
  const header = (
    <Column gap="xs">
      <Text bold>{t('transit.sender', { name: findWarehouseName(draft.warehouseId) })}</Text>
      <Text variant="label" color="secondaryText">
        {compact([isolateLeftToRight(draft.number ?? ''), formatDate(draft.businessDate), draft.note]).join(' · ')}
      </Text>
      <Text variant="label">{t('transit.receiptHint')}</Text>
    </Column>
  );
  return (
    <Screen
      title={t('transit.receive')}
      scrolls={false}
      footer={<Button label={previewLabel ?? t('transit.save')} onPress={submitForm} isPending={isPending} />}
    >
      <VirtualList
        rows={draft.sentBatches}
        header={header}
        getKey={(_batch, index) => String(index)}
        renderRow={(batch, index) => <SentBatchRow control={control} batch={batch} index={index} />}
        footer={
          <CollapsibleFields isInitiallyExpanded={!!draft.values.note}>
            <TextField control={control} name="note" label={t('common:note')} returnKeyType="done" />
          </CollapsibleFields>
        }
        emptyState={null}
      />
    </Screen>
  );
}

export function TransferReceiptScreen({ route: { params } }: ScreenProps<'TransferReceipt'>): ReactElement {
  const { t } = useTranslation('stock');
  const source = 'corrects' in params ? { receiptId: params.corrects.id } : params;
  return (
    <QueryScreen title={t('transit.receive')} query={useServiceQuery(getReceiptDraft, source)}>
      {(draft) => <ReceiptForm key={draft.values.transferId} draft={draft} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  field: { width: '38%' },
});
