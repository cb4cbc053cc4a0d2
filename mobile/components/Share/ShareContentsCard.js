import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import { formatContents } from "./shareTexts";

/** `counts` has `roomCount`, `defectCount` and `photoCount`. */
export default function ShareContentsCard({ counts, documentCount }) {
  const { t } = useTranslation("share");
  return (
    <Card style={styles.card}>
      <IconTile name="eye-outline" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t("contents.title")}</AppText>
        <AppText variant="secondary" muted>
          {t("contents.message", { contents: formatContents({ ...counts, documentCount }, t) })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1 },
});
