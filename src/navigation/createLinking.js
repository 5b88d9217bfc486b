import { getPathFromState, getStateFromPath } from '@react-navigation/native';

import { STACK_ROUTES } from './stackRoutes';

const stackPaths = STACK_ROUTES.filter(({ path }) => path).map(({ name, path }) => [name, path]);

/** A stack screen's other parameters can hold personal data, which must stay out of the browser's history. */
function formatPath(state, config) {
  const path = getPathFromState(state, config);
  return state.routes.at(-1).name === 'Tabs' ? path : path.split('?')[0];
}

function parsePath(path, config) {
  const state = getStateFromPath(path, config);
  const route = state?.routes.at(-1);
  const tabName = STACK_ROUTES.find(({ name }) => name === route?.name)?.tabName;
  if (!tabName) return state;
  return { ...state, routes: [{ name: 'Tabs', params: { screen: tabName } }, route] };
}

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
    getPathFromState: formatPath,
    getStateFromPath: parsePath,
  };
}
