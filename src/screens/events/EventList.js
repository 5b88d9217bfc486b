import { VirtualList } from '../../components/VirtualList';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../theme/tokens';

export function EventList(props) {
  return (
    <VirtualList
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SPACING.lg,
        paddingBottom: useBottomInset(),
      }}
      {...props}
    />
  );
}
