import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/States';
import { useAppNavigation } from '../../navigation/screenDefinition';

interface PostedStateProps {
  documentId: string;
  title: string;
  /** Further buttons. */
  children?: ReactNode;
}

export function PostedState({ documentId, title, children }: PostedStateProps): ReactElement {
  const { t } = useTranslation('purchases');
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="check" title={title} message={t('posted.message')}>
      <Button
        variant="tonal"
        label={t('posted.view')}
        onPress={() => navigation.push('DocumentDetail', { documentId })}
      />
      {children}
    </EmptyState>
  );
}
