import { meanBy, median, sortBy, sumBy, zipWith } from 'es-toolkit';
import { Matrix, solve } from 'ml-matrix';
import type { Strip } from './detectStrips';
import type { Point } from './grayImage';

// In letter heights.
const MIN_SLOPED_STRIP_LENGTH = 4;
/** Each round pairs more distant texts, as straightened by the round before. */
const PAIR_DISTANCES = [5, 10, 20, 40, 80];
const MAX_PAIR_OFFSET = 0.55;
const TYPICAL_PAIR_OFFSET = 0.12;
/** The unit of the polynomials' variables, about half the width of a page. */
const COORDINATE_UNIT = 40;

/** Each text is paired with this many others: the most distant of those that align with it. */
const MAX_PAIR_COUNT = 3;
const INVERSION_ITERATION_COUNT = 8;

/** Maps the image to the page, on which rows are horizontal and columns are vertical. The unit stays the pixel. */
export interface PageWarp {
  toPage: (imagePoint: Point) => Point;
  toImage: (pagePoint: Point) => Point;
}

type Anchors = Record<'left' | 'center' | 'right', Point>;
/** Two points of the image that are in one row, or in one column. */
type Pair = [Point, Point];
/** Returns what to add to one coordinate of a point of the image. */
type Offset = (point: Point) => number;

interface Frame {
  origin: Point;
  letterHeight: number;
}

interface Axis {
  /** The coordinate that the points of a pair share on the page. */
  shared: keyof Point;
  /** The coordinate in which they differ. */
  differing: keyof Point;
  /** The anchors by which a text can align with a later one. */
  alignments: [keyof Anchors, keyof Anchors][];
  /** The terms of the offset's polynomial. A penalty keeps its term near zero unless many pairs need it. */
  terms: { evaluate(x: number, y: number): number; penalty: number }[];
}

const ROW_AXIS: Axis = {
  shared: 'y',
  differing: 'x',
  alignments: [['right', 'left']],
  // Rotation, perspective, and then the curl of the paper.
  terms: [
    { evaluate: (x) => x, penalty: 0.0001 },
    { evaluate: (x, y) => x * y, penalty: 0.001 },
    { evaluate: (x) => x * x, penalty: 0.01 },
    { evaluate: (x, y) => x * y * y, penalty: 0.01 },
    { evaluate: (x, y) => x * x * y, penalty: 0.02 },
    { evaluate: (x) => x * x * x, penalty: 0.05 },
  ],
};
const COLUMN_AXIS: Axis = {
  shared: 'x',
  differing: 'y',
  alignments: [
    ['left', 'left'],
    ['center', 'center'],
    ['right', 'right'],
  ],
  terms: [
    { evaluate: (_x, y) => y, penalty: 0.002 },
    { evaluate: (x, y) => x * y, penalty: 0.005 },
    { evaluate: (_x, y) => y * y, penalty: 0.05 },
  ],
};

/** Fits the warp to the text itself, so it needs neither rules nor the edges of the sheet. */
export function fitPageWarp(strips: Strip[], letterHeight: number): PageWarp {
  const anchors = strips.map(findAnchors);
  const origin = getMeanPoint(anchors.map(({ center }) => center));
  const slopePairs = anchors
    .filter(({ left, right }) => right.x - left.x > MIN_SLOPED_STRIP_LENGTH * letterHeight)
    .map(({ left, right }): Pair => [left, right]);
  const slope = median(slopePairs.map(([left, right]) => (right.y - left.y) / (right.x - left.x))) || 0;

  const fitOffset = (axis: Axis, rotation: Offset, knownPairs: Pair[]): Offset =>
    PAIR_DISTANCES.reduce((offset, distance) => {
      const pairs = listAlignedPairs(axis, anchors, offset, distance * letterHeight, MAX_PAIR_OFFSET * letterHeight);
      return solveOffset(axis, { origin, letterHeight }, [...knownPairs, ...pairs], rotation, offset);
    }, rotation);
  const rowOffset = fitOffset(ROW_AXIS, ({ x }) => -slope * (x - origin.x), slopePairs);
  const columnOffset = fitOffset(COLUMN_AXIS, ({ y }) => slope * (y - origin.y), []);
  return {
    toPage: (point) => ({ x: point.x + columnOffset(point), y: point.y + rowOffset(point) }),
    toImage(pagePoint) {
      let point = pagePoint;
      for (let iteration = 0; iteration < INVERSION_ITERATION_COUNT; iteration += 1) {
        point = { x: pagePoint.x - columnOffset(point), y: pagePoint.y - rowOffset(point) };
      }
      return point;
    },
  };
}

