import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ImportProgress from "./ImportProgress";
import { formatContents } from "./shareTexts";

export default function ReceivedProjectCard({ project }) {
  const { t } = useTranslation("share");
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name="home-outline" />
        <View style={styles.texts}>
          <AppText variant="heading">{project.title}</AppText>
          <AppText variant="secondary" muted>
            {formatContents(project, t)}
          </AppText>
        </View>
      </View>
      <ImportProgress project={project} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1 },
});
