import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import CaptureScreen from "../components/Camera/CaptureScreen";
import PhotoStrip from "../components/Photo/PhotoStrip";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { formatDefectPath, getDefectText } from "../domain/defects";
import { MAX_PHOTOS_PER_DEFECT } from "../domain/limits";
import { useDefectPhotos, usePhotoActions } from "../hooks/useDefectPhotos";
import { spacing } from "../styles/tokens";

const THUMBNAIL_SIZE = 56;

/** Photographs a defect. It returns after one capture, unless the route has `stayOpen`. */
export default function CameraPage({ navigation, route }) {
  const { stayOpen = false } = route.params;
  const { t, i18n } = useTranslation("photos");
  const query = useDefectPhotos(route.params);
  const { addPhotos } = usePhotoActions();
  const [countAfterSave, setCountAfterSave] = useState(null);

  if (!query.data) {
    return (
      <Screen closable dark={query.isPending} scroll={false} title={t("camera.title")}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const { room, defect, photos, photoUsage } = query.data;
  const { photoCount } = photoUsage;
  const remainingCount = Math.max(0, MAX_PHOTOS_PER_DEFECT - photoCount);

  async function handleImages(uris) {
    setCountAfterSave(null);
    const savedCount = await addPhotos(defect, uris);
    if (savedCount === 0) return;
    setCountAfterSave(photoCount + savedCount);
    if (!stayOpen && navigation.isFocused()) navigation.goBack();
  }

  function getNotice() {
    const counts = { photoCount, limit: MAX_PHOTOS_PER_DEFECT };
    if (remainingCount === 0) {
      return { tone: "neutral", icon: "information-circle", text: t("limitReached", counts) };
    }
    if (photoCount === countAfterSave) {
      return { tone: "success", icon: "checkmark-sharp", text: t("camera.added", counts) };
    }
    return null;
  }

  return (
    <CaptureScreen
      title={getDefectText(defect, i18n.language) || t("inspection:custom.title")}
      subtitle={formatDefectPath(room, defect, i18n.language)}
      notice={getNotice()}
      remainingCount={remainingCount}
      onImages={handleImages}
      onDone={stayOpen ? () => navigation.goBack() : undefined}
    >
      <View style={styles.photos}>
        <PhotoStrip photos={photos} height={THUMBNAIL_SIZE} />
      </View>
    </CaptureScreen>
  );
}

const styles = StyleSheet.create({
  photos: {
    height: THUMBNAIL_SIZE,
    flexDirection: "row",
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.md,
  },
});
