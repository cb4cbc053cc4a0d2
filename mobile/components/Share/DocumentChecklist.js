import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../documents/formatting";
import { formatDateTime } from "../../utils/dates";
import Checkbox from "../ui/Checkbox";
import ListCard from "../ui/ListCard";
import Section from "../ui/Section";

function describeOption({ parts, isCurrent }, t, language) {
  if (parts.length === 0) return t("documents.newReport");
  const [{ documentNumber, createdAt, verdict, signatureCount }] = parts;
  return compact([
    joinDetails([
      documentNumber && t("pdf:number", { documentNumber }),
      formatDateTime(createdAt, language),
      parts.length > 1 && t("documents.partCount", { count: parts.length }),
    ]),
    joinDetails([
      verdict && t(`documents:verdict.${verdict}`),
      signatureCount > 0 && t("documents:history.signatureCount", { count: signatureCount }),
    ]),
    !isCurrent && t("documents.outdated"),
  ]).join("\n");
}

export default function DocumentChecklist({ options, selectedOptions, onChange }) {
  const { t, i18n } = useTranslation("share");
  return (
    <Section title={t("documents.title")}>
      <ListCard>
        {options.map((option) => (
          <Checkbox
            key={option.key}
            label={t(`documents:type.${option.type}`)}
            description={describeOption(option, t, i18n.language)}
            checked={selectedOptions.includes(option)}
            onChange={(isChecked) => onChange(option.key, isChecked)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
