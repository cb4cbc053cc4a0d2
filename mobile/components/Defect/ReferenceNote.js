import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeMeasurement } from "../../documents/measurementText";
import { colors, iconSizes, radii, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

/** The limit of `defect` with its source and caveat. `onEdit` is absent when read-only. */
export default function ReferenceNote({ defect, onEdit }) {
  const { t, i18n } = useTranslation("inspection");
  const { language } = i18n;
  const limitText = describeMeasurement(defect, language).limit;
  const basis = defect.limitBasis?.[language];
  const details = compact([
    defect.normRef && t("reference.source", { normRef: defect.normRef }),
    !limitText && basis && t("reference.basis", { basis }),
    defect.limitCaveat?.[language],
  ]);

  return (
    <View style={styles.note}>
      <View style={styles.texts}>
        {limitText !== "" && <AppText variant="secondaryMedium">{limitText}</AppText>}
        {details.map((detail) => (
          <AppText key={detail} variant="caption" muted>
            {detail}
          </AppText>
        ))}
      </View>
      {onEdit && (
        <IconButton
          icon="create-outline"
          label={t("reference.edit")}
          size={iconSizes.md}
          onPress={onEdit}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", borderRadius: radii.field, backgroundColor: colors.divider },
  texts: { flex: 1, justifyContent: "center", gap: spacing.xs, padding: spacing.md },
  editButton: { marginLeft: -spacing.lg },
});
