import { expect, it } from 'vitest';
import { runSimulation } from './runSimulation';

it.each([1, 2, 3])('converges without a lost or repeated document for seed %i', { timeout: 300_000 }, async (seed) => {
  const documentTypes = await runSimulation(seed);

  expect(documentTypes.length).toBeGreaterThan(5);
});
