import { hasDocumentType, type DocumentOf, type DocumentType } from '../../domain';
import type { ServiceContext } from './context';
import { getCurrentDevice } from './masterData';

/** The document that the running command replaces, if it has one of `types`. */
export function findOriginal<Type extends DocumentType>(
  { correction }: ServiceContext,
  types: readonly Type[],
): DocumentOf<Type> | null {
  return correction && hasDocumentType(correction.original, types) ? correction.original : null;
}

/** The register of a document's cash: this device's, or in a correction the original's. */
export async function getCashRegisterId(context: ServiceContext): Promise<string> {
  return context.correction?.cashRegisterId ?? (await getCurrentDevice(context)).cashRegisterId;
}
