import { queryDuringCorrection } from '@retail/core/services/corrections';
import type { Query, Session } from '@retail/core/services/framework';
import { useMemo } from 'react';
import { useCorrectedDocument } from '../navigation/correctionRoute';

/** `query` itself, or in a form that corrects a document, a query that sees the books without that document. */
export function useCorrectionQuery<Input, Result>(query: Query<Input, Result>): Query<Input, Result> {
  const documentId = useCorrectedDocument()?.id;
  return useMemo(() => {
    if (!documentId) return query;
    const runQuery = (session: Session, input: Input): Promise<Result> =>
      queryDuringCorrection(session, { documentId, query, input });
    return Object.assign(runQuery, query);
  }, [documentId, query]);
}
