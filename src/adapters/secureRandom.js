import { getRandomValues } from 'expo-crypto';

/** The platform's CSPRNG. expo-crypto's own `getRandomBytes` can fall back to `Math.random`. */
export const secureRandom = {
  getRandomBytes: (length) => getRandomValues(new Uint8Array(length)),
};
