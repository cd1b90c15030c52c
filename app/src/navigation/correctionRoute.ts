import { useRoute } from '@react-navigation/native';
import type { DocumentLink } from '@retail/core/domain';

/** A parameter of every form that can correct a document. */
export interface CorrectionParameters {
  corrects?: DocumentLink;
}

export function findCorrectedDocument(route: { params?: object }): DocumentLink | undefined {
  const parameters: CorrectionParameters | undefined = route.params;
  return parameters?.corrects;
}

/** The document that the current screen's form corrects. */
export function useCorrectedDocument(): DocumentLink | undefined {
  return findCorrectedDocument(useRoute());
}
