import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getVisitProgress } from "../../domain/visitSummary";
import { colors, radii, sizes } from "../../styles/tokens";

const SEGMENT_COLORS = {
  fixed: colors.successIcon,
  not_fixed: colors.dangerIcon,
  not_checked: colors.track,
};

export default function VisitProgressBar({ counts }) {
  const { t } = useTranslation("reinspection");
  const { checkedCount, totalCount } = getVisitProgress(counts);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("progressLabel")}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={checkedCount}
      style={styles.track}
    >
      {Object.entries(SEGMENT_COLORS).map(([outcome, backgroundColor]) => (
        <View key={outcome} style={{ flexGrow: counts[outcome], backgroundColor }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.progressBar,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
});
