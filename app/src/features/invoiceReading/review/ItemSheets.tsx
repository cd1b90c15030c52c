import { isCreditedLine } from '@retail/core/domain/invoiceReading';
import { suggestItems } from '@retail/core/services/invoiceReading';
import type { ItemSelection } from '@retail/core/services/scanning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ItemPickerSheet } from '../../itemPicker';
import { NewItemSheet, NewItemsSheet } from './NewItemSheets';
import type { ReviewEditor } from './useReviewEditor';

function LineChoicesSheet({ editor, lineIndex }: { editor: ReviewEditor; lineIndex: number }): ReactElement {
  const { t } = useTranslation(['invoiceReading', 'purchases']);
  const navigation = useAppNavigation();
  const canCreateItems = usePermission('items.manage');
  const { review, setItemSheet } = editor;
  const item = editor.itemById.get(review.draft.lines[lineIndex]?.itemId ?? '');
  const sourceLine = review.sourceLines[lineIndex];
  const name = sourceLine?.name ?? item?.name ?? '';
  const suggestions = useServiceQuery(suggestItems, name).data?.filter(({ id }) => id !== item?.id) ?? [];

  function openItemForm(itemId: string): void {
    setItemSheet(null);
    navigation.push('ItemForm', { itemId });
  }

  function changeLine(type: 'removeLine' | 'toggleRebate'): void {
    setItemSheet(null);
    editor.dispatch({ type, lineIndex });
  }

  return (
    <Sheet title={name} onDismiss={() => setItemSheet(null)}>
      {!item && <Banner tone="warning" message={t('errors.lineNotLinked')} />}
      {suggestions.length > 0 && (
        <Section title={t('line.similarItems')}>
          <CardList>
            {suggestions.map((suggestion) => (
              <ListRow
                key={suggestion.id}
                icon="link-variant"
                title={suggestion.name}
                boldTitle
                onPress={() => editor.linkLine(lineIndex, suggestion)}
              />
            ))}
          </CardList>
        </Section>
      )}
      <CardList>
        <ListRow
          icon="magnify"
          title={t(item ? 'line.relink' : 'line.link')}
          subtitle={item?.name}
          onPress={() => setItemSheet({ type: 'search', lineIndex })}
        />
        {canCreateItems && (
          <ListRow
            icon="package-variant-closed-plus"
            title={t(item && review.newItems.includes(item) ? 'line.editNewItem' : 'line.create')}
            onPress={() => setItemSheet({ type: 'newItem', lineIndex })}
          />
        )}
        {canCreateItems && item && !review.newItems.includes(item) && (
          <ListRow icon="pencil-outline" title={t('line.editItem')} onPress={() => openItemForm(item.id)} />
        )}
        {sourceLine && isCreditedLine(review, lineIndex) && (
          <ListRow
            icon={sourceLine.isService ? 'truck-outline' : 'sale-outline'}
            title={t(sourceLine.isService ? 'line.markReturned' : 'line.markRebate')}
            onPress={() => changeLine('toggleRebate')}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          iconColor="error"
          title={t('purchases:line.remove')}
          onPress={() => changeLine('removeLine')}
        />
      </CardList>
    </Sheet>
  );
}

export function ItemSheets({
  editor,
  onAddLine,
}: {
  editor: ReviewEditor;
  onAddLine: (selection: ItemSelection) => void;
}): ReactElement | null {
  const { itemSheet } = editor;
  const pickerProps = { asksOpeningQuantity: false, onDismiss: () => editor.setItemSheet(null) };
  if (!itemSheet) return null;
  switch (itemSheet.type) {
    case 'choices':
      return <LineChoicesSheet editor={editor} lineIndex={itemSheet.lineIndex} />;
    case 'search':
      return <ItemPickerSheet {...pickerProps} onSelect={({ item }) => editor.linkLine(itemSheet.lineIndex, item)} />;
    case 'newItem':
      return <NewItemSheet editor={editor} lineIndex={itemSheet.lineIndex} />;
    case 'newItems':
      return <NewItemsSheet editor={editor} />;
    case 'addLine':
      return <ItemPickerSheet {...pickerProps} onSelect={onAddLine} />;
  }
}
