import { ScrollView, StyleSheet, View } from "react-native";

import { borderWidths, colors, radii, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

/**
 * A single choice among `options` ({ value, label }). The row scrolls horizontally to the edges of
 * a parent that has the page gutter as padding, or wraps when `wrap` is set.
 */
export default function FilterChips({ label, options, value, onChange, wrap = false }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap && styles.wrappingRow]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="secondaryStrong" color={isSelected ? colors.white : colors.minor}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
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
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: sizes.filterChip,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
});
