import { useNavigation } from "@react-navigation/native";
import { sumBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LANGUAGE_NAMES } from "../../locales";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import OptionSheet from "../ui/OptionSheet";
import Section from "../ui/Section";
import SwitchRow from "../ui/SwitchRow";

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export default function OptionsSection({ source, options, onChange }) {
  const { t } = useTranslation("documents");
  const navigation = useNavigation();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const { projectId, type, tree, company } = source;

  function describeAppendix() {
    const defects = tree.rooms.flatMap((room) => room.defects);
    const count = sumBy(defects, (defect) => defect.photos.length);
    if (count === 0) return t("options.noPhotos");
    return options.includePhotos ? t("options.withPhotos", { count }) : t("options.shortList");
  }

  return (
    <Section title={t("options.title")}>
      <ListCard>
        {type === "report" && (
          <SwitchRow
            label={t("options.includePhotos")}
            description={describeAppendix()}
            value={options.includePhotos}
            onChange={(includePhotos) => onChange({ includePhotos })}
          />
        )}
        {type === "certificate" && (
          <ListRow
            title={t("handover:title")}
            subtitle={t("options.handoverHint")}
            onPress={() => navigation.navigate("HandoverDetails", { projectId })}
          />
        )}
        <ListRow
          title={t("options.language")}
          value={LANGUAGE_NAMES[options.language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <ListRow
          title={t("company.title")}
          subtitle={company?.name}
          onPress={() => navigation.navigate("CompanyProfile")}
        />
      </ListCard>
      <OptionSheet
        visible={isChoosingLanguage}
        title={t("options.language")}
        options={LANGUAGE_OPTIONS}
        value={options.language}
        onChange={(language) => onChange({ language })}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </Section>
  );
}
