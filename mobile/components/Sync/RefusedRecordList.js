import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRefusedRecords } from "../../hooks/useSync";
import { borderWidths, colors } from "../../styles/tokens";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import QueryState from "../ui/QueryState";
import { getFieldLabel, getRecordName } from "./recordTexts";

// Parents are listed first, and correcting one also releases its children.
const MAX_ROW_COUNT = 20;

/** Returns the arguments of `navigate` for the page where `record` can be corrected. */
function getEditorRoute(collectionName, record) {
  const defectId = collectionName === "defects" ? record.id : record.defectId;
  if (defectId) return ["DefectDetail", { defectId }];
  if (record.projectId) return ["Project", { projectId: record.projectId }];
  return [collectionName === "savedDefects" ? "MyDefects" : "CompanyProfile"];
}

export default function RefusedRecordList({ onOpenRecord }) {
  const translation = useTranslation("sync");
  const { t, i18n } = translation;
  const navigation = useNavigation();
  const query = useRefusedRecords();

  function renderRow({ collectionName, record }) {
    const { field, reason } = record.syncError;
    const typeName = t(`recordTypes.${collectionName}`);
    const reasonText = t([`refusalReasons.${reason}`, "refusalReasons.invalid"]);
    const subject = [typeName, getFieldLabel(field, translation)].filter(Boolean).join(" · ");

    function handlePress() {
      onOpenRecord();
      navigation.navigate(...getEditorRoute(collectionName, record));
    }

    return (
      <ListRow
        key={record.id}
        title={getRecordName(record, i18n.language) ?? typeName}
        subtitle={`${subject}: ${reasonText}`}
        onPress={record.deleted ? undefined : handlePress}
      />
    );
  }

  return (
    <QueryState query={query}>
      {(items) => (
        <ListCard style={styles.list}>{items.slice(0, MAX_ROW_COUNT).map(renderRow)}</ListCard>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  list: { borderWidth: borderWidths.thin, borderColor: colors.divider },
});
