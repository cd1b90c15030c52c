import { balanceDocumentEffects, balanceDocumentSchemas } from './balanceDocuments';
import { revaluationEffects, revaluationSchema } from './revaluation';
import { transferDocumentEffects, transferDocumentSchemas } from './transferDocuments';
import { vatDocumentEffects, vatDocumentSchemas } from './vatDocuments';

export const accountDocumentSchemas = [
  ...balanceDocumentSchemas,
  revaluationSchema,
  ...transferDocumentSchemas,
  ...vatDocumentSchemas,
] as const;

export const accountDocumentEffects = {
  ...balanceDocumentEffects,
  revaluation: revaluationEffects,
  ...transferDocumentEffects,
  ...vatDocumentEffects,
};
