import { useTranslation } from 'react-i18next';

import { useRouteParam } from './useRouteParam';

/**
 * A tab's chosen segment, by default the first, and the options of its `SegmentedControl`.
 * The labels are the strings under `segments` in `namespace`.
 */
export function useSegments(namespace, iconsBySegment) {
  const { t } = useTranslation(namespace);
  const [routeSegment, setSegment] = useRouteParam('segment');
  const segments = Object.keys(iconsBySegment);
  return {
    segment: segments.includes(routeSegment) ? routeSegment : segments[0],
    setSegment,
    segmentOptions: segments.map((value) => ({
      value,
      label: t(`segments.${value}`),
      icon: iconsBySegment[value],
    })),
  };
}
