import { FlashList } from '@shopify/flash-list';

import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../theme/tokens';

// New results and re-sorted events must not pull the header out of view.
const FIXED_SCROLL_OFFSET = { disabled: true };

export function EventList(props) {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: useBottomInset() }}
      {...props}
    />
  );
}
