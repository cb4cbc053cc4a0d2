import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import ProgressBar from "../ui/ProgressBar";

export default function ExportProgress({ progress }) {
  const { t } = useTranslation("documents");
  return (
    <View style={styles.progress}>
      <AppText variant="caption" muted>
        {`${t("export.progress")} · ${Math.round(progress * 100)}%`}
      </AppText>
      <ProgressBar progress={progress} label={t("export.progress")} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: "stretch", gap: spacing.xs, paddingBottom: spacing.xs },
});
