import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// The app updates whenever the emulators answer, which no act() scope can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
