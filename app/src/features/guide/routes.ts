import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type GuideRoutes = { GuideArticle: { articleId: string } };

export const guideScreens: Partial<ScreenDefinitions<GuideRoutes>> = {};
