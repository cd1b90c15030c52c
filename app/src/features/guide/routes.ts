import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { GuideArticleScreen } from './GuideArticleScreen';
import { GuideScreen } from './GuideScreen';

export type GuideRoutes = {
  Guide: undefined;
  /** `sourceScreen` is the route whose help action was pressed. `articleId` defaults to its most relevant article. */
  GuideArticle: { articleId: string; sourceScreen?: string } | { articleId?: undefined; sourceScreen: string };
};

export const guideScreens: ScreenDefinitions<GuideRoutes> = {
  Guide: {
    getComponent: () => GuideScreen,
    permission: 'anyUser',
    menuEntry: { section: 'tools', order: 80, icon: 'book-open-outline', getLabel: (t) => t('guide:title') },
  },
  GuideArticle: { getComponent: () => GuideArticleScreen, permission: 'anyUser' },
};
