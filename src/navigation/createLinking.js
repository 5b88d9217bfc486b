import { getPathFromState } from '@react-navigation/native';

import { STACK_ROUTES } from './stackRoutes';

const stackPaths = STACK_ROUTES.filter(({ path }) => path).map(({ name, path }) => [name, path]);

export function createLinking(prefixes) {
  return {
    prefixes: prefixes.filter(Boolean),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Connect: '', Events: 'events', Messages: 'messages', Me: 'me' } },
        ...Object.fromEntries(stackPaths),
      },
    },
    // Parameters outside the path can hold personal data, which must stay out of the browser's history.
    getPathFromState: (state, config) => getPathFromState(state, config).split('?')[0],
  };
}
