import { maxBy, range } from 'es-toolkit';
import { splitBetween, type Alternative } from '../textLayer/geometry';

const MIN_ALTERNATIVE_PROBABILITY = 0.003;

export interface Character {
  text: string;
  /** The middle of the frames that show the character. */
  frameIndex: number;
  confidence: number;
  alternatives: Alternative[];
}

/**
 * Decodes the output of a CTC network, which has a probability for each of `classTexts` in each frame. The blank class
 * has the text ''.
 */
export function decodeCharacters(probabilities: Float32Array, classTexts: string[]): Character[] {
  const frames = range(probabilities.length / classTexts.length).map((index) => {
    const candidates = classTexts
      .map((text, classIndex) => ({ text, probability: probabilities[index * classTexts.length + classIndex] ?? 0 }))
      .filter(({ probability }) => probability >= MIN_ALTERNATIVE_PROBABILITY)
      .sort((first, second) => second.probability - first.probability);
    const [best = { text: '', probability: 0 }, ...alternatives] = candidates;
    return { ...best, index, alternatives };
  });

  const characters: Character[] = [];
  for (const run of splitBetween(frames, (previous, next) => previous.text !== next.text)) {
    const peak = maxBy(run, ({ probability }) => probability);
    const previous = characters.at(-1);
    if (peak?.text) {
      const { text, probability, alternatives } = peak;
      characters.push({
        text,
        frameIndex: (run[0]?.index ?? 0) + run.length / 2,
        confidence: probability,
        alternatives,
      });
    } else if (previous) {
      // A faint character between two others, such as a decimal point, is an alternative of the one before it.
      const adjacentTexts = [previous.text, frames[(run.at(-1)?.index ?? 0) + 1]?.text];
      const insertions = run.flatMap((frame) => frame.alternatives).filter(({ text }) => !adjacentTexts.includes(text));
      previous.alternatives.push(
        ...insertions.map(({ text, probability }) => ({ text: previous.text + text, probability })),
      );
    }
  }
  return characters;
}
