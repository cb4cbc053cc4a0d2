import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, iconSizes, radii, spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";

const SHUTTER_SIZE = 78;
const SHUTTER_RING_WIDTH = 4;

export default function CaptureControls({
  canCapture,
  canImport,
  isBusy,
  onCapture,
  onImport,
  onDone,
}) {
  const { t } = useTranslation("photos");
  return (
    <View style={styles.controls}>
      <View style={styles.leadingCell}>
        <IconButton
          icon="images-outline"
          label={t("camera.gallery")}
          size={iconSizes.xl}
          color={colors.white}
          disabled={!canImport || isBusy}
          onPress={onImport}
          style={styles.galleryButton}
        />
      </View>
      <Touchable
        aria-label={t("camera.shutter")}
        aria-busy={isBusy}
        disabled={!canCapture || isBusy}
        onPress={onCapture}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.black} />}
        </View>
      </Touchable>
      <View style={styles.trailingCell}>
        {onDone && (
          <Button
            label={t("common:actions.done")}
            disabled={isBusy}
            onPress={onDone}
            style={styles.doneButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  leadingCell: { flex: 1, alignItems: "flex-start" },
  trailingCell: { flex: 1, alignItems: "flex-end" },
  galleryButton: { marginLeft: spacing.xs },
  doneButton: { minWidth: SHUTTER_SIZE + spacing.sm, paddingHorizontal: spacing.sm },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SHUTTER_RING_WIDTH,
    borderWidth: SHUTTER_RING_WIDTH,
    borderColor: colors.white,
    borderRadius: radii.round,
  },
  shutter: {
    flex: 1,
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
