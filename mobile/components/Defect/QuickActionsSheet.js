import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDefectPath, getDefectText } from "../../domain/defects";
import { useDefect } from "../../hooks/useDefect";
import { useDefectActions } from "../../hooks/useDefectActions";
import { spacing } from "../../styles/tokens";
import Divider from "../ui/Divider";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";
import CopyDefectSheet from "./CopyDefectSheet";
import DefectActionRows from "./DefectActionRows";
import SeverityPicker from "./SeverityPicker";

export default function QuickActionsSheet({ defectId, onClose }) {
  const { t, i18n } = useTranslation("inspection");
  const { data } = useDefect(defectId);
  const { updateDefect, requestDeletion } = useDefectActions();
  const [isCopying, setIsCopying] = useState(false);
  if (!data) return null;

  const { room, defect, savedDefect } = data;
  if (isCopying) return <CopyDefectSheet defect={defect} onClose={onClose} />;

  function handleSeverityChange(severity) {
    onClose();
    updateDefect(defect, { severity });
  }

  return (
    <Sheet
      visible
      padded={false}
      title={getDefectText(defect, i18n.language)}
      subtitle={`${defect.label} · ${formatDefectPath(room, defect, i18n.language)}`}
      closeLabel={t("common:actions.close")}
      onClose={onClose}
    >
      <View style={styles.severity}>
        <SeverityPicker compact value={defect.severity} onChange={handleSeverityChange} />
      </View>
      <View>
        <DefectActionRows
          defect={defect}
          isSaved={savedDefect !== null}
          onOccurrenceAdded={onClose}
          onCopy={() => setIsCopying(true)}
        />
        <Divider />
        <ListRow
          destructive
          icon="trash-outline"
          title={t("actions.delete")}
          chevron={false}
          onPress={() => requestDeletion(defect, onClose)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  severity: { paddingHorizontal: spacing.gutter },
});
