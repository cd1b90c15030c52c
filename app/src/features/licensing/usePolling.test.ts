import { renderHook } from '@testing-library/react-native';
import { usePolling } from './usePolling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [9_999, 0],
  [30_000, 3],
  [600_000, 12],
])('after %i ms has polled %i times', async (elapsedMs, expectedCount) => {
  const onPoll = jest.fn();
  await renderHook(() => usePolling(true, onPoll));

  jest.advanceTimersByTime(elapsedMs);

  expect(onPoll).toHaveBeenCalledTimes(expectedCount);
});
