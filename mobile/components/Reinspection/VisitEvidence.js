import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "../../styles/tokens";
import PhotoThumbnail from "../Photo/PhotoThumbnail";
import AppText from "../ui/AppText";

const MIN_NOTE_WIDTH = 160;

/** The `photos` and `note` that one visit added to `defect`. */
export default function VisitEvidence({ defect, photos, note }) {
  const { t } = useTranslation("reinspection");
  const navigation = useNavigation();
  if (photos.length === 0 && note === "") return null;

  return (
    <View style={styles.evidence}>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          size={sizes.avatar}
          label={t("afterPhoto", { photoNumber: index + 1, label: defect.label })}
          onPress={() =>
            navigation.navigate("PhotoViewer", { defectId: defect.id, photoId: photo.id })
          }
        />
      ))}
      <AppText variant="secondary" muted={note === ""} style={styles.note}>
        {note || t("afterPhotos")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  evidence: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.page,
  },
  note: { flex: 1, minWidth: MIN_NOTE_WIDTH, paddingHorizontal: spacing.xs },
});
