import { FlatList } from 'react-native';

/** On a covered screen, a browser measures every row as 0 high, and FlashList would render them all. */
export function VirtualList({ getItemType, ...props }) {
  return <FlatList initialNumToRender={16} windowSize={7} {...props} />;
}
