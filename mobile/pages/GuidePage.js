import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getPackingList, getSeverityGuide } from "../catalog/guides";
import AppText from "../components/ui/AppText";
import Banner from "../components/ui/Banner";
import IconTile from "../components/ui/IconTile";
import ListCard from "../components/ui/ListCard";
import ListRow from "../components/ui/ListRow";
import Screen from "../components/ui/Screen";
import Section from "../components/ui/Section";
import SeverityChip from "../components/ui/SeverityChip";
import { spacing } from "../styles/tokens";

const DEFAULT_ITEM_ICON = "toolbox-outline";
const ITEM_ICONS = {
  documents: "file-document-outline",
  power_bank: "battery-charging-outline",
  torch: "flashlight",
  level: "spirit-level",
  tape_measure: "tape-measure",
  square: "ruler-square",
  socket_tester: "power-plug-outline",
  paper: "paper-roll-outline",
  masking_tape: "marker",
  mirror: "mirror",
};

export default function GuidePage() {
  const { t, i18n } = useTranslation("settings");
  return (
    <Screen title={t("guide.title")}>
      <Banner icon="bulb-outline" message={t("guide.tip")} />
      <Section title={t("guide.packingList")}>
        <ListCard>
          {getPackingList(i18n.language).map(({ id, name, purpose }) => (
            <ListRow
              key={id}
              strong
              title={name}
              subtitle={purpose}
              leading={<IconTile family="material" name={ITEM_ICONS[id] ?? DEFAULT_ITEM_ICON} />}
              style={styles.item}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t("guide.severities")}>
        <ListCard>
          {getSeverityGuide(i18n.language).map(({ severity, description, example }) => (
            <View key={severity} style={styles.severity}>
              <SeverityChip severity={severity} style={styles.severityChip} />
              <AppText>{description}</AppText>
              <AppText variant="secondary" muted>
                {example}
              </AppText>
            </View>
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.md },
  severity: { gap: spacing.sm, padding: spacing.lg },
  severityChip: { alignSelf: "flex-start" },
});
