import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, iconSizes, sizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import ProgressBar from "../ui/ProgressBar";

const STATUS_ICONS = {
  waiting: { name: "ellipse-outline", color: colors.iconInactive },
  done: { name: "checkmark-circle", color: colors.successIcon },
  failed: { name: "alert-circle", color: colors.dangerIcon },
};

export default function SyncStepRow({ status, title, progress = null, note }) {
  return (
    <View style={styles.row}>
      {status === "running" ? (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      ) : (
        <Icon size={iconSizes.lg} {...STATUS_ICONS[status]} />
      )}
      <View style={styles.texts}>
        <AppText muted={status === "waiting"}>{title}</AppText>
        {progress !== null && <ProgressBar progress={progress} label={title} />}
        {note && (
          <AppText variant="caption" muted>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  spinner: { width: iconSizes.lg },
  texts: { flex: 1, gap: spacing.xs },
});
