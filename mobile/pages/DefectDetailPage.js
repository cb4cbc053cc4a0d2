import { useState } from "react";
import { useTranslation } from "react-i18next";

import CopyDefectSheet from "../components/Defect/CopyDefectSheet";
import DefectActionRows from "../components/Defect/DefectActionRows";
import DefectForm from "../components/Defect/DefectForm";
import ReadOnlyDefect from "../components/Defect/ReadOnlyDefect";
import DefectPinRow from "../components/Plan/DefectPinRow";
import DefectVisitHistory from "../components/Reinspection/DefectVisitHistory";
import Card from "../components/ui/Card";
import IconButton from "../components/ui/IconButton";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import Section from "../components/ui/Section";
import { formatDefectPath } from "../domain/defects";
import { useDefect } from "../hooks/useDefect";
import { useDefectActions } from "../hooks/useDefectActions";
import { colors } from "../styles/tokens";

export default function DefectDetailPage({ navigation, route }) {
  const { t, i18n } = useTranslation("inspection");
  const query = useDefect(route.params.defectId);
  const { requestDeletion } = useDefectActions();
  const [isCopying, setIsCopying] = useState(false);

  if (!query.data) {
    return (
      <Screen scroll={false} title={t("detail.title")}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const { project, room, defect, photoUsage, savedDefect } = query.data;
  const { label, formerLabel } = defect;
  const deleteButton = !project.readOnly && (
    <IconButton
      icon="trash-outline"
      label={t("actions.delete")}
      color={colors.dangerIcon}
      onPress={() => requestDeletion(defect, navigation.goBack)}
    />
  );

  return (
    <Screen
      key={defect.id}
      title={formerLabel ? t("detail.renumbered", { label, formerLabel }) : label}
      subtitle={formatDefectPath(room, defect, i18n.language)}
      actions={deleteButton}
    >
      {project.readOnly ? (
        <ReadOnlyDefect defect={defect} photoUsage={photoUsage} />
      ) : (
        <DefectForm project={project} defect={defect} photoUsage={photoUsage} />
      )}
      <DefectPinRow project={project} defect={defect} />
      <DefectVisitHistory project={project} defect={defect} />
      {!project.readOnly && (
        <Section title={t("detail.reuse")}>
          <Card padded={false}>
            <DefectActionRows
              defect={defect}
              isSaved={savedDefect !== null}
              onOccurrenceAdded={({ id }) => navigation.replace("DefectDetail", { defectId: id })}
              onCopy={() => setIsCopying(true)}
            />
          </Card>
        </Section>
      )}
      {isCopying && <CopyDefectSheet defect={defect} onClose={() => setIsCopying(false)} />}
    </Screen>
  );
}
