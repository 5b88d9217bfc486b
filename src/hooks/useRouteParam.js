import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/** Like `useState`, but kept in the route, so that a tab's desktop URL holds it. */
export function useRouteParam(name) {
  const navigation = useNavigation();
  const setValue = useCallback(
    (value) => navigation.setParams({ [name]: value }),
    [name, navigation],
  );
  return [useRoute().params?.[name], setValue];
}

/** The chosen one of a tab's `segments`, by default the first, and its setter. */
export function useSegment(segments) {
  const [segment, setSegment] = useRouteParam('segment');
  return [segments.includes(segment) ? segment : segments[0], setSegment];
}
