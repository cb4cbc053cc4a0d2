import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRunAction } from "../../hooks/useAsyncAction";
import { useSettings } from "../../hooks/useSettings";
import { LANGUAGE_NAMES } from "../../locales";
import ListRow from "../ui/ListRow";
import OptionSheet from "../ui/OptionSheet";

export default function LanguageRow() {
  const { t, i18n } = useTranslation("settings");
  const { language, saveSetting } = useSettings();
  const runAction = useRunAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    { value: null, label: t("language.system") },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label })),
  ];

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t("language.title")}
        value={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t("language.title")}
        options={options}
        value={language}
        onChange={(value) => runAction(() => saveSetting("language", value))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
