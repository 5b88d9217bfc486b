import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A menu of `{ icon, label, description?, onPress, isDestructive? }`. Falsy entries are skipped. */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => handlePress(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
