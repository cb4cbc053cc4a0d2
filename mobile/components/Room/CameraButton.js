import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { borderWidths, colors, iconSizes, radii, sizes, spacing } from "../../styles/tokens";
import CountBadge from "../ui/CountBadge";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

/** Opens the camera for a checklist row. Its badge counts the photos saved on this phone. */
export default function CameraButton({ name, photoCount = 0, hasFailedUpload = false, onPress }) {
  const { t } = useTranslation("inspection");
  const hasPhotos = photoCount > 0;
  const label = [
    t("row.takePhoto", { name }),
    hasPhotos && t("row.photosSaved", { count: photoCount }),
    hasFailedUpload && t("photos:state.uploadFailed"),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, hasPhotos && styles.filledButton]}
    >
      <Icon
        name={hasPhotos ? "camera" : "camera-outline"}
        size={iconSizes.lg}
        color={hasPhotos ? colors.primary : colors.textMuted}
      />
      {hasPhotos && (
        <CountBadge
          filled
          count={photoCount}
          tone={hasFailedUpload ? "danger" : "success"}
          icon={hasFailedUpload ? "warning" : "checkmark-sharp"}
          style={styles.badge}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginRight: spacing.sm,
    borderRadius: radii.button,
  },
  filledButton: { backgroundColor: colors.primaryTint },
  badge: {
    position: "absolute",
    // Anchored by its lower edge, so that large text does not cover the icon.
    bottom: sizes.touchTarget - spacing.lg,
    right: -spacing.xs,
    borderWidth: borderWidths.thick,
    borderColor: colors.selectedRow,
  },
});
