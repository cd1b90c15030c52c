import { parseDecimalText } from '@retail/core/domain';
import { correctItemCost, previewCostCorrection, type CostInput } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { AmountField } from '../../../components/form/AmountField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { RefusalFigureList } from '../../../components/RefusalFigureList';
import { Sheet } from '../../../components/Sheet';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNewId } from '../../../hooks/useNewId';
import { useServiceQuery } from '../../../hooks/useServiceQuery';

/** The figures that `input` would change. Nothing while its cost is incomplete. */
function CostPreview({ input }: { input: CostInput }): ReactElement | null {
  const isValid = 'value' in parseDecimalText(input.cost);
  const { data } = useServiceQuery(previewCostCorrection, input, { enabled: isValid, keepsPreviousData: true });
  return isValid ? <RefusalFigureList figures={data} /> : null;
}

interface CostSheetProps {
  item: { itemId: string; itemName: string; unitName: string };
  /** Sets only what has no cost. Otherwise the cost replaces the one that was entered. */
  isMissing: boolean;
  /** Defaults to `onDismiss`. */
  onSave?: () => void;
  onDismiss: () => void;
}

export function CostSheet({ item, isMissing, onDismiss, onSave = onDismiss }: CostSheetProps): ReactElement {
  const { t } = useTranslation(['itemCorrections', 'common']);
  const { showToast } = useDialogs();
  const subject = { itemId: item.itemId, replacesEnteredCost: !isMissing };
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(correctItemCost, {
    defaultValues: { ...subject, id: useNewId(), cost: '' },
    onSuccess() {
      showToast(t('cost.saved'));
      onSave();
    },
  });
  const cost = useWatch({ control, name: 'cost' });
  return (
    <Sheet
      title={item.itemName}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <AmountField
        control={control}
        name="cost"
        label={t('cost.label', { unitName: item.unitName })}
        hint={t(isMissing ? 'cost.missingHint' : 'cost.hint')}
        autoFocus
      />
      <CostPreview input={{ ...subject, cost }} />
    </Sheet>
  );
}
