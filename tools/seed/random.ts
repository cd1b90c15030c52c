import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Both ends are included. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  /** A `skew` above 1 favours the first elements. */
  pickElement<Element>(elements: readonly Element[], skew?: number): Element;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  return {
    nextInteger: (min, max) => uniformInt(generator, min, max),
    nextBoolean: (probability) => uniformFloat64(generator) < probability,
    pickElement(elements, skew = 1) {
      const element = elements[Math.floor(uniformFloat64(generator) ** skew * elements.length)];
      if (element === undefined) throw new Error('Cannot pick from an empty array');
      return element;
    },
  };
}
