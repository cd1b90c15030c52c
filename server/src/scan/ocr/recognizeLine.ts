import { readFileSync } from 'node:fs';
import { decodeCharacters, type Character } from './decodeCharacters';
import type { PageWarp } from './fitPageWarp';
import { sampleStrip, type GrayImage } from './grayImage';
import { MODEL_DIRECTORY, runNetwork } from './networks';
import { getBaselineAt, type TextLine } from './textLines';

// These values are those of `train_recognizer.py`, in pixels of the crop.
const CROP_HEIGHT = 32;
const CROP_BASELINE = 21;
const CROP_LETTER_HEIGHT = 14;
const HORIZONTAL_STRETCH = 1.25;
const WIDTH_MULTIPLE = 4;
const MIN_DEVIATION = 0.01 * 255;

const CLASS_TEXTS = ['', ...(JSON.parse(readFileSync(new URL('alphabet.json', MODEL_DIRECTORY), 'utf8')) as string)];

export interface RecognizedLine extends TextLine {
  /** From left to right, whatever the script. */
  characters: (Character & { x: number })[];
}

export async function recognizeLine(image: GrayImage, warp: PageWarp, line: TextLine): Promise<RecognizedLine> {
  const { left, right } = line.cropSpan;
  const pixelHeight = line.letterHeight / CROP_LETTER_HEIGHT;
  const width = Math.ceil(((right - left) * HORIZONTAL_STRETCH) / pixelHeight / WIDTH_MULTIPLE) * WIDTH_MULTIPLE;
  const getPageX = (cropX: number): number => left + (cropX * (right - left)) / width;
  const crop = sampleStrip(image, { width, height: CROP_HEIGHT }, (cropX) => {
    const x = getPageX(cropX);
    const top = getBaselineAt(line, x) - CROP_BASELINE * pixelHeight;
    return [warp.toImage({ x, y: top }), warp.toImage({ x, y: top + CROP_HEIGHT * pixelHeight })];
  });
  const probabilities = await runNetwork('recognizer', normalizePixels(crop, line.isInverted), crop);
  const frameWidth = (width * CLASS_TEXTS.length) / probabilities.length;
  const characters = decodeCharacters(probabilities, CLASS_TEXTS).map((character) => ({
    ...character,
    x: getPageX(character.frameIndex * frameWidth),
  }));
  return { ...line, characters };
}

/** Removes the lighting, and makes the ink positive. */
function normalizePixels({ pixels }: GrayImage, isInverted: boolean): Float32Array {
  const mean = pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
  const variance = pixels.reduce((sum, value) => sum + (value - mean) ** 2, 0) / pixels.length;
  const factor = (isInverted ? 1 : -1) / (Math.sqrt(variance) + MIN_DEVIATION);
  return new Float32Array(pixels).map((value) => (value - mean) * factor);
}
