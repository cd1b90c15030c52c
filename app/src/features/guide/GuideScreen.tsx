import type { Language } from '@retail/common/api';
import { createGuideSearch, GUIDE_ARTICLES, GUIDE_SECTIONS } from '@retail/common/guide';
import { memoize } from 'es-toolkit';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/States';
import { usePreferences } from '../../hooks/usePreferences';
import { ArticleList } from './ArticleList';
import { AssistantButton } from './AssistantButton';

const MAX_RESULT_COUNT = 8;

/** Builds a language's index at its first search. */
const getGuideSearch = memoize((language: Language) => createGuideSearch(GUIDE_ARTICLES, language));

function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  const { language } = usePreferences();
  const articles = useMemo(() => getGuideSearch(language)(query).slice(0, MAX_RESULT_COUNT), [language, query]);
  if (articles.length > 0) return <ArticleList articles={articles} />;
  return (
    <EmptyState icon="magnify" title={t('common:noResults')} message={t('noResultsMessage')}>
      <AssistantButton />
    </EmptyState>
  );
}

export function GuideScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  return (
    <Screen title={t('title')} hasHelp={false}>
      <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      {query === '' ? (
        GUIDE_SECTIONS.map(({ name, articles }) => (
          <Section key={name} title={t(`sections.${name}`)}>
            <ArticleList articles={articles} />
          </Section>
        ))
      ) : (
        <SearchResults query={query} />
      )}
    </Screen>
  );
}
