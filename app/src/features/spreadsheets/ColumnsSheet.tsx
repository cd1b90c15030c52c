import {
  applyMapping,
  listCellTexts,
  listFields,
  type Field,
  type PartyReadOptions,
  type Sheet as FileSheet,
  type TableLayout,
} from '@retail/core/formats/spreadsheets';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import type { Option } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

const MIN_HEADER_OPTION_COUNT = 7;
const MAX_SAMPLE_LENGTH = 60;

/** The detected `layout` of a file, and the user's `options` that override it. */
export interface ImportSettings {
  layout: TableLayout;
  sheets: readonly FileSheet[];
  options: PartyReadOptions;
  onChange: (options: PartyReadOptions) => void;
}

interface ChoiceRowProps<Value> {
  title: string;
  subtitle?: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

function shortenSample(text: string): string {
  return text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;
}

function ChoiceRow<Value>({ subtitle, ...props }: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = props;
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={options.find((option) => option.value === value)?.label}
        valueColor={value === null ? 'secondaryText' : 'primary'}
        showsChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet<Value> {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

export function ColumnsSheet({
  layout,
  sheets,
  options,
  onChange,
  onDismiss,
}: ImportSettings & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['spreadsheets', 'common']);
  // `options` override `layout`, which is outdated until the preview of a long file has run again.
  const { kind, sheetName, headerRow, columns } = { ...layout, ...options };
  const mapping = applyMapping(layout.mapping, options.mapping);
  const fields = listFields(kind);
  const fieldOptions: Option<Field | null>[] = [
    { value: null, label: t('columns.skip') },
    ...fields.map((field) => ({ value: field, label: t(`fields.${field}`) })),
  ];
  const topRows =
    sheets.find(({ name }) => name === sheetName)?.rows.slice(0, headerRow + MIN_HEADER_OPTION_COUNT) ?? [];
  const headerOptions = topRows
    .map((cells, index) => ({
      value: index + 1,
      label: t('row', { row: index + 1 }),
      description: shortenSample(compact(listCellTexts(cells)).join(' · ')),
    }))
    .filter(({ description }) => description !== '');

  function assignColumn(columnIndex: number, previousField: Field | null, field: Field | null): void {
    const updatedMapping = { ...options.mapping };
    if (previousField) updatedMapping[previousField] = null;
    if (field) updatedMapping[field] = columnIndex;
    // `conventions` are per field, so a new mapping invalidates them.
    onChange({ ...options, mapping: updatedMapping, conventions: {} });
  }

  return (
    <Sheet
      title={t('columns.title')}
      onDismiss={onDismiss}
      footer={<Button label={t('common:done')} onPress={onDismiss} />}
    >
      <CardList>
        {sheets.length > 1 && (
          <ChoiceRow
            title={t('columns.sheet')}
            options={sheets.map(({ name }) => ({ value: name, label: name }))}
            value={sheetName}
            onSelect={(name) => onChange({ sheetName: name })}
          />
        )}
        <ChoiceRow
          title={t('columns.headerRow')}
          options={[{ value: 0, label: t('columns.noHeader') }, ...headerOptions]}
          value={headerRow}
          onSelect={(row) => onChange({ ...options, headerRow: row })}
        />
      </CardList>
      <Text variant="label" color="secondaryText">
        {t('columns.hint')}
      </Text>
      <CardList>
        {columns.map(({ letter, header, sample }, index) => {
          const field = fields.find((candidate) => mapping[candidate] === index) ?? null;
          return (
            !!(header || sample) && (
              <ChoiceRow
                key={letter}
                title={header || t('column', { letter })}
                subtitle={shortenSample(sample)}
                options={fieldOptions}
                value={field}
                onSelect={(chosenField) => assignColumn(index, field, chosenField)}
              />
            )
          );
        })}
      </CardList>
    </Sheet>
  );
}
