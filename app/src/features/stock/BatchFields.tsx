import {
  buildBatchEntry,
  getBatchKey,
  getBatchQuantityPath,
  previewEntryQuantity,
  UNTRACKED_BATCH,
  type BatchEntry,
  type BatchQuantity,
  type Item,
} from '@retail/core/domain';
import type { ItemBatchesInput, WarehouseStock } from '@retail/core/services/stock';
import { chunk, uniqBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExpiryBadge } from '../../components/ExpiryBadge';
import { ExpiryDateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField, TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useStockFormat } from '../../hooks/format/useStockFormat';
import { useCorrectedDocument } from '../../navigation/correctionRoute';

const EMPTY_BATCH: BatchQuantity = { ...UNTRACKED_BATCH, quantityThousandths: 0 };

/**
 * The initial `batches` of `BatchFields`: the batches in stock and `enteredBatches`, or one blank entry if there are
 * none.
 */
export function buildBatchEntries({ item, batches }: WarehouseStock, enteredBatches: BatchQuantity[]): BatchEntry[] {
  const quantityByKey = new Map(enteredBatches.map((batch) => [getBatchKey(batch), batch.quantityThousandths]));
  const listedBatches = uniqBy([...batches, ...enteredBatches], getBatchKey);
  return (listedBatches.length > 0 ? listedBatches : [EMPTY_BATCH]).map((batch) =>
    buildBatchEntry(item, { ...batch, quantityThousandths: quantityByKey.get(getBatchKey(batch)) ?? 0 }),
  );
}

interface BatchTotalProps {
  item: Item;
  batchIndex: number;
  /** The batch's recorded quantity. Set only in a count. */
  recordedThousandths?: number;
}

function BatchTotal({ item, batchIndex, recordedThousandths }: BatchTotalProps): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'batches' });
  const { formatStock } = useStockFormat();
  const { control } = useFormContext<ItemBatchesInput>();
  const total = previewEntryQuantity(item, useWatch({ control, name: 'batches' })[batchIndex]?.quantities ?? []);
  const difference = total - (recordedThousandths ?? total);
  const unitName = item.units[0].name;
  return (
    <Row wrap justify="space-between">
      {item.units.length > 1 && (
        <Text color="primary" bold>
          {t('total', { quantity: formatStock(total, unitName) })}
        </Text>
      )}
      {difference !== 0 && (
        <Badge
          tone={difference < 0 ? 'error' : 'warning'}
          label={t(difference < 0 ? 'shortage' : 'surplus', { quantity: formatStock(Math.abs(difference), unitName) })}
        />
      )}
    </Row>
  );
}

interface BatchFieldsProps {
  stock: WarehouseStock;
  /** True when the quantities are counted stock, not stock to remove. Allows new batches and shows differences. */
  isCount?: boolean;
  /** The batch whose first quantity takes the focus. */
  focusedBatchIndex?: number;
}

/** The `batches` field of the surrounding `FormProvider`: a card for each batch, with a quantity for each unit. */
export function BatchFields({ stock, isCount, focusedBatchIndex }: BatchFieldsProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { formatBatch, formatStock } = useStockFormat();
  const { control } = useFormContext<ItemBatchesInput>();
  const { fields, append, remove } = useFieldArray({ control, name: 'batches' });
  // Keeps the first `stock`: fields are bound to batches and units by index, which a refetch could change.
  const [{ item, batches }] = useState(stock);
  // A corrected count has the quantities of an earlier time, which cannot be compared with the present `stock`.
  const isPastCount = !!useCorrectedDocument() && isCount;

  function renderHeader(batchIndex: number): ReactElement {
    const batch = batches[batchIndex];
    if (batch) {
      return (
        <Column accessible>
          <Text bold>{formatBatch(batch)}</Text>
          {!isPastCount && (
            <Text variant="caption" color="secondaryText">
              {t('batches.recorded', { quantity: formatStock(batch.quantityThousandths, item.units[0].name) })}
            </Text>
          )}
          <ExpiryBadge expiryDate={batch.expiryDate} />
        </Column>
      );
    }
    return (
      <Row>
        <Text bold grow>
          {t('batches.new')}
        </Text>
        {fields.length > 1 && (
          <IconButton
            icon="trash-can-outline"
            color="secondaryText"
            label={t('batches.remove')}
            onPress={() => remove(batchIndex)}
          />
        )}
      </Row>
    );
  }

  return (
    <>
      {fields.map((field, batchIndex) => (
        <Card key={field.id}>
          {renderHeader(batchIndex)}
          {chunk([...item.units.entries()], 2).map((unitEntries, rowIndex) => (
            <FieldRow key={rowIndex}>
              {unitEntries.map(([unitIndex, unit]) => (
                <NumberField
                  key={unit.id}
                  control={control}
                  name={getBatchQuantityPath(batchIndex, unitIndex)}
                  label={t('batches.quantityIn', { unitName: unit.name })}
                  placeholder="0"
                  autoFocus={batchIndex === focusedBatchIndex && unitIndex === 0}
                />
              ))}
            </FieldRow>
          ))}
          <BatchTotal
            item={item}
            batchIndex={batchIndex}
            recordedThousandths={isCount && !isPastCount ? batches[batchIndex]?.quantityThousandths : undefined}
          />
          {batchIndex >= batches.length && (
            <>
              <TextField
                control={control}
                name={`batches.${batchIndex}.lotNumber`}
                label={t('common:lotNumber')}
                rejectsScans
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <ExpiryDateField control={control} name={`batches.${batchIndex}.expiryDate`} />
            </>
          )}
        </Card>
      ))}
      {isCount && (
        <Button
          variant="text"
          icon="plus"
          label={t('batches.add')}
          onPress={() => append(buildBatchEntry(item, EMPTY_BATCH))}
        />
      )}
    </>
  );
}
