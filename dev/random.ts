import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** Reproducible randomness for generated data and seeded tests. */
export function createSeededRandom(seed: number) {
  const generator = mersenne(seed);
  /** Returns an integer from `min` to `max`, both included. */
  const getInteger = (min: number, max: number) => uniformInt(generator, min, max);
  const pickItem = <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item;
  return { getInteger, pickItem };
}
