import { StyleSheet } from "react-native";

import { borderWidths, colors, radii, sizes, spacing, typography } from "./tokens";

/** Styles shared by the text, search, select and date fields. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.dangerIcon, boxShadow: `inset 0 0 0 1px ${colors.dangerIcon}` },
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  value: { flex: 1, paddingVertical: spacing.sm },
});
