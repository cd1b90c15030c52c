import { getReviewProgress } from '@retail/core/services/invoiceReading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { PostedState } from '../../purchases';
import { ReviewEditorScreen } from './ReviewEditorScreen';

export function InvoiceReviewScreen({ navigation, route }: ScreenProps<'InvoiceReview'>): ReactElement {
  const { t } = useTranslation(['invoiceReading', 'purchases', 'common']);
  const { reviewId } = route.params;
  const query = useServiceQuery(getReviewProgress, reviewId);
  return (
    <QueryScreen title={t('review.title')} query={query}>
      {({ review, document }) =>
        review ? (
          <ReviewEditorScreen key={reviewId} initialReview={review} onPosted={query.refetch} />
        ) : (
          <Screen
            title={t('review.title')}
            footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
          >
            {document ? (
              <PostedState
                documentId={reviewId}
                title={t(document.type === 'purchase' ? 'purchases:posted.title' : 'review.returnSaved', {
                  number: document.number,
                })}
              />
            ) : (
              <EmptyState icon="file-document-outline" title={t('review.ended')} />
            )}
          </Screen>
        )
      }
    </QueryScreen>
  );
}
