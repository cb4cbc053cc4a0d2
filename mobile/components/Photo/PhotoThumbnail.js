import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDeviceServices } from "../../hooks/useDeviceServices";
import { colors, iconSizes, radii, spacing } from "../../styles/tokens";
import MarkupOverlay from "../Markup/MarkupOverlay";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

/**
 * Shows the preview file of `photo` with its markup, or a placeholder. It never decodes the
 * full-size file. `size` makes it square, and `onPress` makes it a button named `label`.
 */
export default function PhotoThumbnail({ photo, size, label, onPress, style }) {
  const { t } = useTranslation("photos");
  const { fileStore } = useDeviceServices();
  const isMissing = photo?.localPath === null;
  const hasFailedUpload = photo?.uploadState === "failed";
  const accessibleName = [
    label,
    isMissing && t("state.notDownloaded"),
    hasFailedUpload && t("state.uploadFailed"),
  ]
    .filter(Boolean)
    .join(", ");

  const Container = onPress ? Touchable : View;
  const roleProps = onPress ? { onPress } : { role: "img", accessible: true };

  return (
    <Container
      {...(accessibleName && { "aria-label": accessibleName, ...roleProps })}
      style={[styles.frame, size && { width: size, height: size }, style]}
    >
      {photo?.previewPath ? (
        <>
          <Image
            testID="photo-preview"
            source={{ uri: fileStore.getUri(photo.previewPath) }}
            recyclingKey={photo.id}
            contentFit="cover"
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
          <MarkupOverlay
            shapes={photo.markup}
            width={photo.width}
            height={photo.height}
            fit="cover"
          />
        </>
      ) : (
        <Icon
          name={isMissing ? "cloud-download-outline" : "image-outline"}
          size={iconSizes.lg}
          color={colors.iconInactive}
        />
      )}
      {hasFailedUpload && (
        <View style={styles.failureBadge}>
          <Icon name="warning" size={iconSizes.xs} color={colors.white} />
        </View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.field,
    backgroundColor: colors.divider,
  },
  failureBadge: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.dangerIcon,
  },
});
