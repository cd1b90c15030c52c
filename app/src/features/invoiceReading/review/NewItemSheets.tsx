import { buildNewItemFields } from '@retail/core/domain/invoiceReading';
import { prepareNewItem, prepareNewItems } from '@retail/core/services/invoiceReading';
import { toItemInput } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { AmountField } from '../../../components/form/AmountField';
import { CollapsibleFields } from '../../../components/form/CollapsibleFields';
import { FieldRow } from '../../../components/form/FieldRow';
import { TaxClassField } from '../../../components/form/TaxClassField';
import { NumberField, TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Sheet } from '../../../components/Sheet';
import { useNewId } from '../../../hooks/useNewId';
import { BarcodesField, GroupField, UnitFields } from '../../items';
import type { ReviewEditor } from './useReviewEditor';
import { useSourceLineText } from './useSourceLineText';

/** Creates an item from a line, or edits the unsaved item that the line already has. */
export function NewItemSheet({ editor, lineIndex }: { editor: ReviewEditor; lineIndex: number }): ReactElement {
  const { t } = useTranslation(['items', 'invoiceReading', 'common']);
  const { describeLine } = useSourceLineText();
  const newId = useNewId();
  const { draft, sourceLines, newItems } = editor.review;
  const [line, sourceLine] = [draft.lines[lineIndex], sourceLines[lineIndex]];
  const unsavedItem = newItems.find(({ id }) => id === line?.itemId);
  const sourceFields = line && sourceLine && buildNewItemFields(sourceLine, line, t('defaultUnitName'));
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(prepareNewItem, {
    defaultValues: unsavedItem ? toItemInput(unsavedItem) : { id: newId, ...sourceFields },
    onSuccess(item) {
      editor.dispatch({ type: 'storeNewItems', items: [item] });
      if (unsavedItem?.units.length === item.units.length) editor.setItemSheet(null);
      else editor.linkLine(lineIndex, item);
    },
  });

  return (
    <Sheet
      title={t('newItem')}
      onDismiss={() => confirmDiscard(() => editor.setItemSheet(null))}
      footer={
        <Button
          label={t(unsavedItem ? 'common:done' : 'invoiceReading:newItems.add')}
          onPress={submitForm}
          isPending={isPending}
        />
      }
    >
      {sourceLine && <Banner message={describeLine(sourceLine)} />}
      <TextField control={control} name="name" label={t('common:name')} />
      <FieldRow>
        <AmountField control={control} name="retailPrice" label={t('retailPrice')} autoFocus />
        <TextField control={control} name="baseUnitName" label={t('common:unit')} selectTextOnFocus />
      </FieldRow>
      <TaxClassField control={control} />
      <UnitFields control={control} />
      <CollapsibleFields>
        <AmountField control={control} name="wholesalePrice" label={t('wholesalePrice')} />
        <BarcodesField control={control} name="barcodes" />
        <GroupField control={control} name="groupId" label={t('group')} noGroupLabel={t('groups.none')} canCreate />
      </CollapsibleFields>
    </Sheet>
  );
}

/** Creates an item for every unlinked line. */
export function NewItemsSheet({ editor }: { editor: ReviewEditor }): ReactElement {
  const { t } = useTranslation(['invoiceReading', 'items']);
  const { review, dispatch, setItemSheet } = editor;
  const { control, submitForm, isPending } = useCommandForm(
    (session, { markupPercent }: { markupPercent: string }) =>
      prepareNewItems(session, { review, markupPercent, defaultUnitName: t('items:defaultUnitName') }),
    {
      defaultValues: { markupPercent: '' },
      onSuccess({ items, links }) {
        dispatch({ type: 'storeNewItems', items });
        dispatch({ type: 'applyMatches', matches: { links, checkedGoodsKeys: [] }, sourceLines: review.sourceLines });
        setItemSheet(null);
      },
    },
  );
  return (
    <Sheet
      title={t('newItems.title')}
      onDismiss={() => setItemSheet(null)}
      footer={<Button label={t('newItems.create')} onPress={submitForm} isPending={isPending} />}
    >
      <NumberField
        control={control}
        name="markupPercent"
        label={t('newItems.markup')}
        hint={t('newItems.markupHint')}
        unit="%"
        autoFocus
      />
    </Sheet>
  );
}
