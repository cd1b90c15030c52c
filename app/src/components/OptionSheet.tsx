import { createSearchMatcher } from '@retail/common/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from './Card';
import type { Option } from './Chip';
import { ListRow } from './ListRow';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';
import { EmptyState } from './States';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

interface OptionSheetProps<Value> {
  title: string;
  options: readonly (Option<Value> & { badge?: ReactNode })[];
  value?: NoInfer<Value>;
  /** Called after `onDismiss`. */
  onSelect: (value: NoInfer<Value>) => void;
  onDismiss: () => void;
  footer?: ReactNode;
}

function OptionList<Value>({ options, value, onSelect, onDismiss }: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isMatch = createSearchMatcher(searchText);
  const matches = options.filter(({ label, description = '' }) => isMatch(`${label} ${description}`));
  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchInput placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 ? (
        <EmptyState icon="magnify" title={t('noResults')} />
      ) : (
        <CardList>
          {matches.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              icon={option.value === value ? 'radiobox-marked' : 'radiobox-blank'}
              iconColor={option.value === value ? 'primary' : 'secondaryText'}
              isSelected={option.value === value}
              onPress={() => {
                onDismiss();
                onSelect(option.value);
              }}
            >
              {option.badge}
            </ListRow>
          ))}
        </CardList>
      )}
    </>
  );
}

/** Picks one of a fixed list of options. A long list has a search field. */
export function OptionSheet<const Value>(props: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={props.title} onDismiss={props.onDismiss} footer={props.footer}>
      <OptionList {...props} />
    </Sheet>
  );
}
