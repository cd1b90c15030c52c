import { isolateLeftToRight } from '@retail/common/text';
import type { PostedDocument } from '@retail/core/domain';
import { useTranslation } from 'react-i18next';

/** Returns the function that names a document by its type and number: `Sale M-S-1042`. */
export function useDocumentName(): (document: Pick<PostedDocument, 'type' | 'number'>) => string {
  const { t } = useTranslation('documentTypes');
  return ({ type, number }) => {
    const typeName = t(type);
    return number ? `${typeName} ${isolateLeftToRight(number)}` : typeName;
  };
}
