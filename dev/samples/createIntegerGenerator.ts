const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

/** Returns a seeded generator of integers from 0 to `bound - 1` (the Park–Miller sequence). */
export function createIntegerGenerator(seed: number): (bound: number) => number {
  let state = seed;
  return bound => {
    state = (state * MULTIPLIER) % MODULUS;
    return state % bound;
  };
}