/** Pairs each text with the later ones that align with it after `offset`. The limits are in pixels. */
function listAlignedPairs(
  axis: Axis,
  anchors: Anchors[],
  offset: Offset,
  maxDistance: number,
  maxOffset: number,
): Pair[] {
  return axis.alignments.flatMap(([firstName, secondName]) => {
    const seconds = anchors.map(({ [secondName]: point }) => ({ point, position: point[axis.shared] + offset(point) }));
    return anchors.flatMap(({ [firstName]: first }) => {
      const firstPosition = first[axis.shared] + offset(first);
      const alignedPoints = seconds
        .filter(({ position }) => Math.abs(position - firstPosition) < maxOffset)
        .map(({ point }) => ({ point, distance: point[axis.differing] - first[axis.differing] }))
        .filter(({ distance }) => distance > 0 && distance < maxDistance);
      return sortBy(alignedPoints, ['distance'])
        .slice(-MAX_PAIR_COUNT)
        .map(({ point }): Pair => [first, point]);
    });
  });
}

/** Adds to `rotation` the polynomial that best aligns `pairs`, by weighted least squares. */
function solveOffset(axis: Axis, frame: Frame, pairs: Pair[], rotation: Offset, previousOffset: Offset): Offset {
  const { shared, terms } = axis;
  const { origin, letterHeight } = frame;
  const unit = COORDINATE_UNIT * letterHeight;
  const evaluateTerms = ({ x, y }: Point): number[] =>
    terms.map((term) => term.evaluate((x - origin.x) / unit, (y - origin.y) / unit));
  const measureMisalignment = (offset: Offset, [first, second]: Pair): number =>
    (second[shared] + offset(second) - first[shared] - offset(first)) / letterHeight;

  const equations = pairs.map((pair) => {
    // Texts that align only by chance have large residuals, and so get small weights.
    const weight = 1 / Math.hypot(1, measureMisalignment(previousOffset, pair) / TYPICAL_PAIR_OFFSET);
    const factors = zipWith(
      evaluateTerms(pair[0]),
      evaluateTerms(pair[1]),
      (first, second) => weight * (second - first),
    );
    return { factors, value: -weight * measureMisalignment(rotation, pair) };
  });
  const penalties = Matrix.diag(terms.map(({ penalty }) => Math.sqrt(penalty))).to2DArray();
  const coefficients = solve(
    new Matrix([...equations.map(({ factors }) => factors), ...penalties]),
    Matrix.columnVector([...equations.map(({ value }) => value), ...terms.map(() => 0)]),
  ).to1DArray();
  return (point) =>
    rotation(point) + letterHeight * sumBy(evaluateTerms(point), (value, index) => value * (coefficients[index] ?? 0));
}

/** The ends are on the line through the means of both halves, since single centres are noisy. */
function findAnchors({ centers }: Strip): Anchors {
  const center = getMeanPoint(centers);
  const halfLength = Math.ceil(centers.length / 2);
  const [leftHalf, rightHalf] = [getMeanPoint(centers.slice(0, halfLength)), getMeanPoint(centers.slice(-halfLength))];
  const extend = ({ x, y }: Point): Point => ({ x: 2 * x - center.x, y: 2 * y - center.y });
  return { left: extend(leftHalf), center, right: extend(rightHalf) };
}

function getMeanPoint(points: Point[]): Point {
  return { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
}
