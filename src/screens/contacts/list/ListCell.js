import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A `CellRendererComponent` that ignores layout events after its row is gone. FlashList throws
 * when such an event arrives after the list has shrunk, as it does during a search.
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
