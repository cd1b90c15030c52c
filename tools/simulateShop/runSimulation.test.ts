import { expect, it } from 'vitest';
import { runSimulation } from './runSimulation';

it.each([1, 2, 3, 4])('ends with books that equal the real shop for seed %i', async (seed) => {
  const { failure } = await runSimulation(seed);

  expect(failure).toBeUndefined();
});
