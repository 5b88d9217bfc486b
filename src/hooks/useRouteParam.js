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
