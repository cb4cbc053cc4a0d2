import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import ConflictValue from "./ConflictValue";
import { formatFieldValue, getFieldLabel, getRecordName } from "./recordTexts";

export default function ConflictCard({ conflict, onKeepNewer, onRestoreOlder }) {
  const translation = useTranslation("sync");
  const { t, i18n } = translation;
  const { record, project, room, olderValues } = conflict;
  const typeName = t(`recordTypes.${conflict.recordType}`);
  const fieldNames = Object.keys(olderValues).filter((name) => getFieldLabel(name, translation));
  const canRestore = record !== null && fieldNames.length > 0;

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {(record && getRecordName(record, i18n.language)) ?? typeName}
        </AppText>
        <AppText variant="caption" muted>
          {[project?.title, room?.name, typeName].filter(Boolean).join(" · ")}
        </AppText>
      </View>
      {record === null && (
        <Banner tone="neutral" icon="trash-outline" message={t("conflicts.recordDeleted")} />
      )}
      {record !== null && !canRestore && (
        <Banner tone="success" message={t("conflicts.bothKept")} />
      )}
      {fieldNames.map((fieldName) => (
        <View key={fieldName} style={styles.field}>
          <AppText variant="label" muted>
            {getFieldLabel(fieldName, translation)}
          </AppText>
          {record && (
            <ConflictValue
              tone="primary"
              label={t("conflicts.newer")}
              value={formatFieldValue(fieldName, record[fieldName], translation)}
            />
          )}
          <ConflictValue
            tone="neutral"
            label={t("conflicts.older")}
            value={formatFieldValue(fieldName, olderValues[fieldName], translation)}
          />
        </View>
      ))}
      {canRestore ? (
        <ButtonRow>
          <Button label={t("conflicts.keepNewer")} onPress={onKeepNewer} />
          <Button
            variant="secondary"
            label={t("conflicts.restoreOlder")}
            onPress={onRestoreOlder}
          />
        </ButtonRow>
      ) : (
        <Button variant="secondary" label={t("conflicts.markReviewed")} onPress={onKeepNewer} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  field: { gap: spacing.sm },
});
