import { View } from "react-native";

import { colors, iconSizes } from "../../styles/tokens";
import Icon from "./Icon";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/** A sheet with a single choice among `options` ({ value, label, description?, disabled? }). */
export default function OptionSheet({ visible, title, options, value, onChange, onClose }) {
  function handleSelect(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet visible={visible} title={title} padded={false} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              accessibilityHint={option.description}
              title={option.label}
              subtitle={option.description}
              strong={isSelected}
              disabled={option.disabled}
              chevron={false}
              onPress={() => handleSelect(option)}
              trailing={
                <Icon
                  name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                  size={iconSizes.lg}
                  color={isSelected ? colors.primary : colors.iconInactive}
                />
              }
            />
          );
        })}
      </View>
    </Sheet>
  );
}
