import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { borderWidths, colors, radii, shadows, spacing } from "../../styles/tokens";
import IconButton from "../ui/IconButton";

export default function ZoomControls({ canZoomIn, onZoomIn, onZoomOut, onReset }) {
  const { t } = useTranslation("plan");
  return (
    <View style={styles.controls}>
      <IconButton icon="scan-outline" label={t("zoom.reset")} onPress={onReset} />
      <IconButton icon="remove" label={t("zoom.out")} onPress={onZoomOut} />
      <IconButton icon="add" label={t("zoom.in")} disabled={!canZoomIn} onPress={onZoomIn} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...shadows.raised,
    position: "absolute",
    right: spacing.gutter,
    bottom: spacing.md,
    flexDirection: "row",
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
