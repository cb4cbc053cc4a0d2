import { isEqual } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDefectSummary, getDefectText } from "../../domain/defects";
import { getCategoryName } from "../../catalog/categories";
import { colors, spacing } from "../../styles/tokens";
import PhotoThumbnail from "../Photo/PhotoThumbnail";
import AppText from "../ui/AppText";
import CountBadge from "../ui/CountBadge";
import SeverityChip from "../ui/SeverityChip";
import SwipeableRow from "../ui/SwipeableRow";
import Touchable from "../ui/Touchable";
import DefectStatusChip from "./DefectStatusChip";

const THUMBNAIL_SIZE = 72;

function DefectListRow({ defect, readOnly, actions, onPress }) {
  const { t, i18n } = useTranslation("inspection");
  const { label, severity, status, photos } = defect;
  const text = getDefectText(defect, i18n.language);
  const details = [
    getCategoryName(defect.categoryId, i18n.language),
    formatDefectSummary(defect, i18n.language),
  ].filter(Boolean);
  const accessibleName = [
    label,
    text,
    t(`common:severity.${severity}`),
    t(`common:defectStatus.${status}`),
    ...details,
    t("common:photoCount", { count: photos.length }),
  ].join(", ");

  const isFixed = status === "fixed";
  const swipeActions = [
    {
      name: "toggleFixed",
      label: t(isFixed ? "list.reopen" : "common:defectStatus.fixed"),
      icon: isFixed ? "arrow-undo" : "checkmark",
      tone: isFixed ? "neutral" : "success",
      onPress: () => actions.changeStatus(defect, isFixed ? "open" : "fixed"),
    },
    {
      name: "delete",
      label: t("common:actions.delete"),
      icon: "trash-outline",
      tone: "danger",
      onPress: () => actions.requestDeletion(defect),
    },
  ];

  return (
    <SwipeableRow recordId={defect.id} actions={readOnly ? [] : swipeActions}>
      {(accessibilityProps) => (
        <Touchable
          aria-label={accessibleName}
          onPress={() => onPress(defect.id)}
          style={styles.row}
          {...accessibilityProps}
        >
          <View>
            <PhotoThumbnail
              photo={photos.find((photo) => photo.uploadState === "failed") ?? photos[0]}
              size={THUMBNAIL_SIZE}
            />
            {photos.length > 1 && (
              <CountBadge filled tone="neutral" count={photos.length} style={styles.photoCount} />
            )}
          </View>
          <View style={styles.texts}>
            <AppText variant="caption" muted numberOfLines={1}>
              <AppText variant="label" color={colors.primary}>
                {label}
              </AppText>
              {` · ${details.join(" · ")}`}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={3}>
              {text}
            </AppText>
            <View style={styles.chips}>
              <SeverityChip severity={severity} />
              {status !== "open" && <DefectStatusChip status={status} />}
            </View>
          </View>
        </Touchable>
      )}
    </SwipeableRow>
  );
}

// A deleted row shifts the ones after it, which gives them new objects with the same values.
export default memo(DefectListRow, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md, padding: spacing.md },
  photoCount: { position: "absolute", right: spacing.xs, bottom: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
});
