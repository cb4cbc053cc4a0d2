import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import ProgressBar from "../ui/ProgressBar";

/** How many files of a received `project` are on this phone. */
export default function ImportProgress({ project: { fileCount, missingFileCount } }) {
  const { t } = useTranslation("share");
  if (fileCount === 0) return null;
  const doneCount = fileCount - missingFileCount;
  const label = t("import.fileProgress", { doneCount, count: fileCount });
  return (
    <View style={styles.progress}>
      <ProgressBar progress={doneCount / fileCount} label={label} />
      <AppText variant="caption" muted>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
