export interface Random {
  /** Includes `min` and excludes `max`. */
  getFloat: (min: number, max: number) => number;
  /** Includes both `min` and `max`. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A deterministic pseudorandom number generator (Mulberry32) for an integer `seed`. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);

  function getFloat(min: number, max: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return min + (((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  function getInteger(min: number, max: number): number {
    return Math.floor(getFloat(min, max + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return {
    getFloat,
    getInteger,
    getBoolean: (probability) => getFloat(0, 1) < probability,
    pickItem,
  };
}
