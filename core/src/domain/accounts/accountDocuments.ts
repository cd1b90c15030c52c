import { balanceDocumentEffects, balanceDocumentSchemas } from './balanceDocuments';
import { correctionDocumentEffects, correctionDocumentSchemas } from './correctionDocuments';
import { revaluationEffects, revaluationSchema } from './revaluation';
import { transferDocumentEffects, transferDocumentSchemas } from './transferDocuments';
import { vatDocumentEffects, vatDocumentSchemas } from './vatDocuments';

export const accountDocumentSchemas = [
  ...balanceDocumentSchemas,
  ...correctionDocumentSchemas,
  revaluationSchema,
  ...transferDocumentSchemas,
  ...vatDocumentSchemas,
] as const;

export const accountDocumentEffects = {
  ...balanceDocumentEffects,
  ...correctionDocumentEffects,
  revaluation: revaluationEffects,
  ...transferDocumentEffects,
  ...vatDocumentEffects,
};
