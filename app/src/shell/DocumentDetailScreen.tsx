import { getDocumentDetail } from '@retail/core/services/documents';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ComponentType, ReactElement } from 'react';
import { QueryScreen } from '../components/QueryView';
import { useServiceQuery } from '../hooks/useServiceQuery';
import type { ScreenProps } from '../navigation/screenDefinition';
import { DOCUMENT_VIEWS } from './documentViews';

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactElement {
  return (
    <QueryScreen title="" query={useServiceQuery(getDocumentDetail, route.params.documentId)}>
      {({ document, status }) => {
        // Each view gets documents of its own type only, a correlation that TypeScript cannot express.
        const View = DOCUMENT_VIEWS[document.type] as ComponentType<StoredDocument>;
        return <View key={document.id} document={document} status={status} />;
      }}
    </QueryScreen>
  );
}
