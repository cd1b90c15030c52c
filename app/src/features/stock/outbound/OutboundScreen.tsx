import { getItemUnit, parseQuantity, type BatchQuantity } from '@retail/core/domain';
import type { ItemSelection } from '@retail/core/services/scanning';
import {
  getOutboundDefaults,
  type OutboundDefaults,
  type OutboundDraft,
  type OutboundLine,
  type OutboundSource,
  type OutboundType,
} from '@retail/core/services/stock';
import { pick, unionBy } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CollapsibleFields } from '../../../components/form/CollapsibleFields';
import { FieldRow } from '../../../components/form/FieldRow';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { VirtualList } from '../../../components/VirtualList';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useSessionState } from '../../../hooks/useSession';
import type { CorrectionParameters } from '../../../navigation/correctionRoute';
import { StockItemFinder } from '../StockItemFinder';
import { StockLineRow } from '../StockLineRows';
import { WarehousePicker } from '../warehouses/WarehousePicker';
import { OutboundLineSheet } from './OutboundLineSheet';
import { useOutboundForm } from './useOutboundForm';

export interface OutboundParameters extends Omit<OutboundSource, 'sourceDocumentId'>, CorrectionParameters {
  /** The warehouse and the quantity with which the sheet of `itemId` opens. */
  warehouseId?: string;
  batch?: BatchQuantity;
  reason?: OutboundDraft['reason'];
}

interface OutboundScreenProps {
  title: string;
  submitLabel: string;
  warehouseLabel?: string;
  source: OutboundParameters;
  type: OutboundType;
  renderFields: (control: Control<OutboundDraft>) => ReactNode;
}

interface EditedLine extends Pick<OutboundLine, 'itemId' | 'batches'> {
  scannedPack?: BatchQuantity;
}

function OutboundForm({ defaults, ...props }: OutboundScreenProps & { defaults: OutboundDefaults }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { control, submitForm, isPending, previewLabel, warehouseId, lines, setLines, changeWarehouse } =
    useOutboundForm(props.type, defaults);
  const { warehouses } = useSessionState();
  const initialItemId = defaults.lines.length === 0 ? props.source.itemId : undefined;
  const [editedLine, setEditedLine] = useState<EditedLine | null>(
    initialItemId ? { itemId: initialItemId, batches: [], scannedPack: props.source.batch } : null,
  );

  function selectItem({ item, unitId, batch, quantity }: ItemSelection): void {
    const batches = lines.find(({ itemId }) => itemId === item.id)?.batches ?? [];
    const quantityThousandths = parseQuantity(quantity ?? '1', getItemUnit(item, unitId).factor);
    setEditedLine({ itemId: item.id, batches, scannedPack: batch ? { ...batch, quantityThousandths } : undefined });
  }

  return (
    <Screen
      title={props.title}
      scrolls={false}
      footer={
        <Button
          label={previewLabel ?? props.submitLabel}
          disabled={lines.length === 0}
          onPress={submitForm}
          isPending={isPending}
        />
      }
    >
      <StockItemFinder onSelect={selectItem} isPaused={editedLine !== null}>
        <VirtualList
          rows={lines}
          header={
            <Column gap="xs">
              <FieldRow>
                {warehouses.length > 1 && (
                  <WarehousePicker
                    label={props.warehouseLabel}
                    value={warehouseId}
                    onChange={(id) => void changeWarehouse(id)}
                  />
                )}
                {props.renderFields(control)}
              </FieldRow>
              <CollapsibleFields isInitiallyExpanded={!!defaults.note}>
                <TextField control={control} name="note" label={t('common:note')} returnKeyType="done" />
              </CollapsibleFields>
            </Column>
          }
          getKey={(line) => line.itemId}
          renderRow={(line) => (
            <StockLineRow
              line={line}
              onPress={() => setEditedLine(line)}
              trailing={
                <IconButton
                  icon="close"
                  color="secondaryText"
                  label={t('outbound.removeLine', { itemName: line.itemName })}
                  onPress={() => setLines(lines.filter(({ itemId }) => itemId !== line.itemId))}
                />
              }
            />
          )}
          emptyState={
            <EmptyState icon="barcode-scan" title={t('outbound.emptyTitle')} message={t('outbound.emptyMessage')} />
          }
        />
      </StockItemFinder>
      {editedLine && (
        <OutboundLineSheet
          key={editedLine.itemId}
          itemId={editedLine.itemId}
          warehouseId={warehouseId}
          initialBatches={editedLine.batches}
          scannedPack={editedLine.scannedPack}
          onSave={(line) => setLines(unionBy([line], lines, ({ itemId }) => itemId))}
          onDismiss={() => setEditedLine(null)}
        />
      )}
    </Screen>
  );
}

/** The form of a transfer or a write-off. */
export function OutboundScreen(props: OutboundScreenProps): ReactElement {
  return (
    <QueryScreen
      title={props.title}
      query={useServiceQuery(getOutboundDefaults, {
        ...props.source,
        sourceDocumentId: props.source.corrects?.id,
        type: props.type,
      })}
    >
      {(defaults) => (
        <OutboundForm {...props} defaults={{ ...defaults, ...pick(props.source, ['warehouseId', 'reason']) }} />
      )}
    </QueryScreen>
  );
}
