import {hash} from 'node:crypto';

// The linear congruential generator from Numerical Recipes.
const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;
const MODULUS = 2 ** 32;

/** Returns a generator whose sequence depends only on `seedParts`. */
export function createRandom(...seedParts) {
  let state = hash('sha256', seedParts.join(':'), 'buffer').readUInt32BE();

  function getFraction() {
    state = (state * MULTIPLIER + INCREMENT) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(min, max) {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getFraction,
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
    sampleItems(items, count = items.length) {
      const remainingItems = [...items];
      return Array.from(
        {length: Math.min(count, items.length)},
        () =>
          remainingItems.splice(getInteger(0, remainingItems.length - 1), 1)[0],
      );
    },
  };
}
