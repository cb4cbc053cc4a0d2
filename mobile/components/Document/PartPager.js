import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

export default function PartPager({ partNumber, partCount, onChange }) {
  const { t } = useTranslation("documents");
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t("preview.previousPart")}
        disabled={partNumber === 1}
        onPress={() => onChange(partNumber - 1)}
      />
      <AppText variant="secondaryStrong">{t("part", { partNumber, partCount })}</AppText>
      <IconButton
        icon="chevron-forward"
        label={t("preview.nextPart")}
        disabled={partNumber === partCount}
        onPress={() => onChange(partNumber + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
