import { maxBy, median, sortBy, sumBy } from 'es-toolkit';
import { CROP_PIXELS_PER_POINT, type PageImage } from '../cropLines';
import type { PageContent } from '../textLayer/geometry';
import { buildPageContent, getPointsPerPixel } from './buildPageContent';
import { detectStrips, type Strip } from './detectStrips';
import { fitPageWarp, type PageWarp } from './fitPageWarp';
import { convertToGray, getScaleForPixelCount, openImage, resizeImage, type GrayImage } from './grayImage';
import { recognizeLine, type RecognizedLine } from './recognizeLine';
import { findTextRows, type TextLine } from './textLines';

/** Clockwise, in degrees. */
const ROTATIONS = [0, 90, 270, 180];
const PROBE_PIXEL_COUNT = 900_000;
const PROBE_LINE_COUNT = 14;
const MIN_CERTAIN_CONFIDENCE = 0.9;
/** A rotation with this score is accepted without trying the others. */
const UPRIGHT_SCORE = 60;

/** The detector is most accurate at this letter height, in pixels. */
const DETECTOR_LETTER_HEIGHT = 11.5;
/** Larger text is reduced first, since sampling its crops would skip thin strokes and dots. */
const MAX_LETTER_HEIGHT = 20;
// These bound the time and the memory of a page.
const MAX_DETECTOR_PIXEL_COUNT = 2_800_000;
const MAX_STRIP_COUNT = 800;

export interface RecognizedPage extends PageImage {
  content: PageContent;
}

export const BLANK_PAGE: RecognizedPage = {
  content: { glyphs: [], shapes: [] },
  image: { pixels: new Uint8Array([255]), width: 1, height: 1 },
  toImage: (point) => point,
};

interface Layout {
  image: GrayImage;
  warp: PageWarp;
  rows: TextLine[][];
  /** Of the body text, in pixels. */
  letterHeight: number;
}

/** Reads the text of a photo, a scan or a screenshot. */
export async function recognizePage(sourceImage: GrayImage): Promise<RecognizedPage> {
  const probe = await findUprightLayout(sourceImage);
  if (!probe) return BLANK_PAGE;

  const scale = Math.min(1, MAX_LETTER_HEIGHT / probe.letterHeight);
  const image = await resizeImage(probe.image, scale);
  const detectorScale = DETECTOR_LETTER_HEIGHT / (probe.letterHeight * scale);
  const layout = await findLayout(
    image,
    Math.min(detectorScale, getScaleForPixelCount(image, MAX_DETECTOR_PIXEL_COUNT)),
  );
  if (!layout) return BLANK_PAGE;
  const rows: RecognizedLine[][] = [];
  for (const row of layout.rows) rows.push(await recognizeLines(layout, row));
  return { content: buildPageContent(rows, layout.letterHeight), ...(await reduceImage(layout)) };
}

/** Keeps only the resolution that the crops of lines need, since every page stays in memory until the last is read. */
async function reduceImage({ image, warp, letterHeight }: Layout): Promise<PageImage> {
  const pointsPerPixel = getPointsPerPixel(letterHeight);
  const scale = Math.min(
    1,
    CROP_PIXELS_PER_POINT * pointsPerPixel,
    getScaleForPixelCount(image, MAX_DETECTOR_PIXEL_COUNT),
  );
  return {
    image: await resizeImage(image, scale),
    toImage(point) {
      const { x, y } = warp.toImage({ x: point.x / pointsPerPixel, y: point.y / pointsPerPixel });
      return { x: x * scale, y: y * scale };
    },
  };
}

/** Returns a coarse layout of the rotation in which the recognizer is most certain, or null if none has text. */
async function findUprightLayout(sourceImage: GrayImage): Promise<Layout | null> {
  const candidates: { layout: Layout; score: number }[] = [];
  for (const rotation of ROTATIONS) {
    const image = rotation === 0 ? sourceImage : await convertToGray(openImage(sourceImage).rotate(rotation));
    const layout = await findLayout(image, getScaleForPixelCount(image, PROBE_PIXEL_COUNT));
    if (!layout) continue;
    const score = await scoreLegibility(layout);
    if (score >= UPRIGHT_SCORE) return layout;
    candidates.push({ layout, score });
  }
  return maxBy(candidates, ({ score }) => score)?.layout ?? null;
}

/** Counts the certain characters less the uncertain ones, in a sample of the lines. */
async function scoreLegibility(layout: Layout): Promise<number> {
  const measureLength = ({ left, right, letterHeight }: TextLine): number => (right - left) / letterHeight;
  // Lines of about ten letter heights are long enough to judge, and quick to read.
  const sample = sortBy(layout.rows.flat(), [(line) => Math.abs(measureLength(line) - 10)]).slice(0, PROBE_LINE_COUNT);
  const characters = (await recognizeLines(layout, sample)).flatMap((line) => line.characters);
  return sumBy(characters, ({ confidence }) => (confidence >= MIN_CERTAIN_CONFIDENCE ? 1 : -0.5));
}

async function findLayout(image: GrayImage, scale: number): Promise<Layout | null> {
  const detection = await detectStrips(image, scale);
  const strips = sortBy(detection.strips, [({ centers }) => -centers.length]).slice(0, MAX_STRIP_COUNT);
  if (strips.length === 0) return null;
  const letterHeight = measureBodyLetterHeight(strips);
  const warp = fitPageWarp(strips, letterHeight);
  return { image, warp, letterHeight, rows: findTextRows({ ...detection, strips }, warp) };
}

/** Each strip counts by its number of letters. */
function measureBodyLetterHeight(strips: Strip[]): number {
  return median(
    strips.flatMap(({ centers, stepWidth, letterHeight }) =>
      Array<number>(Math.ceil((centers.length * stepWidth) / letterHeight)).fill(letterHeight),
    ),
  );
}

async function recognizeLines({ image, warp }: Layout, lines: TextLine[]): Promise<RecognizedLine[]> {
  const recognizedLines: RecognizedLine[] = [];
  for (const line of lines) recognizedLines.push(await recognizeLine(image, warp, line));
  return recognizedLines;
}
