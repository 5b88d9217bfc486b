import { FlatList } from 'react-native';

/** On a covered screen, a browser measures every row as 0 high, and FlashList would render them all. */
export function VirtualList({ getItemType, ...props }) {
  // Without rows, only the list itself can take the focus that keyboard scrolling needs.
  const tabIndex = props.data?.length ? undefined : 0;
  return <FlatList initialNumToRender={16} windowSize={7} tabIndex={tabIndex} {...props} />;
}
