import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, iconSizes, radii, sizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

const TOOL_ICONS = {
  arrow: "arrow-top-right",
  ellipse: "ellipse-outline",
  freehand: "gesture",
  select: "cursor-move",
};

export default function ToolPicker({ value, onChange }) {
  const { t } = useTranslation("markup");
  return (
    <View role="radiogroup" aria-label={t("tool")} style={styles.group}>
      {Object.entries(TOOL_ICONS).map(([tool, icon]) => {
        const isSelected = tool === value;
        const color = isSelected ? colors.text : colors.white;
        return (
          <Touchable
            key={tool}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`tools.${tool}`)}
            onPress={() => onChange(tool)}
            style={[styles.tool, isSelected && styles.selectedTool]}
          >
            <Icon name={icon} family="material" size={iconSizes.lg} color={color} />
            <AppText variant="smallStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`tools.${tool}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.overlayOnDark,
  },
  tool: {
    minWidth: sizes.touchTarget,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.field,
  },
  selectedTool: { backgroundColor: colors.white },
});
