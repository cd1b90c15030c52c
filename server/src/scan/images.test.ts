import { range } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createPhoto } from '../../test/testImages';
import { encodePageImage } from './images';

it('encodes at most two images at a time', async () => {
  const photo = await createPhoto({ width: 1000, height: 1000 });

  const encodings = range(8).map(() => encodePageImage(photo));
  await setImmediate();
  const counters = sharp.counters();
  await Promise.all(encodings);

  expect(counters.queue + counters.process).toBeLessThanOrEqual(2);
});
