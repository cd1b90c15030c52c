import { expect, it } from 'vitest';
import { runSimulation } from './runSimulation';

it.each([1, 2, 3, 4])('ends with books that equal the real shop for seed %i', async (seed) => {
  const { failure } = await runSimulation(seed);

  expect(failure).toBeUndefined();
});

it.each([1, 2])('ends with such books on each of three devices for seed %i', async (seed) => {
  const { failure } = await runSimulation(seed, 3);

  expect(failure).toBeUndefined();
});
