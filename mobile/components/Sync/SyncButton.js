import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useAccount } from "../../hooks/useAccount";
import { useSync, useUnsyncedCount } from "../../hooks/useSync";
import { useSyncSheet } from "../../hooks/useSyncSheet";
import { colors, radii, sizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import CountBadge from "../ui/CountBadge";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import SyncSheet from "./SyncSheet";

const MAX_BADGE_COUNT = 999;
// The button shares one line with the page's large title.
const MAX_LABEL_SCALE = 1.2;

export default function SyncButton() {
  const { t } = useTranslation("sync");
  const { user } = useAccount();
  const { isRunning, hasRemoteChanges } = useSync();
  const { isSheetOpen, openSync, closeSheet } = useSyncSheet();
  const unsyncedCount = useUnsyncedCount();
  const hasBadge = user !== null && unsyncedCount > 0;
  const labelParts = [
    t("button.name"),
    isRunning && t("button.running"),
    hasBadge && t("button.unsynced", { count: unsyncedCount }),
    hasRemoteChanges && t("button.changesWaiting"),
  ];

  return (
    <>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={openSync}
        style={styles.button}
      >
        {isRunning ? (
          <ActivityIndicator aria-hidden color={colors.primaryDark} />
        ) : (
          <Icon name="sync-outline" color={colors.primaryDark} />
        )}
        <AppText
          variant="bodyStrong"
          color={colors.primaryDark}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {t("button.label")}
        </AppText>
        {hasBadge && (
          <CountBadge
            filled
            count={unsyncedCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unsyncedCount}
          />
        )}
        {hasRemoteChanges && (
          <CountBadge filled tone="success" count={t("button.new")} style={styles.newBadge} />
        )}
      </Touchable>
      {isSheetOpen && <SyncSheet onRetry={openSync} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  newBadge: { position: "absolute", top: -spacing.sm, right: -spacing.xs },
});
