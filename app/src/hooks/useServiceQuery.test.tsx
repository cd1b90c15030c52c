import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { Text } from 'react-native';
import { ScreenVisibilityContext, useServiceQuery } from './useServiceQuery';
import { SessionContext } from './useSession';

/** Renders a query's result, then covers its screen. The client discards unobserved results at once. */
async function renderCoveredQuery() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } });
  const query = jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
  const Result = () => <Text>{useServiceQuery(query, undefined).data ?? 'loading'}</Text>;
  const buildTree = (isVisible: boolean) => (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={{}}>
        <ScreenVisibilityContext value={isVisible}>
          <Result />
        </ScreenVisibilityContext>
      </SessionContext>
    </QueryClientProvider>
  );
  await render(buildTree(true));
  await screen.findByText('first');
  await screen.rerender(buildTree(false));
  return { queryClient, query, buildTree };
}

it('keeps the result of a covered screen past the cache time', async () => {
  const { buildTree } = await renderCoveredQuery();
  await delay(0);

  await screen.rerender(buildTree(false));

  expect(screen.getByText('first')).toBeVisible();
});

it('does not query a covered screen after a change', async () => {
  const { queryClient, query } = await renderCoveredQuery();

  await act(() => queryClient.invalidateQueries());

  expect(query).toHaveBeenCalledTimes(1);
});

it('queries again when the screen is uncovered', async () => {
  const { buildTree } = await renderCoveredQuery();

  await screen.rerender(buildTree(true));

  expect(await screen.findByText('second')).toBeVisible();
});
