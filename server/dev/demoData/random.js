import {hash} from 'node:crypto';

/** Returns a generator whose sequence depends only on `seedParts`. */
export function createRandom(...seedParts) {
  let drawCount = 0;

  function getFraction() {
    drawCount += 1;
    return (
      hash('sha256', `${seedParts}:${drawCount}`, 'buffer').readUInt32BE() /
      2 ** 32
    );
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
