import { StyleSheet, View } from "react-native";

import { describeVerdict, describeVisit } from "../../documents/summaryText";
import { radii, spacing, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";

/** The statement at the top of a signable document, in the document's `language`. */
export default function OutcomeBanner({ source, language, hideMessage = false }) {
  const describeOutcome = source.type === "certificate" ? describeVerdict : describeVisit;
  const { tone, title, message } = describeOutcome(source.content, language);
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }]}>
      <AppText role="heading" variant="heading" color={tones[tone].text}>
        {title}
      </AppText>
      {!hideMessage && <AppText variant="secondary">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
});
