import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, sizes, spacing, tones } from "../../styles/tokens";
import AppText from "./AppText";
import Field from "./Field";
import Touchable from "./Touchable";

/**
 * A single choice among `options` ({ value, label, tone? }); `tone` colors the selected label.
 * Labels that do not fit on one line are stacked, one to a line.
 */
export default function SegmentedControl({
  label,
  hideLabel = false,
  hint,
  options,
  value,
  onChange,
}) {
  const [isStacked, setIsStacked] = useState(false);

  function handleSegmentLayout(event) {
    if (event.nativeEvent.layout.y > 0) setIsStacked(true);
  }

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const selectedColor = option.tone ? tones[option.tone].text : colors.text;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              onLayout={handleSegmentLayout}
              style={[styles.target, isStacked && styles.stackedTarget]}
            >
              <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                <AppText
                  variant={isSelected ? "secondaryStrong" : "secondaryMedium"}
                  color={isSelected ? selectedColor : colors.minor}
                  align="center"
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, maxWidth: "100%", minHeight: sizes.touchTarget, padding: spacing.xs },
  stackedTarget: { width: "100%" },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  selectedSegment: { ...shadows.raised, backgroundColor: colors.card },
});
