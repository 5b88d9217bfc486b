import { resolve } from 'node:path';

/** Loads server code with Node itself: the Admin SDK cannot load under React Native's module resolution. */
export function requireOutsideJest(pathFromRoot) {
  return process.getBuiltinModule('module').createRequire(__filename)(resolve(pathFromRoot));
}
