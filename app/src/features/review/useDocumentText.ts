import type { ReviewDocument } from '@retail/core/services/review';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { useDocumentName } from '../documents';

/** Returns the function that names a document with its total, if it has one: `Sale M-S-18 (4,000)`. */
export function useDocumentText(): (document: ReviewDocument) => string {
  const { t } = useTranslation('review');
  const { formatMoney } = useFormat();
  const getDocumentName = useDocumentName();
  return (document) => {
    const name = getDocumentName(document);
    return document.total === 0
      ? name
      : t('documentWithTotal', { name, total: formatMoney(document.total, document.currency) });
  };
}
