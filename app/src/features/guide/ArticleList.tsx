import type { GuideArticle } from '@retail/common/guide';
import type { ReactElement } from 'react';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { usePreferences } from '../../hooks/usePreferences';
import { useAppNavigation } from '../../navigation/screenDefinition';

interface ArticleListProps {
  articles: readonly GuideArticle[];
  sourceScreen?: string;
}

export function ArticleList({ articles, sourceScreen }: ArticleListProps): ReactElement {
  const { language } = usePreferences();
  const navigation = useAppNavigation();
  return (
    <CardList>
      {articles.map((article) => (
        <ListRow
          key={article.id}
          title={article[language].title}
          showsChevron
          onPress={() => navigation.push('GuideArticle', { articleId: article.id, sourceScreen })}
        />
      ))}
    </CardList>
  );
}
