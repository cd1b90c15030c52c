import { getBatchKey, type BatchIdentity, type BatchQuantity } from '@retail/core/domain';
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
  focusedBatch?: BatchIdentity | null;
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
  const { stock, warehouseId, focusedBatch, onDismiss } = props;
  const entries = buildBatchEntries(stock, props.initialBatches);
  const focusedIndex = entries.findIndex(
    ({ lotNumber = '', expiryDate = null }) =>
      !!focusedBatch && getBatchKey({ lotNumber, expiryDate }) === getBatchKey(focusedBatch),
  );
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
        <BatchFields stock={stock} isCount={props.isCount} focusedBatchIndex={Math.max(focusedIndex, 0)} />
      </FormProvider>
    </Sheet>
  );
}
