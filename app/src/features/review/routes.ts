import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { NeedsReviewScreen } from './NeedsReviewScreen';

export type ReviewRoutes = { NeedsReview: undefined };

export const reviewScreens: ScreenDefinitions<ReviewRoutes> = {
  NeedsReview: { getComponent: () => NeedsReviewScreen, permission: 'sync.manage' },
};
