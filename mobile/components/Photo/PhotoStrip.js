import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import PhotoThumbnail from "./PhotoThumbnail";

/** A row of thumbnails that keeps the newest in view. A tap opens the photo viewer. */
export default function PhotoStrip({ photos, height, thumbnailWidth = height }) {
  const { t } = useTranslation("photos");
  const navigation = useNavigation();
  const scrollViewRef = useRef(null);
  if (photos.length === 0) return null;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          label={t("position", { number: index + 1, total: photos.length })}
          onPress={() =>
            navigation.navigate("PhotoViewer", { defectId: photo.defectId, photoId: photo.id })
          }
          style={{ width: thumbnailWidth, height }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.sm },
});
