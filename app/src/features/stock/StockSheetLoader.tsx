import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Sheet } from '../../components/Sheet';
import { ErrorState } from '../../components/States';

interface StockSheetLoaderProps<Data> {
  query: UseQueryResult<Data>;
  onDismiss: () => void;
  children: (data: Data) => ReactNode;
}

/** For a sheet whose form needs the data: `children` render the whole `Sheet` once it is loaded. */
export function StockSheetLoader<Data>({ query, onDismiss, children }: StockSheetLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return null;
  return (
    <Sheet title="" onDismiss={onDismiss}>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </Sheet>
  );
}
