import { groupBy, median, range, sumBy } from 'es-toolkit';
import { convertToGray, openImage, type GrayImage, type Point, type Size } from './grayImage';
import { runNetwork } from './networks';

// These values are those of `train_detector.py`.
const SIZE_MULTIPLE = 16;
const OUTPUT_STRIDE = 2;
/** In letter heights. A letter height is the height of an alef or a capital. */
const STRIP_THICKNESS = 0.8;

// The network needs about 80 bytes for each pixel, so it runs on overlapping horizontal bands.
const BAND_PIXEL_COUNT = 700_000;
const BAND_OVERLAP = 48;

const MIN_PROBABILITY = 0.4;
const MIN_PEAK_PROBABILITY = 0.6;
/** In output pixels. */
const MIN_STRIP_AREA = 4;

/** What the detector marks of a line of text. Coordinates are pixels of the image. */
export interface Strip {
  /** The middle of the letters' height, at each step from the line's left end to its right end. */
  centers: Point[];
  stepWidth: number;
  letterHeight: number;
  /** True for light text on a dark background. */
  isInverted: boolean;
}

export interface Detection {
  strips: Strip[];
  isOnVerticalRule(point: Point): boolean;
}

interface ProbabilityMaps extends Size {
  text: Float32Array;
  verticalRule: Float32Array;
  inverted: Float32Array;
}

/** Finds the lines of text in `image`, resized by about `scale`. */
export async function detectStrips(image: GrayImage, scale: number): Promise<Detection> {
  const maps = await runDetector(image, scale);
  const step = { width: image.width / maps.width, height: image.height / maps.height };
  // A rule separates the texts of adjacent cells even if both touch it.
  const mask = Uint8Array.from(maps.text, (probability, index) =>
    Number(probability > MIN_PROBABILITY && probability > (maps.verticalRule[index] ?? 0)),
  );
  const strips = findComponents(mask, maps.width)
    .filter((indexes) => indexes.length >= MIN_STRIP_AREA)
    .filter((indexes) => indexes.some((index) => (maps.text[index] ?? 0) > MIN_PEAK_PROBABILITY))
    .map((indexes) => measureStrip(maps, indexes, step));
  const getIndex = ({ x, y }: Point): number => Math.floor(y / step.height) * maps.width + Math.floor(x / step.width);
  return { strips, isOnVerticalRule: (point) => (maps.verticalRule[getIndex(point)] ?? 0) > MIN_PROBABILITY };
}

async function runDetector(image: GrayImage, scale: number): Promise<ProbabilityMaps> {
  const scaleLength = (length: number): number => Math.ceil((length * scale) / SIZE_MULTIPLE) * SIZE_MULTIPLE;
  const input = await convertToGray(
    openImage(image).resize(scaleLength(image.width), scaleLength(image.height), { fit: 'fill' }),
  );
  const [width, height] = [input.width / OUTPUT_STRIDE, input.height / OUTPUT_STRIDE];
  const createMap = (): Float32Array => new Float32Array(width * height);
  const maps = { text: createMap(), verticalRule: createMap(), inverted: createMap() };
  const bandHeight = Math.ceil(BAND_PIXEL_COUNT / input.width / SIZE_MULTIPLE) * SIZE_MULTIPLE;
  for (const top of range(0, input.height, bandHeight)) {
    const [start, end] = [Math.max(0, top - BAND_OVERLAP), Math.min(input.height, top + bandHeight + BAND_OVERLAP)];
    const pixels = new Float32Array(input.pixels.subarray(start * input.width, end * input.width)).map(
      (value) => value / 255,
    );
    const output = await runNetwork('detector', pixels, { width: input.width, height: end - start });
    const getOffset = (inputRow: number): number => (inputRow / OUTPUT_STRIDE) * width;
    for (const [channel, map] of [maps.text, maps.verticalRule, maps.inverted].entries()) {
      const band = output.subarray(channel * getOffset(end - start), (channel + 1) * getOffset(end - start));
      // The next band overwrites the lower overlap.
      map.set(band.subarray(getOffset(top - start)), getOffset(top));
    }
  }
  return { width, height, ...maps };
}

/** Returns the pixel indexes of each 4-connected region of `mask`, and clears `mask`. */
function findComponents(mask: Uint8Array, width: number): number[][] {
  const components: number[][] = [];
  for (let start = mask.indexOf(1); start >= 0; start = mask.indexOf(1, start)) {
    const indexes = [start];
    mask[start] = 0;
    // The loop also visits the indexes that it appends.
    for (const index of indexes) {
      const horizontalNeighbors = [index - 1, index + 1].filter(
        (next) => Math.abs((next % width) - (index % width)) === 1,
      );
      for (const neighbor of [...horizontalNeighbors, index - width, index + width]) {
        if (mask[neighbor] !== 1) continue;
        mask[neighbor] = 0;
        indexes.push(neighbor);
      }
    }
    components.push(indexes);
  }
  return components;
}

function measureStrip({ text, inverted, width }: ProbabilityMaps, indexes: number[], step: Size): Strip {
  const getProbability = (index: number): number => text[index] ?? 0;
  // Integer keys are listed in ascending order, so the columns go from left to right.
  const columns = Object.entries(groupBy(indexes, (index) => index % width)).map(([column, columnIndexes]) => {
    // The partly covered pixels above and below give the thickness a fraction.
    const paddedIndexes = [Math.min(...columnIndexes) - width, ...columnIndexes, Math.max(...columnIndexes) + width];
    const thickness = sumBy(paddedIndexes, getProbability);
    const row = sumBy(paddedIndexes, (index) => getProbability(index) * Math.floor(index / width)) / thickness;
    return { thickness, center: { x: (Number(column) + 0.5) * step.width, y: (row + 0.5) * step.height } };
  });
  return {
    centers: columns.map(({ center }) => center),
    stepWidth: step.width,
    letterHeight: (median(columns.map(({ thickness }) => thickness)) * step.height) / STRIP_THICKNESS,
    isInverted: sumBy(indexes, (index) => inverted[index] ?? 0) > indexes.length / 2,
  };
}
