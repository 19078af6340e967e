const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a seeded Lehmer generator of numbers in [0, 1), so that a failing case can be repeated. */
export function createRandom(seed: number) {
  let state = (seed % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
