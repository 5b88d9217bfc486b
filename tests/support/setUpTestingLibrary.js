import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

configure({ asyncUtilTimeout: 30_000 });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// The app updates whenever the emulators answer, which no act() scope can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Warnings that only the test set-up causes: the line above, two apps in one tree, and mocked worklets. */
const HARNESS_WARNINGS =
  /not configured to support act|linking in multiple places|are worklets and some are not/;

const logError = console.error;
console.error = (...args) => {
  if (!HARNESS_WARNINGS.test(args[0])) logError(...args);
};
