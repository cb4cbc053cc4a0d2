import { countBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getPinKind, PIN_KINDS, PIN_TONES } from "../../domain/pins";
import { spacing, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import PinSymbol from "./PinSymbol";

export default function PlanLegend({ pinnedDefects }) {
  const { t } = useTranslation("plan");
  const counts = countBy(pinnedDefects, getPinKind);
  return (
    <View style={styles.legend}>
      {PIN_KINDS.filter((kind) => counts[kind]).map((kind) => (
        <View key={kind} style={styles.item}>
          <PinSymbol kind={kind} color={tones[PIN_TONES[kind]].fill} />
          <AppText variant="label" color={tones[PIN_TONES[kind]].text}>
            {t(kind === "fixed" ? "fixedCount" : `common:severityCount.${kind}`, {
              count: counts[kind],
            })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
