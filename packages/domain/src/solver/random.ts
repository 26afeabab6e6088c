/** Returns a number in [0, 1). */
export type RandomSource = () => number;

const MODULUS = 2 ** 32;

/** A 32-bit linear congruential generator. Callers scale the result, so its weak low bits are unused. */
export function createRandomSource(seed: number): RandomSource {
  const state = Uint32Array.of(seed);
  return () => {
    state[0] = Math.imul(state[0]!, 1664525) + 1013904223;
    return state[0] / MODULUS;
  };
}

export function pickRandomItem<Item>(
  items: readonly Item[],
  random: RandomSource,
): Item {
  return items[Math.floor(random() * items.length)]!;
}
