import type { Page, PageRequest, Query, Session } from '@retail/core/services/framework';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useId } from 'react';
import { useSession } from './useSession';

/** False inside a screen that another one covers. Its queries then wait, and refetch when it is shown again. */
export const ScreenVisibilityContext = createContext(true);

function useScreenQueryOptions(input: unknown, isEnabled = true) {
  return {
    // `useId` gives each hook instance its own cache entry, so a screen or a form never starts from a stale result.
    queryKey: [useId(), input],
    gcTime: 0,
    // `subscribed: false` would let the result expire, which unmounts a covered form together with its input.
    enabled: use(ScreenVisibilityContext) && isEnabled,
  };
}

interface QueryOptions {
  enabled?: boolean;
  /** Shows the previous input's result while the next one loads, as a search or a period filter should. */
  keepsPreviousData?: boolean;
  /** Skips the deep comparison with the previous result, which blocks the thread for thousands of rows. */
  isLarge?: boolean;
}

/**
 * Runs a query service, and runs it again after every change to the database. `query` is not part of the cache key, so
 * it must be the same function in every render.
 */
export function useServiceQuery<Input, Result>(
  query: (session: Session, input: Input) => Promise<Result>,
  input: NoInfer<Input>,
  options: QueryOptions = {},
): UseQueryResult<Result> {
  const session = useSession();
  return useQuery({
    ...useScreenQueryOptions(input, options.enabled),
    queryFn: () => query(session, input),
    structuralSharing: !options.isLarge,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

function flattenPages<Row>({ pages }: { pages: Page<Row, unknown>[] }): Row[] {
  return pages.flatMap((page) => page.rows);
}

/** Like `useServiceQuery` for a query with keyset pagination. `data` holds the rows of all loaded pages. */
export function usePagedQuery<Input extends PageRequest<PageCursor>, Row, PageCursor>(
  query: Query<Input, Page<Row, PageCursor>>,
  input: NoInfer<Input>,
  options: Pick<QueryOptions, 'enabled'> = {},
): UseInfiniteQueryResult<Row[]> {
  const session = useSession();
  return useInfiniteQuery({
    ...useScreenQueryOptions(input, options.enabled),
    queryFn: ({ pageParam }) => query(session, { ...input, cursor: pageParam }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
  });
}
