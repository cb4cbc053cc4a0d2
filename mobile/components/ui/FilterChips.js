import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import FilterChip from "./FilterChip";

/**
 * A single choice among `options` ({ value, label }). The row scrolls horizontally to the edges of
 * a parent that has the page gutter as padding, or wraps when `wrap` is set.
 */
export default function FilterChips({ label, options, value, onChange, wrap = false }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap && styles.wrappingRow]}>
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { paddingHorizontal: spacing.gutter },
  row: { flexDirection: "row", columnGap: spacing.sm },
  wrappingRow: { flexWrap: "wrap" },
});
