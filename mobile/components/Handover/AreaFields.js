import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAreaDifference } from "../../documents/formatting";
import { spacing } from "../../styles/tokens";
import Banner from "../ui/Banner";
import ProjectTextField from "./ProjectTextField";

const MIN_FIELD_WIDTH = 160;

export default function AreaFields({ project }) {
  const { t, i18n } = useTranslation("handover");
  const difference = formatAreaDifference(project, i18n.language);
  const areaProps = { project, suffix: t("unit.m2"), inputMode: "decimal", style: styles.field };

  return (
    <View style={styles.area}>
      <View style={styles.fields}>
        <ProjectTextField name="areaM2" {...areaProps} />
        <ProjectTextField name="measuredAreaM2" {...areaProps} />
      </View>
      {difference !== "" && (
        <Banner
          tone={project.measuredAreaM2 === project.areaM2 ? "success" : "warning"}
          icon="resize-outline"
          message={difference}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: spacing.sm },
  fields: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.lg },
  field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
});
