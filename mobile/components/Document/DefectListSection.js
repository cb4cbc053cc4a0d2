import { useTranslation } from "react-i18next";

import { useDefectListSharing } from "../../hooks/useDefectListSharing";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";

export default function DefectListSection({ projectId, language }) {
  const { t } = useTranslation("documents");
  const { shareCsv, shareText } = useDefectListSharing(projectId, language);

  return (
    <Section title={t("list.title")}>
      <ListCard>
        <ListRow
          icon="grid-outline"
          title={t("list.csv")}
          subtitle={t("list.csvHint")}
          onPress={shareCsv}
        />
        <ListRow
          icon="chatbubble-outline"
          title={t("list.text")}
          subtitle={t("list.textHint")}
          onPress={shareText}
        />
      </ListCard>
    </Section>
  );
}
