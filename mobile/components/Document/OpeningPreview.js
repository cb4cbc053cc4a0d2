import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useOpeningPreview } from "../../hooks/useDocumentPreview";
import { colors, iconSizes, radii, shadows, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

const ASPECT_RATIO = 4 / 3;

/** The top of the document's first page, as a button that opens the whole preview. */
export default function OpeningPreview({ sourceQuery, language, onPress }) {
  const { t } = useTranslation("documents");
  const { HtmlPreview } = useDeviceServices();
  const { data: html, isError } = useOpeningPreview(sourceQuery, language);

  return (
    <Touchable aria-label={t("preview.action")} onPress={onPress} style={styles.backdrop}>
      <View aria-hidden style={styles.page}>
        {html ? (
          <HtmlPreview html={html} />
        ) : (
          <AppText variant="secondary" muted align="center">
            {t(isError ? "preview.failed" : "preview.loading")}
          </AppText>
        )}
      </View>
      <View style={styles.badge}>
        <Icon name="expand-outline" size={iconSizes.sm} color={colors.white} />
        <AppText variant="secondaryStrong" color={colors.white}>
          {t("preview.action")}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    aspectRatio: ASPECT_RATIO,
    overflow: "hidden",
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg + spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  page: {
    flex: 1,
    justifyContent: "center",
    backgroundColor: colors.white,
    pointerEvents: "none",
    ...shadows.raised,
  },
  badge: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
