import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MAX_LENGTHS } from "../../domain/limits";
import { useSaveProjectChanges } from "../../hooks/useHandover";
import { spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import DateField from "../ui/DateField";
import AreaFields from "./AreaFields";
import DeadlineField from "./DeadlineField";
import HandoverEntries from "./HandoverEntries";
import ProjectTextField from "./ProjectTextField";

export default function HandoverForm({ handover }) {
  const { t } = useTranslation("handover");
  const { project } = handover;
  const saveChanges = useSaveProjectChanges(project.id);

  const renderHeading = (groupName) => (
    <AppText role="heading" variant="heading" style={styles.heading}>
      {t(`group.${groupName}`)}
    </AppText>
  );
  const renderNoteField = (name) => (
    <ProjectTextField
      project={project}
      name={name}
      placeholder={t(`placeholder.${name}`)}
      maxLength={MAX_LENGTHS[name]}
      multiline
    />
  );

  return (
    <>
      <Banner message={t("intro")} />

      {renderHeading("entries")}
      <HandoverEntries {...handover} />

      {renderHeading("remedy")}
      <DeadlineField
        project={project}
        onChange={(remedyDeadline) => saveChanges({ remedyDeadline })}
      />
      {renderNoteField("developerObjections")}

      {renderHeading("contract")}
      <ProjectTextField
        project={project}
        name="contractNumber"
        maxLength={MAX_LENGTHS.contractNumber}
        autoCorrect={false}
      />
      <DateField
        clearable
        label={t("field.contractDate")}
        value={project.contractDate}
        onChange={(contractDate) => saveChanges({ contractDate })}
      />
      <AreaFields project={project} />

      {renderHeading("inspection")}
      <ProjectTextField
        project={project}
        name="representativeName"
        placeholder={t("placeholder.representativeName")}
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
      />
      {renderNoteField("attendees")}
      {renderNoteField("instruments")}
      {renderNoteField("untestedItems")}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
