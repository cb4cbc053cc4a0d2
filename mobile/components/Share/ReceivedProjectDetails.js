import { useTranslation } from "react-i18next";

import { formatArea, joinDetails } from "../../documents/formatting";
import { formatDate } from "../../utils/dates";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";

/** The fields of the project form, which a recipient cannot open. */
export default function ReceivedProjectDetails({ project }) {
  const { t, i18n } = useTranslation("projects");
  const rows = [
    {
      fieldName: "inspectionDate",
      icon: "calendar-outline",
      text: formatDate(project.inspectionDate, i18n.language),
    },
    {
      fieldName: "propertyType",
      icon: "home-outline",
      text: joinDetails([
        t(`common:propertyType.${project.propertyType}`),
        formatArea(project.areaM2, i18n.language),
        t(`common:finishLevel.${project.finishLevel}`),
      ]),
    },
    { fieldName: "clientName", icon: "person-outline", text: project.clientName },
    { fieldName: "contractorName", icon: "business-outline", text: project.contractorName },
  ].filter(({ text }) => text !== "");

  return (
    <Section title={t("share:details")}>
      <ListCard>
        {rows.map(({ fieldName, icon, text }) => (
          <ListRow key={fieldName} icon={icon} title={text} subtitle={t(`form.${fieldName}`)} />
        ))}
      </ListCard>
    </Section>
  );
}
