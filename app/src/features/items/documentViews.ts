import type { DocumentViews } from '../documents';
import { BatchCorrectionView, CostCorrectionView, UnitConversionView } from './corrections/CorrectionViews';

export const itemDocumentViews = {
  batchCorrection: BatchCorrectionView,
  costCorrection: CostCorrectionView,
  unitConversion: UnitConversionView,
} satisfies DocumentViews;
