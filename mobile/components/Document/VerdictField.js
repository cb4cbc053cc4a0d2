import { useState } from "react";
import { useTranslation } from "react-i18next";

import { shortenText } from "../../documents/formatting";
import { VERDICTS } from "../../domain/enums";
import { getDefaultVerdict } from "../../domain/verdict";
import { useSaveProjectChanges } from "../../hooks/useHandover";
import Banner from "../ui/Banner";
import SelectField from "../ui/SelectField";
import RejectionSheet from "./RejectionSheet";

const MAX_REASONS_EXCERPT_LENGTH = 140;

/** The defects decide between the two accepting verdicts; the user can override with a rejection. */
export default function VerdictField({ tree, language }) {
  const { t } = useTranslation("documents");
  const { project, rooms } = tree;
  const saveChanges = useSaveProjectChanges(project.id);
  const [isEditingReasons, setIsEditingReasons] = useState(false);
  const defaultVerdict = getDefaultVerdict(rooms.flatMap((room) => room.defects));
  const options = VERDICTS.map((verdict) => ({
    value: verdict,
    label: t(`verdict.${verdict}`),
    description: t(`verdictHint.${verdict}`),
    disabled: verdict !== defaultVerdict && verdict !== "rejected",
  }));

  function handleChange(verdict) {
    if (verdict === "rejected") setIsEditingReasons(true);
    else saveChanges({ rejected: false });
  }

  return (
    <>
      <SelectField
        label={t("verdictLabel")}
        options={options}
        value={project.rejected ? "rejected" : defaultVerdict}
        onChange={handleChange}
      />
      {project.rejected && (
        <Banner
          tone="danger"
          title={t("rejection.reasons")}
          message={shortenText(project.rejectionReasons, MAX_REASONS_EXCERPT_LENGTH)}
          trailingIcon="create-outline"
          onPress={() => setIsEditingReasons(true)}
        />
      )}
      {isEditingReasons && (
        <RejectionSheet
          tree={tree}
          language={language}
          onClose={() => setIsEditingReasons(false)}
        />
      )}
    </>
  );
}
