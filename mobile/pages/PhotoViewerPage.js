import { clamp } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import PhotoPager from "../components/Photo/PhotoPager";
import Banner from "../components/ui/Banner";
import Button from "../components/ui/Button";
import Chip from "../components/ui/Chip";
import IconButton from "../components/ui/IconButton";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { getDefectText } from "../domain/defects";
import { useDefectPhotos, usePhotoActions } from "../hooks/useDefectPhotos";
import { colors, spacing } from "../styles/tokens";
import { formatDateTime } from "../utils/dates";

export default function PhotoViewerPage({ navigation, route }) {
  const { defectId, photoId } = route.params;
  const { t, i18n } = useTranslation("photos");
  const query = useDefectPhotos({ defectId });
  const { requestDeletion } = usePhotoActions();
  const [selectedIndex, setSelectedIndex] = useState(null);

  if (!query.data?.photos.length) {
    // A defect whose last photo was deleted is reported like a deleted defect.
    const emptyQuery = query.data ? { data: null } : query;
    return (
      <Screen closable dark={query.isPending} scroll={false} title={t("viewer.title")}>
        <QueryState query={emptyQuery} />
      </Screen>
    );
  }

  const { project, defect, photos } = query.data;
  const requestedIndex = selectedIndex ?? photos.findIndex(({ id }) => id === photoId);
  const index = clamp(requestedIndex, 0, photos.length - 1);
  const photo = photos[index];
  const position = t("position", { number: index + 1, total: photos.length });

  function handleConfirmDeletion() {
    if (photos.length === 1) navigation.goBack();
    else setSelectedIndex(index);
  }

  const headerAction = project.readOnly ? (
    <Chip
      tone="warning"
      icon="lock-closed-outline"
      label={t("common:readOnly.label")}
      style={styles.readOnlyChip}
    />
  ) : (
    <IconButton
      icon="trash-outline"
      label={t("viewer.delete")}
      color={colors.white}
      onPress={() => requestDeletion(photo, handleConfirmDeletion)}
    />
  );

  return (
    <Screen
      dark
      closable
      fullWidth
      scroll={false}
      title={getDefectText(defect, i18n.language) || t("inspection:custom.title")}
      subtitle={`${position} · ${formatDateTime(photo.takenAt, i18n.language)}`}
      actions={headerAction}
    >
      {photo.uploadState === "failed" && (
        <Banner
          tone="danger"
          icon="warning"
          message={t("viewer.uploadFailed")}
          style={styles.banner}
        />
      )}
      <PhotoPager
        key={photos.length}
        photos={photos}
        index={index}
        missingMessage={t(project.readOnly ? "viewer.notReceived" : "viewer.notDownloaded")}
        onIndexChange={setSelectedIndex}
      >
        {!project.readOnly && (
          <Button
            icon="brush-outline"
            label={t("viewer.markUp")}
            disabled={photo.localPath === null}
            onPress={() => navigation.navigate("PhotoMarkup", { photoId: photo.id })}
            style={styles.markUpButton}
          />
        )}
      </PhotoPager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Laid over the photo, so that the pager keeps its size during a swipe.
  banner: { position: "absolute", zIndex: 1, left: spacing.gutter, right: spacing.gutter },
  readOnlyChip: { marginRight: spacing.md },
  markUpButton: { flexGrow: 1 },
});
