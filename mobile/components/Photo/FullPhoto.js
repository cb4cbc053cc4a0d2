import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import { useDeviceServices } from "../../hooks/useDeviceServices";
import { colors, iconSizes, sizes, spacing } from "../../styles/tokens";
import MarkupOverlay from "../Markup/MarkupOverlay";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/** The full-size `photo` with its markup, fitted into `availableSize`, or `missingMessage`. */
export default function FullPhoto({ photo, label, availableSize, missingMessage }) {
  const { fileStore } = useDeviceServices();

  if (photo.localPath === null) {
    return (
      <View style={styles.placeholder}>
        <Icon name="cloud-download-outline" size={iconSizes.xl} color={colors.textMutedOnDark} />
        <AppText color={colors.textMutedOnDark} align="center">
          {missingMessage}
        </AppText>
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={fitContainer(photo.width / photo.height, availableSize)}
    >
      <Image
        testID="full-photo"
        source={{ uri: fileStore.getUri(photo.localPath) }}
        allowDownscaling={false}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      <MarkupOverlay
        shapes={photo.markup}
        width={photo.width}
        height={photo.height}
        fit="contain"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    maxWidth: sizes.stateText,
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
});
