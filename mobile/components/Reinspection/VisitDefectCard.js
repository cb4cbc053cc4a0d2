import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, iconSizes, radii, spacing } from "../../styles/tokens";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import OutcomeChip from "./OutcomeChip";
import ResultPicker from "./ResultPicker";
import VisitDefectSummary from "./VisitDefectSummary";
import VisitEvidence from "./VisitEvidence";

/** One `entry` of a visit. The handlers receive the entry, so all cards can share them. */
function VisitDefectCard({ entry, isEditable, onResultChange, onEditNote, onAddPhoto }) {
  const { t } = useTranslation("reinspection");
  const { defect, outcome, note, isDisputed, beforePhotos, afterPhotos } = entry;
  const { label } = defect;
  const isNew = outcome === "new";

  return (
    <Card style={styles.card}>
      <VisitDefectSummary
        defect={defect}
        photo={isNew ? afterPhotos[0] : beforePhotos[0]}
        isDisputed={isDisputed}
      />
      {isEditable && !isNew ? (
        <View style={styles.actions}>
          <ResultPicker
            defectLabel={label}
            value={outcome}
            onChange={(result) => onResultChange(entry, result)}
            style={styles.resultPicker}
          />
          <View style={[styles.row, styles.iconButtons]}>
            <IconButton
              icon={note === "" ? "chatbox-outline" : "chatbox-ellipses"}
              size={iconSizes.md}
              label={t("note.action", { label })}
              onPress={() => onEditNote(entry)}
              style={styles.iconButton}
            />
            <IconButton
              icon={afterPhotos.length === 0 ? "camera-outline" : "camera"}
              label={t("addPhoto", { label })}
              onPress={() => onAddPhoto(entry)}
              style={styles.iconButton}
            />
          </View>
        </View>
      ) : (
        <View style={styles.row}>
          <OutcomeChip outcome={outcome} />
        </View>
      )}
      <VisitEvidence defect={defect} photos={isNew ? [] : afterPhotos} note={note} />
    </Card>
  );
}

export default memo(VisitDefectCard);

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  // The picker takes nearly all spare width. The icon buttons fill their line when they wrap.
  resultPicker: { maxWidth: "100%", flexGrow: 100 },
  iconButtons: { flexGrow: 1 },
  iconButton: { flexGrow: 1, borderRadius: radii.button, backgroundColor: colors.primarySurface },
});
