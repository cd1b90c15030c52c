import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { CorrectionPreviewScreen } from './CorrectionPreviewScreen';

export type CorrectionsRoutes = { CorrectionPreview: Required<CorrectionParameters> };

export const correctionsScreens: ScreenDefinitions<CorrectionsRoutes> = {
  CorrectionPreview: { getComponent: () => CorrectionPreviewScreen, permission: ['documents.void', 'sales.create'] },
};
