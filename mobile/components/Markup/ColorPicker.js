import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MARKUP_COLORS } from "../../domain/enums";
import { borderWidths, colors, markupColors, radii, sizes, spacing } from "../../styles/tokens";
import Touchable from "../ui/Touchable";

export default function ColorPicker({ value, onChange }) {
  const { t } = useTranslation("markup");
  return (
    <View role="radiogroup" aria-label={t("color")} style={styles.group}>
      {MARKUP_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === value}
          aria-label={t(`colors.${color}`)}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.ring, color === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: markupColors[color] }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, flexDirection: "row" },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  ring: {
    flex: 1,
    padding: spacing.xs,
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
    borderRadius: radii.round,
  },
  selectedRing: { borderColor: colors.white },
  swatch: { flex: 1, borderRadius: radii.round },
});
