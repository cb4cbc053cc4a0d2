import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import CountBadge from "../ui/CountBadge";

export default function CategoryTabLabel({ title, defectCount, isFocused }) {
  return (
    <View style={styles.label}>
      <AppText
        variant="bodyStrong"
        color={isFocused ? colors.primary : colors.textMuted}
        numberOfLines={1}
      >
        {title}
      </AppText>
      {defectCount > 0 && (
        <CountBadge count={defectCount} tone={isFocused ? "primary" : "neutral"} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
