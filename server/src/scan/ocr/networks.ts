import { memoize } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import type { Size } from './grayImage';

/** `server/training` writes these files. */
export const MODEL_DIRECTORY = new URL('../../../models/', import.meta.url);

type NetworkName = 'detector' | 'recognizer';

// Each scan has a process of its own, so the cores are shared between scans.
env.wasm.numThreads = 1;

const loadNetwork = memoize(async (name: NetworkName) =>
  InferenceSession.create(await readFile(new URL(`${name}.onnx`, MODEL_DIRECTORY))),
);

export async function runNetwork(name: NetworkName, pixels: Float32Array, size: Size): Promise<Float32Array> {
  const session = await loadNetwork(name);
  const { probabilities } = await session.run({ pixels: new Tensor(pixels, [1, 1, size.height, size.width]) });
  return probabilities?.data as Float32Array;
}
