import { useTranslation } from "react-i18next";

import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";

/** `links` holds `{ label, icon, value?, onPress }` for each of the project's secondary pages. */
export default function ProjectLinks({ links }) {
  const { t } = useTranslation("projects");
  return (
    <Section title={t("links.title")}>
      <ListCard>
        {links.map(({ label, icon, value, onPress }) => (
          <ListRow key={label} icon={icon} title={label} value={value} onPress={onPress} />
        ))}
      </ListCard>
    </Section>
  );
}
