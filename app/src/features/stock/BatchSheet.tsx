import type { BatchIdentity, BatchQuantity } from '@retail/core/domain';
import type { ItemBatchesInput, WarehouseStock } from '@retail/core/services/stock';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/Button';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Sheet } from '../../components/Sheet';
import type { CommandFunction } from '../../hooks/useCommand';
import { BatchFields, buildBatchEntries } from './BatchFields';

interface BatchSheetProps<Result> {
  stock: WarehouseStock;
  warehouseId: string;
  initialBatches: BatchQuantity[];
  /** Takes the focus instead of the first batch. */
  scannedBatch?: BatchIdentity | null;
  isCount?: boolean;
  command: CommandFunction<ItemBatchesInput, Result>;
  submitLabel: string;
  /** Called before `onDismiss`. */
  onSuccess?: (result: Result) => void;
  onDismiss: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** Asks for the quantity of each batch of one item, and submits them to `command`. */
export function BatchSheet<Result>(props: BatchSheetProps<Result>): ReactElement {
  const { stock, warehouseId, scannedBatch, onDismiss } = props;
  const entries = buildBatchEntries(stock, props.initialBatches);
  const scannedIndex = entries.findIndex(({ lotNumber }) => lotNumber === scannedBatch?.lotNumber);
  const { form, submitForm, isPending, confirmDiscard } = useCommandForm(props.command, {
    defaultValues: { itemId: stock.item.id, warehouseId, batches: entries },
    onSuccess(result) {
      props.onSuccess?.(result);
      onDismiss();
    },
  });
  return (
    <Sheet
      title={stock.item.name}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={props.submitLabel} onPress={submitForm} isPending={isPending} />}
    >
      {props.children}
      <FormProvider {...form}>
        <BatchFields stock={stock} isCount={props.isCount} focusedBatchIndex={Math.max(scannedIndex, 0)} />
      </FormProvider>
    </Sheet>
  );
}
