import type { DocumentLink } from '@retail/core/domain';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionMenu';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** Returns the function that builds the action which opens a document. */
export function useDocumentLink(): (document: DocumentLink) => MenuAction {
  const { t } = useTranslation('review');
  const navigation = useAppNavigation();
  return ({ id, number }) => ({
    label: number === null ? t('openDocument') : t('openNumber', { number }),
    icon: 'file-document-outline',
    onPress: () => navigation.navigate('DocumentDetail', { documentId: id }),
  });
}
