import { afterEach, expect, it, vi } from 'vitest';
import { createStageControl, reportProgress, visitInSlices } from './timeSlices';

afterEach(() => vi.restoreAllMocks());

it('runs a waiting timer when a slice has used its time', async () => {
  const events = [];
  vi.spyOn(performance, 'now').mockImplementation(() => events.length * 10);
  setTimeout(() => events.push('timer'));

  await visitInSlices(['first', 'second', 'third'], (value) => void events.push(value));

  expect(events).toEqual(['first', 'second', 'timer', 'third']);
});

it("scales a stage's progress to its share of the job", () => {
  const onProgress = vi.fn();

  reportProgress(createStageControl({ onProgress }, 0.5, 1), 0.5);

  expect(onProgress).toHaveBeenCalledWith(0.75);
});
