import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// Otherwise a row that is added at the top stays out of view.
const CONTENT_POSITION = { disabled: true };

/** FlashList throws when a removed row's layout event arrives late, so the cell drops it. */
function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** A list that recycles its rows. It takes FlatList's common props, and `getItemType`. */
export function VirtualList(props) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...props}
    />
  );
}
