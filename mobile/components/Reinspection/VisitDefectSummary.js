import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDefectSummary, getDefectText } from "../../domain/defects";
import { colors, spacing } from "../../styles/tokens";
import DefectStatusChip from "../Defect/DefectStatusChip";
import PhotoThumbnail from "../Photo/PhotoThumbnail";
import AppText from "../ui/AppText";
import SeverityChip from "../ui/SeverityChip";
import Touchable from "../ui/Touchable";

const PHOTO_SIZE = 84;

/** What the inspector needs to find a defect again: its photo, number, text and location. */
export default function VisitDefectSummary({ defect, photo, isDisputed }) {
  const { t, i18n } = useTranslation("reinspection");
  const navigation = useNavigation();
  const { id: defectId, label } = defect;
  const text = getDefectText(defect, i18n.language);
  const details = formatDefectSummary(defect, i18n.language);

  return (
    <View style={styles.summary}>
      {photo && (
        <PhotoThumbnail
          photo={photo}
          size={PHOTO_SIZE}
          label={t("firstPhoto", { label })}
          onPress={() => navigation.navigate("PhotoViewer", { defectId, photoId: photo.id })}
        />
      )}
      <Touchable
        aria-label={[label, text, details].filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("DefectDetail", { defectId })}
        style={styles.texts}
      >
        <View style={styles.chips}>
          <AppText variant="label" color={colors.primary} style={styles.label}>
            {label}
          </AppText>
          {isDisputed && <DefectStatusChip status="disputed" />}
          <SeverityChip severity={defect.severity} />
        </View>
        <AppText variant="bodyStrong" numberOfLines={4}>
          {text}
        </AppText>
        {details !== "" && (
          <AppText variant="caption" muted numberOfLines={3}>
            {details}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  chips: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  label: { flexGrow: 1 },
});
