import { View } from "react-native";

import ListRow from "./ListRow";
import Sheet from "./Sheet";

/**
 * A menu of `actions` ({ label, icon, onPress, description?, destructive?, disabled? }).
 * It closes before it calls the chosen action.
 */
export default function ActionSheet({ visible, title, subtitle, actions, onClose }) {
  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet visible={visible} title={title} subtitle={subtitle} padded={false} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            accessibilityHint={action.description}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            destructive={action.destructive}
            disabled={action.disabled}
            chevron={false}
            onPress={() => handlePress(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
