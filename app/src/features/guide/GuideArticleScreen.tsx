import { CommonActions } from '@react-navigation/native';
import { GUIDE_ARTICLES, listScreenArticles, type GuideArticle } from '@retail/common/guide';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleContent } from '../../components/ArticleContent';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { MenuEntriesContext, type PermittedMenuEntry } from '../../navigation/menuEntries';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { ArticleList } from './ArticleList';
import { AssistantButton } from './AssistantButton';

/** The user's first menu entry among `screens`. A screen with a menu entry is permitted and needs no parameters. */
function useArticleMenuEntry({ screens }: GuideArticle): PermittedMenuEntry | undefined {
  const entries = use(MenuEntriesContext);
  return screens.flatMap((screen) => entries.filter(({ routeName }) => routeName === screen))[0];
}

function OpenScreenButton({ entry }: { entry: PermittedMenuEntry }): ReactElement {
  const { t, i18n } = useTranslation('guide');
  const navigation = useAppNavigation();
  return (
    <Button
      icon={entry.icon}
      label={t('openScreen', { name: entry.getLabel(i18n.t) })}
      onPress={() =>
        navigation.dispatch(CommonActions.navigate(entry.routeName, undefined, { pop: true, merge: true }))
      }
    />
  );
}

export function GuideArticleScreen({ route }: ScreenProps<'GuideArticle'>): ReactElement {
  const { articleId, sourceScreen } = route.params;
  const { t } = useTranslation('guide');
  const screenArticles = sourceScreen ? listScreenArticles(sourceScreen) : [];
  const article = GUIDE_ARTICLES.find(({ id }) => id === articleId) ?? screenArticles[0];
  if (!article) throw new Error(`Guide article not found: articleId=${articleId}, sourceScreen=${sourceScreen}`);
  const relatedArticles = screenArticles.filter(({ id }) => id !== article.id);
  const menuEntry = useArticleMenuEntry(article);

  return (
    <Screen
      title={t('title')}
      hasHelp={false}
      footer={!sourceScreen && menuEntry && <OpenScreenButton entry={menuEntry} />}
    >
      <ArticleContent article={article} />
      {relatedArticles.length > 0 && (
        <Section title={t('related')}>
          <ArticleList articles={relatedArticles} sourceScreen={sourceScreen} />
        </Section>
      )}
      <AssistantButton screen={sourceScreen ?? article.screens[0]} />
    </Screen>
  );
}
