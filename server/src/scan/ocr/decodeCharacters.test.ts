import { expect, it } from 'vitest';
import { decodeCharacters } from './decodeCharacters';

const CLASS_TEXTS = ['', '0', '5', '.'];
const BLANK = [1, 0, 0, 0];
const ZERO = [0, 1, 0, 0];

function decodeFrames(...frames) {
  return decodeCharacters(new Float32Array(frames.flat()), CLASS_TEXTS);
}

it('repeats a character only after a blank frame', () => {
  expect(decodeFrames(ZERO, ZERO, BLANK, ZERO)).toMatchObject([{ text: '0' }, { text: '0' }]);
});

it("lists a frame's other classes as alternatives", () => {
  expect(decodeFrames([0, 0.75, 0.25, 0])).toMatchObject([
    { text: '0', confidence: 0.75, alternatives: [{ text: '5', probability: 0.25 }] },
  ]);
});

it('lists a faint character as an alternative of the one before it', () => {
  expect(decodeFrames(ZERO, [0.75, 0, 0, 0.25], ZERO)[0].alternatives).toEqual([{ text: '0.', probability: 0.25 }]);
});
