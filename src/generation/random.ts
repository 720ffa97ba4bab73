/** A deterministic stream of pseudo-random numbers. */
export interface Random {
  /** Uniform in [0, 1). */
  nextFloat: () => number;
  /** Uniform in [min, max). */
  nextInRange: (min: number, max: number) => number;
  /** Uniform integer in [0, count). */
  nextIndex: (count: number) => number;
  /** Uniform unsigned 32-bit integer, suitable as the seed of `hashCoordinates`. */
  nextSeed: () => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

const UINT32_RANGE = 0x100000000;
/** 2^32 divided by the golden ratio: an odd increment that visits every 32-bit state. */
const STATE_INCREMENT = 0x9e3779b9;

/** The MurmurHash3 finalizer: each input bit affects every output bit. */
function mixBits(value: number): number {
  const firstRound = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const secondRound = Math.imul(firstRound ^ (firstRound >>> 13), 0xc2b2ae35);
  return (secondRound ^ (secondRound >>> 16)) >>> 0;
}

/** A value in [0, 1) that depends only on `seed` and the integer coordinates. */
export function hashCoordinates(seed: number, x: number, y: number): number {
  return mixBits(seed ^ Math.imul(x, 0x27d4eb2f) ^ Math.imul(y, 0x165667b1)) / UINT32_RANGE;
}

/** Streams with different `streamName` are independent, so one stage cannot change another. */
export function createRandom(seed: number, streamName: string): Random {
  let state = mixBits(seed);
  for (let index = 0; index < streamName.length; index++) {
    state = mixBits(state + streamName.charCodeAt(index));
  }
  const nextSeed = (): number => {
    state = (state + STATE_INCREMENT) >>> 0;
    return mixBits(state);
  };
  const nextFloat = (): number => nextSeed() / UINT32_RANGE;
  const nextIndex = (count: number): number => Math.floor(nextFloat() * count);
  return {
    nextSeed,
    nextFloat,
    nextIndex,
    nextInRange: (min, max) => min + nextFloat() * (max - min),
    pickItem: (items) => items[nextIndex(items.length)],
  };
}
