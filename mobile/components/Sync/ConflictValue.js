import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";

/** One version of a field. Its text can be selected, to combine both versions by hand. */
export default function ConflictValue({ tone, label, value }) {
  return (
    <View style={[styles.box, { backgroundColor: tones[tone].background }]}>
      <AppText variant="smallStrong" color={tones[tone].text}>
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xxs, padding: spacing.md, borderRadius: radii.field },
});
