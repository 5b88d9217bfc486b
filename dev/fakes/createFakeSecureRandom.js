import seedrandom from 'seedrandom';

/** `secureRandom` over a PRNG: reproducible with `seed`, and different per instance without it. */
export function createFakeSecureRandom(seed) {
  const generator = seedrandom(seed);
  return {
    getRandomBytes: (length) => Uint8Array.from({ length }, () => generator.int32()),
  };
}
