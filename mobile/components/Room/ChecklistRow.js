import { isEqual } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getDefectText } from "../../domain/defects";
import { borderWidths, colors, sizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Checkbox from "../ui/Checkbox";
import CountBadge from "../ui/CountBadge";
import CameraButton from "./CameraButton";
import OccurrenceContent from "./OccurrenceContent";

// Keeps the box and the text where a labelled Checkbox draws them.
const CHECKBOX_COLUMN_WIDTH = spacing.lg + sizes.checkbox + spacing.md;

/** A row from domain/checklist.js. Two or more occurrences are listed under its title. */
function ChecklistRow({ row, readOnly = false, actions, onLongPress }) {
  const { t, i18n } = useTranslation("inspection");
  const { text, caption, defects } = row;

  if (defects.length === 0) {
    return (
      <View style={styles.line}>
        <Checkbox
          label={text}
          description={caption}
          checked={false}
          onChange={() => actions.checkRow(row)}
          style={styles.labelledCheckbox}
        />
        <CameraButton name={text} onPress={() => actions.photographNewDefect(row)} />
      </View>
    );
  }

  const occurrenceProps = { readOnly, actions, onLongPress };
  const texts = defects.map((defect) => getDefectText(defect, i18n.language));
  const isRepeated = defects.length > 1;
  const title = isRepeated ? text : texts[0];

  return (
    <View style={!readOnly && styles.checkedRow}>
      <View style={[styles.line, readOnly && styles.readOnlyLine]}>
        {!readOnly && (
          <Checkbox
            hideLabel
            checked
            label={title}
            onChange={() => actions.uncheckRow(row)}
            style={styles.checkbox}
          />
        )}
        {isRepeated ? (
          <View style={styles.titles}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" muted>
              {t("row.occurrenceCount", { count: defects.length })}
            </AppText>
          </View>
        ) : (
          <OccurrenceContent defect={defects[0]} name={title} title={title} {...occurrenceProps} />
        )}
      </View>
      {isRepeated &&
        defects.map((defect, index) => (
          <View key={defect.id} style={[styles.line, styles.occurrence]}>
            <CountBadge count={index + 1} style={styles.occurrenceNumber} />
            <OccurrenceContent
              defect={defect}
              name={t("row.occurrenceName", { text: texts[index], number: index + 1 })}
              title={texts[index] === text ? "" : texts[index]}
              {...occurrenceProps}
            />
          </View>
        ))}
    </View>
  );
}

// Rows are rebuilt after every commit, so they are compared by value.
export default memo(ChecklistRow, isEqual);

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  readOnlyLine: { marginLeft: spacing.lg },
  checkedRow: { backgroundColor: colors.selectedRow },
  labelledCheckbox: { flex: 1, paddingRight: spacing.xs },
  checkbox: {
    width: CHECKBOX_COLUMN_WIDTH,
    alignSelf: "stretch",
    justifyContent: "flex-start",
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.lg },
  occurrence: {
    marginLeft: spacing.lg,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.divider,
  },
  occurrenceNumber: {
    minWidth: sizes.checkbox,
    minHeight: sizes.checkbox,
    marginRight: spacing.md,
  },
});
